import { ConnectionError } from '@siltline/api-client';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Suspense, lazy, useState } from 'react';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { useStore } from 'zustand';
import { UnsavedChangesProvider } from '../components/forms/UnsavedChangesProvider';
import { ConfirmProvider } from '../components/ui/ConfirmProvider';
import { ToastProvider } from '../components/ui/ToastProvider';
import { useAuthentication } from './authentication';
import { SessionProvider } from './SessionProvider';

const SignInPage = lazy(async () => ({ default: (await import('./SignInPage')).SignInPage }));

function createQueryClient(): QueryClient {
  // Offline, the default network mode would pause requests without telling the user.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && error instanceof ConnectionError,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function SignedInApp({ userId }: { userId: string }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ToastProvider>
        <ConfirmProvider>
          <UnsavedChangesProvider>
            <SessionProvider userId={userId}>
              <Outlet />
            </SessionProvider>
          </UnsavedChangesProvider>
        </ConfirmProvider>
      </ToastProvider>
    </QueryClientProvider>
  );
}

/** Sign-in appears at the requested address. Each user starts with an empty query cache. */
export function SessionGate(): ReactElement {
  const { userId } = useStore(useAuthentication().store);
  return userId ? (
    <SignedInApp key={userId} userId={userId} />
  ) : (
    <Suspense>
      <SignInPage />
    </Suspense>
  );
}
