import type { Cell } from './cells/text';

export interface SourceRow {
  rowNumber: number;
  cells: Cell[];
  /** Why the row could not be split into cells. */
  error?: string;
}

/** Rows that are parsed again at each reading. All of a file's cells would take many times its size. */
export interface RowSource {
  /** The number of each row, in ascending order. */
  rowNumbers: number[];
  readRows(): Iterable<SourceRow>;
}

/** Awaited at short intervals of long work, so that the caller can run other work in between. */
export type YieldControl = () => Promise<unknown>;

const ROWS_PER_YIELD = 1000;

export async function scanRows(
  rows: Iterable<SourceRow>,
  yieldControl: YieldControl | undefined,
  visitRow: (row: SourceRow) => void,
): Promise<void> {
  let rowCount = 0;
  for (const row of rows) {
    visitRow(row);
    rowCount += 1;
    if (rowCount % ROWS_PER_YIELD === 0) await yieldControl?.();
  }
}

/** The rows of `source` from `startIndex` up to `endIndex`, which is excluded. */
export function sliceRows(source: RowSource, startIndex: number, endIndex = Infinity): RowSource {
  return {
    rowNumbers: source.rowNumbers.slice(startIndex, endIndex),
    *readRows() {
      let index = 0;
      for (const row of source.readRows()) {
        if (index >= endIndex) return;
        if (index >= startIndex) yield row;
        index += 1;
      }
    },
  };
}
