import { addCalendarDays, getLocalDate } from '@siltline/domain/dates';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import { BMP_STATUSES } from '@siltline/domain/schemas';
import { createOrganization } from './harness';
import { FUTURE_DATE, createParentRecords, createProject, getIds } from './record-fixtures';

const getNames = (records) => records.map((record) => record.name);

let admin, contact, projects;
beforeAll(async () => {
  ({ admin } = await createOrganization());
  contact = await admin.createRecord('contacts', {
    name: 'Dana Oakley',
    email: 'dana@example.com',
    phone: '(540) 555-0100',
  });
  projects = [
    await createProject(admin, {
      name: 'Oak Ridge',
      status: 'approved',
      disturbedAcres: 2,
      ownerContactId: contact.id,
    }),
    await createProject(admin, { name: 'birch Run 100%', permitNo: 'SW-7', disturbedAcres: 10 }),
    await createProject(admin, { name: 'Cedar Court', address: '4 Oak Street', status: 'closed' }),
    await createProject(admin, { name: 'Deleted Oak' }),
  ];
  await admin.remove('projects', projects[3].id);
  for (const { id } of projects.slice(0, 3)) {
    await admin.createRecord('fees', {
      projectId: id,
      type: 'Review',
      amount: 1,
      dueDate: FUTURE_DATE,
    });
  }
});

it.each([
  [{}, ['Oak Ridge', 'birch Run 100%', 'Cedar Court']],
  [{ sort: 'name' }, ['birch Run 100%', 'Cedar Court', 'Oak Ridge']],
  [{ sort: '-disturbedAcres' }, ['birch Run 100%', 'Oak Ridge', 'Cedar Court']],
  [{ search: 'OAK' }, ['Oak Ridge', 'Cedar Court']],
  [{ search: 'oak cedar' }, ['Cedar Court']],
  [{ search: '%' }, ['birch Run 100%']],
  [{ status: 'approved,closed' }, ['Oak Ridge', 'Cedar Court']],
  [{ ownerContactId: 'null' }, ['birch Run 100%', 'Cedar Court']],
])('lists projects for %j', async (query, expectedNames) => {
  expect(getNames(await admin.listRecords('projects', query))).toEqual(expectedNames);
});

it('includes tombstones with updatedSince', async () => {
  const items = await admin.listRecords('projects', { updatedSince: projects[2].updatedAt });

  expect(items).toMatchObject([{ name: 'Deleted Oak', deletedAt: expect.any(String) }]);
});

it('pages a list that is sorted by the name of a reference', async () => {
  const { body } = await admin.get('/fees', { sort: 'projectId', limit: 1, offset: 1 });

  expect(body).toEqual({
    items: [expect.objectContaining({ projectId: projects[2].id })],
    hasMore: true,
    totalCount: 3,
    names: { [projects[2].id]: 'Cedar Court', [admin.user.id]: 'Ada Admin' },
  });
});

it("finds a record by its project's permit number", async () => {
  expect(await admin.listRecords('fees', { search: 'sw-7' })).toMatchObject([
    { projectId: projects[1].id },
  ]);
});

it.each(RESOURCE_NAMES)('searches and sorts %s', async (resource) => {
  const { body } = await admin.get(`/${resource}`, { search: 'no match', sort: '-createdAt' });

  expect(body).toEqual({ items: [], hasMore: false, totalCount: 0, names: {} });
});

it.each([
  { limit: 1001 },
  { offset: -1 },
  { sort: 'color' },
  { color: 'blue' },
  { ownerContactId: '7' },
  { updatedSince: 'yesterday' },
  { search: '\0' },
  { status: '\0' },
])('rejects the query %j at its parameter', async (query) => {
  const response = await admin.get('/projects', query);

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(query));
});

it('filters BMPs by the same status that their views show', async () => {
  const { admin } = await createOrganization({ timeZone: 'UTC' });
  const { projectId, bmpTypeId } = await createParentRecords(admin);
  await admin.updateRecord('bmp-types', bmpTypeId, { defaultMaintenanceIntervalDays: 30 });
  const getPastDate = (dayCount) =>
    addCalendarDays(getLocalDate(new Date().toISOString(), 'UTC'), -dayCount);
  const schedules = [
    {},
    { installDate: getPastDate(30) },
    { installDate: getPastDate(31) },
    { installDate: getPastDate(31), maintenanceIntervalDays: 31 },
    { installDate: getPastDate(90), importedLastInspectionDate: getPastDate(30) },
    { removedDate: getPastDate(0) },
    { removedDate: getPastDate(-1) },
  ];
  for (const status of ['planned', 'installed', 'removed']) {
    const values = { projectId, bmpTypeId, name: 'Cell', status };
    for (const schedule of schedules) await admin.createRecord('bmps', { ...values, ...schedule });
    for (const workItemStatus of ['open', 'in_progress', 'done']) {
      const bmp = await admin.createRecord('bmps', values);
      await admin.createRecord('work-items', {
        projectId,
        bmpId: bmp.id,
        description: 'Mow',
        dueDate: FUTURE_DATE,
        status: workItemStatus,
      });
    }
  }
  const views = await admin.listRecords('bmps');

  for (const status of BMP_STATUSES) {
    const expectedIds = getIds(views.filter((view) => view.status === status));
    expect(expectedIds).not.toEqual([]);
    expect(getIds(await admin.listRecords('bmps', { status }))).toEqual(expectedIds);
  }
});

it('searches across resources, with names that start with the text first', async () => {
  const { body } = await admin.get('/search', { q: 'oak' });

  expect(body.items).toMatchObject([
    { resource: 'projects', name: 'Oak Ridge', detail: projects[0].permitNo },
    { resource: 'projects', name: 'Cedar Court' },
    { resource: 'contacts', name: 'Dana Oakley' },
  ]);
});

it("lists a contact's projects", async () => {
  const { body } = await admin.get(`/contacts/${contact.id}/projects`);

  expect(getNames(body.items)).toEqual(['Oak Ridge']);
});

it.each([{ email: 'DANA@example.com' }, { phone: '540.555.0100' }])(
  'finds a duplicate contact by %j',
  async (query) => {
    expect((await admin.get('/contacts/duplicates', query)).body.items).toEqual([contact]);
  },
);

it("exports only a contact's projects", async () => {
  const { text } = await admin.get(`/contacts/${contact.id}/projects/csv`);

  expect(text.trim().split('\n').slice(1)).toEqual([expect.stringContaining('Oak Ridge')]);
});
