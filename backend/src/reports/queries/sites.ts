import type { InspectedSite, Site, WorkloadInputs } from '@siltline/domain/reports';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { buildIdCondition, buildLocalDate, buildOwnerCondition, buildTimeRange } from './scope';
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
  const { parameters, settings } = scope;
  const { startTime, endTime } = buildTimeRange(parameters, settings.timeZone);
  const completedInspections = sql`inspections WHERE project_id = site.id
    AND deleted_at IS NULL AND status = 'submitted' AND NOT site_inaccessible`;
  const sites = sql`(${buildSiteQuery(scope, parameters.startDate)}) site`;
  const daysQuery = sql`
    SELECT site.id, ARRAY(
      SELECT ${buildLocalDate(sql`date`)} - DATE '1970-01-01' FROM ${completedInspections}
        AND date < ${endTime}
        AND date >= coalesce(
          (SELECT max(date) FROM ${completedInspections} AND date < ${startTime}), ${startTime})
      ORDER BY inspections.date
    ) AS days
    FROM ${sites}`;
  const [siteRows, dayRows] = await Promise.all([
    scope.readInParallel((store) =>
      store.queryRows<Site>(sql`SELECT * FROM ${sites} ORDER BY name, id`),
    ),
    scope.readInParallel((store) => store.queryRows<{ id: string; days: number[] }>(daysQuery)),
  ]);
  const daysBySiteId = new Map(dayRows.map(({ id, days }) => [id, days]));
  return siteRows.map((site) =>
    Object.assign(site, { inspectionDays: daysBySiteId.get(site.id) ?? [] }),
  );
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
