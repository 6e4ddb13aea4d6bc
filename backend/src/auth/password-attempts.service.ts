import { Injectable } from '@nestjs/common';
import { DomainError } from '@siltline/domain/errors';
import { formatCount } from '@siltline/domain/text';
import { addMinutes, differenceInMinutes } from 'date-fns';
import { Database } from '../database/database';
import { hashSecret } from './secrets';

const MAX_ATTEMPT_COUNT = 10;
const WINDOW_MINUTES = 15;

/**
 * Limits password guesses per client address and email, so one person's failures lock out neither
 * colleagues on that address nor that account elsewhere. All API processes share the counts.
 */
@Injectable()
export class PasswordAttemptsService {
  constructor(private readonly database: Database) {}

  /** Call this before checking the password, so that parallel guesses are counted too. */
  async recordAttempt(clientAddress: string, email: string): Promise<void> {
    const { passwordAttempt } = this.database.prisma;
    const keyHash = this.hashKey(clientAddress, email);
    const now = new Date();
    await passwordAttempt.deleteMany({ where: { expiresAt: { lte: now } } });
    const { attemptCount, expiresAt } = await passwordAttempt.upsert({
      where: { keyHash },
      create: { keyHash, attemptCount: 1, expiresAt: addMinutes(now, WINDOW_MINUTES) },
      update: { attemptCount: { increment: 1 } },
    });
    if (attemptCount <= MAX_ATTEMPT_COUNT) return;

    const waitMinutes = differenceInMinutes(expiresAt, now, { roundingMethod: 'ceil' });
    const message = `Too many failed attempts. Try again in ${formatCount(waitMinutes, 'minute')}.`;
    throw new DomainError(429, { code: 'too_many_attempts', message });
  }

  async clearAttempts(clientAddress: string, email: string): Promise<void> {
    const keyHash = this.hashKey(clientAddress, email);
    await this.database.prisma.passwordAttempt.deleteMany({ where: { keyHash } });
  }

  private hashKey(clientAddress: string, email: string): string {
    return hashSecret(`${clientAddress} ${email}`);
  }
}
