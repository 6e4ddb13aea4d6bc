import type { CalendarDate } from '@siltline/domain/dates';
import { getRecentMonths, summarizeBmps } from '@siltline/domain/reports';
import type { DashboardInputs } from '@siltline/domain/reports';
import { OPEN_WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { OrganizationContext } from '../../auth/actor';
import type { RecordStore } from '../../database/record-store';
import { sql } from '../../database/sql';
import type { ReportTransaction } from '../report-transaction';
import { buildLocalDate, buildOwnerCondition, buildTimestampCondition } from './scope';

function countRecentInspections(
  store: RecordStore,
  { settings: { timeZone }, today }: OrganizationContext,
): Promise<DashboardInputs['inspectionCounts']> {
  return store.queryRows(sql`
    SELECT left(${buildLocalDate(sql`date`)}::text, 7) AS month, result, count(*)
    FROM inspections
    WHERE ${buildOwnerCondition('inspections', store)} AND status = 'submitted'
      AND ${buildTimestampCondition(sql`date`, getRecentMonths(today), timeZone)}
    GROUP BY 1, 2`);
}

async function readOpenWork(
  store: RecordStore,
  today: CalendarDate,
): Promise<Pick<DashboardInputs, 'sites' | 'openWorkItems' | 'openComplaintCount'>> {
  const [sites, openWorkItems, openComplaints] = await Promise.all([
    store.listFields(
      'projects',
      ['status', 'statusHistory', 'inspectionIntervalDays', 'lastInspectedDate'],
      sql`record.status = 'active_construction'`,
    ),
    store.listFields(
      'work-items',
      ['dueDate'],
      sql`record.status = ANY(${OPEN_WORK_ITEM_STATUSES}::text[])`,
    ),
    store.listFields(
      'complaints',
      ['id'],
      sql`record.resolved_date IS NULL AND record.received_date <= ${today}::date`,
    ),
  ]);
  return { sites, openWorkItems, openComplaintCount: openComplaints.length };
}

export async function readDashboardInputs(
  { readInParallel, readInventory }: ReportTransaction,
  context: OrganizationContext,
): Promise<DashboardInputs> {
  const { settings, today } = context;
  // PostgreSQL answers the other queries while the BMPs are summarized.
  const [bmps, inspectionCounts, openWork] = await Promise.all([
    readInventory().then((inventory) => summarizeBmps(inventory, settings, today)),
    readInParallel((store) => countRecentInspections(store, context)),
    readInParallel((store) => readOpenWork(store, today)),
  ]);
  return { bmps, inspectionCounts, ...openWork };
}
