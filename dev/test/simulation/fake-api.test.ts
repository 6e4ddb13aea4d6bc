import { randomUUID } from 'node:crypto';
import { createFakeBackend } from './backends';
import { findFirstFailure, listSeeds, runSeeds } from './run-seeds';

/** As if the server did not remember mutation ids. */
function forgetMutationIds(adapter) {
  const sentBodies = new Set();
  return (config) => {
    const isReplay = config.method === 'patch' && sentBodies.has(config.data);
    sentBodies.add(config.data);
    if (!isReplay) return adapter(config);
    const data = JSON.stringify({ ...JSON.parse(config.data), mutationId: randomUUID() });
    return adapter({ ...config, data });
  };
}

/** As if the server read a page's cursor later than its records. */
const delayCursor = (adapter) => async (config) => {
  const response = await adapter(config);
  if (!response.data.startsWith('{"changes"')) return response;
  const { data } = await adapter(config);
  if (!data.startsWith('{"changes"')) return response;
  const page = { ...JSON.parse(data), changes: JSON.parse(response.data).changes };
  return { ...response, data: JSON.stringify(page) };
};

/** As if the server compared nothing with what the author had seen. */
const omitBaseValues = (adapter) => (config) => {
  if (config.method !== 'patch' || !config.url.startsWith('/bmps')) return adapter(config);
  const { baseValues, ...body } = JSON.parse(config.data);
  return adapter({ ...config, data: JSON.stringify(body) });
};

const truncateUploads = (adapter) => (config) => {
  if (config.url === '/photos') config.data.set('file', config.data.get('file').slice(1));
  return adapter(config);
};

describe('five phones on the fake API', () => {
  it('keep every invariant under every kind of fault', async () => {
    const { failures, counts } = await runSeeds(listSeeds(40), createFakeBackend);

    expect(failures).toEqual([]);
    expect(Object.keys(counts).filter((name) => counts[name] === 0)).toEqual([]);
  }, 180_000);

  it('repeat a seed exactly', async () => {
    const result = await runSeeds([3], createFakeBackend);

    expect(await runSeeds([3], createFakeBackend)).toEqual(result);
  });

  it.each([
    ['a replay is applied again', forgetMutationIds, /Applied/],
    ['a cursor is ahead of its records', delayCursor, /differs from the server/],
    ['conflicts leave no note', omitBaseValues, /without a conflict note/],
    ['an upload loses a byte', truncateUploads, /damaged file/],
  ])('fail when %s', async (_name, addDefect, expectedMessage) => {
    expect(await findFirstFailure(createFakeBackend, { addDefect })).toMatch(expectedMessage);
  });
});
