import { getTimestamp } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import type { InspectedSite, Site, WorkloadInputs } from '@siltline/domain/reports';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import {
  buildIdCondition,
  buildLocalDate,
  buildOwnerCondition,
  buildTimestampCondition,
} from './scope';
import type { ReportScope } from './scope';

/** The projects that are under construction, or may have been at some time since `sinceDate`. */
function buildSiteQuery({ store, parameters }: ReportScope, sinceDate: string): Sql {
  return sql`
    SELECT project.id, project.name, project.status, project.permit_no AS "permitNo",
           project.status_history AS "statusHistory", project.disturbed_acres AS "disturbedAcres",
           project.inspection_interval_days AS "inspectionIntervalDays",
           project.last_inspected_date AS "lastInspectedDate",
           inspector.id AS "inspectorId", inspector.display_name AS "inspectorName"
    FROM projects project
    LEFT JOIN users inspector ON inspector.id = project.assigned_inspector_id
    WHERE ${buildOwnerCondition('project', store)}
      AND project.status_history @> '[{"status": "active_construction"}]'
      AND (project.status = 'active_construction'
        OR project.status_history -> -1 ->> 'date' >= ${sinceDate})
      AND ${buildIdCondition(sql`project.id`, parameters.projectId)}
      AND ${buildIdCondition(sql`project.assigned_inspector_id`, parameters.inspectorId)}`;
}

export async function readInspectedSites(scope: ReportScope): Promise<InspectedSite[]> {
  const { parameters } = scope;
  const { timeZone } = scope.settings;
  const startTime = getTimestamp(parameters.startDate, '00:00', timeZone);
  const localDate = buildLocalDate(sql`date`, timeZone);
  const isCompleted = sql`${buildOwnerCondition('inspections', scope.store)}
    AND status = 'submitted' AND NOT site_inaccessible`;
  const siteQuery = sql`
    SELECT site.*, ARRAY(
      SELECT ${localDate} FROM inspections
      WHERE ${isCompleted} AND project_id = site.id AND date < ${startTime}::timestamptz
      ORDER BY inspections.date DESC LIMIT 1
    ) AS "inspectionDates"
    FROM (${buildSiteQuery(scope, parameters.startDate)}) site
    ORDER BY site.name, site.id`;
  const rangeQuery = sql`
    SELECT project_id AS id, array_agg(${localDate}) AS dates FROM inspections
    WHERE ${isCompleted} AND ${buildTimestampCondition(sql`date`, parameters, timeZone)}
      AND ${buildIdCondition(sql`project_id`, parameters.projectId)}
    GROUP BY project_id`;
  const [sites, rangeRows] = await Promise.all([
    scope.readInParallel((store) => store.queryRows<InspectedSite>(siteQuery)),
    scope.readInParallel((store) =>
      store.queryRows<{ id: string; dates: CalendarDate[] }>(rangeQuery),
    ),
  ]);
  const datesBySiteId = new Map(rangeRows.map(({ id, dates }) => [id, dates]));
  return sites.map((site) => ({
    ...site,
    inspectionDates: site.inspectionDates.concat(datesBySiteId.get(site.id) ?? []).sort(),
  }));
}

export async function readWorkloadInputs(scope: ReportScope): Promise<WorkloadInputs> {
  const { store, today } = scope;
  const users = await store.listFields('users', ['id', 'displayName']);
  return {
    inventory: await scope.readInventory(),
    sites: await store.queryRows<Site>(sql`${buildSiteQuery(scope, today)} ORDER BY name, id`),
    userNamesById: new Map(users.map(({ id, displayName }) => [id, displayName])),
  };
}
