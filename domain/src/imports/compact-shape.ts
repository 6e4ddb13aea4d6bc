import type { Geometry } from '../geometry';
import { getFieldValue } from '../schemas';
import type { AnyRecord } from '../schemas';

const SHAPE_FIELDS = ['location', 'boundary'];

function createJsonProperty(json: string): PropertyDescriptor {
  return { enumerable: true, get: () => JSON.parse(json) };
}

/**
 * Returns an equal record that holds its polygon as JSON text and parses it at each reading. An
 * import keeps every record in memory, and a vertex takes about 25 bytes as text but 72 as an array.
 */
export function compactShape(record: AnyRecord): AnyRecord {
  for (const field of SHAPE_FIELDS) {
    const shape = getFieldValue(record, field) as Geometry | null | undefined;
    if (shape && shape.type !== 'Point')
      return Object.defineProperty({ ...record }, field, createJsonProperty(JSON.stringify(shape)));
  }
  return record;
}
