import type { FieldErrors } from '../errors';
import type { MemoryRepository } from '../repository';
import { getFieldValue, isBlank } from '../schemas';
import type { AnyRecord } from '../schemas';
import { formatList } from '../text';
import { getRecordField } from './definitions';
import type { FieldValues } from '../mutations';
import type { ImportPlan } from './plan';
import { getRecordKey, indexRecords } from './record-index';

/** With neither `record` nor `errors`, the row is new. */
export interface Match {
  record?: AnyRecord;
  errors?: FieldErrors;
}

/** Matches rows to the records that existed before the import: by id, key, then secondary key. */
export function createMatcher(
  { definition, options, columns }: ImportPlan,
  repository: MemoryRepository,
): (values: FieldValues, rowNumber: number) => Match {
  const { fields, keyField, secondaryKeyFields = [], pluralLabel } = definition;
  const records = repository.listRecords(options.resource);
  const keyIndex = indexRecords(records, [keyField]);
  // When the file has keys, a record with another key is another record, whatever its name.
  const hasKeyColumn = columns.some(({ field }) => field.name === keyField);
  const secondaryIndex = indexRecords(
    records.filter((record) => !hasKeyColumn || isBlank(getFieldValue(record, keyField))),
    secondaryKeyFields,
  );
  const rowNumbersByRecord = new Map<AnyRecord, number>();
  const rowNumbersByNewKey = new Map<string, number>();

  function describeFields(names: string[]): string {
    const labels = fields
      .filter((field) => names.includes(getRecordField(field)))
      .map(({ label }) => label);
    return formatList(
      labels.map((label) => label.replace(/^(?!Siltline)./, (letter) => letter.toLowerCase())),
    );
  }

  function findCandidates(values: FieldValues): { keyFields: string[]; candidates: AnyRecord[] } {
    const record = values.id
      ? repository.getRecord(options.resource, getRecordKey(values, ['id']))
      : null;
    if (record && !record.deletedAt) return { keyFields: ['id'], candidates: [record] };

    const secondaryMatches = secondaryIndex.get(getRecordKey(values, secondaryKeyFields)) ?? [];
    if (isBlank(values[keyField]))
      return { keyFields: secondaryKeyFields, candidates: secondaryMatches };

    // A new key is given to the one record without a key that the row otherwise matches.
    const keylessMatches =
      secondaryMatches.length === 1
        ? secondaryMatches.filter((match) => !rowNumbersByRecord.has(match))
        : [];
    return {
      keyFields: [keyField],
      candidates: keyIndex.get(getRecordKey(values, [keyField])) ?? keylessMatches,
    };
  }

  return (values, rowNumber) => {
    const { keyFields, candidates } = findCandidates(values);
    const [field] = keyFields;
    if (!field || isBlank(values[field])) return {};
    if (candidates.length > 1) {
      const message = `${candidates.length} ${pluralLabel} have this ${describeFields(keyFields)}. Add the Siltline ID from an export to tell them apart.`;
      return { errors: { [field]: message } };
    }

    const [record] = candidates;
    const key = getRecordKey(values, keyFields);
    const earlierRowNumber = record ? rowNumbersByRecord.get(record) : rowNumbersByNewKey.get(key);
    if (earlierRowNumber !== undefined) {
      return {
        errors: { [field]: `Row ${earlierRowNumber} has the same ${describeFields(keyFields)}.` },
      };
    }
    if (record) rowNumbersByRecord.set(record, rowNumber);
    if (!keyIndex.has(key)) rowNumbersByNewKey.set(key, rowNumber);
    return { record };
  };
}
