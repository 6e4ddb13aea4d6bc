import type { AnyRecord, ResourceName } from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { buildSelectList, getTableName } from '../database/record-tables';
import { empty, sql } from '../database/sql';
import type { Sql } from '../database/sql';

const DEFAULT_PAGE_SIZE = 2000;

export interface RecordSelection {
  resource: ResourceName;
  /** Defaults to every field. It must include `id`. */
  fields?: string[];
  condition?: Sql;
  pageSize?: number;
}

/** Pages `query` by id. It must alias its table as `record`, and end with a WHERE clause. */
export async function* readPages<Row extends { id: unknown }>(
  store: RecordStore,
  query: Sql,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<Row[]> {
  let keyCondition = empty;
  for (;;) {
    const rows: Row[] = await store.queryRows(
      sql`${query} AND record.organization_id = ${store.organizationId}::uuid ${keyCondition}
          ORDER BY record.id LIMIT ${pageSize}`,
    );
    yield rows;
    if (rows.length < pageSize) return;
    keyCondition = sql`AND record.id > ${rows.at(-1)?.id}`;
  }
}

/** Reads the stored form of records that are not deleted. */
export function readRecordPages(
  store: RecordStore,
  { resource, fields, condition = sql`TRUE`, pageSize }: RecordSelection,
): AsyncGenerator<AnyRecord[]> {
  const columns = store.catalog[resource].filter(({ field }) => fields?.includes(field) ?? true);
  return readPages(
    store,
    sql`SELECT ${buildSelectList(columns)} FROM ${getTableName(resource)} record
        WHERE record.deleted_at IS NULL AND (${condition})`,
    pageSize,
  );
}
