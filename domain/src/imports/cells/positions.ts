import { z } from 'zod';
import { isPositionInRange } from '../../geometry';
import type { Geometry, Position } from '../../geometry';
import { optionalGeometrySchema } from '../../schemas';
import { parseDecimal, parseNumberCell } from './numbers';
import { quoteCell, toMatchKey } from './text';
import type { Cell, CellResult } from './text';

const PROJECTED_WARNING =
  'The position is left out: it is outside the range of latitude and longitude. If the coordinates are projected, export the file as WGS84 (EPSG:4326).';
const DEGREES_PATTERN = /^([\d.]+) ?°?(?: ?([\d.]+) ?['′])?(?: ?([\d.]+) ?(?:"|′′|''))? ?([nsew])$/;
const MAX_COORDINATE_LENGTH = 40;

const geoJsonSchema = z.object({ type: z.string(), coordinates: z.array(z.unknown()) });

/** Reads decimal degrees, or degrees, minutes and seconds with a hemisphere letter. */
function parseDegrees(text: string): number | null {
  if (text.length > MAX_COORDINATE_LENGTH) return null;
  const [, degrees, minutes = 0, seconds = 0, hemisphere] = DEGREES_PATTERN.exec(text) ?? [];
  if (!hemisphere) return parseDecimal(text, '.');
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return parseDecimal('sw'.includes(hemisphere) ? -magnitude : magnitude, '.');
}

export function parseCoordinateCell(cell: Cell): CellResult<number> {
  // Degrees never reach a thousand, so a single comma is a decimal separator.
  const value = parseDegrees(toMatchKey(cell).replace(',', '.')) ?? parseNumberCell(cell, {}).value;
  if (value != null) return { value };
  return { warning: `The position is left out: ${quoteCell(cell)} is not a number of degrees.` };
}

export function parsePosition(position: Position): CellResult<Geometry> {
  if (!isPositionInRange(position)) return { warning: PROJECTED_WARNING };
  if (position.every((degrees) => degrees === 0)) {
    return { value: null, warning: 'The position is 0, 0, so it is read as unknown.' };
  }
  return { value: { type: 'Point', coordinates: position } };
}

export function parseJsonCell(cell: Cell): CellResult {
  try {
    return { value: JSON.parse(String(cell)) };
  } catch {
    return { error: `${quoteCell(cell)} is not in the form that a Siltline export writes.` };
  }
}

/** Reads a GeoJSON geometry. One that cannot be saved is left out with a warning. */
export function parseGeometryCell(cell: Cell): CellResult<Geometry> {
  const { data: input } = geoJsonSchema.safeParse(parseJsonCell(cell).value);
  if (input?.coordinates.length === 0) return { value: null };

  const [longitude, latitude] = input?.coordinates.flat(3) ?? [];
  if (typeof longitude === 'number' && typeof latitude === 'number') {
    const firstVertex = parsePosition([longitude, latitude]);
    const isSinglePoint = input?.type === 'MultiPoint' && input.coordinates.length === 1;
    if (isSinglePoint || firstVertex.warning) return firstVertex;
  }
  const { data: value, error } = optionalGeometrySchema.safeParse(input ?? cell);
  return error ? { warning: `The shape is left out. ${error.issues[0]?.message}` } : { value };
}
