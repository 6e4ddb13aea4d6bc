import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { brotliCompressSync } from 'node:zlib';
import { getDatabaseUrl } from '@siltline/dev/testing/database';
import { withConnection } from '@siltline/dev/testing/postgres';
import { startServer, startTestServer } from '@siltline/dev/testing/server';
import { PhotoStorage } from '../src/photos/photo-storage';
import { createAnonymousClient, createOrganization, queryDatabase } from './harness';
import { createJpeg } from './record-fixtures';

const SERVER_CONNECTIONS =
  "pg_stat_activity WHERE datname = current_database() AND application_name = 'siltline'";

let server, webDirectory, admin;
beforeAll(async () => {
  webDirectory = await mkdtemp(path.join(tmpdir(), 'siltline-web-'));
  await writeFile(path.join(webDirectory, 'index.html'), '<title>Siltline</title>');
  await mkdir(path.join(webDirectory, 'assets'));
  await writeFile(path.join(webDirectory, 'assets/app.css.br'), brotliCompressSync('body{}'));
  server = await startTestServer({ environment: { WEB_DIRECTORY: webDirectory } });
  ({ admin } = await createOrganization({}, server));
});
afterAll(async () => {
  await server.stop();
  await rm(webDirectory, { recursive: true });
});

async function waitUntil(isSatisfied) {
  while (!(await isSatisfied())) await setTimeout(10);
}

/** Calls `interrupt` while a write waits for the clock row, and returns the write's response. */
function interruptWrite(name, interrupt) {
  return withConnection(server.databaseUrl, async (client) => {
    await client.query('BEGIN; SELECT FROM organization_clocks FOR UPDATE');
    const response = Promise.resolve(admin.create('contacts', { name }));
    await waitUntil(
      async () =>
        (
          await queryDatabase(
            `SELECT FROM ${SERVER_CONNECTIONS} AND wait_event_type = 'Lock'`,
            [],
            server,
          )
        ).length > 0,
    );
    await interrupt();
    await client.query('COMMIT');
    return response;
  });
}

it('refuses to start without its database, and says why', async () => {
  await expect(
    startServer({ databaseUrl: getDatabaseUrl('siltline_test_absent') }),
  ).rejects.toThrow(
    /code 1:\nCannot connect to the database in DATABASE_URL: .*siltline_test_absent/,
  );
});

it('serves the web app at each of its routes, also over plain HTTP', async () => {
  const response = await createAnonymousClient(server).get('/app/projects/7');

  expect(response.text).toBe('<title>Siltline</title>');
  expect(response.headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect((await createAnonymousClient(server).get('/')).headers.location).toBe('/app/');
});

it('serves a precompressed asset, and 404 for a missing one', async () => {
  const client = createAnonymousClient(server);

  const response = await client.get('/app/assets/app.css').set('Accept-Encoding', 'gzip, br');

  expect(response.text).toBe('body{}');
  expect((await client.get('/app/assets/old.js')).status).toBe(404);
});

it('logs a request with its id and without secrets', async () => {
  const response = await admin.get('/projects', { search: 'private-text' });

  await waitUntil(() => server.getOutput().includes(response.headers['x-request-id']));
  for (const secret of [admin.password, admin.accessToken, admin.refreshToken, 'private-text']) {
    expect(server.getOutput()).not.toContain(secret);
  }
});

it('leaves no file behind after a refused upload', async () => {
  await admin.uploadFile(admin.user.id, await createJpeg()).expect(404);

  expect(await readdir(new PhotoStorage(server.storageDirectory).temporaryDirectory)).toEqual([]);
});

it('recovers from connections that drop during a write, and saves none of that write', async () => {
  const response = await interruptWrite('Interrupted', () =>
    queryDatabase(`SELECT pg_terminate_backend(pid, 5000) FROM ${SERVER_CONNECTIONS}`, [], server),
  );
  const contact = await admin.createRecord('contacts', { name: 'Saved' });

  expect(response.status).toBe(500);
  expect(await admin.listRecords('contacts')).toEqual([contact]);
});

it('finishes a write in progress before it exits on SIGTERM', async () => {
  const response = await interruptWrite('Last', async () => {
    server.process.kill('SIGTERM');
    await waitUntil(() =>
      admin.get('/health').then(
        () => false,
        () => true,
      ),
    );
  });
  await waitUntil(() => server.process.exitCode !== null);

  expect(response.status).toBe(201);
  expect(server.process.exitCode).toBe(0);
});
