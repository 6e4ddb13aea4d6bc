import { randomUUID } from 'node:crypto';
import { getCellTarget, listFigures } from '@siltline/domain/reports';
import { MARCH, YEAR, createAgency, pickCells } from './fixtures';

describe('report snapshots', () => {
  let agency;
  let snapshot;

  beforeAll(async () => {
    agency = await createAgency();
    await agency.createBmp('Garden');
    snapshot = await agency.fileReport('bmp-loads');
    await agency.admin.updateRecord('loading-rates', agency.rate.id, { sedimentLbAcYr: 1 });
    await agency.createBmp('Added after filing');
  });

  it('keeps its rows and totals when the records change', async () => {
    const { body } = await agency.inspector.get(`/report-snapshots/${snapshot.id}`);

    expect(pickCells(body, 'bmpName', 'loadSedimentLb')).toEqual([['Garden', 1360]]);
    expect(body).toMatchObject({ snapshot, totals: { loadSedimentLb: 1360 } });
  });

  it('files once when a request is repeated', async () => {
    expect(await agency.fileReport('bmp-loads', {}, snapshot.id)).toEqual(snapshot);
  });

  it('keeps the rows behind a figure that the report does not list by default', async () => {
    await agency.createWorkItem('2025-01-01', { description: 'Backlog' });
    const path = `/report-snapshots/${(await agency.fileReport('work-items', MARCH)).id}`;

    expect((await agency.admin.get(path)).body.rows).toEqual([]);
    expect((await agency.admin.get(path, { subset: 'openCount' })).body.rows).toHaveLength(1);
  });

  it.each([
    ['bmp-loads', 'fees'],
    ['fees', 'load-credits'],
  ])(
    'refuses to run, on the inputs of a filed %s, the report %s',
    async (filedType, reportType) => {
      const { id } = await agency.fileReport(filedType);

      const { status, body } = await agency.admin.get(`/report-snapshots/${id}`, { reportType });

      expect([status, Object.keys(body.fieldErrors)]).toEqual([422, ['reportType']]);
    },
  );

  it('refuses filing by an inspector', async () => {
    const body = { id: randomUUID(), name: 'Mine', reportType: 'fees', parameters: YEAR };

    expect((await agency.inspector.post('/report-snapshots', body)).status).toBe(403);
  });

  it('is invisible to another organization', async () => {
    const { admin } = await createAgency();

    expect((await admin.get('/report-snapshots')).body.items).toEqual([]);
    expect((await admin.get(`/report-snapshots/${snapshot.id}`)).status).toBe(404);
    expect((await admin.get('/reports/load-changes', { snapshotId: snapshot.id })).status).toBe(
      404,
    );
  });
});

describe('a filed annual summary', () => {
  let agency;
  let summary;

  beforeAll(async () => {
    agency = await createAgency();
    await agency.createBmp('Garden');
    await agency.submitInspection('2025-05-01');
    const { id } = await agency.fileReport('annual-summary');
    await agency.submitInspection('2025-06-01');
    summary = (await agency.inspector.get(`/report-snapshots/${id}`)).body;
  });

  function getMeasureTarget(key) {
    return getCellTarget(
      summary,
      summary.rows.find((row) => row.key === key),
      'value',
    );
  }

  it('opens a count as the records that it counted, without one submitted later', async () => {
    const { snapshotId, query } = getMeasureTarget('siteInspections');

    const { body } = await agency.inspector.get(`/report-snapshots/${snapshotId}`, query);

    expect(pickCells(body, 'date')).toEqual(['2025-05-01']);
  });

  it('gives its lists its own time of filing', async () => {
    const { snapshotId } = getMeasureTarget('siteInspections');

    const { body } = await agency.inspector.get(`/report-snapshots/${snapshotId}`);

    expect(body.snapshot.createdAt).toBe(summary.snapshot.createdAt);
  });

  it('is listed without the reports that were filed with it', async () => {
    expect((await agency.admin.get('/report-snapshots')).body.items).toEqual([summary.snapshot]);
  });

  it('is the baseline when its list of BMPs is compared with today', async () => {
    const { snapshotId } = getMeasureTarget('bmpsInService');

    const { parameters, totals } = await agency.getReport('load-changes', { snapshotId });

    expect([parameters.snapshotId, totals.filedSedimentLb]).toEqual([summary.snapshot.id, 1360]);
  });

  it('is filed once when its request is repeated before the answer', async () => {
    const { fileReport } = await createAgency();
    const id = randomUUID();

    const [first, second] = await Promise.all(
      [1, 2].map(() => fileReport('annual-summary', {}, id)),
    );

    expect(second).toEqual(first);
  });
});

describe('a filed Target progress whose BMPs have changed since', () => {
  let agency;
  let progress;

  async function openTarget({ snapshotId, query }: any) {
    return (await agency.inspector.get(`/report-snapshots/${snapshotId}`, query).expect(200)).body;
  }

  const openFigure = (key) => openTarget(getCellTarget(progress, progress.rows[0], key));

  beforeAll(async () => {
    agency = await createAgency();
    const { id: watershedId } = await agency.admin.createRecord('watersheds', { name: 'North' });
    const { upstream } = await agency.createSeries({ watershedId });
    await agency.createWorkItem('2025-05-01', { bmpId: upstream.id });
    await agency.createBmp('Future garden', { watershedId, status: 'planned' });
    const { id: snapshotId } = await agency.fileReport('target-progress');
    await agency.admin.updateRecord('bmps', upstream.id, { removedDate: '2025-06-01' });
    await agency.admin.updateRecord('loading-rates', agency.rate.id, { sedimentLbAcYr: 1 });
    progress = await openTarget({ snapshotId });
  });

  it.each([
    ['achievedLb', 'creditSedimentLb', 5344],
    ['atRiskLb', 'atRiskSedimentLb', 544],
    ['plannedLb', 'plannedSedimentLb', 1360],
  ])('opens %s as a list with the filed total', async (key, totalKey, expected) => {
    const { totals } = await openFigure(key);

    expect([progress.rows[0][key], totals[totalKey]]).toEqual([expected, expected]);
  });

  it('opens a count of such a list as the BMPs that were filed', async () => {
    const figures = listFigures(await openFigure('atRiskLb'));

    const list = await openTarget(figures.find(({ key }) => key === 'flaggedCount').target);

    expect(pickCells(list, 'bmpName', 'atRiskSedimentLb')).toEqual([['Garden', 1360]]);
  });
});

describe('load-changes', () => {
  it('attributes the change since filing to each cause in order', async () => {
    const { admin, pond, rate, createBmp, fileReport, getReport, getCsvLines } =
      await createAgency();
    const basin = await createBmp('Basin', { bmpTypeId: pond.id, drainageAcres: 5 });
    const garden = await createBmp('Garden');
    const swale = await createBmp('Swale', { drainageAcres: 1 });
    const { id: snapshotId } = await fileReport('load-credits');
    await admin.updateRecord('bmps', swale.id, { removedDate: '2025-06-01' });
    await createBmp('New garden', { drainageAcres: 0.5 });
    await admin.updateRecord('bmps', basin.id, { drainageAcres: 10 });
    await admin.updateRecord('bmps', garden.id, { downstreamBmpId: basin.id });
    await admin.updateRecord('loading-rates', rate.id, { landUse: 'Homes', sedimentLbAcYr: 1000 });
    await admin.updateRecord('bmp-types', pond.id, { removalSedimentPct: 50 });

    const report = await getReport('load-changes', { snapshotId });

    expect(pickCells(report, 'cause', 'bmpCount', 'changeSedimentLb')).toEqual([
      ['removed', 1, -680],
      ['added', 1, 340],
      ['resized', 1, 2400],
      ['rerouted', 1, -816],
      ['rates_changed', 3, 1421],
      ['efficiencies_changed', 1, -830],
    ]);
    expect(report.totals).toMatchObject({
      filedSedimentLb: 4440,
      currentSedimentLb: 6275,
      changeSedimentLb: 1835,
    });
    expect((await getCsvLines('load-changes'))[1]).toBe('BMPs removed,1,-680,-4.8,-1');
  });

  it('compares within the filter that the snapshot was filed with', async () => {
    const { pond, createSeries, fileReport, getReport } = await createAgency();
    await createSeries();
    await fileReport('load-credits', { bmpTypeId: pond.id });

    const { totals } = await getReport('load-changes');

    expect(totals).toMatchObject({ filedSedimentLb: 3984, changeSedimentLb: 0 });
  });

  it('says how many BMPs the totals leave out', async () => {
    const { admin, createBmp, fileReport, getReport } = await createAgency();
    const { id } = await createBmp('Garden');
    await fileReport('load-credits');
    await admin.updateRecord('bmps', id, { drainageAcres: null });

    expect((await getReport('load-changes')).notes).toContain(
      'The totals leave out the unknown loads of 1 BMP.',
    );
  });

  it("keeps the decimals of a BMP's change that rounds to zero", async () => {
    const { createBmp, fileReport, getCsvLines } = await createAgency();
    await fileReport('load-credits');
    await createBmp('Planter', { drainageAcres: 0.05 });

    const [, planterLine] = await getCsvLines('load-changes', { groupBy: 'bmp' });

    expect(planterLine).toMatch(/,34\.000000,0\.240000,0\.048000$/);
  });
});

it('opens the filed credits of a watershed that has been deleted since', async () => {
  const { admin, createBmp, fileReport } = await createAgency();
  const { id: watershedId } = await admin.createRecord('watersheds', { name: 'North' });
  const bmp = await createBmp('Garden', { watershedId });
  const snapshot = await fileReport('load-credits', { groupBy: 'watershed' });
  await admin.remove('bmps', bmp.id).expect(200);
  await admin.remove('watersheds', watershedId).expect(200);

  const query = { reportType: 'load-credits', watershedId };
  const response = await admin.get(`/report-snapshots/${snapshot.id}`, query).expect(200);

  expect(pickCells(response.body, 'bmpName')).toEqual(['Garden']);
});

it('compares with the filed credits of a project that has been deleted since', async () => {
  const { admin, project, createBmp, fileReport, getReport } = await createAgency();
  const bmp = await createBmp('Garden');
  await fileReport('load-credits', { projectId: project.id });
  await admin.remove('bmps', bmp.id).expect(200);
  await admin.remove('projects', project.id).expect(200);

  const { totals } = await getReport('load-changes');

  expect(totals).toMatchObject({ filedSedimentLb: 1360, currentSedimentLb: 0 });
});
