import { isWorkItemOpen } from '@siltline/domain/schemas';
import type { ReactElement, ReactNode } from 'react';
import { ListScreen, useSyncedList } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useRecordsBy } from '../../sync';
import { sortByDueDate } from './sort-by-due-date';
import { WorkItemCard } from './WorkItemCard';

interface ProjectWorkItemListProps {
  projectId: string;
  filters: ReactNode;
}

export function ProjectWorkItemList({
  projectId,
  filters,
}: ProjectWorkItemListProps): ReactElement {
  const navigation = useAppNavigation();
  const workItems = sortByDueDate(useRecordsBy('work-items', 'projectId', projectId));
  const openItems = workItems.filter(isWorkItemOpen);
  const doneItems = workItems.filter(({ status }) => status === 'done');
  const verifiedItems = workItems.filter(({ status }) => status === 'verified').reverse();
  const syncedList = useSyncedList({
    icon: 'construct-outline',
    title: 'No work items yet',
    message: 'Raise one from a failed checklist item, or add one here.',
  });
  return (
    <ListScreen
      {...syncedList}
      items={[...openItems, ...doneItems, ...verifiedItems]}
      getKey={(workItem) => workItem.id}
      renderItem={(workItem) => <WorkItemCard workItem={workItem} />}
      filters={filters}
      action={{
        label: 'Add work item',
        onPress: () => navigation.navigate('WorkItemForm', { initialValues: { projectId } }),
      }}
    />
  );
}
