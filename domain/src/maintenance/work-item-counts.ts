import { isWorkItemOpen } from '../schemas';
import type { WorkItem } from '../schemas';

/** A BMP without open work items has no entry. */
export function countOpenWorkItemsByBmpId(
  workItems: readonly Pick<WorkItem, 'bmpId' | 'status'>[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { bmpId } of workItems.filter(isWorkItemOpen)) {
    if (bmpId) counts.set(bmpId, (counts.get(bmpId) ?? 0) + 1);
  }
  return counts;
}
