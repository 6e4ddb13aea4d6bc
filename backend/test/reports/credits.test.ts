import { getCellTarget } from '@siltline/domain/reports';
import { createAgency, getDateFromToday, pickCells } from './fixtures';

// Sediment credits: garden 85% × 1,600 = 1,360; pond 60% × (8,000 − 1,360) = 3,984; swale 680.
let agency;
let watershed;

beforeAll(async () => {
  agency = await createAgency();
  watershed = await agency.admin.createRecord('watersheds', {
    name: 'North Fork',
    targetSedimentLb: 10_000,
    targetNLb: 35,
    targetPLb: 8,
  });
  const watershedId = watershed.id;
  const { upstream, downstream } = await agency.createSeries({ watershedId });
  await agency.createWorkItem('2025-05-01', { bmpId: upstream.id });
  await agency.admin.updateRecord('bmps', downstream.id, {
    maintenanceIntervalDays: 30,
    importedLastInspectionDate: getDateFromToday(-27),
  });
  await agency.createBmp('Future garden', { watershedId, status: 'planned' });
  await agency.createBmp('Swale', {
    drainageAcres: 1,
    maintenanceIntervalDays: 30,
    importedLastInspectionDate: getDateFromToday(-71),
  });
});

describe('load-credits', () => {
  it('credits each BMP in service without counting a pound twice', async () => {
    const report = await agency.getReport('load-credits');

    expect(pickCells(report, 'bmpName', 'creditSedimentLb', 'creditNLb', 'creditPLb')).toEqual([
      ['Garden', 1360, 9.6, 1.92],
      ['Pond', 3984, 22.08, 6.336],
      ['Swale', 680, 4.8, 0.96],
    ]);
    expect(report.totals).toMatchObject({
      creditSedimentLb: 6024,
      creditNLb: 36.48,
      creditPLb: 9.216,
    });
  });

  it('writes six decimals in the CSV', async () => {
    const [, , pondLine] = await agency.getCsvLines('load-credits');

    expect(pondLine).toMatch(/,3984\.000000,22\.080000,6\.336000$/);
  });

  it.each([
    [
      'watershed',
      'watershedName',
      [
        ['North Fork', 2, 5344],
        ['No watershed', 1, 680],
      ],
    ],
    [
      'type',
      'bmpTypeName',
      [
        ['Pond', 1, 3984],
        ['Bioretention', 2, 2040],
      ],
    ],
    ['project', 'projectName', [['Mill Creek', 3, 6024]]],
  ])('groups by %s', async (groupBy, nameKey, expected) => {
    const report = await agency.getReport('load-credits', { groupBy });

    expect(pickCells(report, nameKey, 'inServiceCount', 'creditSedimentLb')).toEqual(expected);
  });

  it('still subtracts an upstream BMP that the filter leaves out', async () => {
    const report = await agency.getReport('load-credits', { bmpTypeId: agency.pond.id });

    expect(pickCells(report, 'creditSedimentLb')).toEqual([3984]);
  });
});

describe('target-progress', () => {
  it('compares achieved, at-risk and planned credit with each target', async () => {
    const report = await agency.getReport('target-progress');

    const keys = ['targetLb', 'achievedLb', 'atRiskLb', 'plannedLb', 'remainingLb', 'outlook'];
    expect(pickCells(report, 'pollutant', ...keys)).toEqual([
      ['sediment', 10_000, 5344, 544, 1360, 4656, 'shortfall'],
      ['nitrogen', 35, 31.7, 7.7, 9.6, 3.3, 'on_track'],
      ['phosphorus', 8, 8.3, 1.1, 1.9, 0, 'met'],
    ]);
    expect(report.notes).toEqual(['No target counts the 1 BMP without a watershed.']);
  });

  it('does not call a target on track after its date has passed', async () => {
    const { admin, createBmp, getReport } = await createAgency();
    const { id: watershedId } = await admin.createRecord('watersheds', {
      name: 'South Fork',
      targetSedimentLb: 1000,
      targetDate: '2025-12-30',
    });
    await createBmp('Future garden', { watershedId, status: 'planned' });

    expect((await getReport('target-progress')).rows[0].outlook).toBe('overdue');
  });

  it('subtracts an upstream BMP that belongs to another watershed', async () => {
    const { admin, createSeries, getReport } = await createAgency();
    const { id: watershedId } = await admin.createRecord('watersheds', { name: 'South Fork' });
    await admin.updateRecord('bmps', (await createSeries()).downstream.id, { watershedId });

    const { rows } = await getReport('target-progress');

    expect(rows[0]).toMatchObject({ achievedLb: 3984, targetLb: null, remainingLb: null });
  });

  it('opens the planned credit as the change in the credit of each BMP', async () => {
    const { admin, createSeries, getReport } = await createAgency();
    const { id: watershedId } = await admin.createRecord('watersheds', { name: 'South Fork' });
    const { upstream } = await createSeries({ watershedId });
    await admin.updateRecord('bmps', upstream.id, { status: 'planned' });
    const progress = await getReport('target-progress');

    const { reportType, query } = getCellTarget(progress, progress.rows[0], 'plannedLb');
    const planned = await getReport(reportType, query);

    expect(pickCells(planned, 'bmpName', 'plannedSedimentLb')).toEqual([
      ['Garden', 1360],
      ['Pond', -816],
    ]);
    expect([progress.rows[0].plannedLb, planned.totals.plannedSedimentLb]).toEqual([544, 544]);
  });
});

describe('maintenance-due', () => {
  it('ranks flagged and soon-due BMPs by credit at risk, with reasons', async () => {
    const report = await agency.getReport('maintenance-due');

    expect(pickCells(report, 'bmpName', 'creditAtRiskSedimentLb', 'reasons')).toEqual([
      ['Pond', 3984, 'Inspection due in 3 days'],
      ['Swale', 680, 'Inspection 41 days overdue'],
      ['Garden', 544, '1 open work item'],
    ]);
  });

  it('totals the flagged BMPs only', async () => {
    const { totals } = await agency.getReport('maintenance-due');

    expect(totals).toMatchObject({
      creditAtRiskSedimentLb: 1224,
      flaggedCount: 2,
      dueSoonCount: 1,
    });
  });
});

describe('GET /dashboard', () => {
  it("gives today's credit, the best repairs and the overdue work", async () => {
    const { body } = await agency.inspector.get('/dashboard');

    expect(body.totals).toMatchObject({
      creditSedimentLb: 6024,
      inServiceCount: 3,
      flaggedCount: 2,
    });
    expect(body.repairs.map((row) => row.bmpName)).toEqual(['Swale', 'Garden']);
    expect(body.overdueWork.map((work) => work.counts)).toEqual([
      [0, 0, 0],
      [0, 0, 1],
      [0, 0, 1],
    ]);
  });

  it('reflects a write at once', async () => {
    const { inspector, createBmp } = await createAgency();
    const getCredit = async () => (await inspector.get('/dashboard')).body.totals.creditSedimentLb;
    expect(await getCredit()).toBe(0);

    await createBmp('Garden');

    expect(await getCredit()).toBe(1360);
  });
});
