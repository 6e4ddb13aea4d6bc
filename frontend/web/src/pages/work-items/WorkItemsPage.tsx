import type { ReactElement } from 'react';
import { PageHeader, RecordFormButton, RecordTable, createLazyComponent } from '../../components';
import { UNFINISHED_FILTER_VALUE, WORK_ITEM_STATUS_FILTER, WORK_ITEM_TABLE } from './table';

const RecordField = createLazyComponent(
  () => import('../../components/forms/RecordField'),
  'RecordField',
);
const WorkItemFields = createLazyComponent(() => import('./WorkItemFields'), 'WorkItemFields');

export function WorkItemsPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Work items"
        description="Repairs and corrections, from open to verified."
        actions={
          <RecordFormButton resource="work-items" variant="primary" opensSavedRecord>
            <RecordField name="projectId" label="Project" resource="projects" />
            <WorkItemFields />
          </RecordFormButton>
        }
      />
      <RecordTable
        {...WORK_ITEM_TABLE}
        filters={[{ ...WORK_ITEM_STATUS_FILTER, defaultValue: UNFINISHED_FILTER_VALUE }]}
        emptyState={{ ...WORK_ITEM_TABLE.emptyState, title: 'No open work items' }}
      />
    </>
  );
}
