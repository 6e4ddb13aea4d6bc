import { getDefinition } from '../resources';
import { getFieldValue, idSchema } from '../schemas';
import type { AnyRecord } from '../schemas';
import { cleanText, quoteCell, toMatchKey } from './cells/text';
import type { CellResult } from './cells/text';
import type { ChangeSet } from './change-set';
import type { Lookup } from './definitions';
import { indexRecords, listKeyVariants } from './record-index';

export interface Resolver {
  /** Turns the text that names a record into the value that refers to it. */
  resolveValue(value: unknown): Promise<CellResult>;
  createdNames: string[];
}

interface ResolverOptions {
  /** Whether unmatched text rejects the row. Otherwise it gives a warning. */
  isRequired?: boolean;
  createsMissing?: boolean;
}

/** Sees the records that `changeSet` holds now, and those that the resolver itself creates. */
export function createResolver(
  lookup: Lookup,
  changeSet: ChangeSet,
  { isRequired, createsMissing }: ResolverOptions = {},
): Resolver {
  const { resource, keyFields, storesKey, isList, createValues } = lookup;
  const { label } = getDefinition(resource);
  const records = changeSet.repository.listRecords(resource);
  const indexes = keyFields.map((field) => indexRecords(records, [field]));
  const createdNames: string[] = [];
  const resultsByValue = new Map<unknown, Promise<CellResult>>();

  const toResult = (record: AnyRecord): CellResult => ({
    value: storesKey ? getFieldValue(record, keyFields[0]) : record.id,
  });
  const toProblem = (message: string): CellResult =>
    isRequired ? { error: message } : { warning: `${message} The link is left out.` };

  function findMatches(key: string): AnyRecord[] {
    const record = changeSet.repository.getRecord(resource, key);
    if (record && !record.deletedAt) return [record];
    const keys = listKeyVariants(key);
    return (
      keys.flatMap((variant) => indexes.map((index) => index.get(variant))).find(Boolean) ?? []
    );
  }

  async function resolveText(text: string): Promise<CellResult> {
    const matches = findMatches(toMatchKey(text));
    if (matches.length > 1) return toProblem(`More than one ${label} matches ${quoteCell(text)}.`);
    if (matches[0]) return toResult(matches[0]);

    if (createsMissing && createValues && !idSchema.safeParse(text).success) {
      const { record, errors } = await changeSet.saveRecord(
        resource,
        undefined,
        createValues(text),
      );
      if (errors) return { error: `${quoteCell(text)} is new. ${Object.values(errors)[0]}` };
      indexes[0]?.set(toMatchKey(text), [record]);
      createdNames.push(text);
      return toResult(record);
    }
    const message = `No ${label} matches ${quoteCell(text)}.`;
    return storesKey
      ? { value: text, warning: `${message} Loads stay unknown until one is added.` }
      : toProblem(message);
  }

  async function resolveList(value: unknown): Promise<CellResult> {
    const texts = Array.isArray(value) ? value.map(String) : String(value).split(';');
    const results: CellResult[] = [];
    for (const text of texts.map(cleanText).filter(Boolean)) results.push(await resolveText(text));
    return {
      ...results.find((result) => result.value === undefined),
      value: results.flatMap((result) => result.value ?? []),
    };
  }

  return {
    createdNames,
    resolveValue(value) {
      const result =
        resultsByValue.get(value) ?? (isList ? resolveList(value) : resolveText(String(value)));
      resultsByValue.set(value, result);
      return result;
    },
  };
}
