import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { getDatabaseUrl } from '@siltline/dev/testing/database';
import { withConnection } from '@siltline/dev/testing/postgres';
import { startServer, startTestServer } from '@siltline/dev/testing/server';
import { PhotoStorage } from '../src/photos/photo-storage';
import { createAnonymousClient, createOrganization, queryDatabase, waitUntil } from './harness';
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

async function waitForLogEntry({ headers }) {
  const findLine = () =>
    server
      .getOutput()
      .split('\n')
      .find((line) => line.includes(headers['x-request-id']));
  await waitUntil(findLine);
  return JSON.parse(findLine());
}

function setConnectionsAllowed(isAllowed) {
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  return withConnection(getDatabaseUrl('postgres'), async (client) => {
    await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`);
    await client.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [databaseName],
    );
  });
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

it('logs no password, token, code or query', async () => {
  const anonymous = createAnonymousClient(server);
  const credentials = { email: 'noor@example.com', password: 'a new passphrase' };
  const { invitationCode } = (await admin.post('/invitations', credentials)).body;
  const session = await anonymous.post('/auth/session').send({ ...credentials, invitationCode });
  const { accessToken, refreshToken } = session.body;
  await anonymous.post('/auth/refresh').send({ refreshToken }).expect(200);
  await anonymous.post('/auth/session').type('json').send(`{"password":${credentials.password}`);
  const linkUrl = (await admin.post('/exports/archive/links')).body.url;
  await anonymous.get(linkUrl).responseType('blob').expect(200);

  await waitForLogEntry(await admin.get('/projects', { search: 'private-text' }));

  const tokens = [accessToken, refreshToken, admin.accessToken, linkUrl.split('=')[1]];
  for (const secret of [...tokens, credentials.password, invitationCode, 'private-text']) {
    expect(server.getOutput()).not.toContain(secret);
  }
});

it('logs a request with its path, status and user', async () => {
  expect(await waitForLogEntry(await admin.get('/projects'))).toMatchObject({
    req: { method: 'GET', path: '/projects' },
    res: { statusCode: 200 },
    userId: admin.user.id,
  });
});

it('logs a request whose JSON is refused', async () => {
  const response = await admin.post('/contacts').type('json').send('{');

  expect(await waitForLogEntry(response)).toMatchObject({ res: { statusCode: 400 } });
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

  expect(response.status).toBe(503);
  expect(await admin.listRecords('contacts')).toEqual([contact]);
});

it('answers 503 while the database is unavailable, and recovers', async () => {
  await setConnectionsAllowed(false);
  const responses = [
    await admin.get('/health'),
    await admin.get('/projects'),
    await admin.post('/auth/session', { email: admin.email, password: admin.password }),
    await admin.post('/auth/refresh', { refreshToken: admin.refreshToken }),
  ];
  await setConnectionsAllowed(true);

  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
  expect((await admin.get('/projects')).status).toBe(200);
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
