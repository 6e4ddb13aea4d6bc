import type { SessionResponse } from '@siltline/domain/api';
import { DomainError } from '@siltline/domain/errors';
import type { AxiosResponse } from 'axios';
import { hasErrorCode, hasErrorStatus } from './errors';
import { readJson } from './transport';
import type { Transport, TransportRequest } from './transport';

export type Tokens = Pick<SessionResponse, 'accessToken' | 'refreshToken'>;

export interface TokenStorage {
  getTokens(): Promise<Tokens | null>;
  /** Stores both tokens in one write. `null` removes them. */
  setTokens(tokens: Tokens | null): Promise<void>;
}

export type SignOutReason = 'session_expired' | 'account_deactivated';

export interface SessionOptions {
  tokenStorage: TokenStorage;
  /** Called when the server ends the session. The tokens are removed once it has finished. */
  onSignOut?: (reason: SignOutReason) => Promise<void> | void;
}

export function createMemoryTokenStorage(tokens: Tokens | null = null): TokenStorage {
  return {
    getTokens: async () => tokens,
    async setTokens(newTokens) {
      tokens = newTokens;
    },
  };
}

/** Adds the access token to each request, and refreshes it once when the API answers 401. */
export function createAuthorizedTransport(
  sendRequest: Transport,
  { tokenStorage, onSignOut }: SessionOptions,
): (request: TransportRequest) => Promise<AxiosResponse> {
  let pendingRefresh: Promise<Tokens> | null = null;

  async function requireTokens(): Promise<Tokens> {
    const tokens = await tokenStorage.getTokens();
    if (tokens) return tokens;
    throw new DomainError(401, { code: 'signed_out', message: 'Sign in to continue.' });
  }

  async function refreshTokens(expiredTokens: Tokens): Promise<Tokens> {
    const storedTokens = await requireTokens();
    if (storedTokens.refreshToken !== expiredTokens.refreshToken) return storedTokens;

    const body = { refreshToken: expiredTokens.refreshToken };
    const response = await sendRequest({ method: 'POST', path: '/auth/refresh', body });
    const { accessToken, refreshToken } = readJson<SessionResponse>(response, 'accessToken');
    // A sign-out or another sign-in during the request must not be overwritten.
    if ((await requireTokens()).refreshToken === expiredTokens.refreshToken) {
      await tokenStorage.setTokens({ accessToken, refreshToken });
    }
    return { accessToken, refreshToken };
  }

  async function sendWithRefresh(request: TransportRequest): Promise<AxiosResponse> {
    const tokens = await requireTokens();
    try {
      return await sendRequest(request, tokens.accessToken);
    } catch (error) {
      if (!hasErrorStatus(error, 401)) throw error;
    }
    pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = null));
    return sendRequest(request, (await pendingRefresh).accessToken);
  }

  return async (request) => {
    try {
      return await sendWithRefresh(request);
    } catch (error) {
      const reason = getSignOutReason(error);
      if (reason) {
        await onSignOut?.(reason);
        await tokenStorage.setTokens(null);
      }
      throw error;
    }
  };
}

function getSignOutReason(error: unknown): SignOutReason | null {
  if (hasErrorCode(error, 'account_deactivated')) return 'account_deactivated';
  if (hasErrorCode(error, 'signed_out')) return null;
  return hasErrorStatus(error, 401) ? 'session_expired' : null;
}
