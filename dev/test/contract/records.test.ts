import { randomUUID } from 'node:crypto';
import { BACKENDS, createBmp, createInspectionValues, expectRefusal } from './backends';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0);
const createFile = (bytes) => new File([bytes], 'photo.jpg', { type: 'image/jpeg' });

describe.each(BACKENDS)('records on $name', ({ createOrganization }) => {
  it('answers each kind of refusal with its status and code', async () => {
    const { admin, inspector } = await createOrganization();

    await expectRefusal(
      admin.createRecord('projects', { name: 'Elm', permitNo: 'sw-1' }),
      409,
      'duplicate',
    );
    await expectRefusal(admin.createRecord('projects', { name: '' }), 422, 'validation_failed');
    await expectRefusal(
      inspector.createRecord('projects', { name: 'Elm', permitNo: 'SW-2' }),
      403,
      'forbidden',
    );
    await expectRefusal(admin.getRecord('projects', randomUUID()), 404, 'not_found');
  });

  it('returns the current record for a replayed mutation', async () => {
    const { admin, project } = await createOrganization();
    const fields = { mutationId: randomUUID() };
    await admin.updateRecord('projects', project.id, { name: 'First' }, fields);
    const expectedResponse = await admin.updateRecord('projects', project.id, { name: 'Second' });

    const response = await admin.updateRecord('projects', project.id, { name: 'First' }, fields);

    expect(response).toEqual(expectedResponse);
  });

  it('names both values and both users in a conflict note', async () => {
    const { admin, inspector } = await createOrganization();
    const { id } = await inspector.createRecord('contacts', { name: 'Noor', phone: '1' });
    await admin.updateRecord('contacts', id, { phone: '2' });

    const { conflictNotes } = await inspector.updateRecord(
      'contacts',
      id,
      { phone: '3' },
      { baseValues: { phone: '1' } },
    );

    expect(conflictNotes).toMatchObject([
      {
        field: 'phone',
        overwrittenValue: '2',
        overwrittenUserId: admin.user.id,
        newValue: '3',
        userId: inspector.user.id,
      },
    ]);
  });

  it("computes a BMP's loads", async () => {
    const bmp = await createBmp(await createOrganization());

    expect(bmp).toMatchObject({ loadSedimentLb: 1360, loadNLb: 9.6, loadPLb: 1.9 });
  });

  it('lists a deleted record only with updatedSince', async () => {
    const { admin, project } = await createOrganization();
    await admin.deleteRecord('projects', project.id);
    const { record } = await admin.deleteRecord('projects', project.id);

    const query = { id: `${project.id},${randomUUID()}`, updatedSince: new Date(0).toISOString() };

    expect(await admin.listAllRecords('projects', query)).toEqual([record]);
    expect(await admin.listAllRecords('projects')).toEqual([]);
  });

  it('undeletes a checklist as retired when an inspection of it arrives', async () => {
    const { admin, inspector, project } = await createOrganization();
    const values = await createInspectionValues({ admin, project });
    await admin.deleteRecord('templates', values.templateId);

    await inspector.createRecord('inspections', values);

    expect(await admin.listAllRecords('templates')).toMatchObject([
      { id: values.templateId, version: 1, active: false },
    ]);
  });

  it('leaves a checklist deleted when its inspection is refused', async () => {
    const { admin, inspector, project } = await createOrganization();
    const values = await createInspectionValues({ admin, project });
    await admin.deleteRecord('templates', values.templateId);

    const unanswered = { ...values, status: 'submitted', responses: [] };
    await expectRefusal(
      inspector.createRecord('inspections', unanswered),
      422,
      'validation_failed',
    );

    expect(await admin.listAllRecords('templates')).toEqual([]);
  });

  it("refuses an inspection of another organization's deleted checklist", async () => {
    const other = await createOrganization();
    const { templateId } = await createInspectionValues(other);
    await other.admin.deleteRecord('templates', templateId);
    const { inspector, project } = await createOrganization();

    const request = inspector.createRecord('inspections', { projectId: project.id, templateId });

    await expect(request).rejects.toThrow('This checklist does not exist');
  });

  it('pages through a filtered list', async () => {
    const { admin, project } = await createOrganization();
    for (const text of ['a', 'b', 'c'])
      await admin.createRecord('comments', { projectId: project.id, text });

    const comments = await admin.listAllRecords('comments', { projectId: project.id, limit: 2 });

    expect(comments.map(({ text }) => text)).toEqual(['a', 'b', 'c']);
  });

  it('stores an uploaded file and never replaces it', async () => {
    const { inspector } = await createOrganization();
    const { id } = await inspector.createRecord('photo-records', {
      parentType: 'complaint',
      parentId: randomUUID(),
    });

    await inspector.uploadPhoto(id, createFile(JPEG_BYTES));
    const { url } = await inspector.uploadPhoto(id, createFile(Uint8Array.of(1)));

    expect(await inspector.downloadPhoto(url)).toMatchObject({
      bytes: JPEG_BYTES,
      contentType: 'image/jpeg',
    });
  });

  it('refuses the upload and the download of an unknown photo', async () => {
    const { inspector } = await createOrganization();

    await expectRefusal(
      inspector.uploadPhoto(randomUUID(), createFile(JPEG_BYTES)),
      404,
      'not_found',
    );
    await expectRefusal(inspector.downloadPhoto(`/photos/${randomUUID()}`), 404, 'not_found');
  });
});
