import { getTimestamp } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import { createMemoryRepository } from '@siltline/domain/repository';
import type { MemoryRepository } from '@siltline/domain/repository';
import { settingsSchema } from '@siltline/domain/schemas';
import { scheduleBmps } from './bmps';
import { scheduleChecklists } from './checklists';
import { scheduleComplaints } from './complaints';
import { scheduleCorrections } from './corrections';
import { scheduleFiling } from './filing';
import type { Filing } from './filing';
import { scheduleFinance } from './finance';
import { schedulePlanReviews } from './plan-reviews';
import { PROJECT_ROWS } from './project-catalog';
import { scheduleProject } from './projects';
import { scheduleReferenceData } from './reference-data';
import { createSite } from './sites';
import { STAFF } from './staff';
import { FIRST_DAY, TIME_ZONE, createTimeline } from './timeline';
import type { Town } from './town';
import { scheduleVisits } from './visits';

export { TIME_ZONE as SAMPLE_TIME_ZONE };

export const SAMPLE_ORGANIZATION_ID = 'a1de0000-0000-4000-8000-000000000000';
export const SAMPLE_ORGANIZATION_NAME = 'Town of Alder Falls';

export interface SampleTown {
  organizationId: string;
  repository: MemoryRepository;
  photoSvgsById: Map<string, string>;
  filing: Filing;
}

/** Settings and users come from sign-up, not from a mutation. */
function addOrganization({ repository, getDate }: Town): void {
  const createdAt = getTimestamp(getDate(FIRST_DAY), '08:00', TIME_ZONE);
  const baseFields = { createdAt, createdBy: null, updatedAt: createdAt, deletedAt: null };
  const settings = settingsSchema.parse({
    organizationName: SAMPLE_ORGANIZATION_NAME,
    timeZone: TIME_ZONE,
    reportingYearStartMonth: 7,
  });
  repository.putRecord('settings', { ...baseFields, ...settings, id: SAMPLE_ORGANIZATION_ID });
  for (const member of STAFF)
    repository.putRecord('users', { ...baseFields, ...member, active: true });
}

/**
 * An invented town with three years of history that ends the day before `today`. Ids, names and
 * quantities are the same for every `today`; only the dates move.
 */
export async function createSampleTown(today: CalendarDate): Promise<SampleTown> {
  const repository = createMemoryRepository();
  const town: Town = { ...createTimeline(repository, today), repository, photoSvgsById: new Map() };
  addOrganization(town);
  scheduleReferenceData(town);
  scheduleChecklists(town);
  for (const site of PROJECT_ROWS.map(createSite)) {
    scheduleProject(town, site);
    scheduleBmps(town, site);
    scheduleVisits(town, site);
    scheduleComplaints(town, site);
    if (site.isImported) continue;
    schedulePlanReviews(town, site);
    scheduleFinance(town, site);
  }
  scheduleCorrections(town);
  const filing = scheduleFiling(town);
  await town.runEvents();
  return {
    organizationId: SAMPLE_ORGANIZATION_ID,
    repository,
    photoSvgsById: town.photoSvgsById,
    filing,
  };
}
