import type { ByPollutant, CreditInputs } from '../credits';
import type { CalendarDate } from '../dates';
import { calculateDistanceMeters, getRepresentativePosition } from '../geometry';
import type { Geometry, Position } from '../geometry';
import type { LoadFactors } from '../loads';
import {
  countDaysUntilDue,
  countDaysUntilSiteDue,
  describeDaysUntilDue,
  getMaintenanceState,
} from '../maintenance';
import type { MaintenanceInputs, SiteScheduleInputs } from '../maintenance';
import type { Bmp, Project, Settings } from '../schemas';

/** Geometry is needed only to measure distance. */
type DueBmp = CreditInputs &
  MaintenanceInputs &
  Pick<Bmp, 'name' | 'projectId'> &
  Partial<Pick<Bmp, 'location'>>;
type DueProject = SiteScheduleInputs &
  Pick<Project, 'id' | 'name' | 'assignedInspectorId'> &
  Partial<Pick<Project, 'boundary' | 'location'>>;

export interface DueInputs {
  bmps: readonly DueBmp[];
  projects: readonly DueProject[];
  openWorkItemCounts: ReadonlyMap<string, number>;
  factors: LoadFactors;
  settings: Pick<Settings, 'defaultSiteIntervalDays' | 'dueSoonDays'>;
  today: CalendarDate;
}

export const DUE_KINDS = ['site', 'bmp'] as const;
export const DUE_STATES = ['overdue', 'due_soon', 'needs_repair'] as const;
export type DueState = (typeof DUE_STATES)[number];

export interface DueEntry {
  kind: (typeof DUE_KINDS)[number];
  /** The id of the BMP, or of the project for a site. */
  id: string;
  name: string;
  projectId: string;
  projectName: string;
  inspectorId: string | null;
  /** `needs_repair` is a BMP with open work items whose inspection is not due yet. */
  state: DueState;
  daysUntilDue: number | null;
  reasons: string[];
  /** `null` for a site and for a BMP that is not in service. */
  creditAtRiskLb: ByPollutant<number | null> | null;
  distanceMeters: number | null;
}

type Schedule = Pick<DueEntry, 'state' | 'daysUntilDue' | 'reasons'>;

function findSiteSchedule(project: DueProject, { settings, today }: DueInputs): Schedule | null {
  const daysUntilDue = countDaysUntilSiteDue(project, settings, today);
  if (daysUntilDue === null || daysUntilDue > settings.dueSoonDays) return null;
  return {
    state: daysUntilDue < 0 ? 'overdue' : 'due_soon',
    daysUntilDue,
    reasons: [describeDaysUntilDue(daysUntilDue)],
  };
}

function findBmpSchedule(
  bmp: DueBmp,
  { factors, settings, today, openWorkItemCounts }: DueInputs,
): Schedule | null {
  const openWorkItemCount = openWorkItemCounts.get(bmp.id) ?? 0;
  const { status, maintenanceReasons: reasons } = getMaintenanceState(bmp, {
    factors,
    today,
    openWorkItemCount,
  });
  if (status === 'removed') return null;
  const daysUntilDue = countDaysUntilDue(bmp, factors, today);
  if (daysUntilDue === null || daysUntilDue > settings.dueSoonDays) {
    return reasons.length > 0 ? { state: 'needs_repair', daysUntilDue, reasons } : null;
  }
  return daysUntilDue < 0
    ? { state: 'overdue', daysUntilDue, reasons }
    : {
        state: 'due_soon',
        daysUntilDue,
        reasons: [describeDaysUntilDue(daysUntilDue), ...reasons],
      };
}

function measureDistance(origin?: Position, geometry?: Geometry | null): number | null {
  return origin && geometry
    ? Math.round(calculateDistanceMeters(origin, getRepresentativePosition(geometry)))
    : null;
}

function createEntry(
  project: DueProject,
  bmp: DueBmp | null,
  schedule: Schedule,
  origin?: Position,
): DueEntry {
  const { id, name } = bmp ?? project;
  return {
    kind: bmp ? 'bmp' : 'site',
    id,
    name,
    projectId: project.id,
    projectName: project.name,
    inspectorId: project.assignedInspectorId,
    creditAtRiskLb: null,
    distanceMeters: measureDistance(origin, bmp?.location ?? project.boundary ?? project.location),
    ...schedule,
  };
}

/** Every site and BMP that needs a visit, unsorted and without `creditAtRiskLb`. */
export function findDueEntries(inputs: DueInputs, origin?: Position): DueEntry[] {
  const entries: DueEntry[] = [];
  for (const project of inputs.projects) {
    const schedule = findSiteSchedule(project, inputs);
    if (schedule) entries.push(createEntry(project, null, schedule, origin));
  }
  const projectsById = new Map(inputs.projects.map((project) => [project.id, project]));
  for (const bmp of inputs.bmps) {
    const schedule = findBmpSchedule(bmp, inputs);
    const project = projectsById.get(bmp.projectId);
    if (schedule && project) entries.push(createEntry(project, bmp, schedule, origin));
  }
  return entries;
}
