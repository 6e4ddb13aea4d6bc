import { getLocalDate } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import { canWrite } from '@siltline/domain/resources';
import type { Operation } from '@siltline/domain/resources';
import type { ResourceName, Settings, User } from '@siltline/domain/schemas';
import { useQuery } from '@tanstack/react-query';
import { createContext, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { createAllRecordsQuery, useRecord } from '../components/data/queries';
import { useInvalidateQueries } from '../components/data/use-record-mutations';
import { ErrorState, LoadingState } from '../components/ui/States';
import { useRequiredContext } from '../components/ui/use-required-context';
import { useApiClient } from './authentication';

interface Session {
  user: User;
  settings: Settings;
  /** In the organization's time zone. */
  today: CalendarDate;
}

const SessionContext = createContext<Omit<Session, 'today'> | null>(null);

export function useSession(): Session {
  const session = useRequiredContext(SessionContext, 'SessionProvider');
  return {
    ...session,
    // A getter, because the first use of a time zone makes the browser load its time zone data.
    get today() {
      return getLocalDate(new Date().toISOString(), session.settings.timeZone);
    },
  };
}

export function useCanWrite(resource: ResourceName, operation: Operation = 'update'): boolean {
  return canWrite(useSession().user.role, resource, operation);
}

export function SessionProvider({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactElement {
  const invalidateQueries = useInvalidateQueries();
  const userQuery = useRecord('users', userId);
  // Settings that are already cached come from `prefetchSession`, and are current.
  const settingsQuery = useQuery({
    ...createAllRecordsQuery(useApiClient(), 'settings'),
    refetchOnMount: false,
  });
  const user = userQuery.data;
  const settings = settingsQuery.data?.[0];
  const session = useMemo(() => user && settings && { user, settings }, [user, settings]);
  const error = userQuery.error ?? settingsQuery.error;

  if (session) return <SessionContext value={session}>{children}</SessionContext>;
  return (
    <main className="grid min-h-dvh place-content-center">
      {error ? <ErrorState error={error} onRetry={invalidateQueries} /> : <LoadingState />}
    </main>
  );
}
