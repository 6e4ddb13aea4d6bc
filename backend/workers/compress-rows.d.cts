import type { SourceRow } from '@siltline/domain/imports';

/** Consecutive rows in a form that takes a fraction of their memory, outside the heap. */
export interface RowBlock {
  rowNumbers: number[];
  /** A JSON array of the rows, as raw DEFLATE. */
  bytes: Uint8Array;
}

/** Reads only as many of `rows` as the next block needs. */
export function compressRows(rows: Iterable<SourceRow>): Generator<RowBlock>;
