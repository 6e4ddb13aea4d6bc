import { createApiClient } from '@siltline/api-client';
import type { ApiClient, Credentials, SignOutReason, Tokens } from '@siltline/api-client';
import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { useRequiredContext } from '../components/ui/use-required-context';
import { createQueryClient } from './query-client';

const TOKENS_STORAGE_KEY = 'siltline.tokens';
const USER_ID_STORAGE_KEY = 'siltline.userId';

interface AuthenticationState {
  userId: string | null;
  /** Replaced whenever `userId` changes, so that each user starts with an empty cache. */
  queryClient: QueryClient;
  signOutReason: SignOutReason | null;
}

export interface Authentication {
  store: StoreApi<AuthenticationState>;
  apiClient: ApiClient;
  signIn: (credentials: Credentials) => Promise<void>;
}

/** All tabs share one session. Tokens are read at each request, since any tab may rotate them. */
export function createAuthentication(): Authentication {
  const readUserId = (): string | null => localStorage.getItem(USER_ID_STORAGE_KEY);
  const store = createStore<AuthenticationState>(() => ({
    userId: readUserId(),
    queryClient: createQueryClient(),
    signOutReason: null,
  }));

  function setUserId(userId: string | null): void {
    if (userId === store.getState().userId) return;
    store.setState({ userId, queryClient: createQueryClient() });
  }
  addEventListener('storage', () => setUserId(readUserId()));

  const apiClient = createApiClient({
    baseUrl: '',
    onSignOut: (signOutReason) => store.setState({ signOutReason }),
    tokenStorage: {
      getTokens: async () =>
        JSON.parse(localStorage.getItem(TOKENS_STORAGE_KEY) ?? 'null') as Tokens | null,
      async setTokens(tokens) {
        if (tokens) return localStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens));
        localStorage.removeItem(USER_ID_STORAGE_KEY);
        localStorage.removeItem(TOKENS_STORAGE_KEY);
        setUserId(null);
      },
    },
  });

  async function signIn(credentials: Credentials): Promise<void> {
    const user = await apiClient.signIn(credentials);
    localStorage.setItem(USER_ID_STORAGE_KEY, user.id);
    store.setState({ signOutReason: null });
    setUserId(user.id);
  }

  return { store, apiClient, signIn };
}

export const AuthenticationContext = createContext<Authentication | null>(null);

export function useAuthentication(): Authentication {
  return useRequiredContext(AuthenticationContext, 'AuthenticationContext');
}

export function useApiClient(): ApiClient {
  return useAuthentication().apiClient;
}
