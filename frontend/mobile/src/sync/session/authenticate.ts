import { ConnectionError, createApiClient, createMemoryTokenStorage } from '@siltline/api-client';
import type { Credentials, HttpAdapter, Tokens } from '@siltline/api-client';
import { createValidationError } from '@siltline/domain/errors';
import type { StoredSession } from './stored-session';

export interface SignInValues extends Credentials {
  serverUrl: string;
}

const SERVER_URL_PATTERN = /^(https?:\/\/)?([\w.-]+(?::\d+)?)(\/[^\s?#]*)?$/i;

/** The queue is stored by server, so every spelling of an address must give the same URL. */
export function normalizeServerUrl(address: string): string {
  const [, scheme = 'https://', host, path = ''] = SERVER_URL_PATTERN.exec(address.trim()) ?? [];
  if (!host) {
    throw createValidationError({
      serverUrl: 'Enter a server address, such as siltline.example.gov.',
    });
  }
  // Staff copy the address from the office app, which is served under /app/.
  return (scheme + host).toLowerCase() + path.replace(/\/app(\/.*)?$|\/+$/, '');
}

/** Signs in on the server, and stores nothing. */
export async function authenticateUser(
  { serverUrl, ...credentials }: SignInValues,
  adapter: HttpAdapter,
): Promise<{ session: StoredSession; tokens: Tokens | null }> {
  const tokenStorage = createMemoryTokenStorage();
  const api = createApiClient({ baseUrl: serverUrl, adapter, tokenStorage });
  const user = await api.signIn(credentials);
  const [settings] = (await api.listRecords('settings')).items;
  if (!settings) throw new ConnectionError('unexpected_response');
  return { session: { serverUrl, user, settings }, tokens: await tokenStorage.getTokens() };
}
