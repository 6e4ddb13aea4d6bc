import { randomBytes, randomUUID } from 'node:crypto';
import axios from 'axios';
import { createPhone } from '../../../frontend/mobile/test/sync/phone';

/** The phone keeps its server address, like one behind a proxy, while `getServer` may change. */
export function createProxiedPhone(getServer, wrapAdapter = (adapter) => adapter) {
  const adapter = axios.getAdapter('http');
  return createPhone(wrapAdapter((config) => adapter({ ...config, baseURL: getServer().url })));
}

/** Three mutations, and one more for each photo. `files` maps each photo's id to its bytes. */
export async function submitInspection(phone, draftValues, photoContents = [randomBytes(2000)]) {
  const values = { ...draftValues, responses: [{ key: 'inlet', answer: 'pass' }] };
  const { id } = await phone.account.createRecord('inspections', values);
  const files = new Map();
  for (const bytes of photoContents)
    files.set((await phone.addPhoto('inspection', id, bytes)).id, bytes);
  await phone.saveAnswer(id, 'fence', 'fail', { note: 'Torn', photoIds: [...files.keys()] });
  await phone.account.updateRecord('inspections', id, { status: 'submitted' });
  return { id, files };
}

export async function submitPlan(phone, projectId) {
  const id = randomUUID();
  const bytes = Buffer.from(`%PDF-1.7 ${id}`);
  const contentType = 'application/pdf';
  const file = await phone.account.addPhoto({
    parentType: 'plan',
    parentId: id,
    sourceUri: phone.files.addFile(bytes, contentType),
    contentType,
    fileName: 'Grading plan.pdf',
  });
  const values = { projectId, revision: 1, receivedDate: '2026-01-05' };
  const attachmentUrls = [`/photos/${file.id}`];
  await phone.account.createRecord('submittals', { ...values, attachmentUrls }, { id });
  return { id, files: new Map([[file.id, bytes]]) };
}

/** The ids in `files` whose download fails or has other bytes. */
export async function listDamagedFiles(office, files) {
  const damagedIds = [];
  for (const [id, bytes] of files) {
    const storedBytes = await office.downloadFile(id).catch(() => []);
    if (!Buffer.from(storedBytes).equals(bytes)) damagedIds.push(id);
  }
  return damagedIds;
}

/** Only lets time pass: nobody taps Retry or Sync now. */
export async function waitUntilSynced(phone, maxMinuteCount) {
  for (let minute = 0; minute < maxMinuteCount; minute += 1) {
    await phone.advanceTime(60_000);
    const { unsyncedItems, errorMessage } = phone.getState();
    if (unsyncedItems.length === 0 && !errorMessage) return;
  }
}
