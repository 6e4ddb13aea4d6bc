import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { BACKEND_DIRECTORY } from '../paths';

const MIGRATIONS_DIRECTORY = path.join(BACKEND_DIRECTORY, 'prisma/migrations');
const CONNECTION_TIMEOUT_MS = 10_000;

async function listAppliedMigrations(connectionString: string): Promise<string[]> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to the database in DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    const table = await client.query("SELECT WHERE to_regclass('_prisma_migrations') IS NOT NULL");
    if (table.rowCount === 0) return [];
    const { rows } = await client.query<{ migration_name: string }>(
      'SELECT migration_name FROM _prisma_migrations WHERE finished_at IS NOT NULL',
    );
    return rows.map((row) => row.migration_name);
  } finally {
    await client.end();
  }
}

/** Runs `prisma migrate deploy`, which takes seconds to start, only when a migration is pending. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  const entries = await readdir(MIGRATIONS_DIRECTORY, { withFileTypes: true });
  if (entries.every((entry) => !entry.isDirectory() || appliedNames.includes(entry.name))) return;

  await promisify(execFile)(
    process.execPath,
    [require.resolve('prisma/build/index.js'), 'migrate', 'deploy'],
    { cwd: BACKEND_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}
