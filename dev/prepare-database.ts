import { applyMigrations } from '@siltline/backend/database/migrations';
import { saveSampleTown } from './sample-data/save-sample-town';
import { withConnection } from './testing/postgres';

const UNDEFINED_DATABASE_CODE = '3D000';

async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await withConnection(databaseUrl, (client) => client.query('SELECT'));
  } catch (error) {
    if ((error as { code?: string }).code !== UNDEFINED_DATABASE_CODE) throw error;
    const url = new URL(databaseUrl);
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    url.pathname = 'postgres';
    await withConnection(url.href, (client) =>
      client.query(`CREATE DATABASE ${client.escapeIdentifier(databaseName)}`),
    );
  }
}

/** Creates and migrates the database, and loads the sample town on the first run. */
export async function prepareDatabase(
  databaseUrl: string,
  storageDirectory: string,
): Promise<void> {
  await createDatabaseIfAbsent(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL ` +
        'to its address, such as postgres://user:password@localhost:5432/siltline_dev.',
    );
  });
  await applyMigrations(databaseUrl);
  await saveSampleTown({ databaseUrl, storageDirectory });
}
