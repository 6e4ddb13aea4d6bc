import type { NamedCreditInputs } from '@siltline/domain/bmps';
import type { DueInputs } from '@siltline/domain/due';
import { createLoadFactors } from '@siltline/domain/loads';
import type { LoadFactors } from '@siltline/domain/loads';
import { countOpenWorkItemsByBmpId } from '@siltline/domain/maintenance';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';

/** The fields that credits and maintenance flags are calculated from. */
export const BMP_INPUT_FIELDS = [
  'id',
  'bmpTypeId',
  'status',
  'installDate',
  'removedDate',
  'drainageAcres',
  'landUse',
  'additionalLandUses',
  'downstreamBmpId',
  'maintenanceIntervalDays',
  'lastInspectedDate',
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

export async function readDueRecords(
  store: RecordStore,
  includesGeometry: boolean,
): Promise<Omit<DueInputs, 'settings' | 'today'>> {
  const bmpGeometryFields = includesGeometry ? (['location'] as const) : [];
  const projectGeometryFields = includesGeometry ? (['boundary', 'location'] as const) : [];
  const openWorkItems = await store.listFields(
    'work-items',
    ['bmpId', 'status'],
    sql`record.bmp_id IS NOT NULL AND record.status = ANY(${OPEN_WORK_ITEM_STATUSES}::text[])`,
  );
  return {
    bmps: await store.listFields('bmps', [
      ...BMP_INPUT_FIELDS,
      'name',
      'projectId',
      ...bmpGeometryFields,
    ]),
    projects: await store.listFields('projects', [
      ...PROJECT_SCHEDULE_FIELDS,
      ...projectGeometryFields,
    ]),
    openWorkItemCounts: countOpenWorkItemsByBmpId(openWorkItems),
    factors: await readLoadFactors(store),
  };
}

/** The BMP `bmpId`, those downstream of it, and all that drain into any of these. */
export function readSeries(store: RecordStore, bmpId: string): Promise<NamedCreditInputs[]> {
  const isVisible = sql`bmp.organization_id = ${store.organizationId}::uuid AND bmp.deleted_at IS NULL`;
  return store.listFields(
    'bmps',
    [...BMP_INPUT_FIELDS, 'name'],
    sql`record.id = ANY(ARRAY(
      WITH RECURSIVE downstream (id) AS (
        SELECT ${bmpId}::uuid
        UNION
        SELECT bmp.downstream_bmp_id FROM downstream JOIN bmps bmp USING (id) WHERE ${isVisible}
      ), series (id) AS (
        SELECT id FROM downstream
        UNION
        SELECT bmp.id FROM series JOIN bmps bmp ON bmp.downstream_bmp_id = series.id WHERE ${isVisible}
      )
      SELECT id FROM series
    ))`,
  );
}
