import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { SyncBanner } from '../components/SyncBanner';

/** Wraps every screen, so that each has the offline state and a crash leaves navigation working. */
export function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  return (
    <>
      {route.name !== 'SyncStatus' && <SyncBanner />}
      <ErrorBoundary>{children}</ErrorBoundary>
    </>
  );
}
