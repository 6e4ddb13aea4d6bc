import {
  BMP_MAINTENANCE_STARTER,
  CONSTRUCTION_SITE_STARTER,
  FINAL_STABILIZATION_STARTER,
} from '@siltline/domain/templates';
import { scheduleVisit } from './inspections';
import { getCyclicItem } from './random';
import { FIRST_DAY } from './timeline';
import type { Site, Town } from './town';

/** Against intervals of 14 and 365 days, these leave some overdue, some due soon and most current. */
const DAYS_SINCE_SITE_VISIT = [3, 19, 1, 14, 9, 5, 26, 11, 2];
const DAYS_SINCE_MAINTENANCE_VISIT = [48, 361, 130, 20, 205, 406, 75, 290, 12, 33, 160];

function scheduleConstructionVisits(town: Town, site: Site): void {
  const { startDays, random, index } = site;
  let day = Math.min(startDays.stabilized - 4, -getCyclicItem(DAYS_SINCE_SITE_VISIT, index));
  while (day > startDays.active_construction) {
    scheduleVisit(town, site, {
      day,
      starter: CONSTRUCTION_SITE_STARTER,
      visitType: random.drawBoolean(0.2) ? 'after_rain' : 'routine',
      isInaccessible: random.drawBoolean(0.015),
    });
    const missesInterval = random.drawBoolean(0.06);
    day -= missesInterval ? random.drawNumber(17, 30) : random.drawNumber(11, 14);
  }
  scheduleVisit(town, site, {
    day: startDays.stabilized + 12,
    starter: FINAL_STABILIZATION_STARTER,
    visitType: 'final',
  });
}

function scheduleMaintenanceVisits(town: Town, site: Site): void {
  const earliestDay = Math.max(FIRST_DAY, site.startDays.post_construction + 120);
  let day = -getCyclicItem(DAYS_SINCE_MAINTENANCE_VISIT, site.index);
  while (day > earliestDay) {
    scheduleVisit(town, site, { day, starter: BMP_MAINTENANCE_STARTER, visitType: 'routine' });
    day -= site.random.drawNumber(320, 375);
  }
}

export function scheduleVisits(town: Town, site: Site): void {
  if (!site.isImported) scheduleConstructionVisits(town, site);
  scheduleMaintenanceVisits(town, site);
}
