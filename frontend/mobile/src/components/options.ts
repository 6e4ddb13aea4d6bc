import { createEnumOptions } from '@siltline/domain/text';

export interface Option<Value = string> {
  value: Value;
  label: string;
}

/** The options of a list filter, in which `null` stands for all values. */
export function createFilterOptions<Value extends string>(
  values: readonly Value[],
): Option<Value | null>[] {
  return [{ value: null, label: 'All' }, ...createEnumOptions(values)];
}
