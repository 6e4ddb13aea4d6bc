import { z } from 'zod';
import type { CalendarDate } from '../dates';
import { DomainError, createValidationError, parseInput } from '../errors';
import { createDateSchema, createIntegerSchema, createTextSchema, idSchema } from '../schemas';
import type { Settings } from '../schemas';
import { formatList } from '../text';
import { REPORTS, getReportView, isReportType } from './catalog';
import { FILTER_LABELS } from './format';
import { completeRange, findRangeError } from './ranges';
import { REPORT_FILTERS, REPORT_TYPES, UNASSIGNED } from './types';
import type { ReportContext, ReportType, RowSelection } from './types';

const assignmentSchema = z.union(
  [z.literal(UNASSIGNED), idSchema],
  'Choose an item from the list.',
);

export const reportParametersSchema = z
  .object({
    startDate: createDateSchema('Enter a start date.'),
    endDate: createDateSchema('Enter an end date.'),
    groupBy: z.string(),
    projectId: idSchema,
    watershedId: assignmentSchema,
    inspectorId: assignmentSchema,
    bmpId: idSchema,
    bmpTypeId: idSchema,
    templateId: idSchema,
    itemKey: createTextSchema(100),
    snapshotId: idSchema,
  })
  .partial();

export const rowSelectionSchema = z
  .object({
    subset: z.string(),
    sort: z.string(),
    limit: createIntegerSchema(0, 1_000_000),
    offset: createIntegerSchema(0, 100_000_000),
  })
  .partial();

function checkChoice(field: string, value: string | undefined, choices: string[]): void {
  if (value === undefined || choices.includes(value)) return;
  const hint = choices.length > 0 ? `Choose from ${formatList(choices, 30)}.` : 'Leave it out.';
  throw createValidationError({ [field]: `This report has no such ${field}. ${hint}` });
}

export function parseReportType(value: unknown): ReportType {
  if (isReportType(value)) return value;
  const message = `There is no such report. Choose from ${formatList(REPORT_TYPES, 30)}.`;
  throw new DomainError(404, { code: 'unknown_report_type', message });
}

/** Reads the parameters in `query` and fills in their defaults, or throws a 422 `DomainError`. */
export function parseReportContext(
  reportType: ReportType,
  query: unknown,
  settings: Settings,
  today: CalendarDate,
): ReportContext {
  const { filters, period, views } = REPORTS[reportType];
  const values = parseInput(reportParametersSchema, query);
  checkChoice(
    'groupBy',
    values.groupBy,
    views.map((view) => view.groupBy),
  );
  const unusedFilter = REPORT_FILTERS.find((filter) => values[filter] && !filters.includes(filter));
  if (unusedFilter) {
    const message = `This report has no ${FILTER_LABELS[unusedFilter]} filter.`;
    throw createValidationError({ [unusedFilter]: message });
  }
  const range = completeRange(values, period, today, settings.reportingYearStartMonth);
  const rangeError = findRangeError(range);
  if (rangeError) throw createValidationError({ startDate: rangeError });

  const { groupBy } = getReportView(reportType, values.groupBy);
  return { parameters: { ...values, ...range, groupBy }, settings, today };
}

export function parseRowSelection(
  reportType: ReportType,
  groupBy: string,
  query: unknown,
): RowSelection {
  const { columns, figures } = getReportView(reportType, groupBy);
  const selection = parseInput(rowSelectionSchema, query);
  const subsetKeys = figures.filter((figure) => figure.where).map((figure) => figure.key);
  const columnKeys = columns.map((column) => column.key);
  checkChoice('subset', selection.subset, subsetKeys);
  checkChoice('sort', selection.sort?.replace(/^-/, ''), columnKeys);
  return selection;
}
