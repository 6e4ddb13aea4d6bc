import { checkColumnCount } from '@siltline/domain/imports';
import type { SourceRow } from '@siltline/domain/imports';
import { formatCount } from '@siltline/domain/text';
import Papa from 'papaparse';

const CHUNK_LENGTH = 200_000;

function describeQuoteError(cells: string[]): string {
  const lineCount = cells.join().trim().split('\n').length - 1;
  const effect = lineCount > 0 ? `, so it takes in the next ${formatCount(lineCount, 'line')}` : '';
  return `This row has a quotation mark without its pair${effect}. Correct it in the original file.`;
}

/** Few cells have one, and the search takes a fraction of the time of a replacement. */
function removeCarriageReturns(cell: string): string {
  return cell.includes('\r') ? cell.replaceAll('\r', '') : cell;
}

/**
 * Parses `text`, whose lines end with LF or CRLF, one chunk at a time. Papa's own chunks hide a row
 * until it is complete, by when one with millions of cells has taken hundreds of megabytes.
 */
export function* parseCsvRows(text: string, delimiter: string): Generator<SourceRow> {
  let rowNumber = 0;
  let startIndex = 0;
  let endIndex = 0;
  while (endIndex < text.length) {
    // Doubling keeps the time linear for a row that spans many chunks.
    endIndex += Math.max(CHUNK_LENGTH, endIndex - startIndex);
    const rows: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(text.slice(startIndex, endIndex), {
      delimiter,
      newline: '\n',
      step(row) {
        checkColumnCount(row.data.length);
        rows.push(row);
      },
    });
    // The end of the chunk may have cut its last row, so the next chunk starts with that row.
    const cutRow = endIndex < text.length ? rows.pop() : undefined;
    if (cutRow) startIndex = endIndex - (cutRow.meta.cursor - (rows.at(-1)?.meta.cursor ?? 0));
    for (const { data, errors } of rows) {
      const cells = data.map(removeCarriageReturns);
      rowNumber += 1;
      yield { rowNumber, cells, error: errors.length > 0 ? describeQuoteError(cells) : undefined };
    }
  }
}
