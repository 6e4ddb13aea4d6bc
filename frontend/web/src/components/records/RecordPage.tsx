import type { ResourceName, ViewOf } from '@siltline/domain/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRecord } from '../data/queries';
import { QueryState } from '../ui/States';

interface RecordPageProps<Name extends ResourceName> {
  resource: Name;
  children: (record: ViewOf<Name>) => ReactNode;
}

/** Loads the record that the route's `:id` names. State below it resets when `:id` changes. */
export function RecordPage<Name extends ResourceName>({
  resource,
  children,
}: RecordPageProps<Name>): ReactElement {
  const { id } = useParams();
  return (
    <QueryState key={id} query={useRecord(resource, id)}>
      {children}
    </QueryState>
  );
}
