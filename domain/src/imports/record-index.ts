import { getFieldValue } from '../schemas';
import type { AnyRecord } from '../schemas';
import { toMatchKey } from './cells/text';

export type RecordIndex = Map<string, AnyRecord[]>;

/** Joins the values of `fields` with line breaks, which no match key contains. */
export function getRecordKey(record: object, fields: string[]): string {
  return fields.map((field) => toMatchKey(String(getFieldValue(record, field) ?? ''))).join('\n');
}

/** A cell that refers to a record may end with a period. */
export function listKeyVariants(key: string): string[] {
  return [key, key.replace(/\.$/, '')];
}

export function indexRecords(records: readonly AnyRecord[], fields: string[]): RecordIndex {
  const index: RecordIndex = new Map();
  for (const record of records) {
    const key = getRecordKey(record, fields);
    const matches = index.get(key);
    if (matches) matches.push(record);
    else if (key !== '') index.set(key, [record]);
  }
  return index;
}
