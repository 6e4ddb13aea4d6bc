import { rm } from 'node:fs/promises';
import { PhotoStorage } from '@siltline/backend/photos/photo-storage';
import { startTestServer } from '../../testing/server';
import { createServerBackend } from '../simulation/backends';
import { connectOffice, createSite } from '../simulation/office';
import { backUpServer, createTemporaryDirectory, startRestoredServer } from './backups';
import { createProxiedPhone, listDamagedFiles, submitInspection, submitPlan } from './field-work';

const NEW_LOGIN = { email: 'new@example.com', password: 'test-password', displayName: 'Noor' };

let server, backupDirectory, backend, office;
/** One phone for each test, with the work that it did before the restore. */
let backedUp, lostInspection, lostPlan, queued, refreshed, newUser;

async function signInPhone(login) {
  const phone = createProxiedPhone(() => server);
  await phone.signIn(login);
  return phone;
}

async function signInNewUser(phone) {
  await phone.signIn({ ...NEW_LOGIN, ...(await office.api.createInvitation(NEW_LOGIN.email)) });
  return phone;
}

async function syncWork(phone, saveWork) {
  const work = await saveWork(phone);
  await phone.account.syncNow();
  return { ...work, phone };
}

const createContact = (phone) => phone.account.createRecord('contacts', { name: 'Owner' });
const listErrorCodes = (phone) => phone.getState().unsyncedItems.map(({ error }) => error?.code);

async function retryWork({ phone, id }) {
  await phone.account.retryRecord(id);
  await phone.account.syncNow();
}

beforeAll(async () => {
  server = await startTestServer();
  backupDirectory = await createTemporaryDirectory();
  backend = await createServerBackend(server);
  office = await connectOffice(backend);
  const { inspector, reviewer } = backend.logins;
  const { project, draftValues } = await createSite(office);
  const inspectSite = (phone) => submitInspection(phone, draftValues);
  backedUp = await syncWork(await signInPhone(inspector), inspectSite);
  const phones = await Promise.all([inspector, reviewer, inspector, inspector].map(signInPhone));

  await backUpServer(server, backupDirectory);

  lostInspection = await syncWork(phones[0], inspectSite);
  lostPlan = await syncWork(phones[1], (phone) => submitPlan(phone, project.id));
  newUser = await syncWork(await signInNewUser(createProxiedPhone(() => server)), inspectSite);
  const faults = ['unauthorized'];
  phones[2].setFault(() => faults.pop());
  refreshed = await syncWork(phones[2], createContact);
  queued = { ...(await createContact(phones[3])), phone: phones[3] };
  await backedUp.phone.account.syncNow();

  await server.stop();
  server = await startRestoredServer(backupDirectory);
  office = await connectOffice({ ...backend, serverUrl: server.url });
}, 180_000);

afterAll(async () => {
  await server.stop();
  await rm(backupDirectory, { recursive: true });
});

describe('after a backup and a restore by the documented commands', () => {
  it('the server has the records and files of the backup', async () => {
    expect(await office.api.getRecord('inspections', backedUp.id)).toEqual(
      backedUp.phone.getRecord('inspections', backedUp.id),
    );
    expect(await listDamagedFiles(office, backedUp.files)).toEqual([]);
  });

  it("a phone drops other people's lost records, and offers nothing that the backup has", async () => {
    const { phone } = backedUp;
    expect(phone.getRecord('submittals', lostPlan.id)).not.toBeNull();

    await phone.account.syncNow();

    expect(phone.account.repository.listRecords('submittals')).toEqual(
      await office.listRecords('submittals'),
    );
    expect(phone.getState()).toMatchObject({ unsyncedItems: [], errorMessage: null });
  });

  it('a phone sends its queue', async () => {
    await queued.phone.account.syncNow();

    expect(await office.api.getRecord('contacts', queued.id)).toMatchObject({ name: 'Owner' });
  });

  it('a lost inspection needs attention, and returns unchanged with its photo', async () => {
    const { phone, id, files } = lostInspection;
    const { updatedAt, ...expectedInspection } = phone.getRecord('inspections', id);
    await phone.account.syncNow();
    expect(listErrorCodes(phone)).toEqual(['lost_in_restore', 'lost_in_restore']);

    await retryWork(lostInspection);

    expect(await office.api.getRecord('inspections', id)).toMatchObject(expectedInspection);
    expect(await listDamagedFiles(office, files)).toEqual([]);
  });

  it('a lost plan returns with its PDF', async () => {
    const { phone, id, files } = lostPlan;
    await phone.account.syncNow();

    await retryWork(lostPlan);

    expect((await office.api.listRecords('photo-records', { parentId: id })).items).toMatchObject([
      { fileName: 'Grading plan.pdf', contentType: 'application/pdf' },
    ]);
    expect(await listDamagedFiles(office, files)).toEqual([]);
    expect(phone.getSyncState(id)).toBe('synced');
  });

  it('a phone whose token is newer than the backup signs out, and keeps its work', async () => {
    const { phone } = refreshed;
    const faults = ['unauthorized'];
    phone.setFault(() => faults.pop());
    await phone.account.syncNow();
    expect(phone.engine.store.getState().signOutReason).toBe('session_expired');

    await phone.signIn(backend.logins.inspector);

    expect(listErrorCodes(phone)).toEqual(['lost_in_restore']);
  });

  it('a user who is not in the backup gets their work back with a new invitation', async () => {
    const { phone, id, files } = newUser;
    await phone.account.syncNow();
    await signInNewUser(phone);

    await retryWork(newUser);

    expect(await office.api.getRecord('inspections', id)).toMatchObject({
      status: 'submitted',
      inspectorId: phone.getState().user.id,
    });
    expect(await listDamagedFiles(office, files)).toEqual([]);
  });

  it('the server reports a file as missing when only its record was restored', async () => {
    const { id: projectId } = (await office.listRecords('projects'))[0];
    const phone = await signInPhone(backend.logins.reviewer);
    const { files } = await syncWork(phone, () => submitPlan(phone, projectId));
    const work = { mutationIds: [], photoIds: [...files.keys()] };
    const storage = new PhotoStorage(server.storageDirectory);

    await rm(storage.getFilePath(backend.logins.id, work.photoIds[0]));

    expect(await office.api.findMissingWork(work)).toEqual(work);
  });
});
