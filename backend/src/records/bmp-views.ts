import type { CalendarDate } from '@siltline/domain/dates';
import { createLoadFactors } from '@siltline/domain/loads';
import { createBmpView } from '@siltline/domain/maintenance';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { Bmp, BmpType, BmpView, LoadingRate, ResourceName } from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { buildSelectList, getTableName } from '../database/record-tables';
import { sql } from '../database/sql';
import type { Sql } from '../database/sql';
import { PREPARED } from '../database/sql-client';

interface ViewInputs {
  bmpTypes: BmpType[];
  loadingRates: LoadingRate[];
  openCountsByBmpId: Record<string, number> | null;
}

function selectRecordArray({ catalog, organizationId }: RecordStore, resource: ResourceName): Sql {
  return sql`SELECT coalesce(json_agg(fields), '[]') FROM (
    SELECT ${buildSelectList(catalog[resource])} FROM ${getTableName(resource)} record
    WHERE organization_id = ${organizationId}::uuid AND deleted_at IS NULL) fields`;
}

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
  const [{ bmpTypes, loadingRates, openCountsByBmpId }] = (await store.queryRows(
    sql`SELECT (${selectRecordArray(store, 'bmp-types')}) AS "bmpTypes",
          (${selectRecordArray(store, 'loading-rates')}) AS "loadingRates",
          json_object_agg(bmp_id, count) AS "openCountsByBmpId"
        FROM (SELECT bmp_id, count(*) FROM (${selectOpenWorkItems(store.organizationId)}) item
              WHERE bmp_id = ANY(${bmps.map((bmp) => bmp.id)}::uuid[]) GROUP BY bmp_id) counts`,
    PREPARED,
  )) as [ViewInputs];
  const factors = createLoadFactors(bmpTypes, loadingRates);
  return bmps.map((bmp) =>
    createBmpView(bmp, { factors, today, openWorkItemCount: openCountsByBmpId?.[bmp.id] ?? 0 }),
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
