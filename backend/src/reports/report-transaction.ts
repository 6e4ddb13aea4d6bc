import type { BmpInventory } from '@siltline/domain/reports';
import { escapeLiteral } from 'pg';
import type { Database } from '../database/database';
import type { RecordStore } from '../database/record-store';
import { raw, sql } from '../database/sql';
import type { BmpInventoryCache } from './inventory-cache';

export interface ReportTransaction {
  store: RecordStore;
  /** Runs `read` on another connection with the same snapshot, or on `store` when none is spare. */
  readInParallel<Result>(read: (store: RecordStore) => Promise<Result>): Promise<Result>;
  /** Returns the same inventory at every call. */
  readInventory(): Promise<BmpInventory>;
  readFiledInventory(snapshotId: string): Promise<BmpInventory | null>;
}

/** With PostgreSQL's default of 4 MB, a large agency's year is grouped and sorted on disk. */
const SET_WORK_MEMORY = sql`set_config('work_mem', '32MB', TRUE)`;

export function runReportTransaction<Result>(
  database: Database,
  inventoryCache: BmpInventoryCache,
  organizationId: string,
  callback: (transaction: ReportTransaction) => Promise<Result>,
): Promise<Result> {
  return database.runReadTransaction(organizationId, async (store) => {
    const [exported] = await store.queryRows<{ id: string }>(
      sql`SELECT pg_export_snapshot() AS id, ${SET_WORK_MEMORY}`,
    );
    const snapshotId = raw(escapeLiteral(String(exported?.id)));
    const importStatement = sql`SET TRANSACTION SNAPSHOT ${snapshotId}; SELECT ${SET_WORK_MEMORY}`;
    let inventory: Promise<BmpInventory> | undefined;
    return callback({
      store,
      readInParallel(read) {
        // Reports that each held one connection and waited for another would deadlock the pool.
        if (!database.hasSpareReadConnections()) return read(store);
        return database.runReadTransaction(organizationId, async (parallelStore) => {
          await parallelStore.client.executeStatement(importStatement);
          return read(parallelStore);
        });
      },
      readInventory: () => (inventory ??= inventoryCache.readInventory(store)),
      readFiledInventory: (snapshotId) => inventoryCache.readFiledInventory(store, snapshotId),
    });
  });
}
