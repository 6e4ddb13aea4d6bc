import type { Credentials } from '@siltline/api-client';
import type { SessionResponse } from '@siltline/domain/api';
import {
  createDeactivatedError,
  createInvalidCredentialsError,
  createInvalidInvitationError,
  createUnauthorizedError,
} from '@siltline/domain/auth';
import { getLocalDate } from '@siltline/domain/dates';
import type { User } from '@siltline/domain/schemas';
import { normalizeText } from '@siltline/domain/text';
import { v4 as generateId } from 'uuid';
import type { FakeOrganization } from './organization';
import type { FakeActor } from './types';

interface Login {
  organization: FakeOrganization;
  userId: string;
  password: string;
}

interface RefreshToken {
  login: Login;
  sessionId: string;
  generation: number;
}

export type NewFakeUser = Pick<User, 'email' | 'displayName' | 'role'> & { password: string };

/** Passwords, invitations and tokens of every organization. */
export class FakeAccounts {
  readonly loginsByEmail = new Map<string, Login>();
  private readonly invitations = new Map<
    string,
    { organization: FakeOrganization; email: string | null }
  >();
  private readonly accessTokens = new Map<string, RefreshToken>();
  private readonly refreshTokens = new Map<string, RefreshToken>();

  constructor(private readonly getNow: () => Date) {}

  addUser(organization: FakeOrganization, { password, ...values }: NewFakeUser): User {
    const id = generateId();
    const now = this.getNow().toISOString();
    const baseFields = { id, createdAt: now, createdBy: null, updatedAt: now, deletedAt: null };
    organization.saveRecord('users', { ...baseFields, ...values, active: true });
    this.loginsByEmail.set(values.email, { organization, userId: id, password });
    return organization.repository.getRecord('users', id)!;
  }

  /** With a null `email`, any address can accept the invitation. */
  createInvitation(organization: FakeOrganization, email: string | null): string {
    const invitationCode = generateId().slice(4, 23).toUpperCase();
    this.invitations.set(invitationCode, { organization, email: email && normalizeText(email) });
    return invitationCode;
  }

  signIn(credentials: Credentials): SessionResponse {
    const email = normalizeText(credentials.email);
    if (credentials.invitationCode)
      this.acceptInvitation(credentials.invitationCode, { ...credentials, email });
    const login = this.loginsByEmail.get(email);
    if (login?.password !== credentials.password) throw createInvalidCredentialsError();
    return this.issueTokens({ login, sessionId: generateId(), generation: 0 });
  }

  refreshSession(refreshToken: string): SessionResponse {
    const token = this.refreshTokens.get(refreshToken);
    if (!token) throw createUnauthorizedError();
    this.revokeTokens(
      ({ sessionId, generation }) => sessionId === token.sessionId && generation < token.generation,
    );
    return this.issueTokens({ ...token, generation: token.generation + 1 });
  }

  signOut(refreshToken: string): void {
    const sessionId = this.refreshTokens.get(refreshToken)?.sessionId;
    this.revokeTokens((token) => token.sessionId === sessionId);
  }

  getActor(accessToken: string): FakeActor {
    const token = this.accessTokens.get(accessToken);
    if (!token) throw createUnauthorizedError();
    const { organization, userId } = token.login;
    const user = organization.repository.getRecord('users', userId);
    if (!user?.active) throw createDeactivatedError();
    const settings = organization.getSettings();
    return {
      organization,
      user,
      settings,
      today: getLocalDate(this.getNow().toISOString(), settings.timeZone),
    };
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  /** Without `shouldRevoke`, ends every session. */
  revokeTokens(shouldRevoke: (token: RefreshToken) => boolean = () => true): void {
    for (const tokens of [this.accessTokens, this.refreshTokens]) {
      for (const [text, token] of tokens) if (shouldRevoke(token)) tokens.delete(text);
    }
  }

  private acceptInvitation(code: string, { email, password, displayName }: Credentials): void {
    const invitation = this.invitations.get(code);
    if (!invitation || (invitation.email ?? email) !== email) throw createInvalidInvitationError();
    this.invitations.delete(code);
    const { organization } = invitation;
    const login = this.loginsByEmail.get(email);
    const role = organization.repository.listRecords('users').length === 0 ? 'admin' : 'inspector';
    if (!login)
      this.addUser(organization, { email, password, role, displayName: displayName || email });
    else if (login.organization === organization) login.password = password;
  }

  private issueTokens(token: RefreshToken): SessionResponse {
    const [accessToken, refreshToken] = [generateId(), generateId()];
    this.accessTokens.set(accessToken, token);
    this.refreshTokens.set(refreshToken, token);
    return { accessToken, refreshToken, user: this.getActor(accessToken).user };
  }
}
