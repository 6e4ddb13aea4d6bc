import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { PhotoStorage } from '@siltline/backend/photos/photo-storage';
import { createTestDatabase } from '../../testing/database';
import { withConnection } from '../../testing/postgres';
import { startServer } from '../../testing/server';
import { createServerBackend } from '../simulation/backends';
import { connectOffice } from '../simulation/office';
import { createTemporaryDirectory } from './backups';
import { createProxiedPhone, listDamagedFiles, waitUntilSynced } from './field-work';

jest.setTimeout(180_000);

const SAVE_COUNT = 15;
const SERVER_CONNECTIONS =
  "pg_stat_activity WHERE datname = current_database() AND application_name = 'siltline'";

let database, storageDirectory, servers;

const startProcess = () => startServer({ databaseUrl: database.url, storageDirectory });
const isRunning = (server) => !server.process.killed;
const queryRows = async (text, values?) =>
  (await withConnection(database.url, (client) => client.query(text, values))).rows;
const dropConnections = () =>
  queryRows(`SELECT pg_terminate_backend(pid, 5000) FROM ${SERVER_CONNECTIONS}`);

beforeAll(async () => {
  database = await createTestDatabase();
  storageDirectory = await createTemporaryDirectory();
  servers = await Promise.all([startProcess(), startProcess()]);
});

beforeEach(async () => {
  servers = await Promise.all(
    servers.map((server) => (isRunning(server) ? server : startProcess())),
  );
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
  await rm(storageDirectory, { recursive: true });
});

async function waitUntil(isSatisfied) {
  for (let attempt = 0; attempt < 3000; attempt += 1) {
    if (await isSatisfied()) return;
    await setTimeout(10);
  }
  throw new Error(`Timed out waiting for ${isSatisfied}`);
}

/** Like a load balancer, sends requests to the other process once its own has ended. */
async function signInPhone(login, serverIndex) {
  const phone = createProxiedPhone(() => [servers[serverIndex], ...servers].find(isRunning));
  await phone.signIn(login);
  return phone;
}

/** Gives each process a phone with records to send, and a phone with files to upload. */
async function prepareWork() {
  const backend = await createServerBackend(servers[0]);
  const work = { backend, phones: [], contactIds: [], files: new Map() };
  for (const serverIndex of servers.keys()) {
    const writer = await signInPhone(backend.logins.inspector, serverIndex);
    const uploader = await signInPhone(backend.logins.inspector, serverIndex);
    for (let index = 0; index < SAVE_COUNT; index += 1) {
      work.contactIds.push((await writer.account.createRecord('contacts', { name: 'Noor' })).id);
      const bytes = randomBytes(100_000);
      work.files.set((await uploader.addPhoto('complaint', randomUUID(), bytes)).id, bytes);
    }
    uploader.setFault((requestLine) => (/photos|health/.test(requestLine) ? 'offline' : null));
    await uploader.account.syncNow();
    uploader.setFault(null);
    work.phones.push(writer, uploader);
  }
  return work;
}

/** Resolves to whether each phone's sync was interrupted. */
function syncOnce(phones) {
  return Promise.all(
    phones.map((phone) => phone.account.syncNow().then(() => phone.getState().pendingCount > 0)),
  );
}

/** Calls `interrupt` after some acknowledgments, while every phone has a transaction open. */
async function interruptTransactions(phones, interrupt) {
  return withConnection(database.url, async (client) => {
    const syncs = syncOnce(phones);
    await new Promise((resolve) => {
      for (const { account } of phones)
        account.store.subscribe(({ pendingCount }) => pendingCount < SAVE_COUNT - 2 && resolve());
    });
    await client.query('BEGIN; SELECT FROM organization_clocks FOR UPDATE');
    const query = `SELECT FROM ${SERVER_CONNECTIONS} AND wait_event_type = 'Lock'`;
    await waitUntil(async () => (await queryRows(query)).length === phones.length);
    await interrupt();
    await client.query('COMMIT');
    return syncs;
  });
}

async function expectSavedOnce({ backend, phones, contactIds, files }) {
  await Promise.all(phones.map((phone) => waitUntilSynced(phone, 60)));
  const office = await connectOffice({ ...backend, serverUrl: servers.find(isRunning).url });
  const writes = await queryRows(
    "SELECT record_id FROM record_history WHERE organization_id = $1 AND resource = 'contacts'",
    [backend.logins.id],
  );
  expect(phones.flatMap((phone) => phone.getState().unsyncedItems)).toEqual([]);
  expect(writes.map((write) => write.record_id).sort()).toEqual([...contactIds].sort());
  expect(await listDamagedFiles(office, files)).toEqual([]);
}

describe('two processes on one database', () => {
  it('recover when their connections drop during writes and uploads', async () => {
    const work = await prepareWork();

    const interruptions = await interruptTransactions(work.phones, dropConnections);

    expect(interruptions).toEqual([true, true, true, true]);
    await expectSavedOnce(work);
  });

  it('lose nothing when their connections drop at arbitrary moments', async () => {
    const work = await prepareWork();

    for (let delayMs = 0; delayMs < 40; delayMs += 5)
      await Promise.all([syncOnce(work.phones), setTimeout(delayMs).then(dropConnections)]);

    await expectSavedOnce(work);
  });

  it.each([
    [0, [true, true, false, false]],
    [1, [false, false, true, true]],
  ])(
    'lose nothing when process %i is killed during writes and uploads',
    async (index, expected) => {
      const work = await prepareWork();

      const interruptions = await interruptTransactions(work.phones, () =>
        servers[index].stop('SIGKILL'),
      );

      expect(interruptions).toEqual(expected);
      await expectSavedOnce(work);
    },
  );

  it('do not keep the part of a file that a killed process had received', async () => {
    const backend = await createServerBackend(servers[1]);
    const office = await connectOffice(backend);
    const values = { parentType: 'complaint', parentId: randomUUID() };
    const { id } = await office.createRecord('photo-records', values);
    const bytes = randomBytes(200_000);
    const form = new FormData();
    form.set('id', id);
    form.set('file', new File([bytes], 'photo.jpg'));
    const encoded = new Response(form);
    const body = Buffer.from(await encoded.arrayBuffer());
    const headers = {
      Authorization: `Bearer ${backend.logins.admin.accessToken}`,
      'Content-Type': encoded.headers.get('Content-Type'),
      'Content-Length': body.length,
    };
    const countPartialFiles = async () =>
      (await readdir(new PhotoStorage(storageDirectory).temporaryDirectory)).length;
    const initialCount = await countPartialFiles();
    const upload = request(`${servers[0].url}/photos`, { method: 'POST', headers });
    upload.write(body.subarray(0, body.length / 2));
    await waitUntil(async () => (await countPartialFiles()) > initialCount);

    await Promise.all([once(upload, 'error'), servers[0].stop('SIGKILL')]);
    await office.api.uploadPhoto(id, form.get('file'));

    expect(await listDamagedFiles(office, [[id, bytes]])).toEqual([]);
  });
});
