import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { RESOURCE_NAMES, canWrite } from '@siltline/domain/resources';
import { Database } from '../src/database/database';
import { createAnonymousClient, createOrganization } from './harness';
import { createJpeg, createParentRecords, getValidChanges } from './record-fixtures';

let owner, outsider, outsiderOrganizationId, parentIds;
beforeAll(async () => {
  ({ admin: owner } = await createOrganization());
  ({ admin: outsider, id: outsiderOrganizationId } = await createOrganization());
  parentIds = await createParentRecords(owner);
  await owner.updateRecord('projects', parentIds.projectId, { status: 'approved' });
  for (const resource of RESOURCE_NAMES) {
    const changes = getValidChanges(resource, parentIds);
    if (changes) await owner.createRecord(resource, changes);
  }
});

describe.each(RESOURCE_NAMES)('%s', (resource) => {
  it('cannot be read without a token or by another organization', async () => {
    const [{ id }] = await owner.listRecords(resource);

    expect((await createAnonymousClient().get(`/${resource}/${id}`)).status).toBe(401);
    expect((await outsider.get(`/${resource}/${id}`)).status).toBe(404);
    expect(await outsider.listRecords(resource, { id })).toEqual([]);
  });

  it('cannot be written by another organization', async () => {
    const [record] = await owner.listRecords(resource);
    const changes = getValidChanges(resource, parentIds) ?? {};

    const responses = {
      create: await outsider.create(resource, changes, { id: record.id }),
      update: await outsider.update(resource, record.id, changes),
      delete: await outsider.remove(resource, record.id),
    };

    for (const [operation, response] of Object.entries(responses)) {
      expect(response.status).toBe(canWrite('admin', resource, operation) ? 404 : 403);
    }
    expect(await owner.getRecord(resource, record.id)).toEqual(record);
  });
});

it("leaves another organization's records out of changes and search", async () => {
  const { changes } = (await outsider.get('/changes')).body;

  expect(Object.keys(changes)).toEqual(['settings', 'users']);
  expect(changes.users).toHaveLength(3);
  expect((await outsider.get('/search', { q: 'mill' })).body.items).toEqual([]);
});

it("neither accepts nor serves the file of another organization's photo", async () => {
  const [{ id }] = await owner.listRecords('photo-records');

  expect((await outsider.uploadFile(id, await createJpeg())).status).toBe(404);
  await owner.uploadFile(id, await createJpeg()).expect(201);
  expect((await outsider.get(`/photos/${id}`)).status).toBe(404);
});

it("rolls back a bulk save that names another organization's id", async () => {
  const record = await owner.getRecord('projects', parentIds.projectId);
  const database = await Database.connect(getSharedServer().databaseUrl);

  const save = database
    .runWriteTransaction(outsiderOrganizationId, (transaction) =>
      transaction.saveRecords(
        [{ resource: 'projects', record: { ...record, name: 'Other' } }],
        null,
      ),
    )
    .finally(() => database.close());

  await expect(save).rejects.toThrow('is not in organization');
  expect(await owner.getRecord('projects', record.id)).toEqual(record);
});
