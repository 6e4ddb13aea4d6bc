import { readFile } from 'node:fs/promises';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_ROW_COUNT,
  checkCellCount,
  createFileError,
  createRowLimitError,
} from '@siltline/domain/imports';
import type { Sheet, SourceOptions, SourceRow } from '@siltline/domain/imports';
import { isBlank } from '@siltline/domain/schemas';
import Papa from 'papaparse';
import { countBytes } from '../../http/count-bytes';
import { parseCsvRows } from './csv-rows';
import { decodeText } from './decode-text';
import { compressRows, createRowSource } from './row-blocks';

/** Bounds the empty rows, which a spreadsheet may write down to its last one. */
const MAX_SPREADSHEET_ROW_COUNT = 1_048_576;
const SAMPLE_BYTE_COUNT = 1_000_000;
/** Leading lines of prose, which hold no delimiter but a comma before a space. */
const TITLE_PATTERN = /^(?:(?:[^,;\t|\n]|, ){0,500}\n){1,50}/;
/** Finds the signature of a renamed workbook or image. */
const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/u;

/** Ends each line with LF or CRLF. To replace CRLF too would copy the whole text of most files. */
function decodeLines(bytes: Buffer): string {
  return decodeText(bytes).replace(/\r(?!\n)/g, '\n');
}

function* listFilledRows(text: string, delimiter: string): Generator<SourceRow> {
  let rowCount = 0;
  for (const row of parseCsvRows(text, delimiter)) {
    if (row.rowNumber > MAX_SPREADSHEET_ROW_COUNT + 1) throw createRowLimitError();
    if (!row.error && row.cells.every(isBlank)) continue;
    if (rowCount > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
    rowCount += 1;
    yield row;
  }
}

/** The bytes are local to this function, so that they are freed before the text is parsed. */
async function readCsvText(
  filePath: string,
  options: SourceOptions,
): Promise<{ text: string; delimiter: string }> {
  const bytes = await readFile(filePath);
  const sample = decodeLines(bytes.subarray(0, SAMPLE_BYTE_COUNT)).replaceAll('\r', '');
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
  return { text: decodeLines(bytes), delimiter };
}

export async function readCsv(filePath: string, options: SourceOptions): Promise<Sheet[]> {
  const { text, delimiter } = await readCsvText(filePath, options);
  const blocks = compressRows(listFilledRows(text, delimiter));
  return [{ name: 'CSV', ...(await createRowSource(blocks)) }];
}
