import type { ReactElement } from 'react';
import { PageHeader, RecordTable } from '../../components';
import { NewComplaintButton } from './NewComplaintButton';
import { COMPLAINT_TABLE } from './table';

export function ComplaintsPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Complaints"
        description="Reports from the public, with or without a project."
        actions={<NewComplaintButton projectId={null} />}
      />
      <RecordTable {...COMPLAINT_TABLE} />
    </>
  );
}
