import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_ROW_COUNT,
  checkCellCount,
  createFileError,
  createRowLimitError,
  scanRows,
} from '@siltline/domain/imports';
import type { Sheet, SourceOptions, SourceRow } from '@siltline/domain/imports';
import { isBlank } from '@siltline/domain/schemas';
import Papa from 'papaparse';
import { countBytes } from '../../http/count-bytes';
import { parseCsvRows } from './csv-rows';
import { decodeText } from './decode-text';

/** Bounds the empty rows, which a spreadsheet may write down to its last one. */
const MAX_SPREADSHEET_ROW_COUNT = 1_048_576;
const SAMPLE_BYTE_COUNT = 1_000_000;
/** Leading lines of prose, which hold no delimiter but a comma before a space. */
const TITLE_PATTERN = /^(?:(?:[^,;\t|\n]|, ){0,500}\n){1,50}/;
/** Finds the signature of a renamed workbook or image. */
const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/u;

function decodeLines(bytes: Buffer): string {
  return decodeText(bytes).replace(/\r\n?/g, '\n');
}

async function createSheets(text: string, delimiter: string): Promise<Sheet[]> {
  function* readRows(): Generator<SourceRow> {
    for (const row of parseCsvRows(text, delimiter)) {
      if (row.rowNumber > MAX_SPREADSHEET_ROW_COUNT + 1) throw createRowLimitError();
      if (row.error || !row.cells.every(isBlank)) yield row;
    }
  }

  const rowNumbers: number[] = [];
  await scanRows(readRows(), setImmediate, ({ rowNumber }) => {
    if (rowNumbers.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT)
      throw createRowLimitError();
    rowNumbers.push(rowNumber);
  });
  return [{ name: 'CSV', rowNumbers, readRows }];
}

export async function readCsv(filePath: string, options: SourceOptions): Promise<Sheet[]> {
  const bytes = await readFile(filePath);
  const sample = decodeLines(bytes.subarray(0, SAMPLE_BYTE_COUNT));
  if (CONTROL_CHARACTER_PATTERN.test(sample.slice(0, 16))) {
    throw createFileError(
      'This file is named as CSV but does not hold text. Save it again as CSV.',
    );
  }
  // A title and empty rows mislead Papa's delimiter detection, but the row numbers must count them.
  const { delimiter } = Papa.parse(sample.replace(TITLE_PATTERN, ''), {
    delimiter: options.delimiter,
    preview: 1,
    skipEmptyLines: true,
  }).meta;
  if (countBytes(bytes, '\n') > MAX_SPREADSHEET_ROW_COUNT) throw createRowLimitError();
  checkCellCount(countBytes(bytes, delimiter));
  return createSheets(decodeLines(bytes), delimiter);
}
