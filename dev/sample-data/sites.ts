import { PROJECT_STATUSES } from '@siltline/domain/schemas';
import type { ProjectStatus } from '@siltline/domain/schemas';
import { CONTACT_ROWS_BY_ROLE, TOWN_CONTACT_NAME } from './contacts';
import { createParcel } from './geography';
import { KIND_PROFILES, PROJECT_ROWS } from './project-catalog';
import type { ProjectRow } from './project-catalog';
import { createRandom, getCyclicItem } from './random';
import type { Random } from './random';
import { SECOND_INSPECTOR } from './staff';
import { TEST_LOGINS } from './test-logins';
import { FIRST_DAY } from './timeline';
import type { Site } from './town';

const DURATION_RANGES: Record<ProjectStatus, [minimumDays: number, maximumDays: number]> = {
  submitted: [4, 7],
  in_review: [35, 60],
  approved: [18, 40],
  active_construction: [150, 250],
  stabilized: [40, 60],
  post_construction: [340, 365],
  closed: [0, 0],
};

/** Coprime with the number of projects, so that neighboring parcels differ in status. */
const PARCEL_STRIDE = 17;

function drawStartDays(
  currentStatus: ProjectStatus,
  daysInStatus: number,
  random: Random,
): Site['startDays'] {
  const durations = PROJECT_STATUSES.map(
    (status) =>
      random.drawNumber(...DURATION_RANGES[status]) + (status === currentStatus ? daysInStatus : 0),
  );
  const countDaysBefore = (status: ProjectStatus): number =>
    durations
      .slice(0, PROJECT_STATUSES.indexOf(status))
      .reduce((sum, dayCount) => sum + dayCount, 0);
  const firstDay = -daysInStatus - countDaysBefore(currentStatus);
  return Object.fromEntries(
    PROJECT_STATUSES.map((status) => [status, firstDay + countDaysBefore(status)]),
  ) as Site['startDays'];
}

export function createSite(
  [name, kind, street, currentStatus, daysInStatus]: ProjectRow,
  index: number,
): Site {
  const random = createRandom(name);
  const acres = random.drawNumber(...KIND_PROFILES[kind].acresRange, 1);
  const isPublic = KIND_PROFILES[kind].ownership === 'public';
  return {
    index,
    projectId: random.drawId(),
    name,
    kind,
    street,
    acres,
    parcel: createParcel((index * PARCEL_STRIDE) % PROJECT_ROWS.length, acres, random),
    inspector: index % 3 === 1 ? SECOND_INSPECTOR : TEST_LOGINS.inspector,
    ownerName: isPublic ? TOWN_CONTACT_NAME : getCyclicItem(CONTACT_ROWS_BY_ROLE.Owner, index)[0],
    engineerName: random.drawItem(CONTACT_ROWS_BY_ROLE.Engineer)[0],
    contractorName: random.drawItem(CONTACT_ROWS_BY_ROLE.Contractor)[0],
    currentStatus,
    startDays: drawStartDays(currentStatus, daysInStatus, random),
    isPublic,
    isImported: -daysInStatus < FIRST_DAY,
    random,
  };
}
