import { mapAhead } from './batches';
import { sql } from './sql';
import type { Sql } from './sql';
import type { SqlClient } from './sql-client';

/** Larger batches outlive V8's young generation, which makes them costly to collect. */
export const DEFAULT_BATCH_SIZE = 200;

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
  yield* mapAhead(await listIdBatches(client, idQuery, batchSize), readBatch);
}
