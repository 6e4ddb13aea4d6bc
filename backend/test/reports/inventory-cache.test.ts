import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { Database } from '../../src/database/database';
import { BmpInventoryCache } from '../../src/reports/inventory-cache';
import { runReportTransaction } from '../../src/reports/report-transaction';
import { queryDatabase } from '../harness';
import { createAgency, getDateFromToday, pickCells } from './fixtures';

let database;

beforeAll(async () => {
  database = await Database.connect(getSharedServer().databaseUrl);
});

afterAll(() => database.close());

function readInventory(cache, { id }): Promise<any> {
  return database.runReadTransaction(id, (store) => cache.readInventory(store));
}

describe('the inventory cache of another API process', () => {
  const cache = new BmpInventoryCache();
  let agency, admin, garden, pond, workItem;

  beforeAll(async () => {
    agency = await createAgency();
    admin = agency.admin;
    ({ upstream: garden, downstream: pond } = await agency.createSeries());
    workItem = await admin.createRecord('work-items', {
      projectId: agency.project.id,
      bmpId: garden.id,
      description: 'Repair',
      dueDate: getDateFromToday(7),
    });
  });

  it.each([
    ['a new BMP', () => agency.createBmp('Basin')],
    ['a renamed BMP', () => admin.updateRecord('bmps', pond.id, { name: 'Alder pond' })],
    ['a renamed project', () => admin.updateRecord('projects', agency.project.id, { name: 'Oak' })],
    ['an inspection', () => agency.submitInspection('2025-05-01', { bmpIds: [pond.id] })],
    ['a moved work item', () => admin.updateRecord('work-items', workItem.id, { bmpId: pond.id })],
    ['a closed work item', () => admin.updateRecord('work-items', workItem.id, { status: 'done' })],
    [
      'a renamed land use',
      () => admin.updateRecord('loading-rates', agency.rate.id, { landUse: 'Homes' }),
    ],
    [
      'a changed efficiency',
      () => admin.updateRecord('bmp-types', agency.pond.id, { removalNPct: 1 }),
    ],
    ['a deleted BMP', () => admin.remove('bmps', garden.id)],
  ])('equals a full read after %s', async (_name, saveChange) => {
    const previous = await readInventory(cache, agency);

    await saveChange();

    const inventory = await readInventory(cache, agency);
    expect(inventory).not.toEqual(previous);
    expect(inventory).toEqual(await readInventory(new BmpInventoryCache(), agency));
  });

  it('is read again after a database restore', async () => {
    await readInventory(cache, agency);

    const condition = 'WHERE organization_id = $1';
    await queryDatabase(`UPDATE projects SET name = 'Restored' ${condition}`, [agency.id]);
    await queryDatabase(`UPDATE organization_clocks SET epoch = DEFAULT ${condition}`, [agency.id]);

    expect((await readInventory(cache, agency)).bmps[0].projectName).toBe('Restored');
  });
});

describe('a report', () => {
  it('shows the new credit downstream of a resized BMP', async () => {
    const { admin, createSeries, getReport } = await createAgency();
    const { upstream } = await createSeries();
    await getReport('load-credits');

    await admin.updateRecord('bmps', upstream.id, { drainageAcres: 4 });

    expect(pickCells(await getReport('load-credits'), 'creditSedimentLb')).toEqual([2720, 3168]);
  });

  it('does not see a later write on its parallel connection', async () => {
    const agency = await createAgency();

    const bmps = await runReportTransaction(
      database,
      new BmpInventoryCache(),
      { organizationId: agency.id, settings: { timeZone: 'UTC' } } as any,
      async ({ readInParallel }) => {
        await agency.createBmp('Basin');
        return readInParallel((store) => store.listRecords('bmps'));
      },
    );

    expect(bmps).toEqual([]);
  });

  it('finishes when more reports run than the pool has connections', async () => {
    const { createBmp, getReport } = await createAgency();
    await createBmp('Basin');

    const reports = await Promise.all(
      Array.from({ length: 12 }, () => getReport('annual-summary')),
    );

    expect(reports.map(({ totals }) => totals.bmpsInService)).toEqual(Array(12).fill(1));
  });
});
