import type { CalendarDate } from '../dates';
import {
  countDaysUntilDue,
  countDaysUntilSiteDue,
  describeDaysUntilDue,
  getMaintenanceState,
} from '../maintenance';
import type { MaintenanceContext, MaintenanceInputs, SiteScheduleInputs } from '../maintenance';
import type { Settings } from '../schemas';

/** `needs_repair` is a BMP with open work items whose inspection is not due yet. */
export const DUE_STATES = ['overdue', 'due_soon', 'needs_repair'] as const;
export type DueState = (typeof DUE_STATES)[number];

export type DueSettings = Pick<Settings, 'defaultSiteIntervalDays' | 'dueSoonDays'>;

export interface DueSchedule {
  state: DueState;
  daysUntilDue: number | null;
  reasons: string[];
}

/** Returns `null` when the site needs no visit within `settings.dueSoonDays`. */
export function findSiteSchedule(
  project: SiteScheduleInputs,
  settings: DueSettings,
  today: CalendarDate,
): DueSchedule | null {
  const daysUntilDue = countDaysUntilSiteDue(project, settings, today);
  if (daysUntilDue === null || daysUntilDue > settings.dueSoonDays) return null;
  return {
    state: daysUntilDue < 0 ? 'overdue' : 'due_soon',
    daysUntilDue,
    reasons: [describeDaysUntilDue(daysUntilDue)],
  };
}

/** Returns `null` when the BMP is not flagged and needs no inspection within `dueSoonDays`. */
export function findBmpSchedule(
  bmp: MaintenanceInputs,
  context: MaintenanceContext,
  dueSoonDays: number,
): DueSchedule | null {
  const daysUntilDue = countDaysUntilDue(bmp, context.factors, context.today);
  const isDue = daysUntilDue !== null && daysUntilDue <= dueSoonDays;
  if (!isDue && context.openWorkItemCount === 0) return null;
  const { status, maintenanceReasons: reasons } = getMaintenanceState(bmp, context);
  if (status === 'removed') return null;
  if (!isDue) return { state: 'needs_repair', daysUntilDue, reasons };
  return daysUntilDue < 0
    ? { state: 'overdue', daysUntilDue, reasons }
    : {
        state: 'due_soon',
        daysUntilDue,
        reasons: [describeDaysUntilDue(daysUntilDue), ...reasons],
      };
}
