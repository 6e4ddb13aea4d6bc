import { z } from 'zod';
import type { CalendarDate, Timestamp } from '../dates';
import type { BaseRecord } from './base';
import {
  MAX_TEXT_LENGTH,
  allowBlank,
  createDateSchema,
  createRequiredTextSchema,
  optionalIdSchema,
} from './fields';
import { projectIdSchema } from './project';
import { checklistKeySchema } from './template';

export const WORK_ITEM_STATUSES = ['open', 'in_progress', 'done', 'verified'] as const;
export type WorkItemStatus = (typeof WORK_ITEM_STATUSES)[number];
export const OPEN_WORK_ITEM_STATUSES: readonly WorkItemStatus[] = ['open', 'in_progress'];

export const workItemSchema = z.object({
  projectId: projectIdSchema,
  inspectionId: optionalIdSchema,
  /** The key of the checklist item whose failure raised this work item. */
  itemKey: allowBlank(checklistKeySchema),
  bmpId: optionalIdSchema,
  description: createRequiredTextSchema('Describe the work to be done.', MAX_TEXT_LENGTH),
  dueDate: createDateSchema('Enter a due date.'),
  assigneeContactId: optionalIdSchema,
  status: z.enum(WORK_ITEM_STATUSES, 'Choose a status.').default('open'),
});

export interface WorkItem extends BaseRecord, z.output<typeof workItemSchema> {
  closedAt: Timestamp | null;
}

export function isWorkItemOpen(workItem: Pick<WorkItem, 'status'>): boolean {
  return OPEN_WORK_ITEM_STATUSES.includes(workItem.status);
}

export function isWorkItemOverdue(workItem: WorkItem, today: CalendarDate): boolean {
  return isWorkItemOpen(workItem) && workItem.dueDate < today;
}
