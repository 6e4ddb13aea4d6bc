import { YEAR, createAgency, pickCells } from './fixtures';

const CSV_HEADER =
  '\uFEFFBMP ID,BMP,Project,Type,Status,In service,Drainage area (acres),Land use,' +
  'Sediment (lb/yr),Nitrogen (lb/yr),Phosphorus (lb/yr)';

describe('bmp-loads', () => {
  let agency;
  let report;

  beforeAll(async () => {
    agency = await createAgency();
    await agency.createBmp('A: undated');
    await agency.createBmp('B: last day', { drainageAcres: 1.5, installDate: '2025-12-31' });
    await agency.createBmp('C: planned', { status: 'planned', drainageAcres: 1 });
    await agency.createBmp('D: no land use', { landUse: null });
    await agency.createBmp('E: removed in the range', { removedDate: '2025-01-01' });
    await agency.createBmp('Installed later', { installDate: '2026-01-01' });
    await agency.createBmp('Removed earlier', { removedDate: '2024-12-31' });
    await agency.admin.remove('bmps', (await agency.createBmp('Deleted')).id);
    report = await agency.getReport('bmp-loads');
  });

  it('lists each BMP that existed in the range with its three loads', () => {
    expect(pickCells(report, 'bmpName', 'loadSedimentLb', 'loadNLb', 'loadPLb')).toEqual([
      ['A: undated', 1360, 9.6, 1.9],
      ['B: last day', 1020, 7.2, 1.4],
      ['C: planned', 680, 4.8, 1],
      ['D: no land use', null, null, null],
      ['E: removed in the range', 1360, 9.6, 1.9],
    ]);
  });

  it('totals the unrounded loads of BMPs in service', () => {
    expect(report.totals).toMatchObject({ loadSedimentLb: 2380, loadNLb: 16.8, loadPLb: 3.4 });
  });

  it('totals planned BMPs apart', () => {
    expect(report.totals).toMatchObject({ plannedCount: 1, plannedSedimentLb: 680 });
  });

  it('says how many BMPs the totals leave out', () => {
    expect(report.notes).toContain('The totals leave out the unknown loads of 1 BMP.');
  });

  it('says how many BMPs the planned totals leave out', async () => {
    const { createBmp, getReport } = await createAgency();
    await createBmp('Future swale', { status: 'planned', landUse: null });

    expect((await getReport('bmp-loads')).notes).toContain(
      'The planned totals leave out the unknown loads of 1 BMP.',
    );
  });

  it('sorts with unknown loads last, and pages without changing the totals', async () => {
    const page = await agency.getReport('bmp-loads', { sort: '-loadNLb', offset: 3, limit: 5 });

    expect(pickCells(page, 'bmpName')).toEqual(['C: planned', 'D: no land use']);
    expect(page).toMatchObject({ rowCount: 5, totals: report.totals });
  });

  it('writes a CSV with one line for each BMP, empty unknown loads and no totals', async () => {
    const lines = await agency.getCsvLines('bmp-loads');

    expect(lines).toHaveLength(6);
    expect(lines[1]).toBe(
      `${report.rows[0].bmpId},A: undated,Mill Creek,Bioretention,Installed,Yes,2,Residential,1360.0,9.6,1.9`,
    );
    expect(lines[4]).toMatch(/,Yes,2,,,,$/);
  });

  it('names the CSV file after the report and its range', async () => {
    const { headers } = await agency.admin.get('/reports/bmp-loads', { ...YEAR, format: 'csv' });

    expect(headers['content-disposition']).toContain('"bmp-loads-2025-01-01-to-2025-12-31.csv"');
  });

  it("keeps the CSV header, and no other organization's rows, in an empty report", async () => {
    const emptyAgency = await createAgency();

    expect(await emptyAgency.getCsvLines('bmp-loads')).toEqual([CSV_HEADER]);
  });

  it('keeps a name with a formula, comma, quote and line break in one text cell', async () => {
    const { createBmp, getCsvLines } = await createAgency();
    const { id } = await createBmp('=SUM(1,2) "east"\nside');

    const [, line] = await getCsvLines('bmp-loads');

    expect(line).toContain(`${id},"'=SUM(1,2) ""east""\nside",Mill Creek,`);
  });
});
