import type { CalendarDate } from '@siltline/domain/dates';
import { isWorkItemOpen, isWorkItemOverdue } from '@siltline/domain/schemas';
import type { WorkItem } from '@siltline/domain/schemas';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Chip, ChipGroup, ListScreen, useSyncedList } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useCurrentUser, useRecords, useToday } from '../../sync';
import { sortByDueDate } from './sort-by-due-date';
import { WorkItemCard } from './WorkItemCard';

interface WorkItemFilter {
  label: string;
  emptyTitle: string;
  isMatch: (workItem: WorkItem, today: CalendarDate) => boolean;
}

const FILTERS: WorkItemFilter[] = [
  { label: 'Open', emptyTitle: 'No open work items', isMatch: isWorkItemOpen },
  { label: 'Overdue', emptyTitle: 'No overdue work items', isMatch: isWorkItemOverdue },
  {
    label: 'To verify',
    emptyTitle: 'No work items to verify',
    isMatch: ({ status }) => status === 'done',
  },
];

const FILTER_OPTIONS = FILTERS.map(({ label }, index) => ({ label, value: index }));

/** The unfinished work items of all projects, with the earliest due date first. */
export function OpenWorkItemList(): ReactElement {
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const today = useToday();
  const workItems = useRecords('work-items');
  const [filterIndex, setFilterIndex] = useState(0);
  const [isMine, setIsMine] = useState(false);
  const { emptyTitle, isMatch } = FILTERS[filterIndex]!;
  const matches = useMemo(
    () =>
      sortByDueDate(
        workItems.filter(
          (workItem) => isMatch(workItem, today) && (!isMine || workItem.createdBy === userId),
        ),
      ),
    [workItems, isMatch, today, isMine, userId],
  );
  const syncedList = useSyncedList({
    icon: 'construct-outline',
    title: emptyTitle,
    message: isMine
      ? 'Only those that you raised are shown.'
      : 'Raise one from a failed checklist item, or add one here.',
  });
  return (
    <ListScreen
      {...syncedList}
      items={matches}
      getKey={(workItem) => workItem.id}
      renderItem={(workItem) => <WorkItemCard workItem={workItem} showsProject />}
      filters={
        <ChipGroup options={FILTER_OPTIONS} value={filterIndex} onChange={setFilterIndex}>
          <Chip
            label="Mine"
            icon="person-outline"
            isSelected={isMine}
            onPress={() => setIsMine(!isMine)}
          />
        </ChipGroup>
      }
      action={{ label: 'Add work item', onPress: () => navigation.navigate('WorkItemForm', {}) }}
    />
  );
}
