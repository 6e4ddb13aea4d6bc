import { z } from 'zod';
import type { Timestamp } from '../dates';
import type { BaseRecord } from './base';
import { WORK_ITEM_STATUSES } from './choices';
import {
  MAX_TEXT_LENGTH,
  allowBlank,
  createDateSchema,
  createRequiredTextSchema,
  optionalIdSchema,
} from './fields';
import { projectIdSchema } from './project';
import { checklistKeySchema } from './template';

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
