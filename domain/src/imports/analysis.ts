import { isBlank } from '../schemas';
import { cleanText, toKeyword, toMatchKey } from './cells/text';
import type { Cell } from './cells/text';
import { getImportDefinition } from './definitions';
import type { ImportField } from './definitions';
import type { ImportResource, SourceOptions } from './options';
import { scanRows } from './source-row';
import type { SourceRow, YieldControl } from './source-row';
import { findTable, listLeadingRows } from './table';
import type { Sheet } from './table';

const MAX_DISTINCT_VALUE_COUNT = 200;
const MAX_SAMPLE_LENGTH = 300;
/** A shorter synonym, such as "area", is part of too many unrelated headers. */
const MIN_PARTIAL_MATCH_LENGTH = 11;

export interface ColumnSummary {
  header: string;
  /** The first `MAX_DISTINCT_VALUE_COUNT` different values, ignoring letter case and spacing. */
  distinctValues: string[];
  hasMoreValues: boolean;
}

/** The response of `POST /imports/analysis`. */
export interface FileAnalysis {
  sheetNames: string[];
  sheetName: string;
  headerRowNumber: number;
  /** The rows that could be chosen as the header. Empty for GeoJSON. */
  leadingRows: { rowNumber: number; text: string }[];
  rowCount: number;
  columns: ColumnSummary[];
  suggestedMappings: Record<string, string>;
}

function listSynonyms({ synonyms = [], label, name, kind }: ImportField): string[] {
  // A column named "ID" is the agency's own, and one named "Location" holds a description.
  const isNameMisleading = name === 'id' || kind === 'geometry';
  return [...synonyms, label, ...(isNameMisleading ? [] : [name])].map(toKeyword);
}

function isExactMatch(keyword: string, synonym: string): boolean {
  return keyword === synonym;
}

function isPartialMatch(keyword: string, synonym: string): boolean {
  return synonym.length >= MIN_PARTIAL_MATCH_LENGTH && keyword.includes(synonym);
}

/** Suggests each header for at most one field. */
export function suggestColumnMappings(
  resource: ImportResource,
  headers: string[],
): Record<string, string> {
  const mappings: Record<string, string> = {};
  let unusedColumns = headers.map((header) => ({ header, keyword: toKeyword(header) }));
  for (const isMatch of [isExactMatch, isPartialMatch]) {
    for (const field of getImportDefinition(resource).fields) {
      if (mappings[field.name]) continue;
      const [column] = listSynonyms(field).flatMap((synonym) =>
        unusedColumns.filter(({ keyword }) => isMatch(keyword, synonym)),
      );
      if (!column) continue;
      mappings[field.name] = column.header;
      unusedColumns = unusedColumns.filter((other) => other !== column);
    }
  }
  return mappings;
}

/** Keeps one value more than `MAX_DISTINCT_VALUE_COUNT`, which shows that there are more. */
function addDistinctValue(valuesByKey: Map<string, string>, cell: Cell): void {
  if (valuesByKey.size > MAX_DISTINCT_VALUE_COUNT) return;
  const text = cleanText(String(cell).slice(0, MAX_SAMPLE_LENGTH));
  if (text && !valuesByKey.has(toMatchKey(text))) valuesByKey.set(toMatchKey(text), text);
}

async function summarizeColumns(
  headers: string[],
  rows: Iterable<SourceRow>,
  yieldControl?: YieldControl,
): Promise<ColumnSummary[]> {
  const columns = headers.map((header, index) => ({
    header,
    index,
    valuesByKey: new Map<string, string>(),
  }));
  await scanRows(rows, yieldControl, ({ cells }) => {
    for (const { index, valuesByKey } of columns) addDistinctValue(valuesByKey, cells[index] ?? '');
  });
  return columns.map(({ header, valuesByKey }) => ({
    header,
    distinctValues: [...valuesByKey.values()].slice(0, MAX_DISTINCT_VALUE_COUNT),
    hasMoreValues: valuesByKey.size > MAX_DISTINCT_VALUE_COUNT,
  }));
}

function listFilledCells(row: SourceRow): string[] {
  return row.cells.filter((cell) => !isBlank(cell)).map(cleanText);
}

export async function analyzeSheets(
  sheets: Sheet[],
  options: SourceOptions,
  yieldControl?: YieldControl,
): Promise<FileAnalysis> {
  // A header has recognized names, and more words than a title or a row of numbers and dates.
  const { sheet, headers, headerRowNumber, rowNumbers, readRows } = findTable(
    sheets,
    options,
    (candidates, row) => {
      const suggestionCount = Object.keys(
        suggestColumnMappings(options.resource, candidates),
      ).length;
      return (
        2 * suggestionCount + listFilledCells(row).filter((text) => /^\p{L}/u.test(text)).length
      );
    },
  );
  return {
    sheetNames: sheets.filter((other) => other.rowNumbers.length > 0).map(({ name }) => name),
    sheetName: sheet.name,
    headerRowNumber,
    leadingRows: (sheet.isLayer ? [] : listLeadingRows(sheet)).map((row) => ({
      rowNumber: row.rowNumber,
      text: listFilledCells(row).join(', ').slice(0, MAX_SAMPLE_LENGTH),
    })),
    rowCount: rowNumbers.length,
    columns: await summarizeColumns(headers, readRows(), yieldControl),
    suggestedMappings: suggestColumnMappings(options.resource, headers),
  };
}
