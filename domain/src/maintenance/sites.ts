import { countDaysBetween } from '../dates';
import type { CalendarDate } from '../dates';
import type { Project, Settings } from '../schemas';

export type SiteScheduleInputs = Pick<
  Project,
  'status' | 'statusHistory' | 'inspectionIntervalDays' | 'lastInspectedDate'
>;

type SiteSettings = Pick<Settings, 'defaultSiteIntervalDays'>;

export function getSiteIntervalDays(
  project: Pick<Project, 'inspectionIntervalDays'>,
  settings: SiteSettings,
): number {
  return project.inspectionIntervalDays ?? settings.defaultSiteIntervalDays;
}

/**
 * Counts from the last inspection or the start of construction, whichever is later. Negative when
 * overdue, and `null` when the project is not under construction.
 */
export function countDaysUntilSiteDue(
  project: SiteScheduleInputs,
  settings: SiteSettings,
  today: CalendarDate,
): number | null {
  const constructionStart = project.statusHistory.at(-1);
  if (project.status !== 'active_construction' || !constructionStart) return null;
  const { lastInspectedDate } = project;
  // A project that was entered as already active was under construction before its entry date.
  const wasEnteredAsActive = project.statusHistory.length === 1;
  const startDate =
    lastInspectedDate && (wasEnteredAsActive || lastInspectedDate > constructionStart.date)
      ? lastInspectedDate
      : constructionStart.date;
  return getSiteIntervalDays(project, settings) - countDaysBetween(startDate, today);
}
