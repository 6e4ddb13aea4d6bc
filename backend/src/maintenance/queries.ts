import type { NamedCreditInputs } from '@siltline/domain/bmps';
import { addCalendarDays } from '@siltline/domain/dates';
import type { DueInputs } from '@siltline/domain/due';
import { createLoadFactors } from '@siltline/domain/loads';
import type { LoadFactors } from '@siltline/domain/loads';
import { countOpenWorkItemsByBmpId } from '@siltline/domain/maintenance';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { Actor } from '../auth/actor';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';
import type { Sql } from '../database/sql';
import { buildBmpStatusSql } from '../records/bmp-views';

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

/** Matches the BMPs that match `condition`, those downstream, and all that drain into any of these. */
function buildSeriesCondition({ organizationId }: RecordStore, condition: Sql): Sql {
  const isVisible = sql`record.organization_id = ${organizationId}::uuid AND record.deleted_at IS NULL`;
  return sql`record.id = ANY(ARRAY(
    WITH RECURSIVE downstream (id, next_id) AS (
      SELECT id, downstream_bmp_id FROM bmps record WHERE ${isVisible} AND (${condition})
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
}

export function readSeries(store: RecordStore, bmpId: string): Promise<NamedCreditInputs[]> {
  const condition = buildSeriesCondition(store, sql`record.id = ${bmpId}::uuid`);
  return store.listFields('bmps', [...BMP_INPUT_FIELDS, 'name'], condition);
}

/** Reads only the BMPs that can be on the due list, with their series. `buildDueList` decides. */
export async function readDueInputs(
  store: RecordStore,
  { settings, today }: Actor,
  includesGeometry: boolean,
): Promise<DueInputs> {
  // What is due soon is overdue by this date, unless it is removed before.
  const horizonDate = addCalendarDays(today, settings.dueSoonDays + 1);
  const isCandidate = sql`${buildBmpStatusSql(store.organizationId, horizonDate)} = 'needs_maintenance'
    OR record.removed_date > ${today}::date`;
  const bmps = await store.listFields(
    'bmps',
    [
      ...BMP_INPUT_FIELDS,
      'name',
      'projectId',
      ...(includesGeometry ? (['location'] as const) : []),
    ],
    buildSeriesCondition(store, isCandidate),
  );
  const projectIds = [...new Set(bmps.map((bmp) => bmp.projectId))];
  const projects = await store.listFields(
    'projects',
    [...PROJECT_SCHEDULE_FIELDS, ...(includesGeometry ? (['boundary', 'location'] as const) : [])],
    sql`record.status = 'active_construction' OR record.id = ANY(${projectIds}::uuid[])`,
  );
  const openWorkItems = await store.listFields(
    'work-items',
    ['bmpId', 'status'],
    sql`record.bmp_id IS NOT NULL AND record.status = ANY(${OPEN_WORK_ITEM_STATUSES}::text[])`,
  );
  const openWorkItemCounts = countOpenWorkItemsByBmpId(openWorkItems);
  return {
    bmps,
    projects,
    openWorkItemCounts,
    factors: await readLoadFactors(store),
    settings,
    today,
  };
}
