import { countDaysBetween, formatDate } from '@siltline/domain/dates';
import { isWorkItemOverdue } from '@siltline/domain/schemas';
import type { WorkItem } from '@siltline/domain/schemas';
import { formatCount, joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Badge, ListCard, StatusBadge, SyncBadge } from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecord, useToday } from '../../sync';

interface WorkItemCardProps {
  workItem: WorkItem;
  showsProject?: boolean;
}

export function WorkItemCard({ workItem, showsProject }: WorkItemCardProps): ReactElement {
  const openRecord = useOpenRecord();
  const today = useToday();
  const project = useRecord('projects', workItem.projectId);
  const bmp = useRecord('bmps', workItem.bmpId);
  return (
    <ListCard
      title={workItem.description.split('\n')[0] ?? ''}
      subtitle={joinDetails(
        `Due ${formatDate(workItem.dueDate)}`,
        showsProject && project?.name,
        bmp?.name,
      )}
      badges={
        <>
          <StatusBadge status={workItem.status} />
          {isWorkItemOverdue(workItem, today) && (
            <Badge
              tone="error"
              label={`${formatCount(countDaysBetween(workItem.dueDate, today), 'day')} overdue`}
            />
          )}
          <SyncBadge id={workItem.id} />
        </>
      }
      onPress={() => openRecord('work-items', workItem.id)}
    />
  );
}
