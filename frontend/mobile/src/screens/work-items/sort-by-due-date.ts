import { countDaysBetween } from '@siltline/domain/dates';
import type { WorkItem } from '@siltline/domain/schemas';

export function sortByDueDate(workItems: readonly WorkItem[]): WorkItem[] {
  return [...workItems].sort((first, second) => countDaysBetween(second.dueDate, first.dueDate));
}
