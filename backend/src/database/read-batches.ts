import { sql } from './sql';
import type { Sql } from './sql';
import type { SqlClient } from './sql-client';

/** PostgreSQL prepares this many batches while the caller works on the current one. */
const READ_AHEAD_COUNT = 2;

/** Each batch stays a PostgreSQL array literal, which takes less memory than its parsed ids. */
async function listIdBatches(client: SqlClient, idQuery: Sql, size: number): Promise<string[]> {
  const rows = await client.queryRawRows<{ ids: string }>(
    sql`WITH selection AS MATERIALIZED (SELECT ARRAY(${idQuery}) AS ids)
        SELECT ids[start_index : start_index + ${size}::integer - 1]::text AS ids
        FROM selection, generate_series(1, cardinality(ids), ${size}::integer) start_index
        ORDER BY start_index`,
  );
  return rows.map(({ ids }) => ids);
}

/**
 * Runs `idQuery` once, and yields the result of `readBatch` for every `batchSize` of its ids, in
 * order. `idArray` is the value of an array parameter. On a pool, no connection waits for the caller.
 */
export async function* readBatches<Batch>(
  client: SqlClient,
  idQuery: Sql,
  batchSize: number,
  readBatch: (idArray: string) => Promise<Batch>,
): AsyncGenerator<Batch> {
  const pendingBatches: Promise<Batch>[] = [];
  for (const idArray of await listIdBatches(client, idQuery, batchSize)) {
    const batch = readBatch(idArray);
    // The error is thrown when the batch is yielded. Until then it must not count as unhandled.
    batch.catch(() => undefined);
    pendingBatches.push(batch);
    if (pendingBatches.length > READ_AHEAD_COUNT) yield* pendingBatches.splice(0, 1);
  }
  yield* pendingBatches;
}
