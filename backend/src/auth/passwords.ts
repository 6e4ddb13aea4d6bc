import { compare, hash } from 'bcryptjs';
import { sql } from '../database/sql';
import type { SqlClient } from '../database/sql-client';

const BCRYPT_COST = 10;

export function hashPassword(password: string): Promise<string> {
  return hash(password, BCRYPT_COST);
}

/** Takes as long without a `passwordHash`, so timing does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash?: string): Promise<boolean> {
  if (passwordHash) return compare(password, passwordHash);
  await hashPassword(password);
  return false;
}

/** Also ends the user's sessions, except `keptSessionId`. */
export async function replacePassword(
  client: SqlClient,
  change: { userId: string; passwordHash: string; keptSessionId?: string },
): Promise<void> {
  const { userId, passwordHash, keptSessionId = null } = change;
  await client.executeStatement(
    sql`WITH ended_sessions AS (
          DELETE FROM refresh_tokens
          WHERE user_id = ${userId} AND session_id IS DISTINCT FROM ${keptSessionId}
        )
        UPDATE credentials SET password_hash = ${passwordHash} WHERE user_id = ${userId}`,
  );
}
