import { ConnectionError } from '@siltline/api-client';
import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Offline, the default network mode would pause requests without telling the user.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (failureCount, error) => failureCount < 1 && error instanceof ConnectionError,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
