import { randomUUID } from 'node:crypto';
import { createAgencyWithPhone } from './agency';

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 7);
const DAY_MS = 86_400_000;
const failUploads = (requestLine) => (requestLine === 'POST /photos' ? 'server_error' : null);
const countUploads = (phone) => phone.requests.filter((line) => line === 'POST /photos').length;

async function createDraftWithPhoto() {
  const agency = await createAgencyWithPhone();
  const inspection = await agency.phone.account.createRecord('inspections', agency.draftValues);
  const photo = await agency.phone.addPhoto('inspection', inspection.id, BYTES);
  return { ...agency, inspection, photo };
}

async function exhaustRetries(phone) {
  phone.setFault(failUploads);
  for (const delayMs of [500, 2000, 8000, 30_000]) await phone.advanceTime(delayMs);
  phone.setFault(null);
}

describe('photos', () => {
  it('uploads after a restart, and gives the record its URL', async () => {
    const { phone, organization, photo } = await createDraftWithPhoto();

    await phone.restartApp();
    await phone.waitUntilIdle();

    expect(phone.getRecord('photo-records', photo.id).url).toBe(`/photos/${photo.id}`);
    expect(organization.photoFiles.get(photo.id).bytes).toEqual(BYTES);
  });

  it('does not show an inspection as synced while a photo has not arrived', async () => {
    const { phone, server, inspection } = await createDraftWithPhoto();
    phone.setFault(failUploads);

    await phone.account.syncNow();

    expect(server.getRecord('inspections', inspection.id)).not.toBeNull();
    expect(phone.getSyncState(inspection.id)).toBe('local');
  });

  it('waits before a retry', async () => {
    const { phone } = await createDraftWithPhoto();
    phone.setFault(failUploads);

    await phone.account.syncNow();
    await phone.account.syncNow();

    expect(countUploads(phone)).toBe(1);
  });

  it('needs attention after three retries', async () => {
    const { phone, inspection } = await createDraftWithPhoto();

    await exhaustRetries(phone);
    await phone.advanceTime(60_000);

    expect(countUploads(phone)).toBe(4);
    expect(phone.getSyncState(inspection.id)).toBe('needs_attention');
  });

  it('uploads a failed photo on a manual retry', async () => {
    const { phone, inspection, photo } = await createDraftWithPhoto();
    await exhaustRetries(phone);

    await phone.account.retryRecord(photo.id);
    await phone.advanceTime(500);

    expect(phone.getSyncState(inspection.id)).toBe('synced');
  });

  it('tries a failed photo again by itself after 15 minutes', async () => {
    const { phone, inspection } = await createDraftWithPhoto();
    await exhaustRetries(phone);

    await phone.advanceTime(15 * 60_000);

    expect(phone.getSyncState(inspection.id)).toBe('synced');
  });

  it.each([
    ['Grading plan.v2.PDF', '.PDF'],
    ['../plan', ''],
    ['', '.jpg'],
  ])('stores the file "%s" with the extension "%s"', async (fileName, expectedExtension) => {
    const { phone } = await createAgencyWithPhone('reviewer');
    const sourceUri = phone.files.addFile(BYTES, '');
    const values = { parentType: 'plan', parentId: randomUUID(), sourceUri, fileName };

    const { id } = await phone.account.addPhoto(values);

    expect(phone.files.listDocumentPaths()).toEqual([`photos/${id}${expectedExtension}`]);
  });

  it('deletes a failed photo that is discarded', async () => {
    const { phone, server, photo } = await createDraftWithPhoto();
    await exhaustRetries(phone);

    await phone.account.discardRecord(photo.id);
    await phone.account.syncNow();

    expect(server.listRecords('photo-records')).toEqual([]);
    expect(phone.files.listDocumentPaths()).toEqual([]);
  });

  it('does not count attempts while the server is unreachable', async () => {
    const { phone, photo } = await createDraftWithPhoto();
    phone.setFault((requestLine) => (/\/(photos|health)$/.test(requestLine) ? 'timeout' : null));

    for (let attempt = 0; attempt < 6; attempt += 1) await phone.advanceTime(60_000);

    expect(countUploads(phone)).toBe(6);
    expect(phone.getSyncState(photo.id)).toBe('local');
  });

  it('sends a closing photo before the new work item that needs it', async () => {
    const { phone, server, project } = await createAgencyWithPhone();
    const id = randomUUID();
    await phone.addPhoto('work_item', id);
    const values = {
      projectId: project.id,
      description: 'Fence',
      dueDate: '2199-01-01',
      status: 'verified',
    };
    await phone.account.createRecord('work-items', values, { id });

    await phone.account.syncNow();

    expect(server.getRecord('work-items', id).status).toBe('verified');
  });

  it('uploads nothing for a draft that was deleted', async () => {
    const { phone, inspection } = await createDraftWithPhoto();
    await phone.account.deleteRecord('inspections', inspection.id);

    await phone.account.syncNow();

    expect(countUploads(phone)).toBe(0);
    expect(phone.files.listDocumentPaths()).toEqual([]);
    expect(phone.getState().unsyncedItems).toEqual([]);
  });

  it('keeps an uploaded file for 30 days', async () => {
    const { phone } = await createDraftWithPhoto();
    await phone.account.syncNow();

    await phone.advanceTime(29 * DAY_MS);
    expect(phone.files.listDocumentPaths()).toHaveLength(1);

    await phone.advanceTime(3 * DAY_MS);
    expect(phone.files.listDocumentPaths()).toEqual([]);
  });

  it("shows someone else's photo offline once it has been downloaded", async () => {
    const { phone, photo, admin, createSignedInPhone } = await createDraftWithPhoto();
    await phone.account.syncNow();
    const otherPhone = await createSignedInPhone(admin);
    await otherPhone.account.getPhotoFile(photo.id);
    await otherPhone.setOnline(false);

    const uri = await otherPhone.account.getPhotoFile(photo.id);

    expect(otherPhone.files.readFile(uri).bytes).toEqual(BYTES);
  });
});
