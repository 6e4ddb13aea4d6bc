import { randomUUID } from 'node:crypto';
import type { User } from '@siltline/domain/schemas';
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
  await store.client.credential.create({
    data: { userId: id, organizationId: store.organizationId, passwordHash },
  });
  return record;
}
