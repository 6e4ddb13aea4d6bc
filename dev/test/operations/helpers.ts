import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import axios from 'axios';
import { createPhone } from '../../../frontend/mobile/test/sync/phone';
import { createEmptyDatabase } from '../../testing/database';
import { startServer } from '../../testing/server';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

export const createTemporaryDirectory = () => mkdtemp(path.join(tmpdir(), 'siltline-test-'));

/** The phone keeps its server address, like one behind a proxy, while `getServer` may change. */
export function createProxiedPhone(getServer, wrapAdapter = (adapter) => adapter) {
  const adapter = axios.getAdapter('http');
  return createPhone(wrapAdapter((config) => adapter({ ...config, baseURL: getServer().url })));
}

/** Runs the shell block under `heading` in docs/deployment.md, so that the page itself is tested. */
async function runDocumentedCommands(heading, { databaseUrl, storageDirectory }, backupDirectory) {
  const page = await readFile(path.join(ROOT_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const [, commands] = /```sh\n(.*?)```/s.exec(page.split(`\n## ${heading}\n`)[1]);
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    BACKUP_DIRECTORY: backupDirectory,
  };
  await promisify(execFile)('sh', ['-ec', commands], { cwd: ROOT_DIRECTORY, env });
}

export function backUpServer(server, backupDirectory) {
  return runDocumentedCommands('Backup', server, backupDirectory);
}

/** Restores into a new database and a new directory. `stop` removes both. */
export async function startRestoredServer(backupDirectory) {
  const database = await createEmptyDatabase();
  const target = { databaseUrl: database.url, storageDirectory: await createTemporaryDirectory() };
  const removeTarget = () =>
    Promise.all([database.drop(), rm(target.storageDirectory, { recursive: true })]);
  try {
    await runDocumentedCommands('Restore', target, backupDirectory);
    const server = await startServer(target);
    return { ...server, stop: () => server.stop().finally(removeTarget) };
  } catch (error) {
    await removeTarget();
    throw error;
  }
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
