import type { BmpView } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { RecordFormButton, RecordTable, createLazyComponent } from '../../components';
import { InspectionTable } from '../inspections/InspectionTable';
import { WORK_ITEM_TABLE } from '../work-items/table';

const WorkItemFields = createLazyComponent(
  () => import('../work-items/WorkItemFields'),
  'WorkItemFields',
);

export function BmpHistory({ bmp: { id, projectId } }: { bmp: BmpView }): ReactElement {
  const workItemValues = { projectId, bmpId: id };
  return (
    <div className="col-span-full min-w-0">
      <h2 className="mb-2 mt-2 text-heading">Work items</h2>
      <RecordTable
        {...WORK_ITEM_TABLE}
        defaultSort="-dueDate"
        query={workItemValues}
        parameterPrefix="workItems."
        actions={
          <RecordFormButton resource="work-items" initialValues={workItemValues}>
            <WorkItemFields />
          </RecordFormButton>
        }
      />
      <h2 className="mb-2 mt-6 text-heading">Inspections</h2>
      <InspectionTable query={{ projectId, bmpIds: id }} />
    </div>
  );
}
