import { Pool } from 'pg';
import { SqlClient } from './sql-client';

// A write may wait for the largest import, which can hold the clock row from start to end.
const CONNECTION_TIMEOUT_MS = 120_000;
// A new connection has to prepare its statements again.
const IDLE_TIMEOUT_MS = 60_000;

/**
 * Without a listener, a dropped connection would end the process. Its queries fail by themselves,
 * and the pool replaces it.
 */
function ignoreConnectionError(): void {}

export function createPool(connectionString: string, poolSize: number): Pool {
  return new Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    // Statements that a transaction starts together share one round trip.
    pipeline: true,
    application_name: 'siltline',
    // JIT compilation takes longer than these queries run. Prisma sends a `Date` as zoneless UTC.
    options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
  })
    .on('error', ignoreConnectionError)
    .on('connect', (connection) => connection.on('error', ignoreConnectionError));
}

export async function runTransaction<Result>(
  pool: Pool,
  isolationLevel: 'READ COMMITTED' | 'REPEATABLE READ',
  callback: (client: SqlClient) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  let isBroken = false;
  try {
    await connection.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
    const result = await callback(new SqlClient(connection));
    // PostgreSQL answers ROLLBACK, and no error, when `callback` has caught a failed statement.
    const { command } = await connection.query('COMMIT');
    if (command !== 'COMMIT') throw new Error('The transaction was aborted before its commit');
    return result;
  } catch (error) {
    await connection.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    connection.release(isBroken);
  }
}
