import { MAX_VISIT_BMP_COUNT } from '@siltline/domain/schemas';
import { MARCH, backdateWrite, createAgency, pickCells } from './fixtures';

describe('inspection-log', () => {
  let agency;
  let bmp;
  const getLog = (query = {}) => agency.getReport('inspection-log', { ...MARCH, ...query });

  beforeAll(async () => {
    agency = await createAgency();
    const { admin, project, submitInspection } = agency;
    const watershed = await admin.createRecord('watersheds', { name: 'North Fork' });
    bmp = await agency.createBmp('Garden', { watershedId: watershed.id });
    const setStatus = (status, date) =>
      admin.updateRecord('projects', project.id, { status }, backdateWrite(date));
    await setStatus('active_construction', '2025-01-01');
    await setStatus('post_construction', '2025-03-20');
    await submitInspection('2025-02-28T23:59:00-05:00');
    await submitInspection('2025-03-01T00:00:00-05:00', { failedKeys: ['fence'] });
    await submitInspection('2025-03-10', { siteInaccessible: true, bmpIds: [bmp.id] });
    await submitInspection('2025-03-15', { status: 'draft' });
    await submitInspection('2025-03-31T23:59:00-04:00', { bmpIds: [bmp.id], client: admin });
    await submitInspection('2025-04-01T00:00:00-04:00');
  });

  it("includes the first and last day in the organization's time zone, and no draft", async () => {
    expect(pickCells(await getLog(), 'date', 'result', 'failedItemCount')).toEqual([
      ['2025-03-31', 'compliant', 0],
      ['2025-03-10', 'no_access', null],
      ['2025-03-01', 'minor_issues', 1],
    ]);
  });

  it('does not count a visit without access as an inspection', async () => {
    expect((await getLog()).totals).toMatchObject({ inspectionCount: 2, noAccessCount: 1 });
  });

  it("takes the phase from the project's status on the day", async () => {
    expect(pickCells(await getLog(), 'phase')).toEqual([
      'post_construction',
      'construction',
      'construction',
    ]);
  });

  it('filters by inspector', async () => {
    const report = await getLog({ inspectorId: agency.admin.user.id });

    expect(pickCells(report, 'date')).toEqual(['2025-03-31']);
  });

  it('filters by the watershed of the inspected BMPs', async () => {
    const report = await getLog({ watershedId: bmp.watershedId });

    expect(pickCells(report, 'date')).toEqual(['2025-03-31', '2025-03-10']);
  });

  it('groups completed inspections by BMP', async () => {
    const report = await getLog({ groupBy: 'bmp' });

    expect(pickCells(report, 'bmpName', 'inspectionCount', 'lastDate')).toEqual([
      ['Garden', 1, '2025-03-31'],
    ]);
  });

  it('counts the most BMPs that one inspection can have, which an index entry must hold', async () => {
    const { createBmp, submitInspection, getReport } = await createAgency();
    const bmps = await Promise.all(
      Array.from({ length: MAX_VISIT_BMP_COUNT }, (_, index) => createBmp(`Basin ${index}`)),
    );
    await submitInspection('2025-05-01', { bmpIds: bmps.map(({ id }) => id) });

    const { totals } = await getReport('inspection-log', { groupBy: 'bmp' });

    expect(totals.bmpCount).toBe(MAX_VISIT_BMP_COUNT);
  });

  it('sorts and pages', async () => {
    const report = await getLog({ sort: 'date', offset: 2, limit: 1 });

    expect([report.rowCount, pickCells(report, 'date')]).toEqual([3, ['2025-03-31']]);
  });
});

describe('checklist-findings', () => {
  let agency;

  beforeAll(async () => {
    agency = await createAgency();
    const { admin, template, submitInspection } = agency;
    const otherProject = await agency.createProject({ name: 'Oak Ridge' });
    await submitInspection('2025-03-01', { failedKeys: ['fence'] });
    await submitInspection('2025-03-02', { failedKeys: ['fence'], projectId: otherProject.id });
    await submitInspection('2025-03-03');
    await submitInspection('2025-03-04', { failedKeys: ['inlet'], status: 'draft' });
    await admin.updateRecord('templates', template.id, {
      items: [
        { key: 'depth', text: 'Sediment depth', answerType: 'number', maximum: 6 },
        { key: 'fence', text: 'Silt fence is trenched in' },
      ],
    });
    await submitInspection('2025-03-05', {
      responses: [
        { key: 'depth', value: 9 },
        { key: 'fence', answer: 'fail' },
      ],
    });
  });

  it('counts an item across the versions that have it, under its newest wording', async () => {
    const report = await agency.getReport('checklist-findings');

    const keys = ['failureCount', 'inspectionCount', 'failurePercent', 'repeatSiteCount'];
    expect(pickCells(report, 'itemText', ...keys)).toEqual([
      ['Silt fence is trenched in', 3, 4, 75, 1],
      ['Sediment depth', 1, 1, 100, 0],
    ]);
  });

  it('lists the sites that failed one item more than once', async () => {
    const report = await agency.getReport('checklist-findings', { groupBy: 'site' });

    expect(pickCells(report, 'projectName', 'itemKey', 'failureCount', 'lastDate')).toEqual([
      ['Mill Creek', 'fence', 2, '2025-03-05'],
    ]);
  });

  it('totals the failures', async () => {
    expect((await agency.getReport('checklist-findings')).totals).toEqual({ failureCount: 4 });
  });
});
