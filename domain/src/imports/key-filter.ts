import { cleanText, toMatchKey } from './cells/text';
import { getCell } from './columns';
import type { ImportPlan } from './plan';
import { getRecordKey, listKeyVariants } from './record-index';

export interface KeyFilter {
  /** The fields that `isNamedInFile` reads. */
  keyFields: string[];
  /** The texts of the file that can name a record, in `toMatchKey` form. */
  keys: ReadonlySet<string>;
  /** True for every record that a row can match or link to, and for some that it will not. */
  isNamedInFile(record: object): boolean;
}

/** Lets the caller of `evaluateImport` leave out the stored records that the file does not name. */
export function createKeyFilter(plan: ImportPlan): KeyFilter {
  const { definition, table, columns, defaultValues, linkField } = plan;
  const { keyField, secondaryKeyFields = [] } = definition;
  const keyFields = [
    ...new Set([
      'id',
      keyField,
      ...secondaryKeyFields.slice(0, 1),
      ...(linkField?.lookup?.keyFields ?? []),
    ]),
  ];
  const keys = new Set<string>();
  for (const name of keyFields.concat(linkField?.name ?? [])) {
    const column = columns.find(({ field }) => field.name === name);
    const texts = new Set(column && table.rows.map((row) => cleanText(getCell(row, column))));
    for (const text of texts.add(String(defaultValues[name] ?? ''))) {
      for (const key of listKeyVariants(toMatchKey(text))) keys.add(key);
    }
  }
  keys.delete('');
  return {
    keyFields,
    keys,
    isNamedInFile: (record) => keyFields.some((field) => keys.has(getRecordKey(record, [field]))),
  };
}
