import { checkColumnCount } from '@siltline/domain/imports';
import Papa from 'papaparse';

type CsvRow = Papa.ParseStepResult<string[]>;

const CHUNK_LENGTH = 200_000;

/**
 * Yields the rows of `text` a few at a time. Papa's own chunks hide a row until it is complete, by
 * when one with millions of cells has taken hundreds of megabytes.
 */
export function* parseCsvChunks(text: string, delimiter: string): Generator<CsvRow[]> {
  let startIndex = 0;
  let endIndex = 0;
  while (endIndex < text.length) {
    // Doubling keeps the time linear for a row that spans many chunks.
    endIndex += Math.max(CHUNK_LENGTH, endIndex - startIndex);
    const rows: CsvRow[] = [];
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
    yield rows;
  }
}
