import type { ResourceName } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useRecord } from '../data/queries';
import { OptionalValue } from '../ui/DetailList';
import { getRecordName, getRecordPath } from './record-names';

interface RecordNameProps {
  resource: ResourceName;
  id: string | null;
  /** Saves a request when the name is already known. */
  name?: string;
}

export function RecordName({ resource, id, name }: RecordNameProps): ReactElement {
  const { data: record, isLoading } = useRecord(resource, name ? null : id);
  return (
    <OptionalValue>
      {name ?? (record ? getRecordName(resource, record) : isLoading && '…')}
    </OptionalValue>
  );
}

export function RecordLink(props: RecordNameProps): ReactElement {
  if (!props.id) return <RecordName {...props} />;
  return (
    <Link to={getRecordPath(props.resource, props.id)} className="link">
      <RecordName {...props} />
    </Link>
  );
}
