import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../schemas';
import type { Role } from '../schemas';
import { reportParametersSchema } from './query';
import { REPORT_TYPES } from './types';

export const snapshotNameSchema = z.object({
  name: createRequiredTextSchema('Enter a name for the filed report.'),
});

/** The body of `POST /report-snapshots`. Repeating an `id` returns the snapshot that has it. */
export const snapshotRequestSchema = snapshotNameSchema.extend({
  id: idSchema,
  reportType: z.enum(REPORT_TYPES, 'Choose a report.'),
  parameters: reportParametersSchema,
});

export type SnapshotRequest = z.output<typeof snapshotRequestSchema>;

export const FILING_ROLES: readonly Role[] = ['admin', 'reviewer'];
