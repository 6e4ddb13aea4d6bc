import type { ReactElement } from 'react';
import { RecordFormButton, RecordTable, createLazyComponent } from '../../../components';
import { WORK_ITEM_STATUS_FILTER, WORK_ITEM_TABLE } from '../../work-items/table';
import { useProject } from '../use-project';

const WorkItemFields = createLazyComponent(
  () => import('../../work-items/WorkItemFields'),
  'WorkItemFields',
);

export function WorkItemsSection(): ReactElement {
  const project = useProject();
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
