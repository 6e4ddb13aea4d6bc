import { z } from 'zod';
import type { BaseRecord } from './base';
import { COMPLAINT_STATUSES } from './choices';
import {
  MAX_TEXT_LENGTH,
  createDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalDateSchema,
  optionalIdSchema,
} from './fields';
import { optionalPointSchema } from './geometry';

export const complaintSchema = z.object({
  projectId: optionalIdSchema,
  receivedDate: createDateSchema('Enter the date the complaint was received.'),
  description: createRequiredTextSchema('Describe the complaint.', MAX_TEXT_LENGTH),
  reporterContactId: optionalIdSchema,
  location: optionalPointSchema,
  status: z.enum(COMPLAINT_STATUSES, 'Choose a status.').default('new'),
  resolvedDate: optionalDateSchema,
  resolution: createOptionalTextSchema(MAX_TEXT_LENGTH),
});

export interface Complaint extends BaseRecord, z.output<typeof complaintSchema> {}
