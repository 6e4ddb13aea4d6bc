import type { Timestamp } from '@siltline/domain/dates';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { raw, sql } from '../database/sql';
import type { Sql } from '../database/sql';

export interface Pass {
  organizationId: string;
  userId: string;
  since: Timestamp | null;
  until: Timestamp;
}

/** A set of records that a pass sends. `condition` refers to the resource's table as `record`. */
export interface Feed {
  name: string;
  resource: ResourceName;
  condition: Sql;
  /** Whether each record is sent together with all of its photo records. */
  includesPhotos?: boolean;
}

function buildChangedCondition({ since, until }: Pass, alias = 'record'): Sql {
  const row = raw(alias);
  const start = since
    ? sql`${row}.updated_at > ${since}::timestamptz`
    : sql`${row}.deleted_at IS NULL`;
  return sql`${start} AND ${row}.updated_at <= ${until}::timestamptz`;
}

/** Whether the inspection is its project's latest completed one for its template or for a BMP. */
function buildLatestCondition(alias: string): Sql {
  const inspection = raw(alias);
  const laterInspections = sql`
    SELECT FROM inspections later
    WHERE later.organization_id = ${inspection}.organization_id
      AND later.project_id = ${inspection}.project_id AND later.date > ${inspection}.date
      AND later.status = 'submitted' AND NOT later.site_inaccessible`;
  const laterWithTemplate = sql`${laterInspections} AND later.template_id = ${inspection}.template_id`;
  // The first subquery follows from the others, but rules out most history with one index lookup.
  return sql`(${inspection}.status = 'submitted' AND NOT ${inspection}.site_inaccessible
    AND NOT EXISTS (${laterWithTemplate} AND later.bmp_ids @> ${inspection}.bmp_ids) AND (
    NOT EXISTS (${laterWithTemplate})
    OR EXISTS (SELECT FROM unnest(${inspection}.bmp_ids) bmp_id
               WHERE NOT EXISTS (${laterInspections} AND bmp_id = ANY(later.bmp_ids)))))`;
}

function listInspectionFeeds(pass: Pass): Feed[] {
  const feed = { name: 'inspections', resource: 'inspections', includesPhotos: true } as const;
  const isChanged = buildChangedCondition(pass);
  const isOwn = sql`record.inspector_id = ${pass.userId}::uuid`;
  const isLatest = buildLatestCondition('record');
  if (!pass.since) {
    const isCached = sql`(${isOwn} AND record.status = 'draft') OR ${isLatest}`;
    return [{ ...feed, condition: sql`${isChanged} AND (${isCached})` }];
  }

  const mayBeCached = sql`${isOwn} OR record.deleted_at IS NOT NULL
    OR record.previous_submissions <> '[]' OR ${isLatest}`;
  // Reopening an inspection can make an older, unchanged one the latest again.
  const isLatestAgain = sql`record.project_id = ANY(ARRAY(
      SELECT project_id FROM inspections reopened
      WHERE organization_id = ${pass.organizationId}::uuid
        AND ${buildChangedCondition(pass, 'reopened')} AND previous_submissions <> '[]'
    )) AND record.updated_at <= ${pass.since}::timestamptz AND ${isLatest}`;
  return [
    { ...feed, condition: sql`${isChanged} AND (${mayBeCached})` },
    { ...feed, name: 'earlier-inspections', condition: isLatestAgain },
  ];
}

/** The photo records that do not come with an inspection, and do not belong to history. */
function listPhotoFeeds(pass: Pass): Feed[] {
  const isNeeded = pass.since
    ? sql`record.deleted_at IS NOT NULL OR coalesce((
        SELECT parent.updated_at <= ${pass.since}::timestamptz
          AND (parent.inspector_id = ${pass.userId}::uuid OR ${buildLatestCondition('parent')})
        FROM inspections parent WHERE parent.id = record.parent_id
      ), TRUE)`
    : sql`record.parent_type <> 'inspection'`;
  const condition = sql`${buildChangedCondition(pass)} AND (${isNeeded})`;
  return [{ name: 'photo-records', resource: 'photo-records', condition }];
}

/** The resources that grow without bound, so that a phone caches only part of them or none. */
const HISTORY_FEEDS: Partial<Record<ResourceName, (pass: Pass) => Feed[]>> = {
  inspections: listInspectionFeeds,
  'photo-records': listPhotoFeeds,
  'activity-entries': () => [],
};

export function listFeeds(pass: Pass): Feed[] {
  const condition = buildChangedCondition(pass);
  return RESOURCE_NAMES.flatMap(
    (resource) => HISTORY_FEEDS[resource]?.(pass) ?? { name: resource, resource, condition },
  );
}
