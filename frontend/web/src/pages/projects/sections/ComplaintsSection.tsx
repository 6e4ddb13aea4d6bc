import type { Project } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { RecordTable } from '../../../components';
import { NewComplaintButton } from '../../complaints/NewComplaintButton';
import { COMPLAINT_TABLE } from '../../complaints/table';

export function ComplaintsSection({ project }: { project: Project }): ReactElement {
  return (
    <RecordTable
      {...COMPLAINT_TABLE}
      query={{ projectId: project.id }}
      actions={<NewComplaintButton projectId={project.id} />}
    />
  );
}
