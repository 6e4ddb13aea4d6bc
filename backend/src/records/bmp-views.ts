import type { CalendarDate } from '@siltline/domain/dates';
import { createLoadFactors } from '@siltline/domain/loads';
import { createBmpView } from '@siltline/domain/maintenance';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { Bmp, BmpView } from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';
import type { Sql } from '../database/sql';
import { PREPARED } from '../database/sql-client';

function selectOpenWorkItems(organizationId: string): Sql {
  return sql`SELECT bmp_id FROM work_items
             WHERE organization_id = ${organizationId}::uuid AND deleted_at IS NULL
               AND bmp_id IS NOT NULL AND status = ANY(${OPEN_WORK_ITEM_STATUSES}::text[])`;
}

export async function createBmpViews(
  store: RecordStore,
  bmps: Bmp[],
  today: CalendarDate,
): Promise<BmpView[]> {
  const [bmpTypes, loadingRates, counts] = await Promise.all([
    store.listRecords('bmp-types'),
    store.listRecords('loading-rates'),
    store.queryRows<{ bmpId: string; count: number }>(
      sql`SELECT bmp_id AS "bmpId", count(*) FROM (${selectOpenWorkItems(store.organizationId)}) item
          WHERE bmp_id = ANY(${bmps.map((bmp) => bmp.id)}::uuid[]) GROUP BY bmp_id`,
      PREPARED,
    ),
  ]);
  const factors = createLoadFactors(bmpTypes, loadingRates);
  const countsByBmpId = new Map(counts.map(({ bmpId, count }) => [bmpId, count]));
  return bmps.map((bmp) =>
    createBmpView(bmp, { factors, today, openWorkItemCount: countsByBmpId.get(bmp.id) ?? 0 }),
  );
}

/**
 * The `status` of `getMaintenanceState` as SQL over `record`, so that a list can filter and sort
 * by it without loading every BMP. A test keeps the two equal.
 */
export function buildBmpStatusSql(organizationId: string, today: CalendarDate): Sql {
  return sql`CASE
    WHEN record.status = 'removed' OR record.removed_date <= ${today}::date THEN 'removed'
    WHEN record.id IN (${selectOpenWorkItems(organizationId)}) THEN 'needs_maintenance'
    WHEN record.status <> 'planned'
      AND ${today}::date - coalesce(record.last_inspected_date, record.install_date) > coalesce(
        record.maintenance_interval_days,
        ((SELECT jsonb_object_agg(id, default_maintenance_interval_days) FROM bmp_types
          WHERE organization_id = ${organizationId}::uuid) ->> record.bmp_type_id::text)::integer
      ) THEN 'needs_maintenance'
    ELSE record.status END`;
}
