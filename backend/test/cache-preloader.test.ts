import { startServer, startTestServer } from '@siltline/dev/testing/server';
import { createClient, queryDatabase, waitUntil } from './harness';
import { createImportOrganization, postFile } from './imports/harness';

let firstServer, server, large, small;

beforeAll(async () => {
  firstServer = await startTestServer();
  large = await createImportOrganization(firstServer);
  small = await createImportOrganization(firstServer);
  const lines = Array.from({ length: 2000 }, (_, index) => `B${index},Pond,1`);
  await postFile(large.admin, ['ID,BMP name,Area', ...lines].join('\n'));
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
