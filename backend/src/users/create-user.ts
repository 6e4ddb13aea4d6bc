import { randomUUID } from 'node:crypto';
import type { User } from '@siltline/domain/schemas';
import { sql } from '../database/sql';
import type { WriteTransaction } from '../database/write-transaction';

export interface NewUser extends Pick<User, 'email' | 'displayName' | 'role'> {
  id?: string;
  passwordHash: string;
}

/** `email` must be in lower case. */
export async function createUser(
  transaction: WriteTransaction,
  { id = randomUUID(), email, displayName, role, passwordHash }: NewUser,
): Promise<User> {
  const { now, store } = transaction;
  const baseRecord = { id, createdAt: now, createdBy: null, updatedAt: now, deletedAt: null };
  const record = { ...baseRecord, email, displayName, role, active: true };
  await transaction.saveRecords([{ resource: 'users', record }], id);
  await store.client.executeStatement(
    sql`INSERT INTO credentials (user_id, organization_id, password_hash)
        VALUES (${id}, ${store.organizationId}, ${passwordHash})`,
  );
  return record;
}
