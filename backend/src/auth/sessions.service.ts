import { randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { SessionResponse } from '@siltline/domain/api';
import { createDeactivatedError, createUnauthorizedError } from '@siltline/domain/auth';
import { getLocalDate } from '@siltline/domain/dates';
import type { Settings, User } from '@siltline/domain/schemas';
import { addDays } from 'date-fns';
import { Database } from '../database/database';
import { buildSelectList } from '../database/record-tables';
import { sql } from '../database/sql';
import { PREPARED } from '../database/sql-client';
import type { Actor } from './actor';
import { hashSecret } from './secrets';

// Keeps any other token that is signed with the same secret from passing as an access token.
export const ACCESS_TOKEN_AUDIENCE = 'siltline-api';
// Long enough for a phone that stays offline for a season. Each refresh starts it again.
const REFRESH_TOKEN_LIFETIME_DAYS = 90;

export interface Account {
  organizationId: string;
  userId: string;
}

interface SessionClaims extends Account {
  sessionId: string;
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly jwtService: JwtService,
  ) {}

  async createSession({ organizationId, userId }: Account): Promise<SessionResponse> {
    await this.database.prisma.refreshToken.deleteMany({
      where: { userId, expiresAt: { lte: new Date() } },
    });
    return this.issueTokens({ organizationId, userId, sessionId: randomUUID() }, 0);
  }

  /** `refreshToken` stays valid until a successor is used, so a lost response signs nobody out. */
  async refreshSession(refreshToken: string): Promise<SessionResponse> {
    const { prisma } = this.database;
    const storedToken = await prisma.refreshToken.findUnique({
      where: { tokenHash: hashSecret(refreshToken), expiresAt: { gt: new Date() } },
    });
    if (!storedToken) throw createUnauthorizedError();
    const { organizationId, userId, sessionId, generation } = storedToken;
    await prisma.refreshToken.deleteMany({ where: { sessionId, generation: { lt: generation } } });
    return this.issueTokens({ organizationId, userId, sessionId }, generation + 1);
  }

  /** Also invalidates the session's access tokens. */
  async deleteSession(sessionId: string): Promise<void> {
    await this.database.prisma.refreshToken.deleteMany({ where: { sessionId } });
  }

  async findSessionId(refreshToken: string): Promise<string | null> {
    const storedToken = await this.database.prisma.refreshToken.findUnique({
      where: { tokenHash: hashSecret(refreshToken) },
    });
    return storedToken?.sessionId ?? null;
  }

  /** Reads the user on every request, so a role change or deactivation takes effect at once. */
  async getActor(authorizationHeader = '', audience = ACCESS_TOKEN_AUDIENCE): Promise<Actor> {
    const { organizationId, userId, sessionId } = await this.jwtService
      .verifyAsync<SessionClaims>(authorizationHeader.replace(/^Bearer /i, ''), { audience })
      .catch(() => Promise.reject(createUnauthorizedError()));

    const store = this.database.getRecordStore(organizationId);
    const [row] = await store.queryRows<{ user: User; settings: Settings; hasSession: boolean }>(
      sql`SELECT "user", settings,
            EXISTS (SELECT FROM refresh_tokens WHERE session_id = ${sessionId}::uuid) AS "hasSession"
          FROM (SELECT ${buildSelectList(store.catalog.users)}
                FROM users record WHERE id = ${userId}::uuid) "user",
               (SELECT ${buildSelectList(store.catalog.settings)}
                FROM settings record WHERE id = ${organizationId}::uuid) settings`,
      PREPARED,
    );
    if (row && !row.user.active) throw createDeactivatedError();
    if (!row?.hasSession) throw createUnauthorizedError();
    const today = getLocalDate(new Date().toISOString(), row.settings.timeZone);
    return { organizationId, sessionId, user: row.user, settings: row.settings, today };
  }

  private async issueTokens(claims: SessionClaims, generation: number): Promise<SessionResponse> {
    const store = this.database.getRecordStore(claims.organizationId);
    const user = await store.getRecord('users', claims.userId);
    if (!user?.active) throw createDeactivatedError();

    const refreshToken = randomBytes(32).toString('base64url');
    const expiresAt = addDays(new Date(), REFRESH_TOKEN_LIFETIME_DAYS);
    await this.database.prisma.refreshToken.create({
      data: { ...claims, tokenHash: hashSecret(refreshToken), generation, expiresAt },
    });
    const accessToken = await this.jwtService.signAsync(claims, { jwtid: randomUUID() });
    return { accessToken, refreshToken, user };
  }
}
