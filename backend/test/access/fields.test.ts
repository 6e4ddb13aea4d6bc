import { randomUUID } from 'node:crypto';
import {
  RESOURCE_NAMES,
  canWrite,
  getDefinition,
  listReferences,
} from '@siltline/domain/resources';
import { createAgency, getFullChanges } from './agency';

const REFERENCES = RESOURCE_NAMES.filter((resource) =>
  canWrite('admin', resource, 'create'),
).flatMap((resource) =>
  listReferences(resource).map(([field, target]) => [resource, field, target]),
);

let admin, inspector, ids, foreignIds;
beforeAll(async () => {
  [{ admin, inspector, ids }, { ids: foreignIds }] = await Promise.all([
    createAgency('Alder'),
    createAgency('Birch'),
  ]);
});

function createChanges(resource, overrides = {}) {
  const draftValues = resource === 'inspections' && { status: 'draft' };
  return { ...getFullChanges(resource, ids, randomUUID()), ...draftValues, ...overrides };
}

describe('an id of another organization', () => {
  it.each(REFERENCES)('is refused in %s.%s', async (resource, field, target) => {
    const changes = { [field]: field.endsWith('Ids') ? [foreignIds[target]] : foreignIds[target] };

    const creation = await admin.create(resource, createChanges(resource, changes));
    const update = await admin.update(resource, ids[resource], changes);

    expect(creation.body.fieldErrors).toEqual({
      [field]: expect.stringContaining('does not exist'),
    });
    expect(update.body).toEqual(creation.body);
  });

  it.each([
    ['photo-records', 'parentId', () => ({ parentId: foreignIds.complaints })],
    [
      'submittals',
      'attachmentUrls',
      () => ({ attachmentUrls: [`/photos/${foreignIds['photo-records']}`] }),
    ],
    ['templates', 'sections.0.bmpTypeIds', () => getFullChanges('templates', foreignIds, 'Copy')],
    [
      'inspections',
      'overviewPhotoIds',
      () => ({ overviewPhotoIds: [foreignIds['photo-records']] }),
    ],
    [
      'inspections',
      'responses.inlet',
      () => ({ responses: [{ key: 'inlet', photoIds: [foreignIds['photo-records']] }] }),
    ],
  ])('is refused in %s.%s', async (resource, field, createOverrides) => {
    const response = await admin.create(resource, createChanges(resource, createOverrides()));

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it("is not stored as an answer's BMP", async () => {
    const responses = [{ key: 'inlet', bmpId: foreignIds.bmps, answer: 'pass' }];

    const draft = await admin.createRecord(
      'inspections',
      createChanges('inspections', { responses }),
    );

    expect(draft.responses).toEqual([]);
  });
});

it.each(RESOURCE_NAMES.filter((resource) => canWrite('admin', resource, 'create')))(
  'ignores the server-owned fields of %s',
  async (resource) => {
    const baseFields = ['id', 'createdAt', 'createdBy', 'updatedAt', 'deletedAt'];
    const fields = [...baseFields, ...Object.keys(getDefinition(resource).serverFields ?? {})];
    const overrides = Object.fromEntries(fields.map((field) => [field, inspector.user.id]));

    const created = await admin.createRecord(resource, createChanges(resource, overrides));
    const updated = await admin.updateRecord(resource, created.id, overrides);

    expect(fields.filter((field) => created[field] === inspector.user.id)).toEqual([]);
    expect(created.createdBy).toBe(admin.user.id);
    expect(updated).toEqual(created);
  },
);

it('refuses evidence whose parentType would leave it deletable', async () => {
  const id = randomUUID();
  const photo = await admin.createRecord('photo-records', {
    parentType: 'complaint',
    parentId: id,
  });

  const response = await admin.create(
    'inspections',
    createChanges('inspections', { overviewPhotoIds: [photo.id] }),
    { id },
  );

  expect(Object.keys(response.body.fieldErrors)).toEqual(['overviewPhotoIds']);
});
