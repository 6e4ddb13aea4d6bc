import { hasErrorStatus } from '@siltline/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline, IoFileTrayOutline, IoSearchOutline } from 'react-icons/io5';
import { getErrorMessage } from '../data/errors';
import { Button, ButtonLink } from './Button';
import { Spinner } from './Spinner';

export function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  return (
    <div role="status" className="flex items-center justify-center gap-2 py-16 text-secondary">
      <Spinner />
      {label}
    </div>
  );
}

export interface EmptyStateProps {
  icon?: IconType;
  title: string;
  description?: ReactNode;
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon = IoFileTrayOutline,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <div className="flex flex-col items-center px-6 py-10 text-center">
      <span className="mb-3 flex size-12 items-center justify-center rounded-full bg-primary-tint text-primary">
        <Icon aria-hidden size={24} />
      </span>
      <p className="text-base font-semibold">{title}</p>
      {description && <p className="mt-1 max-w-md text-balance text-secondary">{description}</p>}
      {action && <div className="mt-4 flex flex-wrap justify-center gap-2">{action}</div>}
    </div>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  if (hasErrorStatus(error, 404)) {
    return (
      <EmptyState
        icon={IoSearchOutline}
        title="Not found"
        description={getErrorMessage(error)}
        action={<ButtonLink to="/">Go to the dashboard</ButtonLink>}
      />
    );
  }
  return (
    <div role="alert">
      <EmptyState
        icon={IoAlertCircleOutline}
        title="This could not be loaded"
        description={getErrorMessage(error)}
        action={<Button onClick={onRetry}>Try again</Button>}
      />
    </div>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Loaded data stays mounted when a refetch fails, so an open form keeps its input. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorStatus(query.error, 404)) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}
