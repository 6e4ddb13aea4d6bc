import { getRecentMonths } from '@siltline/domain/reports';
import type { DashboardInputs } from '@siltline/domain/reports';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { Actor } from '../../auth/actor';
import type { RecordStore } from '../../database/record-store';
import { sql } from '../../database/sql';
import type { BmpInventoryCache } from '../inventory-cache';
import { buildLocalDate, buildOwnerCondition, buildTimestampCondition } from './scope';

export async function readDashboardInputs(
  store: RecordStore,
  { settings: { timeZone }, today }: Actor,
  inventoryCache: BmpInventoryCache,
): Promise<DashboardInputs> {
  const openComplaints = await store.listFields(
    'complaints',
    ['id'],
    sql`record.resolved_date IS NULL AND record.received_date <= ${today}::date`,
  );
  return {
    inventory: await inventoryCache.readInventory(store),
    sites: await store.listFields(
      'projects',
      ['status', 'statusHistory', 'inspectionIntervalDays', 'lastInspectedDate'],
      sql`record.status = 'active_construction'`,
    ),
    openWorkItems: await store.listFields(
      'work-items',
      ['dueDate'],
      sql`record.status = ANY(${OPEN_WORK_ITEM_STATUSES}::text[])`,
    ),
    openComplaintCount: openComplaints.length,
    inspectionCounts: await store.queryRows(sql`
      SELECT left(${buildLocalDate(sql`date`, timeZone)}::text, 7) AS month, result, count(*)
      FROM inspections
      WHERE ${buildOwnerCondition('inspections', store)} AND status = 'submitted'
        AND ${buildTimestampCondition(sql`date`, getRecentMonths(today), timeZone)}
      GROUP BY 1, 2`),
  };
}
