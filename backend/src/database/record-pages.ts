import type { AnyRecord, ResourceName } from '@siltline/domain/schemas';
import { DEFAULT_BATCH_SIZE, readBatches } from './read-batches';
import type { RecordStore } from './record-store';
import { buildSelectList, getTableName } from './record-tables';
import { sql } from './sql';
import type { Sql } from './sql';

/** For a selection of a few fields, whose rows are small. */
const FIELD_PAGE_SIZE = 2000;

/** `selectList` and `condition` refer to `table` as `record`. */
export interface RowSelection {
  table: Sql;
  selectList: Sql;
  condition?: Sql;
  pageSize?: number;
}

export interface RecordSelection {
  resource: ResourceName;
  /** Defaults to every field. */
  fields?: string[];
  condition?: Sql;
}

/** Reads the organization's rows in the order of their ids. `condition` is evaluated once. */
export function readPages<Row extends object>(
  store: RecordStore,
  { table, selectList, condition = sql`TRUE`, pageSize = DEFAULT_BATCH_SIZE }: RowSelection,
): AsyncGenerator<Row[]> {
  const idQuery = sql`SELECT record.id FROM ${table} record
    WHERE record.organization_id = ${store.organizationId}::uuid AND (${condition})
    ORDER BY record.id`;
  return readBatches(store.client, idQuery, pageSize, (idArray) =>
    store.queryRows<Row>(
      sql`SELECT ${selectList} FROM ${table} record
          WHERE record.id = ANY(${idArray}) ORDER BY record.id`,
    ),
  );
}

/** Reads the stored form of records that are not deleted. */
export function readRecordPages(
  store: RecordStore,
  { resource, fields, condition = sql`TRUE` }: RecordSelection,
): AsyncGenerator<AnyRecord[]> {
  const columns = store.catalog[resource].filter(({ field }) => fields?.includes(field) ?? true);
  return readPages(store, {
    table: getTableName(resource),
    selectList: buildSelectList(columns),
    condition: sql`record.deleted_at IS NULL AND (${condition})`,
    pageSize: fields && FIELD_PAGE_SIZE,
  });
}
