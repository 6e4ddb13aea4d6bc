import { z } from 'zod';
import { formatDate } from '../dates';
import type { CalendarDate } from '../dates';
import { OFFICE_STAFF } from '../resources';
import { createRequiredTextSchema, idSchema } from '../schemas';
import { REPORTS, getReportView } from './catalog';
import type { ReportView } from './catalog';
import { reportParametersSchema } from './query';
import { FILED_INPUT_REPORT_TYPES, REPORT_TYPES } from './types';
import type { ReportHeader, ReportSnapshot, ReportType } from './types';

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

/** In the query of `GET /report-snapshots/:id`, selects a report to run on the filed load inputs. */
export const filedInputQuerySchema = z.object({
  reportType: z
    .enum(FILED_INPUT_REPORT_TYPES, `Choose ${FILED_INPUT_REPORT_TYPES.join(' or ')}.`)
    .optional(),
});

export const FILING_ROLES = OFFICE_STAFF;

/** A large agency's annual summary is filed with several hundred thousand rows. */
export const FILING_TIMEOUT_MS = 2 * 60_000;

export const FILING_NOTICE =
  'A filed report keeps all its rows and inputs as they are now. It cannot be changed or deleted.';

/** A warning for a report on past events whose period runs past `today`, else `null`. */
export function describeUnfinishedPeriod(
  { reportType, parameters: { endDate } }: Pick<ReportHeader, 'reportType' | 'parameters'>,
  today: CalendarDate,
): string | null {
  const { period } = REPORTS[reportType];
  const isUnfinished = (period === 'range' || period === 'endDate') && endDate > today;
  return isUnfinished
    ? `The period runs until ${formatDate(endDate)}. These figures include only what was recorded by ${formatDate(today)}.`
    : null;
}

export const FILED_NOTICE = 'These figures never change. A linked record opens as it is today.';

/** The views that are filed together with a report, each once. */
export function listSourceViews(
  reportType: ReportType,
): { reportType: ReportType; view: ReportView }[] {
  const typesByView = new Map(
    REPORTS[reportType].sources?.map((source) => [
      getReportView(source.reportType, source.query.groupBy),
      source.reportType,
    ]),
  );
  return Array.from(typesByView, ([view, sourceType]) => ({ reportType: sourceType, view }));
}

/** The snapshots that `load-changes` can compare with, as the options of a select. */
export function listBaselineOptions(
  snapshots: readonly ReportSnapshot[],
): { value: string; label: string }[] {
  return snapshots
    .filter(({ reportType }) => REPORTS[reportType].usesLoads)
    .map(({ id, name }) => ({ value: id, label: name }));
}
