import { createEmptyDatabase } from '@siltline/dev/testing/database';
import { startServer } from '@siltline/dev/testing/server';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { normalizeText } from '@siltline/domain/text';
import { createOrganization } from './harness';
import { createProject } from './record-fixtures';

let database, cLocaleServer;
beforeAll(async () => {
  database = await createEmptyDatabase("TEMPLATE template0 LOCALE 'C' ENCODING 'UTF8'");
  cLocaleServer = await startServer({ databaseUrl: database.url });
});
afterAll(async () => {
  await cLocaleServer?.stop();
  await database.drop();
});

describe.each([
  ['default', getSharedServer],
  ['C', () => cLocaleServer],
])('a database in the %s locale', (_name, getServer) => {
  it.each([
    ['CAÑON-1', 'cañon-1', true],
    ['ΟΔΟΣ', 'οδος', true],
    ['οδοσ', 'ΟΔΟΣ', true],
    ['izmir-1', 'İZMİR-1', true],
    ['canon-1', 'cañon-1', false],
  ])(
    'compares the permit numbers %s and %s as the phone does',
    async (storedText, newText, isDuplicate) => {
      const { admin } = await createOrganization({}, getServer());
      await createProject(admin, { permitNo: storedText });

      const response = await admin.create('projects', { name: 'Second', permitNo: newText });

      expect(normalizeText(storedText) === normalizeText(newText)).toBe(isDuplicate);
      expect(response.status).toBe(isDuplicate ? 409 : 201);
    },
  );
});
