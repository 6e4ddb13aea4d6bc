import { formatDate, getLocalDate } from '@siltline/domain/dates';
import type { BmpView } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoClipboardOutline } from 'react-icons/io5';
import {
  RecordFormButton,
  RecordTable,
  createReferenceColumn,
  createStatusColumn,
  useSession,
} from '../../components';
import { WORK_ITEM_TABLE } from '../work-items/table';
import { WorkItemFields } from '../work-items/WorkItemFields';

export function BmpHistory({ bmp }: { bmp: BmpView }): ReactElement {
  const { timeZone } = useSession().settings;
  const workItemValues = { projectId: bmp.projectId, bmpId: bmp.id };
  return (
    <div className="col-span-full min-w-0 space-y-4">
      <RecordTable
        {...WORK_ITEM_TABLE}
        title="Work items"
        defaultSort="-dueDate"
        query={workItemValues}
        parameterPrefix="workItems."
        actions={
          <RecordFormButton resource="work-items" initialValues={workItemValues}>
            <WorkItemFields />
          </RecordFormButton>
        }
      />
      <RecordTable
        resource="inspections"
        label="inspections"
        title="Inspections"
        defaultSort="-date"
        query={{ bmpIds: bmp.id }}
        parameterPrefix="inspections."
        columns={[
          {
            key: 'date',
            header: 'Date',
            render: ({ date }) => formatDate(getLocalDate(date, timeZone)),
          },
          createReferenceColumn('templateId', 'Checklist'),
          createReferenceColumn('inspectorId', 'Inspector'),
          createStatusColumn(),
          createStatusColumn('result', 'Result'),
        ]}
        emptyState={{
          icon: IoClipboardOutline,
          title: 'No inspections yet',
          description: 'Inspectors record them in the phone app.',
        }}
      />
    </div>
  );
}
