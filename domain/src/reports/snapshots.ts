import { z } from 'zod';
import { OFFICE_STAFF } from '../resources';
import { createRequiredTextSchema, idSchema } from '../schemas';
import { REPORTS } from './catalog';
import { reportParametersSchema } from './query';
import { REPORT_TYPES } from './types';
import type { ReportSnapshot } from './types';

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

export const FILING_ROLES = OFFICE_STAFF;

export const FILING_NOTICE =
  'A filed report keeps all its rows and inputs as they are now. It cannot be changed or deleted.';

export const FILED_NOTICE = "These figures never change. Links in the rows open today's records.";

/** The snapshots that `load-changes` can compare with, as the options of a select. */
export function listBaselineOptions(
  snapshots: readonly ReportSnapshot[],
): { value: string; label: string }[] {
  return snapshots
    .filter(({ reportType }) => REPORTS[reportType].usesLoads)
    .map(({ id, name }) => ({ value: id, label: name }));
}
