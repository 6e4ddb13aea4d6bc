import type { ReactElement } from 'react';
import { RecordTable } from '../../../components';
import { NewComplaintButton } from '../../complaints/NewComplaintButton';
import { COMPLAINT_TABLE } from '../../complaints/table';
import { useProject } from '../use-project';

export function ComplaintsSection(): ReactElement {
  const project = useProject();
  return (
    <RecordTable
      {...COMPLAINT_TABLE}
      query={{ projectId: project.id }}
      actions={<NewComplaintButton projectId={project.id} />}
    />
  );
}
