import { REPORT_TYPES } from '@siltline/domain/reports';
import { queryDatabase } from '../harness';
import { YEAR, createAgency, getDateFromToday } from './fixtures';

describe('GET /reports/:reportType', () => {
  let agency;

  beforeAll(async () => {
    agency = await createAgency();
  });

  it.each(REPORT_TYPES)('writes a header for each column of %s', async (reportType) => {
    const { columns } = await agency.getReport(reportType);

    const [header] = await agency.getCsvLines(reportType);

    expect(header.split(',')).toHaveLength(columns.length);
  });

  it('names the known reports when the type is unknown', async () => {
    const response = await agency.admin.get('/reports/constructor', YEAR);

    expect(response.status).toBe(404);
    expect(response.body.message).toContain('Choose from bmp-loads, load-credits');
  });

  it('names a time zone that PostgreSQL does not know', async () => {
    const { id, admin } = await createAgency();
    await admin.updateRecord('settings', id, { timeZone: 'US/Pacific-New' });

    const response = await admin.get('/reports/fees', YEAR).expect(422);

    expect(response.body.message).toContain('does not know the time zone US/Pacific-New');
  });

  it.each([
    [{ startDate: '2026-01-01' }, 'The start date cannot be after the end date.'],
    [{ endDate: '2025-02-30' }, 'Enter a real date as YYYY-MM-DD.'],
    [{ sort: 'amount"' }, 'This report has no such sort.'],
    [{ subset: 'everything' }, 'This report has no such subset.'],
    [{ groupBy: 'watershed' }, 'This report has no such groupBy.'],
    [{ watershedId: 'none' }, 'This report has no Watershed filter.'],
    [{ projectId: 'Mill Creek' }, 'Choose an item from the list.'],
    [{ limit: -1 }, 'Enter a whole number from 0'],
    [{ format: 'pdf' }, 'This report has no PDF.'],
  ])('refuses %j at its field', async (query, message) => {
    const response = await agency.admin.get('/reports/fees', { ...YEAR, ...query });

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors[Object.keys(query)[0]]).toContain(message);
  });

  it("does not find another organization's project", async () => {
    const { project } = await createAgency();

    const response = await agency.admin.get('/reports/fees', { projectId: project.id });

    expect(response.status).toBe(404);
  });

  it('does not find a deleted project', async () => {
    const { id: projectId } = await agency.createProject();
    await agency.admin.remove('projects', projectId).expect(200);

    const response = await agency.admin.get('/reports/fees', { projectId });

    expect(response.status).toBe(404);
  });

  it('returns each row once when there are several batches of rows', async () => {
    const { admin, getReport, getCsvLines } = await createAgency();
    const { id } = await admin.createRecord('complaints', {
      description: 'Mud',
      receivedDate: '2025-03-01',
    });
    await queryDatabase(
      `INSERT INTO complaints
       SELECT copy.* FROM complaints original, generate_series(2, 4500) AS number,
         jsonb_populate_record(original, jsonb_build_object('id', md5(original.id::text || number))) copy
       WHERE original.id = $1`,
      [id],
    );

    const { rows } = await getReport('complaints');

    expect(new Set(rows.map((row) => row.complaintId)).size).toBe(4500);
    expect(await getCsvLines('complaints')).toHaveLength(4501);
  });

  it('defaults to the current reporting year', async () => {
    const year = getDateFromToday(0).slice(0, 4);

    const { body } = await agency.admin.get('/reports/fees');

    expect(body.parameters).toMatchObject({ startDate: `${year}-01-01`, endDate: `${year}-12-31` });
  });
});
