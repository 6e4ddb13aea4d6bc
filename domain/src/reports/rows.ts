import { sortByCell } from './calculations/aggregate';
import type { ReportFigure, ReportView } from './catalog';
import type { CellValue, ReportData, ReportPage, ReportRow, RowSelection } from './types';

export function parseSort(sort: string): { key: string; isDescending: boolean } {
  return { key: sort.replace(/^-/, ''), isDescending: sort.startsWith('-') };
}

/** The values that a row must have to be listed. */
export function getRowCondition(view: ReportView, subset: string | undefined): ReportRow {
  return view.figures.find((figure) => figure.key === subset)?.where ?? view.where ?? {};
}

/** The figures whose value is the number of rows that match their `where`. */
export function listCountFigures(view: ReportView): ReportFigure[] {
  return view.figures.filter((figure) => figure.kind === 'count' && figure.where);
}

function createRowMatcher(condition: ReportRow = {}): (row: ReportRow) => boolean {
  const entries = Object.entries(condition);
  return (row) => entries.every(([key, value]) => row[key] === value);
}

/** Visits each row once, which for many rows is faster than once for each figure. */
function countRows(rows: ReportRow[], figures: ReportFigure[]): ReportRow {
  const counters = figures.map(({ key, where }) => ({
    key,
    isMatch: createRowMatcher(where),
    count: 0,
  }));
  for (const row of rows) {
    for (const counter of counters) if (counter.isMatch(row)) counter.count += 1;
  }
  return Object.fromEntries(counters.map(({ key, count }) => [key, count]));
}

function sortRows(view: ReportView, rows: ReportRow[], sort: string): ReportRow[] {
  const { key, isDescending } = parseSort(sort);
  const isAmount = view.columns.some((column) => column.key === key && column.kind === 'amount');
  const collator = new Intl.Collator('en', { numeric: true });
  const compareValues = (first: CellValue, second: CellValue): number =>
    typeof first === 'string' && !isAmount
      ? collator.compare(first, String(second))
      : Number(first) - Number(second);
  return sortByCell(rows, key, (first, second) =>
    isDescending ? compareValues(second, first) : compareValues(first, second),
  );
}

/** Adds the counts of `view` that `data.totals` lacks, and returns the rows of `selection`. */
export function selectPage(
  view: ReportView,
  data: ReportData,
  selection: RowSelection,
): ReportPage {
  const missingCounts = listCountFigures(view).filter(({ key }) => !(key in data.totals));
  const totals = { ...data.totals, ...countRows(data.rows, missingCounts) };
  const { subset, sort, offset = 0, limit = Infinity } = selection;
  const listedRows = data.rows.filter(createRowMatcher(getRowCondition(view, subset)));
  const rows = sort ? sortRows(view, listedRows, sort) : listedRows;
  return { ...data, totals, rowCount: rows.length, rows: rows.slice(offset, offset + limit) };
}
