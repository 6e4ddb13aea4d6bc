/** Pages that only show records load these without zod, so import only types from schema files. */
import type { CalendarDate } from '../dates';
import { OPEN_WORK_ITEM_STATUSES } from './choices';
import type { Complaint } from './complaint';
import type { Bond } from './finance';
import type { Inspection } from './inspection';
import type { WorkItem } from './work-item';

export function isBlank(value: unknown): boolean {
  return value == null || (typeof value === 'string' && value.trim() === '');
}

export function isBondHeld(bond: Pick<Bond, 'status'>): boolean {
  return bond.status === 'held' || bond.status === 'partially_released';
}

export function wasEverSubmitted(
  inspection: Pick<Inspection, 'status' | 'previousSubmissions'>,
): boolean {
  return inspection.status === 'submitted' || inspection.previousSubmissions.length > 0;
}

/** Whether the visit counts as an inspection of its site and BMPs. */
export function isCompletedInspection(
  inspection: Pick<Inspection, 'status' | 'siteInaccessible'>,
): boolean {
  return inspection.status === 'submitted' && !inspection.siteInaccessible;
}

export function isWorkItemOpen(workItem: Pick<WorkItem, 'status'>): boolean {
  return OPEN_WORK_ITEM_STATUSES.includes(workItem.status);
}

export function isWorkItemOverdue(workItem: WorkItem, today: CalendarDate): boolean {
  return isWorkItemOpen(workItem) && workItem.dueDate < today;
}

export function isComplaintClosed(complaint: Pick<Complaint, 'status'>): boolean {
  return complaint.status === 'resolved' || complaint.status === 'unfounded';
}
