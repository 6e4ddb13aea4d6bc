import type { CalendarDate } from '@siltline/domain/dates';
import { createMapFeatures, deriveBmpStatuses } from '@siltline/domain/map';
import type { MapFeature } from '@siltline/domain/map';
import type { RecordStore } from '../database/record-store';
import { getTableName } from '../database/record-tables';
import { join, sql } from '../database/sql';

const SOURCE_RESOURCES = ['projects', 'bmps', 'complaints', 'bmp-types', 'work-items'] as const;

const BMP_FIELDS = [
  'id',
  'name',
  'location',
  'status',
  'bmpTypeId',
  'installDate',
  'removedDate',
  'maintenanceIntervalDays',
  'lastInspectedDate',
] as const;

/** The time of the last write, including a deletion, that can change a map feature. */
export async function readMapVersion(store: RecordStore): Promise<string | null> {
  const lastUpdates = SOURCE_RESOURCES.map(
    (resource) =>
      sql`(SELECT max(updated_at) FROM ${getTableName(resource)}
           WHERE organization_id = ${store.organizationId}::uuid)`,
  );
  const [row] = await store.queryRows<{ version: string | null }>(
    sql`SELECT GREATEST(${join(lastUpdates)}) AS version`,
  );
  return row?.version ?? null;
}

export async function readMapFeatures(
  store: RecordStore,
  today: CalendarDate,
): Promise<MapFeature[]> {
  const hasLocation = sql`record.location IS NOT NULL`;
  const [projects, bmps, complaints, bmpTypes, workItems] = await Promise.all([
    store.listFields('projects', ['id', 'name', 'status', 'boundary', 'location']),
    store.listFields('bmps', BMP_FIELDS, hasLocation),
    store.listFields('complaints', ['id', 'description', 'status', 'location'], hasLocation),
    store.listRecords('bmp-types'),
    store.listFields('work-items', ['bmpId', 'status'], sql`record.bmp_id IS NOT NULL`),
  ]);
  return createMapFeatures({
    projects,
    complaints,
    bmps: deriveBmpStatuses({ bmps, bmpTypes, workItems, today }),
  });
}
