import { cleanText, toMatchKey } from './cells/text';
import { getCell } from './columns';
import type { ImportPlan } from './plan';
import { getRecordKey, listKeyVariants } from './record-index';
import { scanRows } from './source-row';
import type { YieldControl } from './source-row';

export interface KeyFilter {
  /** The fields that `isNamedInFile` reads. */
  keyFields: string[];
  /** The texts of the file that can name a record, in `toMatchKey` form. */
  keys: ReadonlySet<string>;
  /** True for every record that a row can match or link to, and for some that it will not. */
  isNamedInFile(record: object): boolean;
}

/** Lets the caller of `evaluateImport` leave out the stored records that the file does not name. */
export async function createKeyFilter(
  plan: ImportPlan,
  yieldControl?: YieldControl,
): Promise<KeyFilter> {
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
  const addKeys = (text: string): void => {
    for (const key of listKeyVariants(toMatchKey(text))) keys.add(key);
  };
  const names = keyFields.concat(linkField?.name ?? []);
  for (const name of names) addKeys(String(defaultValues[name] ?? ''));
  const keyColumns = columns.filter(({ field }) => names.includes(field.name));
  await scanRows(table.readRows(), yieldControl, ({ cells }) => {
    for (const column of keyColumns) addKeys(cleanText(getCell(cells, column)));
  });
  keys.delete('');
  return {
    keyFields,
    keys,
    isNamedInFile: (record) => keyFields.some((field) => keys.has(getRecordKey(record, [field]))),
  };
}
