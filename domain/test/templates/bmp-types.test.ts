import { createRestoreDraft } from '../../src/templates';
import { createTestOrganization, getRejection } from '../organization';
import { CONTENT, POND, SWALE, addBmpTypes, editRow } from './fixtures';

async function createTemplate() {
  const organization = createTestOrganization();
  addBmpTypes(organization.repository);
  return { ...organization, template: await organization.createRecord('templates', CONTENT) };
}

it('refuses to delete a BMP type that a section names', async () => {
  const { deleteRecord } = await createTemplate();

  expect(await getRejection(deleteRecord('bmp-types', SWALE.id))).toMatchObject({
    status: 409,
    message: expect.stringContaining('Site visit'),
  });
});

it('restores a version without the BMP type that was deleted since', async () => {
  const { template, repository, updateRecord, deleteRecord } = await createTemplate();
  const [version] = repository.listRecords('template-versions');
  await updateRecord('templates', template.id, editRow(CONTENT, 'BMP', { bmpTypeIds: [] }));
  await deleteRecord('bmp-types', SWALE.id);

  const { content } = createRestoreDraft(template, version, [POND]);
  const { record } = await updateRecord('templates', template.id, content);

  expect(record).toMatchObject({ version: 3, sections: [{}, { bmpTypeIds: [POND.id] }] });
});
