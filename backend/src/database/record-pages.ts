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

/** Yields the result of `runQuery` for the query of each page. */
function mapPageQueries<Page>(
  store: RecordStore,
  { table, selectList, condition = sql`TRUE`, pageSize = DEFAULT_BATCH_SIZE }: RowSelection,
  runQuery: (pageQuery: Sql) => Promise<Page>,
): AsyncGenerator<Page> {
  const idQuery = sql`SELECT record.id FROM ${table} record
    WHERE record.organization_id = ${store.organizationId}::uuid AND (${condition})
    ORDER BY record.id`;
  return readBatches(store.client, idQuery, pageSize, (idArray) =>
    runQuery(
      sql`SELECT ${selectList} FROM ${table} record
          WHERE record.id = ANY(${idArray}) ORDER BY record.id`,
    ),
  );
}

/** Reads the organization's rows in the order of their ids. `condition` is evaluated once. */
export function readPages<Row extends object>(
  store: RecordStore,
  selection: RowSelection,
): AsyncGenerator<Row[]> {
  return mapPageQueries(store, selection, (pageQuery) => store.queryRows<Row>(pageQuery));
}

/** The same pages as text, with one line of JSON for each row. This process never parses them. */
export function readJsonLines(store: RecordStore, selection: RowSelection): AsyncGenerator<string> {
  return mapPageQueries(store, selection, async (pageQuery) => {
    const rows = await store.client.queryRawRows<{ json: string }>(
      sql`SELECT row_to_json(page_row)::text AS json FROM (${pageQuery}) page_row`,
    );
    return rows.map(({ json }) => `${json}\n`).join('');
  });
}

/** Selects the stored form of records that are not deleted. */
export function buildRowSelection(
  store: RecordStore,
  { resource, fields, condition = sql`TRUE` }: RecordSelection,
): RowSelection {
  const columns = store.catalog[resource].filter(({ field }) => fields?.includes(field) ?? true);
  return {
    table: getTableName(resource),
    selectList: buildSelectList(columns),
    condition: sql`record.deleted_at IS NULL AND (${condition})`,
    pageSize: fields && FIELD_PAGE_SIZE,
  };
}

export function readRecordPages(
  store: RecordStore,
  selection: RecordSelection,
): AsyncGenerator<AnyRecord[]> {
  return readPages(store, buildRowSelection(store, selection));
}
