import { countDaysBetween } from '../dates';
import type { CalendarDate } from '../dates';
import { estimateLoads } from '../loads';
import type { LoadFactors } from '../loads';
import type { Bmp, BmpStatus, BmpView } from '../schemas';
import { formatCount } from '../text';

export type MaintenanceInputs = Pick<
  Bmp,
  | 'bmpTypeId'
  | 'status'
  | 'installDate'
  | 'removedDate'
  | 'maintenanceIntervalDays'
  | 'lastInspectedDate'
>;

export interface MaintenanceContext {
  factors: LoadFactors;
  today: CalendarDate;
  openWorkItemCount: number;
}

/** A BMP's status and the counts that decide it. Both are 0 for a removed BMP. */
export interface MaintenanceFlag {
  status: BmpStatus;
  overdueDayCount: number;
  openWorkItemCount: number;
}

/** A BMP that is recorded as removed without a `removedDate` counts as removed on every date. */
export function isRemovedBy(bmp: Pick<Bmp, 'status' | 'removedDate'>, date: CalendarDate): boolean {
  return bmp.removedDate === null ? bmp.status === 'removed' : bmp.removedDate <= date;
}

export function getIntervalDays(bmp: MaintenanceInputs, factors: LoadFactors): number | null {
  const bmpType = factors.bmpTypesById.get(bmp.bmpTypeId);
  return bmp.maintenanceIntervalDays ?? bmpType?.defaultMaintenanceIntervalDays ?? null;
}

/** Negative when overdue, and `null` when the BMP has no inspection schedule. */
export function countDaysUntilDue(
  bmp: MaintenanceInputs,
  factors: LoadFactors,
  today: CalendarDate,
): number | null {
  if (bmp.status === 'planned' || isRemovedBy(bmp, today)) return null;
  const intervalDays = getIntervalDays(bmp, factors);
  const startDate = bmp.lastInspectedDate ?? bmp.installDate;
  if (intervalDays === null || startDate === null) return null;
  return intervalDays - countDaysBetween(startDate, today);
}

export function describeDaysUntilDue(daysUntilDue: number): string {
  if (daysUntilDue < 0) return `Inspection ${formatCount(-daysUntilDue, 'day')} overdue`;
  if (daysUntilDue === 0) return 'Inspection due today';
  return `Inspection due in ${formatCount(daysUntilDue, 'day')}`;
}

export function getMaintenanceFlag(
  bmp: MaintenanceInputs,
  { factors, today, openWorkItemCount }: MaintenanceContext,
): MaintenanceFlag {
  if (bmp.status === 'removed' || isRemovedBy(bmp, today)) {
    return { status: 'removed', overdueDayCount: 0, openWorkItemCount: 0 };
  }
  const overdueDayCount = Math.max(0, -(countDaysUntilDue(bmp, factors, today) ?? 0));
  const status = overdueDayCount > 0 || openWorkItemCount > 0 ? 'needs_maintenance' : bmp.status;
  return { status, overdueDayCount, openWorkItemCount };
}

/** `getMaintenanceFlag` with its reasons as text. */
export function getMaintenanceState(
  bmp: MaintenanceInputs,
  context: MaintenanceContext,
): { status: BmpStatus; maintenanceReasons: string[] } {
  const { status, overdueDayCount, openWorkItemCount } = getMaintenanceFlag(bmp, context);
  const maintenanceReasons: string[] = [];
  if (overdueDayCount > 0) maintenanceReasons.push(describeDaysUntilDue(-overdueDayCount));
  if (openWorkItemCount > 0)
    maintenanceReasons.push(formatCount(openWorkItemCount, 'open work item'));
  return { status, maintenanceReasons };
}

export function createBmpView(bmp: Bmp, context: MaintenanceContext): BmpView {
  return {
    recordedStatus: bmp.status,
    ...bmp,
    ...getMaintenanceState(bmp, context),
    ...estimateLoads(bmp, context.factors),
  };
}
