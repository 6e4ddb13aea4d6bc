import type { NamedCreditInputs } from '@siltline/domain/bmps';
import { findSiteEntries } from '@siltline/domain/due';
import type { DueEntry } from '@siltline/domain/due';
import { createLoadFactors } from '@siltline/domain/loads';
import type { LoadFactors } from '@siltline/domain/loads';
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

export async function readSiteEntries(
  store: RecordStore,
  { settings, today }: Actor,
): Promise<DueEntry[]> {
  const isActive = sql`record.status = 'active_construction'`;
  const projects = await store.listFields('projects', PROJECT_SCHEDULE_FIELDS, isActive);
  return findSiteEntries(projects, settings, today);
}
