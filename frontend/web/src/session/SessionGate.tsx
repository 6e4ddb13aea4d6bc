import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { useStore } from 'zustand';
import { UnsavedChangesProvider } from '../components/forms/UnsavedChangesProvider';
import { ConfirmProvider } from '../components/ui/ConfirmProvider';
import { createLazyComponent } from '../components/ui/lazy-component';
import { LazyBoundary } from '../components/ui/LazyBoundary';
import { ToastProvider } from '../components/ui/ToastProvider';
import { useAuthentication } from './authentication';
import { SessionProvider } from './SessionProvider';

const SignInPage = createLazyComponent(() => import('./SignInPage'), 'SignInPage');

/** Sign-in appears at the requested address. */
export function SessionGate(): ReactElement {
  const { userId, queryClient } = useStore(useAuthentication().store);
  if (!userId) {
    return (
      <LazyBoundary>
        <SignInPage />
      </LazyBoundary>
    );
  }
  return (
    <QueryClientProvider key={userId} client={queryClient}>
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
