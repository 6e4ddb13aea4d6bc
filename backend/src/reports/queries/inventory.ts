import type { BmpInventory, InventoryBmp } from '@siltline/domain/reports';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { RecordStore } from '../../database/record-store';
import { sql } from '../../database/sql';
import { buildOwnerCondition } from './scope';

/** Reads every BMP, because a series can cross any filter. */
export async function readBmpInventory(store: RecordStore): Promise<BmpInventory> {
  const bmps = await store.client.queryRawRows<InventoryBmp>(sql`
    SELECT bmp.id, bmp.name, bmp.status, bmp.ownership,
           bmp.project_id AS "projectId", project.name AS "projectName",
           project.assigned_inspector_id AS "inspectorId",
           bmp.bmp_type_id AS "bmpTypeId", bmp.watershed_id AS "watershedId",
           bmp.install_date AS "installDate",
           bmp.removed_date AS "removedDate",
           bmp.drainage_acres AS "drainageAcres", bmp.land_use AS "landUse",
           bmp.additional_land_uses AS "additionalLandUses",
           bmp.downstream_bmp_id AS "downstreamBmpId",
           bmp.maintenance_interval_days AS "maintenanceIntervalDays",
           bmp.last_inspected_date AS "lastInspectedDate",
           bmp.location IS NOT NULL AS "hasLocation",
           coalesce(open_work.item_count, 0) AS "openWorkItemCount"
    FROM bmps bmp
    JOIN projects project ON project.id = bmp.project_id
    LEFT JOIN (
      SELECT bmp_id, count(*)::int AS item_count FROM work_items work_item
      WHERE ${buildOwnerCondition('work_item', store)}
        AND status = ANY(${OPEN_WORK_ITEM_STATUSES}::text[])
      GROUP BY bmp_id
    ) open_work ON open_work.bmp_id = bmp.id
    WHERE ${buildOwnerCondition('bmp', store)}
    ORDER BY project.name, bmp.name, bmp.id`);
  const watersheds = await store.listRecords('watersheds');
  return {
    bmps,
    bmpTypes: await store.listRecords('bmp-types'),
    loadingRates: await store.listRecords('loading-rates'),
    watersheds: watersheds.sort((first, second) => first.name.localeCompare(second.name)),
  };
}
