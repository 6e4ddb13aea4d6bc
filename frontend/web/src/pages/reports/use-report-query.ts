import { REPORT_FILTERS } from '@siltline/domain/reports';
import type { ReportQuery } from '@siltline/domain/reports';
import { omitBlankValues, useTableParameters } from '../../components';
import { getPageRange } from './page-range';

const QUERY_FIELDS = [
  'reportType',
  'startDate',
  'endDate',
  'groupBy',
  'subset',
  'sort',
  ...REPORT_FILTERS,
];
const BLANK_VALUES = Object.fromEntries(QUERY_FIELDS.map((field) => [field, '']));

export interface ReportQueryState {
  /** Selects every row, as an export does. */
  query: ReportQuery;
  pageQuery: ReportQuery;
  pageNumber: number;
  /** An empty string removes a field. */
  updateQuery: (changes: Record<string, string>) => void;
}

/** Keeps a report's range, filters, sort and page in the URL. */
export function useReportQuery(): ReportQueryState {
  const { values, pageNumber, setValues } = useTableParameters(BLANK_VALUES);
  const query = omitBlankValues(values);
  const pageQuery = { ...query, ...getPageRange(pageNumber) };
  return { query, pageQuery, pageNumber, updateQuery: setValues };
}
