/** Reports on records that are opened on one day and closed on another. */
import { getTimestamp } from '@siltline/domain/dates';
import { getCutoffDate } from '@siltline/domain/reports';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { buildPhase } from './phases';
import { buildDateCondition, buildIdCondition, buildLocalDate, buildOwnerCondition } from './scope';
import type { ReportScope } from './scope';
import type { SqlTable } from './sql-table';

interface CaseColumns {
  id: Sql;
  openedDate: Sql;
  closedDate: Sql;
}

/** Keeps the rows of `cases` that were open at some time in the range, and adds their timing. */
function buildCaseTable(
  scope: ReportScope,
  { id, openedDate, closedDate }: CaseColumns,
  cases: Sql,
): SqlTable {
  const { startDate, endDate } = scope.parameters;
  const isOpenedInRange = buildDateCondition(openedDate, scope.parameters);
  const isClosedInRange = buildDateCondition(closedDate, scope.parameters);
  const isOpenAtEnd = sql`coalesce(${closedDate} > ${endDate}::date, TRUE)`;
  return {
    // OFFSET 0 makes PostgreSQL convert a timestamp to a date once, not at each use.
    query: sql`
      SELECT *, ${isOpenedInRange} AS "isOpenedInRange", ${isClosedInRange} AS "isClosedInRange",
             ${isOpenedInRange} OR ${isClosedInRange} AS "isInRange",
             ${isOpenAtEnd} AS "isOpenAtEnd",
             CASE WHEN ${isOpenAtEnd}
               THEN greatest(${getCutoffDate(scope)}::date - ${openedDate}, 0) END AS "ageDays",
             CASE WHEN ${isClosedInRange} THEN ${closedDate} - ${openedDate} END AS "daysToClose"
      FROM (${cases} OFFSET 0) case_row
      WHERE ${openedDate} <= ${endDate}::date AND coalesce(${closedDate} >= ${startDate}::date, TRUE)`,
    order: sql`${openedDate} DESC, ${id}`,
    aggregates: { averageDaysToClose: sql`round(avg("daysToClose"), 1)` },
  };
}

export function buildWorkItems(scope: ReportScope): SqlTable {
  const { store, parameters, settings } = scope;
  const raisedDate = buildLocalDate(sql`work_item.created_at`);
  const closedDate = buildLocalDate(sql`work_item.closed_at`);
  // Skips old items before their timestamps are converted.
  const startTime = getTimestamp(parameters.startDate, '00:00', settings.timeZone);
  const phase = buildPhase(raisedDate, sql`ARRAY[work_item.bmp_id]`);
  const cutoffDate = sql`${getCutoffDate(scope)}::date`;
  return buildCaseTable(
    scope,
    { id: sql`"workItemId"`, openedDate: sql`"raisedDate"`, closedDate: sql`"closedDate"` },
    sql`SELECT work_item.id AS "workItemId", work_item.description, work_item.status,
               work_item.project_id AS "projectId", project.name AS "projectName",
               project.permit_no AS "permitNo", bmp.name AS "bmpName",
               ${raisedDate} AS "raisedDate", work_item.due_date AS "dueDate",
               ${closedDate} AS "closedDate", ${phase} AS phase,
               work_item.due_date < ${cutoffDate}
                 AND coalesce(${closedDate} > ${cutoffDate}, TRUE) AS "isOverdue"
        FROM work_items work_item
        LEFT JOIN projects project ON project.id = work_item.project_id
        LEFT JOIN bmps bmp ON bmp.id = work_item.bmp_id
        WHERE ${buildOwnerCondition('work_item', store)}
          AND (work_item.closed_at IS NULL OR work_item.closed_at >= ${startTime}::timestamptz)
          AND ${buildIdCondition(sql`work_item.project_id`, parameters.projectId)}
          AND ${buildIdCondition(sql`work_item.created_by`, parameters.inspectorId)}
          AND ${buildIdCondition(sql`bmp.watershed_id`, parameters.watershedId)}`,
  );
}

export function buildPlanReviews(scope: ReportScope): SqlTable {
  return buildCaseTable(
    scope,
    { id: sql`"submittalId"`, openedDate: sql`"receivedDate"`, closedDate: sql`"decisionDate"` },
    sql`SELECT submittal.id AS "submittalId", submittal.revision, submittal.decision,
               submittal.project_id AS "projectId", project.name AS "projectName",
               project.permit_no AS "permitNo", reviewer.display_name AS "reviewerName",
               submittal.received_date AS "receivedDate", submittal.decision_date AS "decisionDate"
        FROM submittals submittal
        LEFT JOIN projects project ON project.id = submittal.project_id
        LEFT JOIN users reviewer ON reviewer.id = submittal.reviewer_id
        WHERE ${buildOwnerCondition('submittal', scope.store)}
          AND ${buildIdCondition(sql`submittal.project_id`, scope.parameters.projectId)}`,
  );
}

export function buildComplaints(scope: ReportScope): SqlTable {
  return buildCaseTable(
    scope,
    { id: sql`"complaintId"`, openedDate: sql`"receivedDate"`, closedDate: sql`"resolvedDate"` },
    sql`SELECT complaint.id AS "complaintId", complaint.description, complaint.status,
               complaint.project_id AS "projectId", project.name AS "projectName",
               project.permit_no AS "permitNo",
               complaint.received_date AS "receivedDate", complaint.resolved_date AS "resolvedDate"
        FROM complaints complaint
        LEFT JOIN projects project ON project.id = complaint.project_id
        WHERE ${buildOwnerCondition('complaint', scope.store)}
          AND ${buildIdCondition(sql`complaint.project_id`, scope.parameters.projectId)}`,
  );
}
