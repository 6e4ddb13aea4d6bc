import type { Project } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { RecordFormButton, RecordTable } from '../../../components';
import { WORK_ITEM_STATUS_FILTER, WORK_ITEM_TABLE } from '../../work-items/table';
import { WorkItemFields } from '../../work-items/WorkItemFields';

export function WorkItemsSection({ project }: { project: Project }): ReactElement {
  const query = { projectId: project.id };
  return (
    <RecordTable
      {...WORK_ITEM_TABLE}
      defaultSort="-dueDate"
      query={query}
      filters={[WORK_ITEM_STATUS_FILTER]}
      actions={
        <RecordFormButton resource="work-items" initialValues={query}>
          <WorkItemFields />
        </RecordFormButton>
      }
    />
  );
}
