import { dequal } from 'dequal';
import type { Timestamp } from '../dates';
import type { Operation } from '../resources';
import { getFieldValue } from '../schemas';
import type { ResourceName } from '../schemas';

export type FieldValues = Record<string, unknown>;

/** One change to one record. */
export interface Mutation<Name extends ResourceName = ResourceName> {
  resource: Name;
  operation: Operation;
  id: string;
  /** Empty for a deletion. */
  changes: FieldValues;
  /** The values that the author saw before the change. They reveal conflicts. */
  baseValues?: FieldValues;
  clientTimestamp?: Timestamp;
}

/** Keeps the fields of `values` that differ from `original`, so that an edit overwrites no others. */
export function getChangedValues(
  original: object,
  values: FieldValues,
): { changes: FieldValues; baseValues: FieldValues } {
  const changes: FieldValues = {};
  const baseValues: FieldValues = {};
  for (const [field, value] of Object.entries(values)) {
    const originalValue = getFieldValue(original, field);
    if (dequal(originalValue, value)) continue;
    changes[field] = value;
    baseValues[field] = originalValue;
  }
  return { changes, baseValues };
}
