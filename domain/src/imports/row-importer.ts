import type { FieldValues } from '../mutations';
import type { AnyRecord } from '../schemas';
import type { ChangeSet } from './change-set';
import { getRecordField } from './definitions';
import { createResolver } from './lookups';
import { createMatcher } from './matching';
import { addCellProblems } from './parse-row';
import type { ParsedRow } from './parse-row';
import type { ImportPlan } from './plan';
import type { ImportResult } from './result';
import { getRowChanges } from './row-changes';

export interface RowImporter {
  /** Adds its problems to `row`, and returns the saved record unless the row is rejected. */
  importRow(row: ParsedRow): Promise<AnyRecord | undefined>;
  getCreatedValues(): ImportResult['createdValues'];
}

function hasErrors(row: ParsedRow): boolean {
  return Object.keys(row.errors).length > 0;
}

export function createRowImporter(plan: ImportPlan, changeSet: ChangeSet): RowImporter {
  const { resource } = plan.options;
  const keyFields = ['id', plan.definition.keyField, ...(plan.definition.secondaryKeyFields ?? [])];
  const matchRow = createMatcher(plan, changeSet.repository);
  const references = plan.definition.fields.flatMap((field) => {
    const { lookup, isRequired } = field;
    if (!lookup || lookup.resource === resource) return [];
    const createsMissing = plan.creatableFields.includes(field);
    return { field, resolver: createResolver(lookup, changeSet, { isRequired, createsMissing }) };
  });

  /** Resolves the references in `row`, and returns the defaults with theirs resolved. */
  async function resolveReferences(row: ParsedRow): Promise<FieldValues> {
    const defaultValues = Object.assign({}, plan.defaultValues);
    for (const { field, resolver } of references) {
      const name = getRecordField(field);
      const usesDefault = row.values[name] == null;
      const value = usesDefault ? defaultValues[name] : row.values[name];
      if (value == null) continue;
      const result = await resolver.resolveValue(value);
      addCellProblems(row, name, result);
      // A default must not replace a cell that matches no record.
      defaultValues[name] = usesDefault ? result.value : undefined;
      if (!usesDefault) row.values[name] = result.value;
    }
    return defaultValues;
  }

  return {
    async importRow(row) {
      if (row.errors.row) return undefined;
      const defaultValues = await resolveReferences(row);
      const keyValues: FieldValues = {};
      for (const field of keyFields) keyValues[field] = row.values[field] ?? defaultValues[field];
      const match = matchRow(keyValues, row.rowNumber);
      Object.assign(row.errors, match.errors);
      if (hasErrors(row)) return undefined;

      const changes = getRowChanges(row, defaultValues, match.record, plan);
      const { record, errors } = await changeSet.saveRecord(resource, match.record?.id, changes);
      Object.assign(row.errors, errors);
      return record;
    },
    getCreatedValues: () =>
      Object.fromEntries(
        references
          .filter(({ resolver }) => resolver.createdNames.length > 0)
          .map(({ field, resolver }) => [field.name, resolver.createdNames]),
      ),
  };
}
