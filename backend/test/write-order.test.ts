import { createOrganization } from './harness';
import { getIds } from './record-fixtures';

const WRITE_COUNT = 120;

/** Calls `readNextPage` during concurrent writes, and once more after the last one. */
async function pollDuringWrites(client, readNextPage) {
  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: WRITE_COUNT }, () => client.createRecord('contacts', { name: 'Dana' })),
  ).finally(() => (isWriting = false));
  const readRecords = [];
  while (isWriting) readRecords.push(...(await readNextPage()));
  readRecords.push(...(await readNextPage()));
  return { writtenIds: getIds(await writes).sort(), readIds: getIds(readRecords).sort() };
}

it('shows every concurrent write exactly once to a reader of updatedSince', async () => {
  const { admin } = await createOrganization();
  let position: object = { updatedSince: '2000-01-01T00:00:00.000Z' };

  const { writtenIds, readIds } = await pollDuringWrites(admin, async () => {
    const items = await admin.listRecords('contacts', position);
    if (items.length > 0)
      position = { updatedSince: items.at(-1).updatedAt, afterId: items.at(-1).id };
    return items;
  });

  expect(readIds).toEqual(writtenIds);
});

it('shows every concurrent write exactly once to a reader of /changes', async () => {
  const { admin } = await createOrganization();
  let cursor;

  const { writtenIds, readIds } = await pollDuringWrites(admin, async () => {
    const { body } = await admin.get('/changes', { cursor });
    cursor = body.cursor;
    return body.changes.contacts ?? [];
  });

  expect(readIds).toEqual(writtenIds);
});
