import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { RESOURCE_NAMES, getDefinition } from '@siltline/domain/resources';
import { startRestoredServer } from '../operations/backups';
import { createProxiedPhone, listDamagedFiles } from '../operations/field-work';
import { connectToServer } from '../simulation/backends';
import { connectOffice } from '../simulation/office';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

const decodeFiles = (files) =>
  Object.entries<string>(files).map(([name, text]) => [name, Buffer.from(text, 'base64')]);
const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

describe.each(readdirSync(FIXTURES_DIRECTORY))('after migrations, the data of %s', (name) => {
  const directory = path.join(FIXTURES_DIRECTORY, name);
  const readJson = (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
  const serverFixture = readJson('server.json');
  const phoneFixture = readJson('phone.json');
  let server, office;

  beforeAll(async () => {
    server = await startRestoredServer(directory);
    office = await connectOffice(connectToServer(server, { admin: serverFixture.login }));
  }, 180_000);
  afterAll(() => server.stop());

  async function openPhoneOffline() {
    const phone = createProxiedPhone(() => server);
    for (const [key, value] of Object.entries(phoneFixture.storage))
      await phone.storage.setItem(key, value);
    for (const [documentPath, bytes] of decodeFiles(phoneFixture.documents))
      await phone.files.moveToDocuments(phone.files.addFile(bytes, ''), documentPath);
    await phone.tokenStorage.setTokens({ accessToken: 'expired', refreshToken: 'expired' });
    phone.clock.setNow(phoneFixture.savedAt);
    phone.connectivity.setOnline(false);
    await phone.engine.start();
    return phone;
  }

  it('has every record on the server', async () => {
    for (const [resource, records] of Object.entries(serverFixture.records))
      expect(indexById(await office.listRecords(resource))).toMatchObject(indexById(records));
  });

  it('has every file on the server', async () => {
    expect(await listDamagedFiles(office, decodeFiles(serverFixture.files))).toEqual([]);
  });

  it('has the filed report on the server', async () => {
    const request = { path: `/report-snapshots/${serverFixture.reportId}` };

    expect(await office.api.requestJson(request)).toMatchObject({
      rows: [{ bmpName: 'Cell A', loadSedimentLb: 1360 }],
    });
  });

  it("has the filed report's load inputs on the server", async () => {
    const request = {
      path: '/reports/load-changes',
      query: { snapshotId: serverFixture.reportId },
    };

    expect(await office.api.requestJson(request)).toMatchObject({
      totals: { filedSedimentLb: 1360 },
    });
  });

  it("runs another load report on the filed report's inputs", async () => {
    const request = {
      path: `/report-snapshots/${serverFixture.reportId}`,
      query: { reportType: 'load-credits' },
    };

    expect(await office.api.requestJson(request)).toMatchObject({
      rows: [{ bmpName: 'Cell A', creditSedimentLb: 1360 }],
    });
  });

  it('has every record, draft and result on the phone, offline', async () => {
    const { account } = await openPhoneOffline();

    for (const [resource, records] of Object.entries(phoneFixture.records))
      expect(indexById(account.repository.listRecords(resource))).toMatchObject(indexById(records));
    expect(account.getDraft('comment')).toEqual({ text: 'Unfinished' });
    expect(await account.loadCachedResult('report')).toEqual({ title: 'Loads' });
  });

  it("has every field of today's schemas on the phone", async () => {
    const { account } = await openPhoneOffline();

    for (const resource of RESOURCE_NAMES) {
      const { schema, serverFields } = getDefinition(resource);
      const expectedFields = Object.keys({ ...schema.shape, ...serverFields });
      for (const record of account.repository.listRecords(resource))
        expect(Object.keys(record)).toEqual(expect.arrayContaining(expectedFields));
    }
  });

  it('lets the phone send its queue and its photo', async () => {
    const phone = await openPhoneOffline();
    const { inspectionId, rejectedId, files } = phoneFixture.unsent;

    await phone.setOnline(true);
    await phone.signIn(serverFixture.login);

    expect((await office.api.getRecord('inspections', inspectionId)).status).toBe('submitted');
    expect(await listDamagedFiles(office, decodeFiles(files))).toEqual([]);
    expect(phone.getState().unsyncedItems).toMatchObject([
      { id: rejectedId, error: { code: 'duplicate' } },
    ]);
  });
});
