import type { FieldErrors } from '../errors';
import type { FieldValues } from '../mutations';
import { isBlank } from '../schemas';
import { parseCell } from './cells/parse-cell';
import type { CellContext } from './cells/parse-cell';
import { parsePosition } from './cells/positions';
import { toKeyword } from './cells/text';
import type { Cell, CellResult } from './cells/text';
import { getCell } from './columns';
import type { Column } from './columns';
import { getRecordField } from './definitions';
import type { SourceRow } from './source-row';
import type { Table } from './table';

/** A row's values and problems, by stored field. An empty cell's value is `null`. */
export interface ParsedRow {
  rowNumber: number;
  values: FieldValues;
  errors: FieldErrors;
  warnings: FieldErrors;
}

const TOTALS_LABEL_PATTERN = /^((grand)?totals?|sum)$/;
/** The days of about 50 years. */
const MAX_CACHED_DATE_COUNT = 20_000;

export function addCellProblems(
  row: ParsedRow,
  field: string,
  { error, warning }: CellResult,
): void {
  if (error) row.errors[field] = error;
  if (warning) row.warnings[field] = warning;
}

function findStructureError(
  { rowNumber, cells, error }: SourceRow,
  { headers, rowNumbers, sheet }: Table,
): string | undefined {
  if (error || sheet.isLayer) return error;
  if (!cells.slice(headers.length).every(isBlank)) {
    return `This row has ${cells.length} cells, but the header has ${headers.length}. Put quotation marks around a value that contains the separator.`;
  }
  const isTotalsRow =
    rowNumber === rowNumbers.at(-1) &&
    TOTALS_LABEL_PATTERN.test(toKeyword(cells.find((cell) => !isBlank(cell)) ?? ''));
  return isTotalsRow ? 'This row holds totals, not a record.' : undefined;
}

/** Sets `location` from the coordinates, unless a shape has already set it. */
function applyCoordinates(
  { values, warnings }: ParsedRow,
  { latitude, longitude }: FieldValues,
): void {
  if (values.location || warnings.latitude || warnings.longitude) return;

  if (typeof latitude === 'number' && typeof longitude === 'number') {
    const { value, warning } = parsePosition([longitude, latitude]);
    values.location = value;
    const isOnlyLongitudeInvalid = Math.abs(latitude) <= 90 && Math.abs(longitude) > 180;
    if (warning) warnings[isOnlyLongitudeInvalid ? 'longitude' : 'latitude'] = warning;
  } else if (latitude != null || longitude != null) {
    const missingField = latitude == null ? 'latitude' : 'longitude';
    warnings[missingField] = `The position is left out: it has no ${missingField}.`;
  } else if (latitude === null && !warnings.location) {
    values.location = null;
  }
}

export function createRowParser(
  table: Table,
  columns: Column[],
  context: CellContext,
): (row: SourceRow) => ParsedRow {
  const datesByCell = new Map<Cell, CellResult>();

  // Dates repeat within a file, and are slow to parse.
  function parseCachedCell(cell: Cell, { field }: Column): CellResult {
    if (field.kind !== 'date') return parseCell(cell, field, context);
    const result = datesByCell.get(cell) ?? parseCell(cell, field, context);
    if (datesByCell.size < MAX_CACHED_DATE_COUNT) datesByCell.set(cell, result);
    return result;
  }

  return (sourceRow) => {
    const row: ParsedRow = { rowNumber: sourceRow.rowNumber, values: {}, errors: {}, warnings: {} };
    const structureError = findStructureError(sourceRow, table);
    if (structureError) return { ...row, errors: { row: structureError } };

    const coordinates: FieldValues = {};
    for (const column of columns) {
      const result = parseCachedCell(getCell(sourceRow.cells, column), column);
      const field = getRecordField(column.field);
      const values = column.field.kind === 'coordinate' ? coordinates : row.values;
      values[field] = result.value;
      addCellProblems(row, field, result);
    }
    applyCoordinates(row, coordinates);
    return row;
  };
}
