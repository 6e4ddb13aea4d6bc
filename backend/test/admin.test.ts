import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createEmptyDatabase } from '@siltline/dev/testing/database';
import { startServer } from '@siltline/dev/testing/server';
import { BACKEND_DIRECTORY } from '../src/paths';
import { createAnonymousClient, createClient, createOrganization } from './harness';

let database, server, firstInvitationCode;

/** Returns the last line of the output. */
async function runAdminCommand(...commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--require', '@swc-node/register', 'src/admin.ts', ...commandArguments],
    { cwd: BACKEND_DIRECTORY, env: { ...process.env, DATABASE_URL: database.url } },
  );
  return stdout.trim().split('\n').at(-1);
}

async function signIn(email, invitationCode) {
  const body = { email, invitationCode, password: 'a new passphrase' };
  const response = await createAnonymousClient(server).post('/auth/session').send(body).expect(200);
  return createClient(response.body, server);
}

beforeAll(async () => {
  database = await createEmptyDatabase();
  firstInvitationCode = await runAdminCommand(
    'create-organization',
    '--name',
    'Elk County',
    '--time-zone',
    'America/Chicago',
  );
  server = await startServer({ databaseUrl: database.url });
});
afterAll(async () => {
  await server?.stop();
  await database.drop();
});

it('creates an organization in a database that was never migrated', async () => {
  const admin = await signIn('first@example.com', firstInvitationCode);

  expect(admin.user.role).toBe('admin');
  expect(await admin.listRecords('settings')).toMatchObject([
    { organizationName: 'Elk County', timeZone: 'America/Chicago' },
  ]);
});

it('recovers a locked-out administrator', async () => {
  const { admin } = await createOrganization({}, server);

  const invitationCode = await runAdminCommand('create-invitation', '--email', admin.email);

  expect((await signIn(admin.email, invitationCode)).user).toEqual(admin.user);
});

it('expires every sync cursor after a restore', async () => {
  const { inspector } = await createOrganization({}, server);
  const { cursor } = (await inspector.get('/changes')).body;

  await runAdminCommand('mark-restored');

  expect((await inspector.get('/changes', { cursor })).body.code).toBe('cursor_expired');
  expect((await inspector.create('contacts', { name: 'Dana' }).query({ cursor })).status).toBe(410);
});

it('prints the usage when an option is missing', async () => {
  await expect(runAdminCommand('create-organization', '--name', 'Elk')).rejects.toThrow(
    'create-organization --name NAME --time-zone TIME-ZONE',
  );
});
