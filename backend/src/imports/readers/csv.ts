import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_ROW_COUNT,
  checkCellCount,
  createFileError,
  createRowLimitError,
  createSourceRow,
} from '@siltline/domain/imports';
import type { Sheet, SourceOptions, SourceRow } from '@siltline/domain/imports';
import { isBlank } from '@siltline/domain/schemas';
import { formatCount } from '@siltline/domain/text';
import Papa from 'papaparse';
import { countBytes } from '../../http/count-bytes';
import { parseCsvChunks } from './csv-chunks';
import { decodeText } from './decode-text';

/** Bounds the empty rows, which a spreadsheet may write down to its last one. */
const MAX_SPREADSHEET_ROW_COUNT = 1_048_576;
const SAMPLE_BYTE_COUNT = 1_000_000;
/** Leading lines of prose, which hold no delimiter but a comma before a space. */
const TITLE_PATTERN = /^(?:(?:[^,;\t|\n]|, ){0,500}\n){1,50}/;
/** Finds the signature of a renamed workbook or image. */
const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/u;

function describeQuoteError(cells: string[]): string {
  const lineCount = cells.join().trim().split('\n').length - 1;
  const effect = lineCount > 0 ? `, so it takes in the next ${formatCount(lineCount, 'line')}` : '';
  return `This row has a quotation mark without its pair${effect}. Correct it in the original file.`;
}

function decodeLines(bytes: Buffer): string {
  return decodeText(bytes).replace(/\r\n?/g, '\n');
}

async function parseSheets(text: string, delimiter: string): Promise<Sheet[]> {
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  for (const chunk of parseCsvChunks(text, delimiter)) {
    for (const { data: cells, errors } of chunk) {
      rowNumber += 1;
      const error = errors.length > 0 ? describeQuoteError(cells) : undefined;
      if (error || !cells.every(isBlank)) rows.push(createSourceRow(rowNumber, cells, error));
    }
    if (
      rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT ||
      rowNumber > MAX_SPREADSHEET_ROW_COUNT + 1
    ) {
      throw createRowLimitError();
    }
    await setImmediate();
  }
  return [{ name: 'CSV', rows }];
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
  return parseSheets(decodeLines(bytes), delimiter);
}
