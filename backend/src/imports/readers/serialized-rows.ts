import type { RowSource, SourceRow } from '@siltline/domain/imports';

/** A row with its cells as one JSON array, which takes less memory than separate values. */
export interface SerializedRow extends Omit<SourceRow, 'cells'> {
  cellsJson: string;
}

export function createRowSource(rows: SerializedRow[]): RowSource {
  return {
    rowNumbers: rows.map(({ rowNumber }) => rowNumber),
    *readRows() {
      for (const { rowNumber, cellsJson, error } of rows)
        yield { rowNumber, cells: JSON.parse(cellsJson), error };
    },
  };
}
