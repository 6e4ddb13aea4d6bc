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

function filterRows(rows: ReportRow[], condition: ReportRow = {}): ReportRow[] {
  let matchingRows = [...rows];
  for (const [key, value] of Object.entries(condition)) {
    matchingRows = matchingRows.filter((row) => row[key] === value);
  }
  return matchingRows;
}

/** Empty cells come last in both directions. */
function sortRows(view: ReportView, rows: ReportRow[], sort: string): void {
  const { key, isDescending } = parseSort(sort);
  const isAmount = view.columns.some((column) => column.key === key && column.kind === 'amount');
  const collator = new Intl.Collator('en', { numeric: true });
  const compareValues = (first: CellValue, second: CellValue): number =>
    typeof first === 'string' && !isAmount
      ? collator.compare(first, String(second))
      : Number(first) - Number(second);
  rows.sort(({ [key]: first = null }, { [key]: second = null }) => {
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    return isDescending ? compareValues(second, first) : compareValues(first, second);
  });
}

/** Adds the counts of `view` that `data.totals` lacks, and returns the rows of `selection`. */
export function selectPage(
  view: ReportView,
  data: ReportData,
  selection: RowSelection,
): ReportPage {
  const totals = { ...data.totals };
  for (const { key, where } of listCountFigures(view)) {
    totals[key] ??= filterRows(data.rows, where).length;
  }
  const { subset, sort, offset = 0, limit = Infinity } = selection;
  const rows = filterRows(data.rows, getRowCondition(view, subset));
  if (sort) sortRows(view, rows, sort);
  return { ...data, totals, rowCount: rows.length, rows: rows.slice(offset, offset + limit) };
}
