import { randomBytes } from 'node:crypto';
import { applyMigrations } from '@siltline/backend/database/migrations';
import { withConnection } from './postgres';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** The URL of `databaseName` on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432');
  url.pathname = databaseName;
  return url.href;
}

async function runServerStatement(statement: string): Promise<void> {
  await withConnection(getDatabaseUrl('postgres'), (client) => client.query(statement));
}

/** `optionsSql` holds options of `CREATE DATABASE`, such as a locale. */
export async function createEmptyDatabase(optionsSql = ''): Promise<TestDatabase> {
  const name = `siltline_test_${randomBytes(6).toString('hex')}`;
  await runServerStatement(`CREATE DATABASE ${name} ${optionsSql}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runServerStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** Creates a temporary database with every migration applied. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await applyMigrations(database.url);
  return database;
}
