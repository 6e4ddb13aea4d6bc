import type { WorkItem } from '@siltline/domain/schemas';
import { compareTexts } from '@siltline/domain/text';

export function sortByDueDate(workItems: readonly WorkItem[]): WorkItem[] {
  return [...workItems].sort((first, second) => compareTexts(first.dueDate, second.dueDate));
}
