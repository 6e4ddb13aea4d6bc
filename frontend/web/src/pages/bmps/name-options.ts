import type { SelectOption } from '../../components';

/** One option for each record, in alphabetical order. */
export function createNameOptions(
  records: Iterable<{ id: string; name: string }> = [],
): SelectOption[] {
  return Array.from(records, ({ id, name }) => ({ value: id, label: name })).sort((first, second) =>
    first.label.localeCompare(second.label),
  );
}
