import type { BmpInventory } from '@siltline/domain/reports';
import { createRuleError } from '@siltline/domain/errors';
import { escapeLiteral } from 'pg';
import type { DatabaseError } from 'pg';
import type { OrganizationContext } from '../auth/actor';
import type { Database } from '../database/database';
import type { RecordStore } from '../database/record-store';
import { raw, sql } from '../database/sql';
import type { Sql } from '../database/sql';
import type { BmpInventoryCache } from './inventory-cache';

export interface ReportTransaction {
  store: RecordStore;
  /** Runs `read` on another connection with the same snapshot, or on `store` when none is spare. */
  readInParallel<Result>(read: (store: RecordStore) => Promise<Result>): Promise<Result>;
  /** Returns the same inventory at every call. */
  readInventory(): Promise<BmpInventory>;
  readFiledInventory(snapshotId: string): Promise<BmpInventory | null>;
}

/**
 * With PostgreSQL's default `work_mem` of 4 MB, a large agency's year is grouped and sorted on disk.
 * A cast in the transaction's time zone is many times faster than `AT TIME ZONE`.
 */
function buildSettings(timeZone: string): Sql {
  return sql`set_config('work_mem', '32MB', TRUE),
    set_config('timezone', ${raw(escapeLiteral(timeZone))}, TRUE)`;
}

const INVALID_PARAMETER_VALUE = '22023';

function createTimeZoneError(timeZone: string): Error {
  return createRuleError(
    'unknown_time_zone',
    `The database server does not know the time zone ${timeZone}. An administrator can choose another in Settings.`,
  );
}

export function runReportTransaction<Result>(
  database: Database,
  inventoryCache: BmpInventoryCache,
  { organizationId, settings }: OrganizationContext,
  callback: (transaction: ReportTransaction) => Promise<Result>,
): Promise<Result> {
  const transactionSettings = buildSettings(settings.timeZone);
  return database.runReadTransaction(organizationId, async (store) => {
    const [exported] = await store
      .queryRows<{ id: string }>(sql`SELECT pg_export_snapshot() AS id, ${transactionSettings}`)
      .catch((error: DatabaseError) => {
        throw error.code === INVALID_PARAMETER_VALUE
          ? createTimeZoneError(settings.timeZone)
          : error;
      });
    const snapshotId = raw(escapeLiteral(String(exported?.id)));
    const importStatement = sql`SET TRANSACTION SNAPSHOT ${snapshotId}; SELECT ${transactionSettings}`;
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
