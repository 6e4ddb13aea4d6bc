import type { ProjectStatus } from '@siltline/domain/schemas';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { buildLocalDate, buildOwnerCondition } from './scope';
import type { ReportScope } from './scope';

const PLAN_REVIEW_STATUSES: ProjectStatus[] = ['submitted', 'in_review', 'approved'];
const POST_CONSTRUCTION_STATUSES: ProjectStatus[] = ['post_construction', 'closed'];

/** The instant at which the day of entry `index` of a project's status history starts. */
function buildStatusTime(index: Sql, timeZone: string): Sql {
  return sql`(status_history -> (${index}) ->> 'date')::timestamp AT TIME ZONE ${timeZone}::text`;
}

/** The periods in which a project had one of `statuses`. Its first status covers all earlier time. */
function buildStatusPeriods(statuses: ProjectStatus[], timeZone: string): Sql {
  return sql`(
    SELECT range_agg(tstzrange(start_time,
             CASE WHEN end_time < start_time THEN start_time ELSE end_time END))
    FROM (
      SELECT CASE WHEN index > 0 THEN ${buildStatusTime(sql`index`, timeZone)} END AS start_time,
             ${buildStatusTime(sql`index + 1`, timeZone)} AS end_time
      FROM (SELECT generate_series(0, jsonb_array_length(status_history) - 1) AS index) entry
      WHERE status_history -> index ->> 'status' = ANY(${statuses}::text[])
    ) period)`;
}

export function buildPhaseJoin(
  projectId: Sql,
  { store, settings: { timeZone } }: ReportScope,
): Sql {
  return sql`LEFT JOIN (
      SELECT id, ${buildStatusPeriods(POST_CONSTRUCTION_STATUSES, timeZone)} AS post_construction,
             ${buildStatusPeriods(PLAN_REVIEW_STATUSES, timeZone)} AS plan_review
      FROM projects WHERE ${buildOwnerCondition('projects', store)}
    ) periods ON periods.id = ${projectId}`;
}

/**
 * The phase of work at `time` in the project of `buildPhaseJoin`. A BMP that is installed before
 * construction starts comes from an imported inventory, so work on it is post-construction.
 */
export function buildPhase(time: Sql, bmpIds: Sql, { settings }: ReportScope): Sql {
  return sql`CASE
    WHEN periods.post_construction @> ${time} THEN 'post_construction'
    WHEN periods.plan_review @> ${time} IS NOT TRUE THEN 'construction'
    WHEN EXISTS (
      SELECT FROM bmps WHERE bmps.id = ANY(${bmpIds}) AND bmps.status <> 'planned'
        AND coalesce(bmps.install_date <= ${buildLocalDate(time, settings.timeZone)}, TRUE)
    ) THEN 'post_construction'
    ELSE 'construction' END`;
}
