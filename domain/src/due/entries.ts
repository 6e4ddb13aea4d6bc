import type { CreditInputs } from '../credits';
import type { CalendarDate } from '../dates';
import type { ByPollutant, LoadFactors } from '../loads';
import type { MaintenanceInputs, SiteScheduleInputs } from '../maintenance';
import type { Bmp, Project } from '../schemas';
import { findBmpSchedule, findSiteSchedule } from './schedules';
import type { DueSchedule, DueSettings } from './schedules';

type DueBmp = CreditInputs & MaintenanceInputs & Pick<Bmp, 'name' | 'projectId'>;
type DueProject = SiteScheduleInputs & Pick<Project, 'id' | 'name' | 'assignedInspectorId'>;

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

export function createDueEntry(
  project: Pick<Project, 'id' | 'name' | 'assignedInspectorId'>,
  bmp: Pick<Bmp, 'id' | 'name'> | null,
  { state, daysUntilDue, reasons }: DueSchedule,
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
    distanceMeters: null,
    state,
    daysUntilDue,
    reasons,
  };
}

export function findSiteEntries(
  projects: readonly DueProject[],
  settings: DueSettings,
  today: CalendarDate,
): DueEntry[] {
  const entries: DueEntry[] = [];
  for (const project of projects) {
    const schedule = findSiteSchedule(project, settings, today);
    if (schedule) entries.push(createDueEntry(project, null, schedule));
  }
  return entries;
}

/** The sites and BMPs of `inputs.projects` that need a visit, without credits or distances. */
export function findDueEntries(inputs: DueInputs): DueEntry[] {
  const { projects, factors, settings, today, openWorkItemCounts } = inputs;
  const entries = findSiteEntries(projects, settings, today);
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
    if (schedule) entries.push(createDueEntry(project, bmp, schedule));
  }
  return entries;
}
