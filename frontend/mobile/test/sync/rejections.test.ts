import { createAgencyWithPhone } from './agency';

/** The office takes a permit number while the phone holds a new project with the same one. */
async function createRejectedProject() {
  const agency = await createAgencyWithPhone('reviewer');
  const { phone, server } = agency;
  const rejected = await phone.account.createRecord('projects', { name: 'Elm', permitNo: 'SW-2' });
  const dependent = await phone.account.createRecord('contacts', {
    name: 'Owner',
    projectIds: [rejected.id],
  });
  const unrelated = await phone.account.createRecord('contacts', { name: 'Noor' });
  const duplicate = await server.createRecord('projects', { name: 'Oak', permitNo: 'SW-2' });
  await phone.account.syncNow();
  return { ...agency, rejected, dependent, unrelated, duplicate };
}

describe('a rejected mutation', () => {
  it('blocks only the mutations that depend on it', async () => {
    const { phone, rejected, dependent, unrelated } = await createRejectedProject();

    expect([rejected.id, dependent.id, unrelated.id].map(phone.getSyncState)).toEqual([
      'needs_attention',
      'local',
      'synced',
    ]);
  });

  it('keeps its values and its reason through a restart', async () => {
    const { phone, rejected } = await createRejectedProject();
    await phone.setOnline(false);

    await phone.restartApp();

    expect(phone.getRecord('projects', rejected.id).permitNo).toBe('SW-2');
    expect(phone.getState().unsyncedItems[0]).toMatchObject({
      name: 'Elm',
      error: { code: 'duplicate' },
    });
  });

  it('is sent with its dependents after an ordinary edit', async () => {
    const { phone, server, rejected, dependent } = await createRejectedProject();

    await phone.account.updateRecord('projects', rejected.id, { permitNo: 'SW-3' });
    await phone.account.syncNow();

    expect(server.getRecord('projects', rejected.id)).toMatchObject({
      name: 'Elm',
      permitNo: 'SW-3',
    });
    expect(server.getRecord('contacts', dependent.id).projectIds).toEqual([rejected.id]);
    expect(phone.getState().unsyncedItems).toEqual([]);
  });

  it('is sent after an edit that refers to its own dependent', async () => {
    const { phone, server, rejected, dependent } = await createRejectedProject();

    await phone.account.updateRecord('projects', rejected.id, {
      permitNo: 'SW-3',
      ownerContactId: dependent.id,
    });
    await phone.account.syncNow();

    expect(server.getRecord('projects', rejected.id).ownerContactId).toBe(dependent.id);
  });

  it('is replaced once, when the app is killed during the edit', async () => {
    const { phone, server, rejected } = await createRejectedProject();
    const kill = phone.killAfterWrites(1);
    void phone.account.updateRecord('projects', rejected.id, { permitNo: 'SW-3' });
    await kill;

    await phone.restartApp();
    await phone.waitUntilIdle();

    expect(server.getRecord('projects', rejected.id).permitNo).toBe('SW-3');
    expect(phone.getState().unsyncedItems).toEqual([]);
  });

  it('is sent unchanged by a retry once the cause is gone', async () => {
    const { phone, server, rejected, duplicate } = await createRejectedProject();
    await server.deleteRecord('projects', duplicate.id);

    await phone.account.retryRecord(rejected.id);
    await phone.account.syncNow();

    expect(server.getRecord('projects', rejected.id).permitNo).toBe('SW-2');
  });

  it('is discarded without silently dropping a record that refers to it', async () => {
    const { phone, rejected, dependent } = await createRejectedProject();

    await phone.account.discardRecord(rejected.id);
    await phone.account.syncNow();

    expect(phone.getRecord('projects', rejected.id)).toBeNull();
    expect(phone.getSyncState(dependent.id)).toBe('needs_attention');
  });

  it("shows the server's values after its edit is discarded", async () => {
    const { phone, server, project } = await createAgencyWithPhone('reviewer');
    await phone.account.updateRecord('projects', project.id, { permitNo: 'SW-2' });
    await server.createRecord('projects', { name: 'Oak', permitNo: 'SW-2' });
    await phone.account.syncNow();

    await phone.account.discardRecord(project.id);

    expect(phone.getRecord('projects', project.id)).toEqual(project);
  });

  it('shows the record again when its deletion is refused', async () => {
    const { phone, server, project } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('contacts', { name: 'Noor' });
    await phone.account.syncNow();
    await phone.account.deleteRecord('contacts', id);
    await server.updateRecord('projects', project.id, { ownerContactId: id });

    await phone.account.syncNow();

    expect(phone.getRecord('contacts', id).deletedAt).toBeNull();
    expect(phone.getSyncState(id)).toBe('needs_attention');
  });
});

describe('a submitted inspection whose BMP was deleted meanwhile', () => {
  async function createRejectedInspection() {
    const agency = await createAgencyWithPhone();
    const { phone, server, bmp, passedValues } = agency;
    const { id } = await phone.account.createRecord('inspections', {
      ...passedValues,
      bmpIds: [bmp.id],
    });
    const photo = await phone.addPhoto('inspection', id);
    await phone.saveAnswer(id, 'item-0', 'fail', { photoIds: [photo.id] });
    await phone.account.updateRecord('inspections', id, { status: 'submitted' });
    await server.deleteRecord('bmps', bmp.id);
    await phone.account.syncNow();
    return { ...agency, id, photo };
  }

  it('becomes a draft that can be corrected and submitted with its photo', async () => {
    const { phone, server, id, photo } = await createRejectedInspection();

    await phone.account.updateRecord('inspections', id, { bmpIds: [] });
    await phone.account.updateRecord('inspections', id, { status: 'submitted' });
    await phone.account.syncNow();

    expect(server.getRecord('inspections', id)).toMatchObject({
      status: 'submitted',
      responses: [{ answer: 'fail', photoIds: [photo.id] }, { answer: 'pass' }],
    });
    expect(phone.getSyncState(id)).toBe('synced');
  });

  it('is deleted with its photo, without a request', async () => {
    const { phone, id } = await createRejectedInspection();

    await phone.account.deleteRecord('inspections', id);

    expect(phone.getState().unsyncedItems).toEqual([]);
    expect(phone.files.listDocumentPaths()).toEqual([]);
  });
});

describe('answers behind a rejected answer', () => {
  async function rejectAnswerWithPhoto() {
    const agency = await createAgencyWithPhone();
    const { phone, draftValues } = agency;
    const { id } = await phone.account.createRecord('inspections', draftValues);
    const photo = await phone.addPhoto('inspection', id);
    await phone.saveAnswer(id, 'item-0', 'fail', { photoIds: [photo.id] });
    phone.setFault((requestLine) => (requestLine.startsWith('PATCH') ? 'timeout' : null));
    await phone.account.syncNow();
    await phone.saveAnswer(id, 'item-1', 'pass');
    await phone.account.deleteRecord('photo-records', photo.id);
    phone.setFault((requestLine) => (requestLine.startsWith('PATCH') ? 'forbidden' : null));
    await phone.account.syncNow();
    phone.setFault(null);
    return { ...agency, id };
  }

  it('are all listed in the item that needs attention', async () => {
    const { phone } = await rejectAnswerWithPhoto();

    expect(phone.getState().unsyncedItems[0].changes.responses).toHaveLength(2);
  });

  it('can be retried although a photo that one of them lists was deleted later', async () => {
    const { phone, id } = await rejectAnswerWithPhoto();

    await phone.account.retryRecord(id);
    await phone.account.syncNow();

    expect(phone.getState().unsyncedItems).toEqual([]);
  });
});
