import { sumColumns } from '@siltline/domain/reports';
import type { ReportData, ReportRow } from '@siltline/domain/reports';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { buildInspectionCondition } from './inspections';
import { buildOwnerCondition, buildLocalDate } from './scope';
import type { ReportScope } from './scope';

const COUNTING_NOTE =
  'An item counts once in an inspection, however many BMPs failed it. A repeat site is a project, not one BMP.';

/** An item keeps its key across template versions, and is named by its newest wording. */
function buildSharedTables(scope: ReportScope): Sql {
  const { itemKey } = scope.parameters;
  // Parallel workers cannot read a materialized `completed`. With stale statistics, a plan would
  // repeat an inlined `usage` for each version.
  return sql`
    WITH completed AS NOT MATERIALIZED (
      SELECT template_id, template_version_id, project_id, date, failed_item_keys
      FROM inspections inspection
      WHERE ${buildInspectionCondition(scope)} AND NOT inspection.site_inaccessible
    ), usage AS MATERIALIZED (
      SELECT template_version_id, count(*) AS inspection_count FROM completed GROUP BY 1
    ), item AS (
      SELECT version.template_id, template.name AS template_name, entry ->> 'key' AS item_key,
             (array_agg(entry ->> 'text' ORDER BY version.version DESC))[1] AS item_text,
             sum(usage.inspection_count) AS inspection_count
      FROM template_versions version
      JOIN templates template ON template.id = version.template_id
      LEFT JOIN usage ON usage.template_version_id = version.id
      CROSS JOIN jsonb_array_elements(version.items) AS entry
      WHERE ${buildOwnerCondition('version', scope.store)}
      GROUP BY 1, 2, 3
    ), site_failure AS (
      SELECT template_id, item_key, project_id, count(*) AS failure_count, max(date) AS last_time
      FROM (SELECT *, unnest(failed_item_keys) AS item_key FROM completed) failure
      WHERE ${itemKey ? sql`item_key = ${itemKey}` : sql`TRUE`}
      GROUP BY 1, 2, 3
    )`;
}

function buildFailedItemQuery(scope: ReportScope): Sql {
  return sql`${buildSharedTables(scope)}
      SELECT template_id AS "templateId", template_name AS "templateName",
             item_key AS "itemKey", item_text AS "itemText",
             failure_count AS "failureCount", inspection_count AS "inspectionCount",
             round(100 * failure_count / inspection_count) AS "failurePercent",
             repeat_site_count AS "repeatSiteCount"
      FROM (
        SELECT template_id, item_key, sum(failure_count) AS failure_count,
               count(*) FILTER (WHERE failure_count > 1) AS repeat_site_count
        FROM site_failure GROUP BY 1, 2
      ) item_failure
      JOIN item USING (template_id, item_key)
      ORDER BY "failureCount" DESC, "templateId", "itemKey"`;
}

function buildRepeatSiteQuery(scope: ReportScope): Sql {
  return sql`${buildSharedTables(scope)}
      SELECT template_id AS "templateId", template_name AS "templateName",
             item_key AS "itemKey", item_text AS "itemText", failure_count AS "failureCount",
             project_id AS "projectId", project.name AS "projectName",
             project.permit_no AS "permitNo",
             ${buildLocalDate(sql`last_time`)} AS "lastDate"
      FROM site_failure
      JOIN item USING (template_id, item_key)
      JOIN projects project ON project.id = project_id
      WHERE failure_count > 1
      ORDER BY "failureCount" DESC, "lastDate" DESC, "projectId", "templateId", "itemKey"`;
}

/** The aggregation costs more than reading all its rows, so it runs once for both the page and the totals. */
export async function readChecklistFindings(scope: ReportScope): Promise<ReportData> {
  const isBySite = scope.parameters.groupBy === 'site';
  const rows = await scope.store.queryRows<ReportRow>(
    isBySite ? buildRepeatSiteQuery(scope) : buildFailedItemQuery(scope),
  );
  return { rows, totals: sumColumns(rows, ['failureCount']), notes: [COUNTING_NOTE] };
}
