import { randomUUID } from 'node:crypto';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import { createAnonymousClient, createOrganization } from './harness';
import { createProject } from './record-fixtures';

let admin;
beforeAll(async () => {
  ({ admin } = await createOrganization());
});

it.each([
  ['malformed JSON', 400, () => admin.post('/contacts').type('json').send('{"name":')],
  [
    'an unknown charset',
    415,
    () => admin.post('/contacts').type('application/json; charset=ebcdic').send('{}'),
  ],
  ['a missing body', 422, () => admin.post('/contacts')],
  ['a list as changes', 422, () => admin.create('contacts', [])],
  ['a NUL character', 422, () => admin.create('contacts', { name: 'a\0b' })],
  ['a malformed id', 404, () => admin.get('/contacts/7')],
  ['a malformed escape', 400, () => admin.get('/contacts/%E0')],
  ['an unknown resource', 404, () => admin.get('/invoices')],
  ['an unknown path', 404, () => admin.get('/a/b/c')],
])('answers %s with %i and an error body', async (_name, expectedStatus, sendRequest) => {
  const response = await sendRequest();

  expect(response.status).toBe(expectedStatus);
  expect(response.body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

it('ignores the fields that exist only on the phone', async () => {
  const changes = {
    parentType: 'plan',
    parentId: randomUUID(),
    localPath: 'a.jpg',
    syncState: 'local',
  };

  expect(await admin.createRecord('photo-records', changes)).not.toHaveProperty('localPath');
});

it('filters contacts by projectId', async () => {
  const { id } = await createProject(admin);
  const contact = await admin.createRecord('contacts', { name: 'Ann', projectIds: [id] });
  await admin.createRecord('contacts', { name: 'Bo' });

  expect(await admin.listRecords('contacts', { projectId: id })).toEqual([contact]);
});

it('documents each resource with the fields of its schema', async () => {
  const { paths } = (await createAnonymousClient().get('/docs-json')).body;

  const { schema } = paths['/projects'].post.requestBody.content['application/json'];
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(RESOURCE_NAMES.map((name) => `/${name}/{id}`)),
  );
  expect(schema.properties.changes.required).toEqual(['name', 'permitNo']);
  expect(paths['/activity-entries']).not.toHaveProperty('post');
});
