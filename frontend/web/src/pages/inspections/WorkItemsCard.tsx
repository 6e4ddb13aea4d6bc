import { listSubmissionWorkItems } from '@siltline/domain/checklists';
import type { Inspection, PreviousSubmission } from '@siltline/domain/schemas';
import type { ReactNode } from 'react';
import { Card, DataTable, QueryState, getRecordPath, useRecordList } from '../../components';
import { WORK_ITEM_TABLE } from '../work-items/table';

const MAX_ROW_COUNT = 1000;
const COLUMNS = WORK_ITEM_TABLE.columns.filter(({ key }) => key !== 'projectId');

interface WorkItemsCardProps {
  inspectionId: string;
  content: Inspection | PreviousSubmission;
}

/** Hidden while the inspection has raised none. */
export function WorkItemsCard({ inspectionId, content }: WorkItemsCardProps): ReactNode {
  // Only a sorted list comes with `names`.
  const query = useRecordList('work-items', {
    inspectionId,
    sort: 'createdAt',
    limit: MAX_ROW_COUNT,
  });
  const workItems = listSubmissionWorkItems(content, query.data?.items ?? []);
  if (workItems.length === 0 && !query.isError) return null;
  return (
    <Card isFlush title="Work items">
      <QueryState query={query}>
        {({ names }) => (
          <DataTable
            label="work items"
            columns={COLUMNS}
            rows={workItems}
            names={names}
            getRowPath={({ id }) => getRecordPath('work-items', id)}
          />
        )}
      </QueryState>
    </Card>
  );
}
