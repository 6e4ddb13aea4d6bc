import { join, sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { buildPhase } from './phases';
import {
  buildIdCondition,
  buildLocalDate,
  buildOwnerCondition,
  buildTimestampCondition,
} from './scope';
import type { ReportScope } from './scope';
import type { SqlTable } from './sql-table';

/** Matches the submitted rows of `inspection` that are in the report's range and filters. */
export function buildInspectionCondition({ store, parameters, settings }: ReportScope): Sql {
  const { bmpId, watershedId, itemKey } = parameters;
  const conditions = [
    buildOwnerCondition('inspection', store),
    sql`inspection.status = 'submitted'`,
    buildTimestampCondition(sql`inspection.date`, parameters, settings.timeZone),
    buildIdCondition(sql`inspection.project_id`, parameters.projectId),
    buildIdCondition(sql`inspection.inspector_id`, parameters.inspectorId),
    buildIdCondition(sql`inspection.template_id`, parameters.templateId),
  ];
  if (bmpId) conditions.push(sql`inspection.bmp_ids @> ARRAY[${bmpId}::uuid]`);
  if (watershedId) {
    conditions.push(sql`EXISTS (
      SELECT FROM bmps WHERE bmps.id = ANY(inspection.bmp_ids)
        AND ${buildIdCondition(sql`bmps.watershed_id`, watershedId)})`);
  }
  if (itemKey) {
    conditions.push(sql`inspection.template_version_id IN (
      SELECT id FROM template_versions WHERE ${buildOwnerCondition('template_versions', store)}
        AND items @> jsonb_build_array(jsonb_build_object('key', ${itemKey}::text)))`);
  }
  return join(conditions, ' AND ');
}

function buildVisitTable(scope: ReportScope): SqlTable {
  const date = buildLocalDate(sql`inspection.date`);
  // Few rows need their BMPs. Looking those up lets PostgreSQL count from an index alone.
  const bmpIds = sql`(SELECT bmp_ids FROM inspections WHERE id = inspection.id)::uuid[]`;
  const phase = buildPhase(date, bmpIds);
  // A join would need `template_version_id` also for counting, and that index lacks it.
  const templateNames = sql`(SELECT jsonb_object_agg(id, name) FROM template_versions
    WHERE organization_id = ${scope.store.organizationId}::uuid)`;
  const { itemKey } = scope.parameters;
  const hasFailedItem = itemKey ? sql`${itemKey}::text = ANY(failed_item_keys)` : sql`FALSE`;
  return {
    // PostgreSQL skips a left join on a unique key when it only counts.
    query: sql`
      SELECT inspection.id AS "inspectionId", ${date} AS date,
             inspection.project_id AS "projectId", project.name AS "projectName",
             project.permit_no AS "permitNo", inspector.display_name AS "inspectorName",
             ${templateNames} ->> inspection.template_version_id::text AS "templateName",
             inspection.template_version AS "templateVersion",
             inspection.visit_type AS "visitType", ${phase} AS phase,
             coalesce(inspection.result, 'no_access') AS result,
             NOT inspection.site_inaccessible AS "isCompleted",
             CASE WHEN NOT inspection.site_inaccessible
               THEN cardinality(inspection.failed_item_keys) END AS "failedItemCount",
             ${hasFailedItem} AS "hasFailedItem"
      FROM inspections inspection
      LEFT JOIN projects project ON project.id = inspection.project_id
      LEFT JOIN users inspector ON inspector.id = inspection.inspector_id
      WHERE ${buildInspectionCondition(scope)}`,
    order: sql`date DESC, "inspectionId"`,
    indexOrder: sql`inspection.date DESC, inspection.id DESC`,
  };
}

function buildInspectedBmpTable(scope: ReportScope): SqlTable {
  const { store, parameters } = scope;
  const lastDate = buildLocalDate(sql`last_time`);
  return {
    // PostgreSQL expects only 200 distinct ids, and without OFFSET 0 would look each one up.
    query: sql`
      SELECT bmp.id AS "bmpId", bmp.name AS "bmpName",
             bmp.project_id AS "projectId", bmp.project_name AS "projectName",
             ${lastDate} AS "lastDate", inspection_count AS "inspectionCount",
             bmp.status <> 'planned'
               AND coalesce(bmp.install_date <= ${lastDate}, TRUE) AS "wasInstalled"
      FROM (
        SELECT bmp_id, max(date) AS last_time, count(*) AS inspection_count
        FROM (
          SELECT date, unnest(bmp_ids) AS bmp_id FROM inspections inspection
          WHERE ${buildInspectionCondition(scope)} AND NOT inspection.site_inaccessible
        ) visit
        GROUP BY bmp_id
      ) inspected
      JOIN (
        SELECT bmps.id, bmps.name, bmps.status, install_date, project_id, project.name AS project_name
        FROM bmps LEFT JOIN projects project ON project.id = project_id
        WHERE bmps.organization_id = ${store.organizationId}::uuid
          AND ${buildIdCondition(sql`bmps.id`, parameters.bmpId)}
          AND ${buildIdCondition(sql`watershed_id`, parameters.watershedId)}
        OFFSET 0
      ) bmp ON bmp.id = bmp_id`,
    order: sql`"lastDate" DESC, "bmpId"`,
  };
}

export function buildInspectionLog(scope: ReportScope): SqlTable {
  return scope.parameters.groupBy === 'bmp'
    ? buildInspectedBmpTable(scope)
    : buildVisitTable(scope);
}
