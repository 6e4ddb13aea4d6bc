import Papa from 'papaparse';

/** A negative number is passed as a `number`, since a string that starts with "-" is written as text. */
export type CsvCell = string | number | boolean | null | undefined;

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

const LINE_BREAK = '\r\n';
// Papa's default pattern does not match text that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Formats rows to append to the result of `formatCsv`, for a file that is written in batches. */
export function formatCsvRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe. Excel needs the byte
 * order mark to read the file as UTF-8.
 */
export function formatCsv(headers: string[], rows: CsvCell[][]): string {
  return Papa.BYTE_ORDER_MARK + formatCsvRows([headers]) + formatCsvRows(rows);
}
