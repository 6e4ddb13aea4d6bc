import { selectConnectedBmps } from '@siltline/domain/bmps';
import type { NamedCreditInputs } from '@siltline/domain/bmps';
import { findBmpSchedule } from '@siltline/domain/due';
import type { DueInputs } from '@siltline/domain/due';
import { createLoadFactors } from '@siltline/domain/loads';
import type { LoadFactors } from '@siltline/domain/loads';
import { getInventoryFactors } from '@siltline/domain/reports';
import type { BmpInventory, InventoryBmp } from '@siltline/domain/reports';
import type { Actor } from '../auth/actor';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';

const CREDIT_FIELDS = [
  'id',
  'name',
  'bmpTypeId',
  'status',
  'installDate',
  'removedDate',
  'drainageAcres',
  'landUse',
  'additionalLandUses',
  'downstreamBmpId',
] as const;

const PROJECT_SCHEDULE_FIELDS = [
  'id',
  'name',
  'status',
  'statusHistory',
  'assignedInspectorId',
  'inspectionIntervalDays',
  'lastInspectedDate',
] as const;

export async function readLoadFactors(store: RecordStore): Promise<LoadFactors> {
  return createLoadFactors(
    await store.listRecords('bmp-types'),
    await store.listRecords('loading-rates'),
  );
}

/** Reads the BMP, those downstream, and all that drain into any of these. */
export function readSeries(store: RecordStore, bmpId: string): Promise<NamedCreditInputs[]> {
  const isVisible = sql`record.organization_id = ${store.organizationId}::uuid AND record.deleted_at IS NULL`;
  const condition = sql`record.id = ANY(ARRAY(
    WITH RECURSIVE downstream (id, next_id) AS (
      SELECT id, downstream_bmp_id FROM bmps record WHERE ${isVisible} AND id = ${bmpId}::uuid
      UNION
      SELECT record.id, record.downstream_bmp_id
      FROM downstream JOIN bmps record ON record.id = downstream.next_id WHERE ${isVisible}
    ), series (id) AS (
      SELECT id FROM downstream
      UNION
      SELECT record.id
      FROM series JOIN bmps record ON record.downstream_bmp_id = series.id WHERE ${isVisible}
    )
    SELECT id FROM series
  ))`;
  return store.listFields('bmps', CREDIT_FIELDS, condition);
}

async function addLocations(store: RecordStore, bmps: InventoryBmp[]): Promise<DueInputs['bmps']> {
  const condition = sql`record.id = ANY(${bmps.map((bmp) => bmp.id)}::uuid[])`;
  const rows = await store.listFields('bmps', ['id', 'location'], condition);
  const locationsById = new Map(rows.map(({ id, location }) => [id, location]));
  return bmps.map((bmp) => ({ location: locationsById.get(bmp.id), ...bmp }));
}

/** Keeps only the BMPs that are due, with their series and projects, and the active sites. */
export async function readDueInputs(
  store: RecordStore,
  inventory: BmpInventory,
  { settings, today }: Actor,
  includesGeometry: boolean,
): Promise<DueInputs> {
  const factors = getInventoryFactors(inventory);
  const dueBmps = inventory.bmps.filter((bmp) => {
    const context = { factors, today, openWorkItemCount: bmp.openWorkItemCount };
    return findBmpSchedule(bmp, context, settings.dueSoonDays);
  });
  const bmps = selectConnectedBmps(
    inventory.bmps,
    dueBmps.map((bmp) => bmp.id),
  );
  const projectIds = [...new Set(dueBmps.map((bmp) => bmp.projectId))];
  const projects = await store.listFields(
    'projects',
    [...PROJECT_SCHEDULE_FIELDS, ...(includesGeometry ? (['boundary', 'location'] as const) : [])],
    sql`record.status = 'active_construction' OR record.id = ANY(${projectIds}::uuid[])`,
  );
  return {
    bmps: includesGeometry ? await addLocations(store, bmps) : bmps,
    projects,
    openWorkItemCounts: new Map(dueBmps.map((bmp) => [bmp.id, bmp.openWorkItemCount])),
    factors,
    settings,
    today,
  };
}
