import { Injectable } from '@nestjs/common';
import type { passwordChangeSchema, signInSchema } from '@siltline/domain/auth';
import { createInvalidCredentialsError } from '@siltline/domain/auth';
import { createValidationError } from '@siltline/domain/errors';
import type { z } from 'zod';
import { Database } from '../database/database';
import { acceptInvitation } from '../users/invitations';
import type { Actor } from './actor';
import { PasswordAttemptsService } from './password-attempts.service';
import { hashPassword, replacePassword, verifyPassword } from './passwords';
import type { Account } from './sessions.service';

@Injectable()
export class CredentialsService {
  constructor(
    private readonly database: Database,
    private readonly attempts: PasswordAttemptsService,
  ) {}

  /** Returns the account that the password or the invitation code in `request` proves. */
  async authenticateUser(
    request: z.output<typeof signInSchema>,
    clientAddress: string,
  ): Promise<Account> {
    const { email, password, invitationCode } = request;
    const displayName = request.displayName || email;
    const account = invitationCode
      ? await acceptInvitation(this.database, { email, password, invitationCode, displayName })
      : await this.findAccount(email, password, clientAddress);
    if (!account) throw createInvalidCredentialsError();
    await this.attempts.clearAttempts(clientAddress, email);
    return account;
  }

  async changePassword(
    { organizationId, user, sessionId }: Actor,
    { currentPassword, newPassword }: z.output<typeof passwordChangeSchema>,
    clientAddress: string,
  ): Promise<void> {
    if (!(await this.findAccount(user.email, currentPassword, clientAddress))) {
      throw createValidationError({ currentPassword: 'This is not your current password.' });
    }
    await this.attempts.clearAttempts(clientAddress, user.email);
    const passwordHash = await hashPassword(newPassword);
    const { client } = this.database.getRecordStore(organizationId);
    await replacePassword(client, { userId: user.id, passwordHash, keptSessionId: sessionId });
  }

  private async findAccount(
    email: string,
    password: string,
    clientAddress: string,
  ): Promise<Account | null> {
    await this.attempts.recordAttempt(clientAddress, email);
    const credential = await this.database.prisma.credential.findFirst({
      where: { user: { email } },
    });
    return (await verifyPassword(password, credential?.passwordHash)) ? credential : null;
  }
}
