import { withConnection } from '@siltline/dev/testing/postgres';
import { startServer, startTestServer } from '@siltline/dev/testing/server';
import { createClient, queryDatabase, waitUntil } from './harness';
import { createImportOrganization, postFile } from './imports/harness';

let firstServer, server, large, small;

async function createLargeOrganization(targetServer) {
  const organization = await createImportOrganization(targetServer);
  const lines = Array.from({ length: 2000 }, (_, index) => `B${index},Pond,1`);
  await postFile(organization.admin, ['ID,BMP name,Area', ...lines].join('\n'));
  return organization;
}

beforeAll(async () => {
  firstServer = await startTestServer();
  large = await createLargeOrganization(firstServer);
  small = await createImportOrganization(firstServer);
  await small.createBmp({ name: 'Garden' });
});
afterAll(() => firstServer.stop());

it('preloads an organization after an import has made it large', async () => {
  await waitUntil(() => firstServer.getOutput().includes('Preloaded'));

  expect(firstServer.getOutput()).toContain(`Preloaded the caches of organization ${large.id}`);
});

describe('a starting server', () => {
  afterEach(() => server.stop());

  it('preloads only an organization with 2,000 BMPs', async () => {
    server = await startServer({ databaseUrl: firstServer.databaseUrl });

    expect(server.getOutput().match(/Preloaded[^"]*/g)).toEqual([
      `Preloaded the caches of organization ${large.id}`,
    ]);
  });

  it('starts although preloading fails', async () => {
    await queryDatabase('DELETE FROM settings WHERE id = $1', [large.id], firstServer);

    server = await startServer({ databaseUrl: firstServer.databaseUrl });

    expect(server.getOutput()).not.toContain('Preloaded');
    expect((await createClient(small.admin, server).get('/dashboard')).status).toBe(200);
  });
});

describe('a stopping server', () => {
  const countPreloads = () => server.getOutput().split('Preloaded').length - 1;

  async function isQueryBlocked() {
    const statement = `SELECT FROM pg_stat_activity WHERE datname = current_database()
      AND application_name = 'siltline' AND wait_event_type = 'Lock'`;
    return (await queryDatabase(statement, [], server)).length > 0;
  }

  afterEach(() => server.stop());

  it('finishes one organization and preloads no other', async () => {
    server = await startTestServer();
    await createLargeOrganization(server);
    await createLargeOrganization(server);
    await waitUntil(() => countPreloads() >= 2);
    let earlierPreloadCount;

    await withConnection(server.databaseUrl, async (client) => {
      await client.query('BEGIN; LOCK TABLE bmps');
      await queryDatabase('UPDATE organization_clocks SET last_write_at = now()', [], server);
      await waitUntil(isQueryBlocked);
      earlierPreloadCount = countPreloads();
      await Promise.all([server.stop(), client.end()]);
    });

    expect(countPreloads()).toBe(earlierPreloadCount + 1);
  });
});
