import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { withConnection } from '@siltline/dev/testing/postgres';
import { startServer } from '@siltline/dev/testing/server';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { createClient, queryDatabase } from '../harness';
import { createImportOrganization, postFile } from './harness';

// The last row updates an existing BMP, in the second batch of writes.
const CSV = [
  'ID,BMP name,Area',
  ...Array.from({ length: 1200 }, (_, index) => `B${index},Pond,1`),
  'LAST,Renamed,1',
].join('\n');

async function countBmps(client) {
  return (await client.get('/bmps', { sort: 'name', limit: 1 })).body.totalCount;
}

/** Starts an import, and runs `callback` while a row lock holds it after its first batch. */
function runDuringImport(client, lockedBmp, callback) {
  return withConnection(getSharedServer().databaseUrl, async (connection) => {
    await connection.query('BEGIN');
    const { rows } = await connection.query(
      'SELECT pg_backend_pid() AS pid FROM bmps WHERE id = $1 FOR UPDATE',
      [lockedBmp.id],
    );
    const outcome = postFile(client, CSV).catch((error) => error);
    const blockedQuery = 'SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))';
    while ((await queryDatabase(blockedQuery, [rows[0].pid])).length === 0) await setTimeout(50);
    await callback();
    await connection.query('ROLLBACK');
    return outcome;
  });
}

describe('an import in progress', () => {
  it('is invisible to reads, and loses no write that arrives meanwhile', async () => {
    const { admin, inspector, createBmp } = await createImportOrganization();
    const bmp = await createBmp({ name: 'Last', externalId: 'LAST' });
    let phoneWrite;

    await runDuringImport(admin, bmp, async () => {
      phoneWrite = inspector.updateRecord('bmps', bmp.id, { notes: 'From the field' });
      expect(await countBmps(inspector)).toBe(1);
    });

    expect(await phoneWrite).toMatchObject({ name: 'Renamed', notes: 'From the field' });
    expect(await countBmps(inspector)).toBe(1201);
  }, 60_000);

  it('saves a write once when its client times out and sends it again', async () => {
    const { admin, inspector, createBmp } = await createImportOrganization();
    const bmp = await createBmp({ name: 'Last', externalId: 'LAST' });
    const ids = { id: randomUUID(), mutationId: randomUUID() };
    const sendWrite = () =>
      inspector.create('complaints', { receivedDate: '2026-01-05', description: 'Mud' }, ids);

    await runDuringImport(admin, bmp, () =>
      expect(sendWrite().timeout(300)).rejects.toThrow('Timeout'),
    );

    expect((await sendWrite()).ok).toBe(true);
    expect(await inspector.listRecords('complaints')).toMatchObject([{ id: ids.id }]);
  }, 60_000);

  it('leaves nothing when the server is killed, and can be repeated', async () => {
    const { admin, createBmp } = await createImportOrganization();
    const bmp = await createBmp({ name: 'Last', externalId: 'LAST' });
    const server = await startServer({ databaseUrl: getSharedServer().databaseUrl });

    const outcome = await runDuringImport(createClient(admin, server), bmp, () =>
      server.stop('SIGKILL'),
    );

    expect(outcome.code).toBe('ECONNRESET');
    expect(await admin.listRecords('bmps')).toEqual([bmp]);
    expect((await postFile(admin, CSV)).body).toMatchObject({
      createdCount: 1200,
      updatedCount: 1,
    });
  }, 120_000);
});
