import { RESOURCE_NAMES } from '@siltline/domain/resources';
import { createOrganization } from './harness';
import { createParentRecords, getValidChanges } from './record-fixtures';

const NOBODY = [];
const ADMIN = ['admin'];
const OFFICE = ['admin', 'reviewer'];
const EVERYONE = ['admin', 'reviewer', 'inspector'];

/** The roles that may create a record, and update and delete one that the administrator created. */
const EXPECTED_ROLES = {
  settings: [NOBODY, ADMIN, NOBODY],
  users: [NOBODY, ADMIN, NOBODY],
  'bmp-types': [ADMIN, ADMIN, ADMIN],
  'loading-rates': [ADMIN, ADMIN, ADMIN],
  watersheds: [ADMIN, ADMIN, ADMIN],
  'fee-types': [ADMIN, ADMIN, ADMIN],
  'bond-types': [ADMIN, ADMIN, ADMIN],
  templates: [ADMIN, ADMIN, ADMIN],
  'template-versions': [NOBODY, NOBODY, NOBODY],
  contacts: [EVERYONE, EVERYONE, EVERYONE],
  projects: [OFFICE, OFFICE, OFFICE],
  submittals: [OFFICE, OFFICE, OFFICE],
  fees: [OFFICE, OFFICE, OFFICE],
  bonds: [OFFICE, OFFICE, OFFICE],
  bmps: [EVERYONE, EVERYONE, EVERYONE],
  inspections: [EVERYONE, ADMIN, ADMIN],
  'work-items': [EVERYONE, EVERYONE, EVERYONE],
  complaints: [EVERYONE, EVERYONE, EVERYONE],
  comments: [EVERYONE, ADMIN, ADMIN],
  'photo-records': [EVERYONE, EVERYONE, EVERYONE],
  'activity-entries': [NOBODY, NOBODY, NOBODY],
};

let organization, parentIds;
beforeAll(async () => {
  organization = await createOrganization();
  parentIds = await createParentRecords(organization.admin);
  await organization.admin.updateRecord('projects', parentIds.projectId, { status: 'approved' });
});

describe.each(RESOURCE_NAMES)('%s', (resource) => {
  it.each(EVERYONE)('gives the %s role its permissions', async (role) => {
    const { admin, [role]: client } = organization;
    const createChanges = () => getValidChanges(resource, parentIds) ?? {};
    const [canCreate, canUpdate, canDelete] = EXPECTED_ROLES[resource].map((roles) =>
      roles.includes(role),
    );
    const { id } = getValidChanges(resource, parentIds)
      ? await admin.createRecord(resource, createChanges())
      : (await admin.listRecords(resource))[0];

    expect({
      list: (await client.get(`/${resource}`)).status,
      read: (await client.get(`/${resource}/${id}`)).status,
      create: (await client.create(resource, createChanges())).status,
      update: (await client.update(resource, id, createChanges())).status,
      delete: (await client.remove(resource, id)).status,
    }).toEqual({
      list: 200,
      read: 200,
      create: canCreate ? 201 : 403,
      update: canUpdate ? 200 : 403,
      delete: canDelete ? 200 : 403,
    });
  });
});

it.each([
  ['inspections', { weather: 'Rain' }],
  ['comments', { text: 'Edited' }],
])('lets inspectors change and delete their own %s', async (resource, changes) => {
  const { inspector } = organization;
  const { id } = await inspector.createRecord(resource, getValidChanges(resource, parentIds));

  expect(await inspector.updateRecord(resource, id, changes)).toMatchObject(changes);
  expect((await inspector.remove(resource, id)).status).toBe(200);
});

it("lets an inspector draw a project's boundary", async () => {
  const ring = [
    [-77.9, 38.55],
    [-77.899, 38.55],
    [-77.899, 38.551],
    [-77.9, 38.55],
  ];
  const boundary = { type: 'Polygon', coordinates: [ring] };

  await organization.inspector.updateRecord('projects', parentIds.projectId, { boundary });

  expect(await organization.admin.getRecord('projects', parentIds.projectId)).toMatchObject({
    boundary,
  });
});
