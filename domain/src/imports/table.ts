import { createValidationError } from '../errors';
import type { DomainError } from '../errors';
import { formatCount, formatList } from '../text';
import { cleanText, quoteCell, toKeyword, toMatchKey } from './cells/text';
import type { Cell } from './cells/text';
import { MAX_IMPORT_ROW_COUNT } from './options';
import type { SourceOptions } from './options';
import { sliceRows } from './source-row';
import type { RowSource, SourceRow } from './source-row';

/** A worksheet, a CSV file or a GeoJSON layer, without its empty rows. */
export interface Sheet extends RowSource {
  name: string;
  /** In a GeoJSON layer, the header is row 0 and the last column holds the geometry. */
  isLayer?: boolean;
}

export interface Table extends RowSource {
  sheet: Sheet;
  headerRowNumber: number;
  /** Distinct and never empty. */
  headers: string[];
}

/** The number of leading rows that are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 1000;
export const MAX_CELL_COUNT = 10_000_000;

export function createFileError(message: string): DomainError {
  return createValidationError({ file: message });
}

export function createRowLimitError(): DomainError {
  const limit = formatCount(MAX_IMPORT_ROW_COUNT, 'row');
  return createFileError(`An import can have at most ${limit}. Split this file into smaller ones.`);
}

export function checkColumnCount(columnCount: number): void {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw createFileError(`An import can have at most ${formatCount(MAX_COLUMN_COUNT, 'column')}.`);
}

export function createCellLimitError(): DomainError {
  const limit = formatCount(MAX_CELL_COUNT, 'cell');
  return createFileError(
    `An import can have at most ${limit}. Remove unused columns and rows, or split the file.`,
  );
}

export function checkCellCount(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) throw createCellLimitError();
}

function createHeaders(cells: Cell[]): string[] {
  checkColumnCount(cells.length);
  const keys = cells.map(toMatchKey);
  return keys.map((key, index) => {
    if (key === '') return `Column ${index + 1}`;
    const text = cleanText(cells[index] ?? '');
    return keys.indexOf(key) === keys.lastIndexOf(key) ? text : `${text} (column ${index + 1})`;
  });
}

/** Ignores letter case and spacing, and then punctuation. Returns -1 when no column matches. */
export function findColumnIndex(headers: string[], header: string): number {
  const index = headers.map(toMatchKey).indexOf(toMatchKey(header));
  const keyword = toKeyword(header);
  return index >= 0 || keyword === '' ? index : headers.map(toKeyword).indexOf(keyword);
}

function selectSheets(sheets: Sheet[], sheetName: string | undefined): Sheet[] {
  if (sheetName === undefined) return sheets;
  const sheet = sheets.find(({ name }) => toMatchKey(name) === toMatchKey(sheetName));
  if (sheet) return [sheet];
  const names = formatList(sheets.map(({ name }) => quoteCell(name)));
  throw createValidationError({
    sheetName: `This file has no sheet ${quoteCell(sheetName)}. It has ${names}.`,
  });
}

export function listLeadingRows(sheet: Sheet): SourceRow[] {
  return [...sliceRows(sheet, 0, sheet.isLayer ? 1 : HEADER_SEARCH_ROW_COUNT).readRows()];
}

function listHeaderCandidates(sheet: Sheet, headerRowNumber: number | undefined): SourceRow[] {
  if (sheet.isLayer || headerRowNumber === undefined) return listLeadingRows(sheet);
  const index = sheet.rowNumbers.indexOf(headerRowNumber);
  return index < 0 ? [] : [...sliceRows(sheet, index, index + 1).readRows()];
}

/** Returns the table under the first of the rows that `scoreHeaders` rates highest. */
export function findTable(
  sheets: Sheet[],
  options: SourceOptions,
  scoreHeaders: (headers: string[], row: SourceRow) => number,
): Table {
  const candidates = selectSheets(sheets, options.sheetName).flatMap((sheet) =>
    listHeaderCandidates(sheet, options.headerRowNumber).map((row) => {
      const headers = createHeaders(row.cells);
      return { sheet, headers, headerRowNumber: row.rowNumber, score: scoreHeaders(headers, row) };
    }),
  );
  const [best] = candidates.sort((first, second) => second.score - first.score);
  if (!best && options.headerRowNumber) {
    throw createValidationError({
      headerRowNumber: `Row ${options.headerRowNumber} is empty. Choose the row with the column names.`,
    });
  }
  if (!best) throw createFileError('This file is empty.');

  const { sheet, headers, headerRowNumber } = best;
  const dataRows = sliceRows(sheet, sheet.rowNumbers.indexOf(headerRowNumber) + 1);
  if (dataRows.rowNumbers.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  return { sheet, headers, headerRowNumber, ...dataRows };
}
