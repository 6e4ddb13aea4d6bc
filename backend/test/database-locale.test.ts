import { createEmptyDatabase } from '@siltline/dev/testing/database';
import { startServer } from '@siltline/dev/testing/server';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { normalizeText } from '@siltline/domain/text';
import { createOrganization } from './harness';
import { createImportOrganization, postFile } from './imports/harness';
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
    ['İZMİR-1', 'izmir-1', true],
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

  describe.each([
    ['CAÑON Ridge', 'cañon', 1],
    ['cañon Ridge', 'CAÑON', 1],
    ['ΟΔΟΣ 5', 'οδος', 1],
    ['οδος 5', 'ΟΔΟΣ', 1],
    ['İZMİR Plaza', 'izmir', 1],
    ['Cañon Ridge', 'canon', 0],
  ])('with the project %s, a search for %s', (name, search, expectedCount) => {
    let admin;
    beforeAll(async () => {
      ({ admin } = await createOrganization({}, getServer()));
      const project = await createProject(admin, { name });
      await admin.createRecord('complaints', {
        receivedDate: '2026-01-05',
        description: 'Mud',
        projectId: project.id,
      });
    });

    it.each(['projects', 'complaints'])(`lists ${expectedCount} of the %s`, async (resource) => {
      expect(await admin.listRecords(resource, { search })).toHaveLength(expectedCount);
    });

    it(`finds ${expectedCount} across records`, async () => {
      expect((await admin.get('/search', { q: search })).body.items).toHaveLength(expectedCount);
    });
  });

  it('ranks a name that starts with the search text first', async () => {
    const { admin } = await createOrganization({}, getServer());
    await createProject(admin, { name: 'Ancienne école' });
    await createProject(admin, { name: 'École Street' });

    const { body } = await admin.get('/search', { q: 'école' });

    expect(body.items).toMatchObject([{ name: 'École Street' }, { name: 'Ancienne école' }]);
  });

  it.each([
    ['cañon-1', 'CAÑON-1'],
    ['izmir-1', 'İZMİR-1'],
    ['İZMİR-1', 'izmir-1'],
    ['οδοσ', 'ΟΔΟΣ'],
  ])('matches the imported key %s to the stored key %s', async (importedKey, storedKey) => {
    const { admin, createBmp } = await createImportOrganization(getServer());
    await createBmp({ name: 'Swale', externalId: storedKey });

    const { body } = await postFile(admin, `ID,BMP name,Area\n${importedKey},Pond,1`);

    expect(body).toMatchObject({ createdCount: 0, updatedCount: 1 });
  });
});
