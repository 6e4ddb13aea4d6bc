import type { CreditInputs } from '../credits';
import type { CalendarDate } from '../dates';
import { calculateDistanceMeters, getRepresentativePosition } from '../geometry';
import type { Geometry, Position } from '../geometry';
import type { ByPollutant, LoadFactors } from '../loads';
import type { MaintenanceInputs, SiteScheduleInputs } from '../maintenance';
import type { Bmp, Project } from '../schemas';
import { findBmpSchedule, findSiteSchedule } from './schedules';
import type { DueSchedule, DueSettings } from './schedules';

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
  settings: DueSettings;
  today: CalendarDate;
}

export const DUE_KINDS = ['site', 'bmp'] as const;

export interface DueEntry extends DueSchedule {
  kind: (typeof DUE_KINDS)[number];
  /** The id of the BMP, or of the project for a site. */
  id: string;
  name: string;
  projectId: string;
  projectName: string;
  inspectorId: string | null;
  /** `null` for a site and for a BMP that is not in service. */
  creditAtRiskLb: ByPollutant<number | null> | null;
  distanceMeters: number | null;
}

function measureDistance(origin?: Position, geometry?: Geometry | null): number | null {
  return origin && geometry
    ? Math.round(calculateDistanceMeters(origin, getRepresentativePosition(geometry)))
    : null;
}

function createEntry(
  project: DueProject,
  bmp: DueBmp | null,
  { state, daysUntilDue, reasons }: DueSchedule,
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
    state,
    daysUntilDue,
    reasons,
  };
}

export interface DueScope {
  /** Keeps the sites and BMPs of the projects assigned to this user. */
  inspectorId?: string;
  /** Where distances are measured from. */
  origin?: Position;
}

/** Every site and BMP that needs a visit, unsorted and without `creditAtRiskLb`. */
export function findDueEntries(inputs: DueInputs, { inspectorId, origin }: DueScope): DueEntry[] {
  const { factors, settings, today, openWorkItemCounts } = inputs;
  const projects = inputs.projects.filter(
    (project) => !inspectorId || project.assignedInspectorId === inspectorId,
  );
  const entries: DueEntry[] = [];
  for (const project of projects) {
    const schedule = findSiteSchedule(project, settings, today);
    if (schedule) entries.push(createEntry(project, null, schedule, origin));
  }
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  for (const bmp of inputs.bmps) {
    const project = projectsById.get(bmp.projectId);
    if (!project) continue;
    const openWorkItemCount = openWorkItemCounts.get(bmp.id) ?? 0;
    const schedule = findBmpSchedule(
      bmp,
      { factors, today, openWorkItemCount },
      settings.dueSoonDays,
    );
    if (schedule) entries.push(createEntry(project, bmp, schedule, origin));
  }
  return entries;
}
