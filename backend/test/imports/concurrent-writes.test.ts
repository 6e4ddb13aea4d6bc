import { readdir } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { withConnection } from '@siltline/dev/testing/postgres';
import { startTestServer } from '@siltline/dev/testing/server';
import { PhotoStorage } from '../../src/photos/photo-storage';
import { BMP_OPTIONS, createImportOrganization, postFile } from './harness';

// With 100 rows, each check reports its progress once.
const CSV = [
  'ID,BMP name,Area',
  ...Array.from({ length: 100 }, (_, index) => `B${index},Pond,1`),
].join('\n');
const DEFAULT_VALUES = { ...BMP_OPTIONS.defaultValues, watershedId: 'Rock Creek' };

// A table lock would stop other tests on the shared server.
let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Imports `CSV`, and runs `callback` while a table lock holds the import inside its snapshot. */
function runDuringCheck(client, callback, defaultValues = {}) {
  return withConnection(server.databaseUrl, async (connection) => {
    await connection.query('BEGIN; LOCK TABLE watersheds');
    const options = { defaultValues: { ...DEFAULT_VALUES, ...defaultValues } };
    const events = postFile(client, CSV, options, { path: '/imports?progress=true' })
      .responseType('blob')
      .then(({ body }) =>
        body
          .toString()
          .trim()
          .split('\n')
          .map((line) => JSON.parse(line)),
      );
    const blockedQuery =
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
    while ((await connection.query(blockedQuery)).rowCount === 0) await setTimeout(20);
    await callback();
    await connection.query('ROLLBACK');
    return {
      result: (await events).at(-1).result,
      checkCount: (await events).filter(({ progress }) => progress?.phase === 'checking').length,
    };
  });
}

describe('a write while an import checks its rows', () => {
  it('is saved at once, and repeats no check when it is unrelated', async () => {
    const { admin, project, createBmp } = await createImportOrganization(server);

    const outcome = await runDuringCheck(admin, async () => {
      await createBmp({ name: 'Swale', externalId: 'OTHER' });
      await admin.updateRecord('projects', project.id, { address: '1 Main St' });
    });

    expect(outcome).toMatchObject({ checkCount: 1, result: { createdCount: 100 } });
  });

  it('keeps its change to a record that the file updates', async () => {
    const { admin, createBmp } = await createImportOrganization(server);
    const { id } = await createBmp({ name: 'Old name', externalId: 'B0' });

    await runDuringCheck(admin, () => admin.updateRecord('bmps', id, { notes: 'From the field' }));

    expect(await admin.listRecords('bmps', { id })).toMatchObject([
      { name: 'Pond', notes: 'From the field' },
    ]);
  });

  it('is matched by a row when it adds a record with the same key', async () => {
    const { admin, createBmp } = await createImportOrganization(server);

    const { result } = await runDuringCheck(admin, () =>
      createBmp({ name: 'Swale', externalId: 'b0' }),
    );

    expect(result).toMatchObject({ createdCount: 99, updatedCount: 1 });
  });

  it('is not undone when it deletes a record that the file names', async () => {
    const { admin, createBmp } = await createImportOrganization(server);
    const { id } = await createBmp({ name: 'Old name', externalId: 'B0' });

    const { result } = await runDuringCheck(admin, () => admin.remove('bmps', id).expect(200));

    expect(result.createdCount).toBe(100);
    expect(await admin.listRecords('bmps', { id })).toEqual([]);
  });

  it('rejects the rows that refer to a record that it deletes', async () => {
    const { admin, bmpType } = await createImportOrganization(server);

    const { result } = await runDuringCheck(admin, () =>
      admin.remove('bmp-types', bmpType.id).expect(200),
    );

    expect(result).toMatchObject({ createdCount: 0, rejectedCount: 100 });
  });

  it('cannot close a drainage cycle together with the file', async () => {
    const { admin, createBmp } = await createImportOrganization(server);
    const first = await createBmp({ name: 'First', externalId: 'B0' });
    const third = await createBmp({ name: 'Third' });
    const second = await createBmp({ name: 'Second', downstreamBmpId: third.id });

    const { result } = await runDuringCheck(
      admin,
      () => admin.updateRecord('bmps', third.id, { downstreamBmpId: first.id }),
      { downstreamBmpId: second.id },
    );

    expect(result.rowErrors).toMatchObject([
      { rowNumber: 2, message: expect.stringContaining('circle') },
    ]);
  });
});

describe('an uploaded file', () => {
  const listUploads = () => readdir(new PhotoStorage(server.storageDirectory).temporaryDirectory);

  it('waits on disk while another one is imported', async () => {
    const { admin } = await createImportOrganization(server);
    let preview;

    await runDuringCheck(admin, async () => {
      preview = postFile(admin, CSV, { dryRun: true }).then(({ body }) => body);
      while ((await listUploads()).length < 2) await setTimeout(20);
    });

    expect(await preview).toMatchObject({ createdCount: 0, unchangedCount: 100 });
  });

  it('is removed after it is refused', async () => {
    const { admin } = await createImportOrganization(server);
    await postFile(admin, CSV, { resource: 'unknown' }).expect(422);

    await runDuringCheck(admin, async () => expect(await listUploads()).toHaveLength(1));
  });
});
