import { getFieldValue } from '@siltline/domain/schemas';
import type { ResourceName, ViewOf } from '@siltline/domain/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useRecord } from '../data/queries';
import { StatusBadge } from '../ui/Badge';
import { PageHeader } from '../ui/PageHeader';
import { DeleteRecordButton } from './DeleteRecordButton';
import { getRecordName, getRecordPath } from './record-names';

interface RecordHeaderProps<Name extends ResourceName> {
  resource: Name;
  record: ViewOf<Name>;
  title?: string;
  status: string;
  /** The path segment of the project tab that lists this record. */
  projectSection: string;
  /** Actions beside Delete. */
  children: ReactNode;
}

/** The header of a record that belongs to a project. It leads back there. */
export function RecordHeader<Name extends ResourceName>({
  resource,
  record,
  title,
  status,
  projectSection,
  children,
}: RecordHeaderProps<Name>): ReactElement {
  const projectId = getFieldValue(record, 'projectId') as string | null;
  const project = useRecord('projects', projectId).data;
  const backLink = projectId
    ? {
        label: project?.name ?? 'Project',
        path: `${getRecordPath('projects', projectId)}/${projectSection}`,
      }
    : { label: 'Back to the list', path: `/${resource}` };
  return (
    <PageHeader
      title={title ?? getRecordName(resource, record)}
      badge={<StatusBadge status={status} />}
      backLink={backLink}
      actions={
        <>
          <DeleteRecordButton resource={resource} record={record} redirectPath={backLink.path} />
          {children}
        </>
      }
    />
  );
}
