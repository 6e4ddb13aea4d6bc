import { getCutoffDate } from '@siltline/domain/reports';
import type { ReportedBond } from '@siltline/domain/reports';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { openCursor } from './cursor';
import { buildDateCondition, buildIdCondition, buildOwnerCondition } from './scope';
import type { ReportScope } from './scope';
import type { SqlTable } from './sql-table';

function buildAmountSum(condition: Sql): Sql {
  return sql`coalesce(sum(amount::numeric) FILTER (WHERE ${condition}), 0.00)::text`;
}

export function buildFees(scope: ReportScope): SqlTable {
  const { store, parameters } = scope;
  const endDate = sql`${parameters.endDate}::date`;
  const isPaidInRange = buildDateCondition(sql`fee.paid_date`, parameters);
  const isInRange = sql`(${buildDateCondition(sql`fee.due_date`, parameters)} OR ${isPaidInRange})`;
  const isUnpaid = sql`(fee.status <> 'waived' AND fee.due_date <= ${endDate}
    AND coalesce(fee.paid_date > ${endDate}, TRUE))`;
  return {
    query: sql`
      SELECT fee.id AS "feeId", fee.type, fee.status, fee.amount::text,
             fee.project_id AS "projectId", project.name AS "projectName",
             project.permit_no AS "permitNo", fee.due_date AS "dueDate", fee.paid_date AS "paidDate",
             ${isInRange} AS "isInRange", ${isPaidInRange} AS "isPaidInRange",
             ${isUnpaid} AS "isUnpaid",
             ${isUnpaid} AND fee.due_date < ${getCutoffDate(scope)}::date AS "isOverdue"
      FROM fees fee
      LEFT JOIN projects project ON project.id = fee.project_id
      WHERE ${buildOwnerCondition('fee', store)} AND (${isInRange} OR ${isUnpaid})
        AND ${buildIdCondition(sql`fee.project_id`, parameters.projectId)}`,
    order: sql`"dueDate" DESC, "feeId"`,
    aggregates: {
      amount: buildAmountSum(sql`"isInRange"`),
      paidAmount: buildAmountSum(sql`"isPaidInRange"`),
      dueAmount: buildAmountSum(sql`"isUnpaid"`),
      overdueAmount: buildAmountSum(sql`"isOverdue"`),
      waivedAmount: buildAmountSum(sql`status = 'waived'`),
    },
  };
}

export function readBondBatches({
  store,
  parameters,
}: ReportScope): Promise<AsyncIterable<ReportedBond[]>> {
  const query = sql`
    SELECT bond.id AS "bondId", bond.type, bond.status, bond.amount::text,
           bond.released_amount::text AS "releasedAmount",
           bond.posted_date AS "postedDate", bond.released_date AS "releasedDate",
           bond.project_id AS "projectId", project.name AS "projectName",
           project.permit_no AS "permitNo", project.status AS "projectStatus",
           bond.project_id IN (
             SELECT project_id FROM work_items WHERE ${buildOwnerCondition('work_items', store)}
               AND status = ANY(${OPEN_WORK_ITEM_STATUSES}::text[])
           ) AS "hasOpenWorkItem",
           ARRAY(
             SELECT previous_values FROM record_history
             WHERE record_id = bond.id AND bond.status <> 'held' AND previous_values IS NOT NULL
             ORDER BY id DESC
           ) AS "previousValues"
    FROM bonds bond
    JOIN projects project ON project.id = bond.project_id
    WHERE ${buildOwnerCondition('bond', store)}
      AND bond.posted_date <= ${parameters.endDate}::date
      AND (bond.status IN ('held', 'partially_released')
        OR bond.released_date >= ${parameters.startDate}::date)
      AND ${buildIdCondition(sql`bond.project_id`, parameters.projectId)}
    ORDER BY bond.posted_date, bond.id`;
  return openCursor(store, query);
}
