import type { Conventions } from './options';

export interface RowProblem {
  /** The row as a spreadsheet numbers it. In GeoJSON, the feature's position counted from 1. */
  rowNumber: number;
  /** The field as the options name it, or `row` for a problem with the whole row. */
  field: string;
  message: string;
}

/** The response of `POST /imports`. */
export interface ImportResult {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** A rejected row may have several `rowErrors`. */
  rejectedCount: number;
  rowErrors: RowProblem[];
  /** Only accepted rows have warnings. */
  rowWarnings: RowProblem[];
  /** How many existing records each field changes in. */
  updatedFieldCounts: Record<string, number>;
  /** The areas in accepted rows. `null` when no area column is mapped. */
  area: { rowCount: number; totalAcres: number } | null;
  /** The conventions that decided how at least one cell was read. */
  conventions: Conventions;
  /** The names of the records that `createMissing` added, by field. */
  createdValues: Record<string, string[]>;
  /** Accepted rows whose position is far from the others, and so probably mistyped. */
  outlierRowNumbers: number[];
}

export interface ImportProgress {
  phase: 'checking' | 'saving';
  completedCount: number;
  totalCount: number;
}

/** One line of the response of `POST /imports?progress=true`. */
export type ImportEvent = { progress: ImportProgress } | { result: ImportResult };
