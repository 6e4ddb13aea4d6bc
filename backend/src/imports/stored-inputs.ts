import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Timestamp } from '@siltline/domain/dates';
import { compactShape, createKeyFilter } from '@siltline/domain/imports';
import type { ImportPlan } from '@siltline/domain/imports';
import { createMemoryRepository } from '@siltline/domain/repository';
import type { MemoryRepository } from '@siltline/domain/repository';
import type { AnyRecord } from '@siltline/domain/schemas';
import { readClock } from '../changes/clock';
import { readRecordPages } from '../database/record-pages';
import type { RecordSelection } from '../database/record-pages';
import type { RecordStore } from '../database/record-store';
import { getTableName } from '../database/record-tables';
import { sql } from '../database/sql';
import { listInputSelections, selectRecordKeys } from './input-selections';

interface LoadedSelection extends RecordSelection {
  records: AnyRecord[];
}

/** Everything that the result of an import depends on besides its plan, as of `readTime`. */
export interface StoredInputs {
  readTime: Timestamp;
  selections: LoadedSelection[];
}

/** Makes equal values share one string. `JSON.parse` allocates each repeated id and timestamp anew. */
function internStrings(records: object[]): void {
  const strings = new Map<string, string>();
  for (const record of records as Record<string, unknown>[]) {
    for (const field in record) {
      const value = record[field];
      if (typeof value !== 'string') continue;
      if (strings.has(value)) record[field] = strings.get(value);
      else strings.set(value, value);
    }
  }
}

async function loadSelection(
  store: RecordStore,
  selection: RecordSelection,
): Promise<LoadedSelection> {
  const records: AnyRecord[] = [];
  for await (const page of readRecordPages(store, selection)) {
    internStrings(page);
    records.push(...page.map(compactShape));
  }
  return { ...selection, records };
}

/** Returns the ids of the stored records that the file names, and the keys of the other ones read. */
async function scanRecordKeys(
  store: RecordStore,
  plan: ImportPlan,
): Promise<{ namedIds: string[]; otherKeys: LoadedSelection }> {
  const filter = await createKeyFilter(plan, setImmediate);
  const selection = selectRecordKeys(plan, filter);
  const namedIds: string[] = [];
  const records: AnyRecord[] = [];
  for await (const page of readRecordPages(store, selection)) {
    for (const record of page) {
      if (filter.isNamedInFile(record)) namedIds.push(record.id);
      else records.push(record);
    }
  }
  return { namedIds, otherKeys: { ...selection, records } };
}

/**
 * Copies what an import reads into memory, so that checking a row needs no query. `store` must be
 * in a transaction.
 */
export async function loadStoredInputs(
  store: RecordStore,
  plan: ImportPlan,
): Promise<StoredInputs> {
  const { time: readTime } = await readClock(store);
  const { namedIds, otherKeys } = await scanRecordKeys(store, plan);
  const selections = [otherKeys];
  for (const selection of listInputSelections(plan, namedIds))
    selections.push(await loadSelection(store, selection));
  return { readTime, selections };
}

export function createInputRepository({ selections }: StoredInputs): MemoryRepository {
  const repository = createMemoryRepository();
  for (const { resource, records } of selections) {
    for (const record of records) repository.putRecord(resource, record);
  }
  return repository;
}

async function hasSelectionChanged(
  store: RecordStore,
  { resource, fields, condition = sql`TRUE`, records }: LoadedSelection,
  readTime: Timestamp,
): Promise<boolean> {
  const isWrittenSince = sql`record.updated_at > ${readTime}::timestamptz`;
  const writtenRows = await store.queryRows<{ id: string }>(
    sql`SELECT id FROM ${getTableName(resource)} record
        WHERE organization_id = ${store.organizationId}::uuid AND ${isWrittenSince}`,
  );
  if (writtenRows.length === 0) return false;

  const writtenIds = new Set(writtenRows.map(({ id }) => id));
  const previousRecords = records.filter(({ id }) => writtenIds.has(id));
  const { records: currentRecords } = await loadSelection(store, {
    resource,
    fields,
    condition: sql`${isWrittenSince} AND (${condition})`,
  });
  return !isDeepStrictEqual(currentRecords, previousRecords);
}

/** Whether `loadStoredInputs` would now read other values. It compares only records written since. */
export async function haveInputsChanged(
  store: RecordStore,
  { readTime, selections }: StoredInputs,
): Promise<boolean> {
  for (const selection of selections) {
    if (await hasSelectionChanged(store, selection, readTime)) return true;
  }
  return false;
}
