import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createEmptyDatabase } from '../../testing/database';
import { startServer } from '../../testing/server';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

export const createTemporaryDirectory = () => mkdtemp(path.join(tmpdir(), 'siltline-test-'));

/** Runs the shell block under `heading` in docs/deployment.md, so that the page itself is tested. */
async function runDocumentedCommands(heading, { databaseUrl, storageDirectory }, backupDirectory) {
  const page = await readFile(path.join(ROOT_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const [, commands] = /```sh\n(.*?)```/s.exec(page.split(`\n## ${heading}\n`)[1]);
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    BACKUP_DIRECTORY: backupDirectory,
  };
  await promisify(execFile)('sh', ['-ec', commands], { cwd: ROOT_DIRECTORY, env });
}

export function backUpServer(server, backupDirectory) {
  return runDocumentedCommands('Backup', server, backupDirectory);
}

/** Restores into a new database and a new directory. `stop` removes both. */
export async function startRestoredServer(backupDirectory) {
  const database = await createEmptyDatabase();
  const target = { databaseUrl: database.url, storageDirectory: await createTemporaryDirectory() };
  const removeTarget = () =>
    Promise.all([database.drop(), rm(target.storageDirectory, { recursive: true })]);
  try {
    await runDocumentedCommands('Restore', target, backupDirectory);
    const server = await startServer(target);
    return { ...server, stop: () => server.stop().finally(removeTarget) };
  } catch (error) {
    await removeTarget();
    throw error;
  }
}
