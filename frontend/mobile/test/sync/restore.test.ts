import { createAgencyWithPhone } from './agency';

/** An inspection with a photo reaches the server, which is then restored to before it. */
async function loseInspection() {
  const agency = await createAgencyWithPhone();
  const { phone, organization, server, passedValues } = agency;
  await phone.account.createRecord('contacts', { name: 'In the backup' });
  await phone.account.syncNow();
  const restoreBackup = organization.createBackup();
  const { id } = await phone.account.createRecord('inspections', passedValues);
  const photo = await phone.addPhoto('inspection', id);
  await phone.saveAnswer(id, 'item-0', 'fail', { photoIds: [photo.id] });
  await phone.account.updateRecord('inspections', id, { status: 'submitted' });
  await server.createRecord('contacts', { name: 'From the office' });
  await phone.account.syncNow();
  const { updatedAt, ...inspection } = server.getRecord('inspections', id);
  restoreBackup();
  return { ...agency, inspection, photo };
}

describe('after the server is restored from a backup', () => {
  it("shows the user's lost work as needing attention, and drops what others lost", async () => {
    const { phone, inspection, photo } = await loseInspection();

    await phone.account.syncNow();

    expect(phone.getState().unsyncedItems).toMatchObject([
      { id: inspection.id, error: { code: 'lost_in_restore' } },
      { id: photo.id, error: { code: 'lost_in_restore' } },
    ]);
    expect(phone.account.repository.listRecords('contacts')).toMatchObject([
      { name: 'In the backup' },
    ]);
  });

  it('sends the same inspection and photo again, wherever the recovery is interrupted', async () => {
    let outcome = 'killed';
    for (let writeCount = 0; outcome === 'killed'; writeCount += 1) {
      const { phone, server, organization, inspection, photo } = await loseInspection();
      outcome = await Promise.race([phone.killAfterWrites(writeCount), phone.account.syncNow()]);
      await phone.restartApp();
      await phone.waitUntilIdle();

      await phone.account.retryRecord(inspection.id);
      await phone.account.syncNow();

      expect(server.getRecord('inspections', inspection.id)).toMatchObject(inspection);
      expect(organization.photoFiles.has(photo.id)).toBe(true);
      expect(phone.getState().unsyncedItems).toEqual([]);
    }
  });

  it('recovers a lost answer of a draft that was edited again before the phone noticed', async () => {
    const { phone, server, organization, draftValues } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('inspections', draftValues);
    await phone.account.syncNow();
    const restoreBackup = organization.createBackup();
    await phone.saveAnswer(id, 'item-0', 'pass');
    await phone.account.syncNow();
    restoreBackup();
    await phone.saveAnswer(id, 'item-1', 'na');
    await phone.account.syncNow();

    await phone.account.retryRecord(id);
    await phone.account.syncNow();

    expect(server.getRecord('inspections', id).responses).toHaveLength(2);
  });

  it('does not let a lost edit replace a later edit of the same field', async () => {
    const { phone, server, organization, bmp } = await createAgencyWithPhone();
    const restoreBackup = organization.createBackup();
    await phone.account.updateRecord('bmps', bmp.id, { name: 'Earlier', notes: 'Lost note' });
    await phone.account.syncNow();
    restoreBackup();
    await phone.account.updateRecord('bmps', bmp.id, { name: 'Later' });
    await phone.account.syncNow();

    await phone.account.retryRecord(bmp.id);
    await phone.account.syncNow();

    expect(server.getRecord('bmps', bmp.id)).toMatchObject({ name: 'Later', notes: 'Lost note' });
  });

  it('does not submit an inspection without an answer that the server lost', async () => {
    const { phone, server, organization, passedValues } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('inspections', passedValues);
    await phone.account.syncNow();
    const restoreBackup = organization.createBackup();
    await phone.saveAnswer(id, 'item-0', 'fail');
    await phone.account.syncNow();
    restoreBackup();
    await phone.account.updateRecord('inspections', id, { status: 'submitted' });
    await phone.account.syncNow();

    await phone.account.retryRecord(id);
    await phone.account.syncNow();

    expect(server.getRecord('inspections', id)).toMatchObject({
      status: 'submitted',
      responses: [{ answer: 'fail' }, { answer: 'pass' }],
    });
  });

  it('does not offer a record that someone deleted before the backup', async () => {
    const { phone, server, organization } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('contacts', { name: 'Noor' });
    await phone.account.syncNow();
    await server.deleteRecord('contacts', id);
    organization.createBackup()();

    await phone.account.syncNow();

    expect(phone.getState().unsyncedItems).toEqual([]);
  });

  it('offers a lost deletion', async () => {
    const { phone, organization, bmp } = await createAgencyWithPhone();
    const restoreBackup = organization.createBackup();
    await phone.account.deleteRecord('bmps', bmp.id);
    await phone.account.syncNow();
    restoreBackup();

    await phone.account.syncNow();

    expect(phone.getState().unsyncedItems).toMatchObject([{ id: bmp.id, operation: 'delete' }]);
  });

  it('does not offer an edit that the backup has and that someone has since replaced', async () => {
    const { phone, server, organization, bmp } = await createAgencyWithPhone();
    await phone.account.updateRecord('bmps', bmp.id, { name: 'From the phone' });
    await phone.account.syncNow();
    organization.createBackup()();
    await server.updateRecord('bmps', bmp.id, { name: 'From the office' });

    await phone.account.syncNow();

    expect(phone.getState().unsyncedItems).toEqual([]);
  });

  it('does not offer discarded work again after the next restore', async () => {
    const { phone, organization, inspection } = await loseInspection();
    await phone.account.syncNow();
    await phone.account.discardRecord(inspection.id);
    organization.createBackup()();

    await phone.account.syncNow();

    expect(phone.getState().unsyncedItems).toEqual([]);
  });

  it('holds back a queued answer until its lost photo is sent again', async () => {
    const { phone, organization, draftValues } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('inspections', draftValues);
    await phone.account.syncNow();
    const restoreBackup = organization.createBackup();
    const photo = await phone.addPhoto('inspection', id);
    await phone.account.syncNow();
    restoreBackup();
    await phone.saveAnswer(id, 'item-0', 'fail', { photoIds: [photo.id] });

    await phone.account.syncNow();

    expect(phone.getState().unsyncedItems).toMatchObject([
      { id: photo.id, error: { code: 'lost_in_restore' } },
      { id, error: null },
    ]);
  });

  it('recovers more than 2 MB of work that one sync had sent', async () => {
    const { phone, organization, project } = await createAgencyWithPhone();
    const restoreBackup = organization.createBackup();
    // JSON escapes each of these characters as six.
    const values = { projectId: project.id, text: '\u0001'.repeat(5000) };
    for (let index = 0; index < 80; index += 1)
      await phone.account.createRecord('comments', values);
    await phone.account.syncNow();
    restoreBackup();

    await phone.account.syncNow();

    expect(phone.getState().attentionCount).toBe(80);
  });

  it('recovers over a connection that never delivers every page in one run', async () => {
    const { phone, organization } = await loseInspection();
    organization.changesPageSize = 1;
    phone.setFault(() => (phone.requests.length % 4 === 0 ? 'timeout' : null));

    for (let minute = 0; minute < 20; minute += 1) await phone.advanceTime(60_000);

    expect(phone.getState().attentionCount).toBe(2);
  });

  it('uploads a file again when the server has only its record', async () => {
    const { phone, organization, draftValues } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('inspections', draftValues);
    const photo = await phone.addPhoto('inspection', id);
    await phone.account.syncNow();
    organization.photoFiles.clear();
    organization.createBackup()();

    await phone.account.syncNow();

    expect(organization.photoFiles.has(photo.id)).toBe(true);
  });

  it('syncs again although its journal is damaged', async () => {
    const { phone } = await loseInspection();
    const journalKey = [...phone.storage.values.keys()].find((key) => key.includes('/journal/'));
    phone.storage.values.set(journalKey, '[{"seq');

    await phone.account.syncNow();

    expect(phone.getState()).toMatchObject({ attentionCount: 2, errorMessage: null });
  });

  it('notices the restore before it sends anything, also without a cursor', async () => {
    const { phone, server, organization, bmp } = await createAgencyWithPhone();
    const restoreBackup = organization.createBackup();
    await phone.account.updateRecord('bmps', bmp.id, { name: 'Earlier' });
    await phone.account.syncNow();
    await phone.account.updateRecord('bmps', bmp.id, { name: 'Later' });
    const { values } = phone.storage;
    values.delete([...values.keys()].find((key) => key.endsWith('/checkpoint')));
    restoreBackup();

    await phone.restartApp();
    await phone.waitUntilIdle();

    expect(phone.getSyncState(bmp.id)).toBe('needs_attention');
    expect(server.getRecord('bmps', bmp.id).name).toBe('Cell A');
  });

  it('still sends the queue', async () => {
    const { phone, server } = await loseInspection();
    const { id } = await phone.account.createRecord('contacts', { name: 'Queued' });

    await phone.account.syncNow();

    expect(server.getRecord('contacts', id).name).toBe('Queued');
  });
});
