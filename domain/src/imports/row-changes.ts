import type { FieldValues } from '../mutations';
import { isBlank } from '../schemas';
import type { AnyRecord } from '../schemas';
import { cleanMultilineText, cleanText } from './cells/text';
import type { ParsedRow } from './parse-row';
import type { ImportPlan } from './plan';

/** Whether `value` is what reading `storedValue` back from a file gives. */
function isSameText(storedValue: unknown, value: unknown): boolean {
  if (typeof storedValue !== 'string' || storedValue === value) return storedValue === value;
  return cleanText(storedValue) === value || cleanMultilineText(storedValue) === value;
}

/**
 * The changes that `row` makes to `record`, which is absent for a new one. So that a repeated
 * import keeps what staff entered in between, a default fills only a field that has no value, and
 * an empty cell erases a value only with `clearEmptyFields`.
 */
export function getRowChanges(
  row: ParsedRow,
  defaultValues: FieldValues,
  record: AnyRecord | undefined,
  { definition, options, today }: ImportPlan,
): FieldValues {
  const existing = (record ?? null) as FieldValues | null;
  const changes: FieldValues = {};
  for (const [field, value] of Object.entries(row.values)) {
    if (value === undefined || (value === null && !options.clearEmptyFields)) continue;
    changes[field] = isSameText(existing?.[field], value) ? existing?.[field] : value;
  }
  for (const [field, value] of Object.entries(defaultValues)) {
    if (isBlank(field in changes ? changes[field] : existing?.[field])) changes[field] = value;
  }
  const addWarning = (field: string, message: string): void => {
    row.warnings[field] = message;
  };
  return Object.assign(
    changes,
    definition.deriveValues?.(changes, { existing, today, addWarning }),
  );
}
