import { randomInt } from 'node:crypto';
import { createInvalidInvitationError } from '@siltline/domain/auth';
import type { Timestamp } from '@siltline/domain/dates';
import { DomainError } from '@siltline/domain/errors';
import { addDays, subDays } from 'date-fns';
import { hashPassword, replacePassword } from '../auth/passwords';
import { hashSecret } from '../auth/secrets';
import type { Database } from '../database/database';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';
import { createUser } from './create-user';

const INVITATION_LIFETIME_DAYS = 7;
// Excludes 0, 1, I and O, which are misread. 16 of these characters carry 80 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_FORMAT = '####-####-####-####';

export interface InvitationResponse {
  invitationCode: string;
  expiresAt: Timestamp;
}

interface Acceptance {
  invitationCode: string;
  email: string;
  password: string;
  displayName: string;
}

function hashCode(invitationCode: string): string {
  return hashSecret(invitationCode.toUpperCase().replace(/[\s-]/g, ''));
}

/** Replaces any earlier invitation of `email`. With a null `email`, any address can accept it. */
export async function createInvitation(
  { prisma }: Database,
  organizationId: string,
  email: string | null,
): Promise<InvitationResponse> {
  const invitationCode = CODE_FORMAT.replace(/#/g, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  );
  const expiresAt = addDays(new Date(), INVITATION_LIFETIME_DAYS).toISOString();
  await prisma.invitation.deleteMany({ where: { organizationId, email } });
  await prisma.invitation.create({
    data: { codeHash: hashCode(invitationCode), organizationId, email, expiresAt },
  });
  return { invitationCode, expiresAt };
}

/** Whether an administrator was demoted or deactivated, and could regain access with a kept code. */
async function wasAdministratorRemovedSince(store: RecordStore, time: Date): Promise<boolean> {
  const changes = await store.queryRows(
    sql`SELECT history.id FROM users JOIN record_history history ON history.record_id = users.id
        WHERE users.organization_id = ${store.organizationId}::uuid AND history.resource = 'users'
          AND history.changed_at > ${time.toISOString()}::timestamptz
          AND (previous_values ->> 'role' = 'admin'
            OR (previous_values ->> 'active' = 'true' AND users.role = 'admin'))`,
  );
  return changes.length > 0;
}

/** Consumes the code, and creates the user or resets the password of an existing one. */
export async function acceptInvitation(
  database: Database,
  { invitationCode, email, password, displayName }: Acceptance,
): Promise<{ organizationId: string; userId: string }> {
  const codeHash = hashCode(invitationCode);
  const invitation = await database.prisma.invitation.findFirst({
    where: { codeHash, expiresAt: { gt: new Date() }, OR: [{ email }, { email: null }] },
  });
  if (!invitation) throw createInvalidInvitationError();
  const { organizationId } = invitation;
  const passwordHash = await hashPassword(password);

  return database.runWriteTransaction(organizationId, async (transaction) => {
    const { client } = transaction.store;
    const issuedAt = subDays(invitation.expiresAt, INVITATION_LIFETIME_DAYS);
    if (await wasAdministratorRemovedSince(transaction.store, issuedAt)) {
      throw createInvalidInvitationError();
    }
    const deletion = sql`DELETE FROM invitations WHERE code_hash = ${codeHash}`;
    if ((await client.executeStatement(deletion)) === 0) throw createInvalidInvitationError();

    const [existingUser] = await client.queryRows<{ id: string; organizationId: string }>(
      sql`SELECT id, organization_id AS "organizationId" FROM users WHERE email = ${email}`,
    );
    if (!existingUser) {
      const colleagues = await transaction.store.listFields('users', ['id']);
      const role = colleagues.length === 0 ? 'admin' : 'inspector';
      const user = await createUser(transaction, { email, displayName, role, passwordHash });
      return { organizationId, userId: user.id };
    }
    if (existingUser.organizationId !== organizationId || invitation.email === null) {
      const message = 'This email address already has an account. Use another address.';
      throw new DomainError(409, { code: 'duplicate', message, fieldErrors: { email: message } });
    }
    await replacePassword(client, { userId: existingUser.id, passwordHash });
    return { organizationId, userId: existingUser.id };
  });
}
