import { randomUUID } from 'node:crypto';
import { createPhone } from '../../../frontend/mobile/test/sync/phone';
import { BACKENDS, createBmp, createInspectionValues, expectRefusal } from './backends';

describe.each(BACKENDS)('changes on $name', ({ createOrganization }) => {
  it('sends only what changed after a cursor, including deletions', async () => {
    const { admin, project } = await createOrganization();
    const { cursor } = await admin.getChanges(null);

    const { record } = await admin.deleteRecord('projects', project.id);

    expect((await admin.getChanges(cursor)).changes).toEqual({ projects: [record] });
  });

  it("sends the user's drafts and the latest completed inspection, and no history", async () => {
    const organization = await createOrganization();
    const { admin, inspector } = organization;
    const values = await createInspectionValues(organization);
    const latest = await admin.createRecord('inspections', { ...values, status: 'submitted' });
    const older = await admin.createRecord('inspections', {
      ...values,
      date: '2020-01-01T12:00:00Z',
    });
    await admin.updateRecord('inspections', older.id, { status: 'submitted' });
    await admin.createRecord('inspections', values);
    const ownDraft = await inspector.createRecord('inspections', values);

    const { changes } = await inspector.getChanges(null);

    expect(new Set(changes.inspections)).toEqual(new Set([latest, ownDraft]));
    expect(changes['activity-entries']).toBeUndefined();
  });

  it('names the mutations and files that it does not have', async () => {
    const { admin, project } = await createOrganization();
    const deletion = { resource: 'projects', operation: 'delete', id: project.id };
    await admin.sendMutation({ ...deletion, mutationId: 'applied' });
    const values = { parentType: 'complaint', parentId: randomUUID() };
    const uploaded = await admin.createRecord('photo-records', values);
    const withoutFile = await admin.createRecord('photo-records', values);
    await admin.uploadPhoto(uploaded.id, new File(['content'], 'photo.jpg'));

    const missingWork = await admin.findMissingWork({
      mutationIds: ['applied', 'unknown'],
      photoIds: [uploaded.id, withoutFile.id],
    });

    expect(missingWork).toEqual({ mutationIds: ['unknown'], photoIds: [withoutFile.id] });
  });

  it('refuses a pull and a write with a cursor from before a restore', async () => {
    const { admin, project, expireCursors } = await createOrganization();
    const { cursor } = await admin.getChanges(null);

    await expireCursors();

    await expectRefusal(admin.getChanges(cursor), 410, 'cursor_expired');
    await expectRefusal(
      admin.updateRecord('projects', project.id, { name: 'Elm' }, { cursor }),
      410,
      'cursor_expired',
    );
  });
});

describe.each(BACKENDS)('the sync engine on $name', ({ createOrganization }) => {
  async function syncOfflineInspection() {
    const organization = await createOrganization();
    const bmp = await createBmp(organization);
    const values = await createInspectionValues(organization);
    const phone = createPhone(organization.adapter, organization.baseUrl);
    await phone.signIn(organization.inspector.credentials);
    await phone.setOnline(false);
    const { id } = await phone.account.createRecord('inspections', { ...values, bmpIds: [bmp.id] });
    const photo = await phone.addPhoto('inspection', id);
    await phone.saveAnswer(id, 'fence', 'fail', { photoIds: [photo.id] });
    await phone.account.updateRecord('inspections', id, { status: 'submitted' });
    await phone.account.updateRecord('bmps', bmp.id, { notes: 'Inlet is clogged' });
    await phone.restartApp();
    await phone.setOnline(true);
    return { ...organization, phone, id, photo };
  }

  it('sends an offline inspection with its photo', async () => {
    const { admin, phone, id, photo } = await syncOfflineInspection();

    const { changes } = await admin.getChanges(null);

    expect(changes.inspections).toEqual([phone.getRecord('inspections', id)]);
    expect(changes.bmps).toEqual(phone.account.repository.listRecords('bmps'));
    expect(phone.getRecord('photo-records', photo.id).url).toBe(`/photos/${photo.id}`);
    expect(phone.getState().unsyncedItems).toEqual([]);
  });

  it('finds nothing to send again after a restore that lost nothing', async () => {
    const { phone, expireCursors } = await syncOfflineInspection();
    await expireCursors();

    await phone.account.syncNow();

    expect(phone.getState()).toMatchObject({ unsyncedItems: [], errorMessage: null });
  });
});
