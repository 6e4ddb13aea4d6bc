import type { Cell } from './cells/text';

export interface SourceRow {
  rowNumber: number;
  /** The cells as one JSON array. Separate values would take several times the memory. */
  cellsJson: string;
  /** Why the row could not be split into cells. */
  error?: string;
}

/** Awaited at short intervals of long work, so that the caller can run other work in between. */
export type YieldControl = () => Promise<unknown>;

const ROWS_PER_YIELD = 1000;

export function createSourceRow(rowNumber: number, cells: Cell[], error?: string): SourceRow {
  return { rowNumber, cellsJson: JSON.stringify(cells), error };
}

export function readCells(row: SourceRow): Cell[] {
  return JSON.parse(row.cellsJson);
}

export async function scanRows(
  rows: SourceRow[],
  yieldControl: YieldControl | undefined,
  visitCells: (cells: Cell[]) => void,
): Promise<void> {
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_YIELD === 0) await yieldControl?.();
    visitCells(readCells(row));
  }
}
