import type { RowSelection } from '@siltline/domain/reports';
import type { RecordStore } from '../../database/record-store';
import { raw, sql } from '../../database/sql';
import type { Sql } from '../../database/sql';

export const ROW_BATCH_SIZE = 2000;

function fetchBatch<Row>({ client }: RecordStore): Promise<Row[]> {
  return client.queryRawRows(raw(`FETCH ${ROW_BATCH_SIZE} FROM report_cursor`));
}

async function* readBatches<Row>(store: RecordStore, firstBatch: Row[]): AsyncGenerator<Row[]> {
  let batch = firstBatch;
  while (batch.length > 0) {
    // PostgreSQL prepares the next batch while the caller encodes this one.
    const nextBatch = batch.length === ROW_BATCH_SIZE ? fetchBatch<Row>(store) : [];
    try {
      yield batch;
    } finally {
      batch = await nextBatch;
    }
  }
  await store.client.executeStatement(sql`CLOSE report_cursor`);
}

/** Runs `query` as far as its first batch. A transaction reads one cursor at a time. */
export async function openCursor<Row>(
  store: RecordStore,
  query: Sql,
): Promise<AsyncIterable<Row[]>> {
  // Without this setting, a cursor is planned for its first tenth of the rows.
  await store.client.executeStatement(sql`SET LOCAL cursor_tuple_fraction = 1`);
  await store.client.executeStatement(sql`DECLARE report_cursor NO SCROLL CURSOR FOR ${query}`);
  return readBatches(store, await fetchBatch<Row>(store));
}

/** A page that fits one batch needs no cursor, and so lets PostgreSQL use parallel workers. */
export async function readPageBatches<Row>(
  store: RecordStore,
  orderedQuery: Sql,
  { limit, offset = 0 }: RowSelection,
): Promise<AsyncIterable<Row[]> | Row[][]> {
  if (limit === 0) return [];
  const query = sql`${orderedQuery} LIMIT ${limit ?? null} OFFSET ${offset}`;
  if (limit === undefined || limit > ROW_BATCH_SIZE) return openCursor(store, query);
  return [await store.client.queryRawRows<Row>(query)];
}
