import { getFieldValue } from '../schemas';
import type { AnyRecord, FieldOf, RecordOf, ResourceName } from '../schemas';
import { normalizeText } from '../text';
import type { RecordReader } from './record-reader';

/** Synchronous, indexed storage for one organization's records. */
export interface MemoryRepository {
  /** Also returns a deleted record. */
  getRecord<Name extends ResourceName>(resource: Name, id: string): RecordOf<Name> | null;
  /** Returns records that are not deleted, as the same array until `resource` changes. */
  listRecords<Name extends ResourceName>(resource: Name): readonly RecordOf<Name>[];
  /** Returns records that are not deleted and whose `field` equals or includes `value`, in any case. */
  findRecords<Name extends ResourceName>(
    resource: Name,
    field: FieldOf<Name>,
    value: string,
  ): RecordOf<Name>[];
  putRecord<Name extends ResourceName>(resource: Name, record: RecordOf<Name>): void;
  removeRecord(resource: ResourceName, id: string): void;
}

/** Maps a normalized field value to the records that have it. */
type FieldIndex = Map<string, Set<AnyRecord>>;

interface Table {
  recordsById: Map<string, AnyRecord>;
  /** An index is built on the first lookup of its field and maintained from then on. */
  indexesByField: Map<string, FieldIndex>;
  cachedList: AnyRecord[] | null;
}

function getIndexKeys(record: AnyRecord, field: string): string[] {
  const value = getFieldValue(record, field);
  if (record.deletedAt !== null || value == null) return [];
  return (Array.isArray(value) ? value : [value]).map((entry) => normalizeText(String(entry)));
}

function addToIndex(index: FieldIndex, field: string, record: AnyRecord): void {
  for (const key of getIndexKeys(record, field)) {
    index.set(key, (index.get(key) ?? new Set()).add(record));
  }
}

function removeFromIndexes(table: Table, id: string): void {
  const record = table.recordsById.get(id);
  if (!record) return;
  for (const [field, index] of table.indexesByField) {
    for (const key of getIndexKeys(record, field)) index.get(key)?.delete(record);
  }
}

function getIndex(table: Table, field: string): FieldIndex {
  let index = table.indexesByField.get(field);
  if (!index) {
    index = new Map();
    for (const record of table.recordsById.values()) addToIndex(index, field, record);
    table.indexesByField.set(field, index);
  }
  return index;
}

export function createMemoryRepository(): MemoryRepository {
  const tables = new Map<ResourceName, Table>();

  function getTable(resource: ResourceName): Table {
    let table = tables.get(resource);
    if (!table) {
      table = { recordsById: new Map(), indexesByField: new Map(), cachedList: null };
      tables.set(resource, table);
    }
    return table;
  }

  return {
    getRecord<Name extends ResourceName>(resource: Name, id: string) {
      return (getTable(resource).recordsById.get(id) as RecordOf<Name> | undefined) ?? null;
    },
    listRecords<Name extends ResourceName>(resource: Name) {
      const table = getTable(resource);
      table.cachedList ??= [...table.recordsById.values()].filter((record) => !record.deletedAt);
      return table.cachedList as RecordOf<Name>[];
    },
    findRecords<Name extends ResourceName>(resource: Name, field: string, value: string) {
      const matches = getIndex(getTable(resource), field).get(normalizeText(value));
      return [...(matches ?? [])] as RecordOf<Name>[];
    },
    putRecord(resource, record) {
      const table = getTable(resource);
      removeFromIndexes(table, record.id);
      table.recordsById.set(record.id, record);
      for (const [field, index] of table.indexesByField) addToIndex(index, field, record);
      table.cachedList = null;
    },
    removeRecord(resource, id) {
      const table = getTable(resource);
      removeFromIndexes(table, id);
      if (table.recordsById.delete(id)) table.cachedList = null;
    },
  };
}

/** A repository holds no field history, so `findLastEditorId` always returns `null`. */
export function createMemoryReader(repository: MemoryRepository): RecordReader {
  return {
    async getRecord(resource, id) {
      const record = repository.getRecord(resource, id);
      return record?.deletedAt ? null : record;
    },
    getRecordIncludingDeleted: async (resource, id) => repository.getRecord(resource, id),
    listRecords: async (resource) => repository.listRecords(resource),
    findByReference: async (resource, field, id) => repository.findRecords(resource, field, id),
    findByText: async (resource, field, text) => repository.findRecords(resource, field, text),
    isIdTaken: async (resource, id) => repository.getRecord(resource, id) !== null,
    findLastEditorId: async () => null,
  };
}
