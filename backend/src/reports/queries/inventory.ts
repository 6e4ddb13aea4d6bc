import { isDeepStrictEqual } from 'node:util';
import type { Timestamp } from '@siltline/domain/dates';
import { countOpenWorkItemsByBmpId } from '@siltline/domain/maintenance';
import { compareBmps } from '@siltline/domain/reports';
import type { BmpInventory, InventoryBmp } from '@siltline/domain/reports';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { RecordStore } from '../../database/record-store';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { readBmpRows } from './bmp-rows';
import { buildOwnerCondition } from './scope';

/** An inventory that includes every write up to `time`, and no later one. */
export interface InventoryVersion {
  time: Timestamp;
  inventory: BmpInventory;
}

function buildChangeCondition({ organizationId }: RecordStore, since: Timestamp): Sql {
  return sql`organization_id = ${organizationId}::uuid AND updated_at > ${since}::timestamptz`;
}

async function hasChangedWorkItem(store: RecordStore, since: Timestamp): Promise<boolean> {
  const query = sql`SELECT FROM work_items WHERE ${buildChangeCondition(store, since)}
    ORDER BY updated_at LIMIT 1`;
  return (await store.client.queryRawRows(query)).length > 0;
}

/** Includes deleted BMPs, and those whose project changed. */
async function readChangedBmpIds(store: RecordStore, since: Timestamp): Promise<Set<string>> {
  const isChanged = buildChangeCondition(store, since);
  const rows = await store.queryRows<{ id: string }>(sql`
    SELECT id FROM bmps WHERE ${isChanged}
    UNION ALL
    SELECT id FROM bmps WHERE organization_id = ${store.organizationId}::uuid
      AND project_id = ANY(ARRAY(SELECT id FROM projects WHERE ${isChanged}))`);
  return new Set(rows.map(({ id }) => id));
}

/** Leaves `openWorkItemCount` at 0. BMPs that are allocated in order are faster to iterate. */
function readBmps(store: RecordStore, condition: Sql): Promise<InventoryBmp[]> {
  const query = sql`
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
           0 AS "openWorkItemCount"
    FROM bmps bmp
    JOIN projects project ON project.id = bmp.project_id
    WHERE ${buildOwnerCondition('bmp', store)} AND ${condition}
    ORDER BY project.name, bmp.name`;
  return readBmpRows(store, sql`SELECT to_json(bmp_row) AS bmp FROM (${query}) bmp_row`);
}

/** `condition` must match the work items of `bmps`. */
async function addOpenWorkItemCounts(
  store: RecordStore,
  bmps: readonly InventoryBmp[],
  condition = sql`TRUE`,
): Promise<InventoryBmp[]> {
  const isOpen = sql`record.status = ANY(${OPEN_WORK_ITEM_STATUSES}::text[])`;
  const counts = countOpenWorkItemsByBmpId(
    await store.listFields('work-items', ['bmpId', 'status'], sql`${isOpen} AND ${condition}`),
  );
  return bmps.map((bmp) => {
    const openWorkItemCount = counts.get(bmp.id) ?? 0;
    return openWorkItemCount === bmp.openWorkItemCount ? bmp : { ...bmp, openWorkItemCount };
  });
}

async function readAllBmps(store: RecordStore): Promise<InventoryBmp[]> {
  return addOpenWorkItemCounts(store, (await readBmps(store, sql`TRUE`)).sort(compareBmps));
}

async function replaceChangedBmps(
  store: RecordStore,
  { time, inventory: { bmps } }: InventoryVersion,
): Promise<readonly InventoryBmp[]> {
  const changedIds = await readChangedBmpIds(store, time);
  if (changedIds.size === 0) return bmps;
  const ids = sql`${[...changedIds]}::uuid[]`;
  const changedBmps = await addOpenWorkItemCounts(
    store,
    await readBmps(store, sql`bmp.id = ANY(${ids})`),
    sql`record.bmp_id = ANY(${ids})`,
  );
  const unchangedBmps = bmps.filter(({ id }) => !changedIds.has(id));
  return unchangedBmps.concat(changedBmps).sort(compareBmps);
}

async function refreshBmps(
  store: RecordStore,
  previous: InventoryVersion,
): Promise<readonly InventoryBmp[]> {
  const bmps = await replaceChangedBmps(store, previous);
  return (await hasChangedWorkItem(store, previous.time))
    ? addOpenWorkItemCounts(store, bmps)
    : bmps;
}

function reuseIfEqual<Value>(value: Value, previousValue: Value = value): Value {
  return isDeepStrictEqual(value, previousValue) ? previousValue : value;
}

/**
 * Returns every BMP, because a series can cross any filter. Whatever is unchanged since `previous`
 * stays the same object, so that its loads are not calculated again.
 */
export async function readBmpInventory(
  store: RecordStore,
  previous?: InventoryVersion,
): Promise<BmpInventory> {
  const [bmps, bmpTypes, loadingRates, watersheds] = await Promise.all([
    previous ? refreshBmps(store, previous) : readAllBmps(store),
    store.listRecords('bmp-types'),
    store.listRecords('loading-rates'),
    store.listRecords('watersheds'),
  ]);
  return {
    bmps,
    bmpTypes: reuseIfEqual(bmpTypes, previous?.inventory.bmpTypes),
    loadingRates: reuseIfEqual(loadingRates, previous?.inventory.loadingRates),
    watersheds: watersheds.sort((first, second) => first.name.localeCompare(second.name)),
  };
}
