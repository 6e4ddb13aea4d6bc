import { addCalendarDays, getLocalDate } from '@siltline/domain/dates';
import { createOrganization } from './harness';
import { FUTURE_DATE, createParentRecords, createProject } from './record-fixtures';

const RATE = { landUse: 'Residential', sedimentLbAcYr: 800, nLbAcYr: 12, pLbAcYr: 1.6 };

let admin, inspector, rate, cell, swale, pond;

// Two 2-acre cells at 85% drain into a pond at 60% that serves 10 acres.
beforeAll(async () => {
  ({ admin, inspector } = await createOrganization());
  const { projectId, bmpTypeId } = await createParentRecords(admin);
  const pondType = await admin.createRecord('bmp-types', { name: 'Pond', removalSedimentPct: 60 });
  const createBmp = (values) =>
    admin.createRecord('bmps', {
      projectId,
      bmpTypeId,
      status: 'installed',
      landUse: 'Residential',
      drainageAcres: 2,
      ...values,
    });

  rate = await admin.createRecord('loading-rates', RATE);
  pond = await createBmp({
    name: 'Pond',
    bmpTypeId: pondType.id,
    drainageAcres: 10,
    location: { type: 'Point', coordinates: [-78, 38.01] },
  });
  cell = await createBmp({
    name: 'Cell',
    downstreamBmpId: pond.id,
    installDate: '2020-01-01',
    maintenanceIntervalDays: 365,
  });
  swale = await createBmp({ name: 'Swale', downstreamBmpId: pond.id });
  await admin.createRecord('work-items', {
    projectId,
    bmpId: pond.id,
    description: 'Clear the riser',
    dueDate: FUTURE_DATE,
  });
});

describe('GET /due-list', () => {
  it('lists flagged BMPs by urgency, with their credit at risk', async () => {
    const { body } = await inspector.get('/due-list');

    expect(body.items).toMatchObject([
      { name: 'Cell', state: 'overdue', creditAtRiskLb: { sediment: 544 } },
      {
        name: 'Pond',
        reasons: ['1 open work item'],
        creditAtRiskLb: { sediment: 3168, nitrogen: null },
      },
    ]);
  });

  it('returns a page in order of credit at risk', async () => {
    const { body } = await inspector.get('/due-list', { order: 'credit_at_risk', limit: 1 });

    expect(body).toMatchObject({ items: [{ name: 'Pond' }], totalCount: 2, hasMore: true });
  });

  it('exports every page as CSV, in the requested order', async () => {
    const { text } = await inspector.get('/due-list/csv', { order: 'credit_at_risk', limit: 1 });

    expect(text.trim().split('\r\n').slice(1)).toEqual([
      expect.stringMatching(/,Pond,Needs repair,1 open work item,,,3168,,$/),
      expect.stringContaining(',Cell,Overdue,'),
    ]);
  });

  it('includes the last day that counts as due soon, and a BMP that is about to be removed', async () => {
    const { admin: client } = await createOrganization();
    const { projectId, bmpTypeId } = await createParentRecords(client);
    const [{ timeZone }] = (await client.get('/settings')).body.items;
    const getDate = (dayOffset) =>
      addCalendarDays(getLocalDate(new Date().toISOString(), timeZone), dayOffset);
    const values = { projectId, bmpTypeId, status: 'installed', installDate: getDate(0) };
    await client.createRecord('bmps', {
      ...values,
      name: 'Day 1',
      maintenanceIntervalDays: 1,
      removedDate: getDate(3),
    });
    await client.createRecord('bmps', { ...values, name: 'Day 7', maintenanceIntervalDays: 7 });
    await client.createRecord('bmps', { ...values, name: 'Day 8', maintenanceIntervalDays: 8 });

    const { body } = await client.get('/due-list');

    expect(body.items).toMatchObject([{ name: 'Day 1' }, { name: 'Day 7' }]);
  });

  it('measures distances from a project', async () => {
    const project = await createProject(admin, {
      location: { type: 'Point', coordinates: [-78, 38] },
    });

    const { body } = await inspector.get('/due-list', {
      order: 'distance',
      originProjectId: project.id,
    });

    expect(body.items).toMatchObject([
      { name: 'Pond', distanceMeters: expect.closeTo(1110, -1) },
      { name: 'Cell', distanceMeters: null },
    ]);
  });

  it.each([
    [{ order: 'distance' }, 'originProjectId'],
    [{ order: 'size' }, 'order'],
    [{ limit: 1001 }, 'limit'],
  ])('rejects %j at the field %s', async (query, field) => {
    const response = await inspector.get('/due-list', query);

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});

describe('GET /bmps/:id/credit', () => {
  it('subtracts the credit of every BMP upstream', async () => {
    const { body } = await inspector.get(`/bmps/${pond.id}/credit`);

    expect(body.lines[0].creditLb).toBe(3168);
    expect(body.upstreamBmps).toMatchObject([{ id: cell.id }, { id: swale.id }]);
  });

  it('allows for the BMP downstream in the credit at risk', async () => {
    const { body } = await inspector.get(`/bmps/${cell.id}/credit`);

    expect(body.lines[0]).toMatchObject({ creditLb: 1360, creditAtRiskLb: 544 });
  });

  it('returns 404 for an id that is not a UUID', async () => {
    expect((await inspector.get('/bmps/pond/credit')).status).toBe(404);
  });
});

describe('POST /factor-change-previews', () => {
  function previewHalvedRate(client) {
    return client.post('/factor-change-previews', {
      resource: 'loading-rates',
      id: rate.id,
      values: { ...RATE, sedimentLbAcYr: 400 },
    });
  }

  it('returns the totals before and after, and saves nothing', async () => {
    const { body } = await previewHalvedRate(admin);

    expect(body.affectedBmpCount).toBe(3);
    expect(body.totals[0]).toMatchObject({ beforeLb: 5888, afterLb: 2944 });
    expect(await admin.getRecord('loading-rates', rate.id)).toEqual(rate);
  });

  it('returns 403 for an inspector', async () => {
    expect((await previewHalvedRate(inspector)).status).toBe(403);
  });
});

it("returns nothing of another organization's BMPs", async () => {
  const { admin: otherAdmin } = await createOrganization();

  expect((await otherAdmin.get('/due-list')).body.items).toEqual([]);
  expect((await otherAdmin.get(`/bmps/${pond.id}/credit`)).status).toBe(404);
});
