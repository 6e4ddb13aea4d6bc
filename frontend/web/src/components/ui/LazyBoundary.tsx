import { Suspense, useDeferredValue } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { LoadingBar } from './LoadingBar';

interface LazyBoundaryProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/**
 * Shows lazy `children` as soon as their code has loaded. React keeps a `Suspense` fallback for at
 * least 300 ms, so `children` mount in a deferred render, which suspends without that fallback.
 */
export function LazyBoundary({
  fallback = <LoadingBar />,
  children,
}: LazyBoundaryProps): ReactElement {
  const isMounted = useDeferredValue(true, false);
  return <Suspense fallback={fallback}>{isMounted ? children : fallback}</Suspense>;
}
