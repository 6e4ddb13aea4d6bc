import { setImmediate } from 'node:timers/promises';
import { ChangesPage } from '../src/changes/changes-page';
import { ChangesService } from '../src/changes/changes.service';
import { readPage } from '../src/changes/read-page';

// Real pages would take 2 MB of records each.
jest.mock('../src/changes/read-page');

const PAGE_COUNT = 20;
const CLOCK = { epoch: 'epoch', time: '2026-01-01T00:00:00.000Z' };

function createCursor(pageIndex) {
  const { epoch, time } = CLOCK;
  if (pageIndex === PAGE_COUNT) return { epoch, since: time };
  const lastKey = { updatedAt: time, id: String(pageIndex) };
  return { epoch, since: null, pass: { until: time, feedName: 'bmps', lastKey } };
}

it.each([1, 4, 10])('builds each page once when %i phones pull together', async (phoneCount) => {
  const database: any = {
    getRecordStore: () => ({ client: { queryRawRows: async () => [CLOCK] } }),
    runReadTransaction: (_organizationId, callback) => callback(),
  };
  const service = new ChangesService(database);
  let buildCount = 0;
  jest.mocked(readPage).mockImplementation(async (_store, _userId, cursor) => {
    buildCount += 1;
    const nextCursor = createCursor(Number(cursor?.pass?.lastKey.id) + 1);
    return { page: new ChangesPage(), nextCursor };
  });

  for (let pageIndex = 0; pageIndex < PAGE_COUNT; pageIndex += 1) {
    for (let id = 0; id < phoneCount; id += 1) {
      await service.readChanges({ user: { id } } as any, createCursor(pageIndex));
      await setImmediate();
    }
  }

  expect(buildCount).toBe(phoneCount * PAGE_COUNT);
});
