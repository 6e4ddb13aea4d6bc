import { signIn } from '@siltline/dev/testing/organization';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { roundLoadLb, toFixedPoint } from '@siltline/domain/loads';
import {
  REPORTS,
  REPORT_TYPES,
  getCellTarget,
  listHeadlineFigures,
} from '@siltline/domain/reports';
import { saveSampleTown } from '../../../dev/sample-data/save-sample-town';
import { TEST_LOGINS } from '../../../dev/sample-data/test-logins';
import { createClient } from '../harness';
import { getDateFromToday } from './fixtures';

const RANGE = { startDate: getDateFromToday(-700), endDate: getDateFromToday(60) };
const VIEWS = REPORT_TYPES.flatMap((reportType) =>
  REPORTS[reportType].views.map((view) => ({ reportType, ...view })),
);

let client;

beforeAll(async () => {
  await saveSampleTown(getSharedServer());
  const { email, password } = TEST_LOGINS.inspector;
  client = createClient(await signIn(getSharedServer(), { email, password }));
}, 60_000);

async function getReport({ reportType, query, snapshotId }: any) {
  const path = snapshotId ? `/report-snapshots/${snapshotId}` : `/reports/${reportType}`;
  return (await client.get(path, query).expect(200)).body;
}

/** A workload row stands for several inspections. Any other row is one record. */
async function countRecords(target) {
  return (await getReport(target)).rows.reduce((sum, row) => sum + (row.visitCount ?? 1), 0);
}

describe('in the sample town', () => {
  it.each(VIEWS)(
    '$reportType by $groupBy has a value in every column',
    async ({ reportType, groupBy }) => {
      const { columns, rows } = await getReport({ reportType, query: { ...RANGE, groupBy } });

      expect(columns.filter(({ key }) => rows.every((row) => row[key] == null))).toEqual([]);
    },
  );

  it.each(
    VIEWS.filter(({ columns }) =>
      columns.some(({ kind }) => kind === 'count' || kind === 'quantity'),
    ),
  )(
    'each count of $reportType by $groupBy opens that many records',
    async ({ reportType, groupBy, columns, sectionKey }) => {
      const limit = sectionKey ? undefined : 6;
      const report = await getReport({ reportType, query: { ...RANGE, groupBy, limit } });

      for (const { key } of columns.filter(({ kind }) => kind === 'count' || kind === 'quantity')) {
        for (const row of report.rows.filter((row) => row[key] && !row.unit)) {
          const target = getCellTarget(report, row, key);
          expect([target, await countRecords(target)]).toEqual([target, row[key]]);
        }
      }
      expect.hasAssertions();
    },
  );

  it.each([
    ['achievedLb', 'creditSedimentLb'],
    ['atRiskLb', 'atRiskSedimentLb'],
    ['plannedLb', 'plannedSedimentLb'],
  ])('%s of each watershed opens a report with that total', async (key, totalKey) => {
    const query = { ...RANGE, endDate: getDateFromToday(0) };
    const report = await getReport({ reportType: 'target-progress', query });

    for (const row of report.rows.filter((row) => row.pollutant === 'sediment' && row[key])) {
      const { totals } = await getReport(getCellTarget(report, row, key));
      expect(roundLoadLb(toFixedPoint(totals[totalKey]))).toBe(row[key]);
    }
    expect.hasAssertions();
  });

  it('each count of the filed annual summary opens that many filed records', async () => {
    const [{ id }] = (await client.get('/report-snapshots')).body.items;
    const report = await getReport({ snapshotId: id });

    for (const row of report.rows.filter((row) => row.value && !row.unit)) {
      const { snapshot, rows } = await getReport(getCellTarget(report, row, 'value'));
      expect([row.key, snapshot.parentId, rows.length]).toEqual([row.key, id, row.value]);
    }
    expect.hasAssertions();
  });

  it('each count of the dashboard opens that many records', async () => {
    const { body: dashboard } = await client.get('/dashboard');

    for (const { key, target } of listHeadlineFigures(dashboard).filter(({ unit }) => !unit)) {
      expect([key, await countRecords(target)]).toEqual([key, dashboard.totals[key]]);
    }
    expect.assertions(5);
  });
});
