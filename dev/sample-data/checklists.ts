import type { ChecklistItem, TemplateContent } from '@siltline/domain/schemas';
import {
  BMP_MAINTENANCE_STARTER,
  CONSTRUCTION_SITE_STARTER,
  STARTER_TEMPLATES,
} from '@siltline/domain/templates';
import { TEST_LOGINS } from './test-logins';
import { FIRST_DAY } from './timeline';
import type { DayOffset } from './timeline';
import { getRecordByName } from './town';
import type { Town } from './town';

interface Revision {
  starter: TemplateContent;
  day: DayOffset;
  versionNote: string;
  addedItemKeys: string[];
  previousTextsByKey?: Record<string, string>;
}

/** The edits that lead from the town's first checklists to the starters. */
const REVISIONS: Revision[] = [
  {
    starter: CONSTRUCTION_SITE_STARTER,
    day: -610,
    versionNote: 'The renewed permit asks about concrete washout and self-inspections.',
    addedItemKeys: ['site-washout', 'site-self-inspections'],
  },
  {
    starter: BMP_MAINTENANCE_STARTER,
    day: -400,
    versionNote: 'Measure sediment depth, so that cleanouts can be planned.',
    addedItemKeys: ['maintenance-sediment-depth'],
  },
  {
    starter: CONSTRUCTION_SITE_STARTER,
    day: -95,
    versionNote: 'Cover every kind of perimeter control, and check stockpiles separately.',
    addedItemKeys: ['site-stockpiles'],
    previousTextsByKey: { 'site-perimeter': 'Silt fence is intact' },
  },
];

function getItemsOnDay(starter: TemplateContent, day: DayOffset): ChecklistItem[] {
  return REVISIONS.filter(
    (revision) => revision.starter === starter && revision.day > day,
  ).reduceRight(
    (items, { addedItemKeys, previousTextsByKey }) =>
      items
        .filter((item) => !addedItemKeys.includes(item.key))
        .map((item) => ({ ...item, text: previousTextsByKey?.[item.key] ?? item.text })),
    starter.items,
  );
}

export function scheduleChecklists(town: Town): void {
  for (const starter of STARTER_TEMPLATES) {
    town.scheduleEvent(FIRST_DAY, TEST_LOGINS.admin, (writer) =>
      writer.createRecord('templates', { ...starter, items: getItemsOnDay(starter, FIRST_DAY) }),
    );
  }
  for (const { starter, day, versionNote } of REVISIONS) {
    town.scheduleEvent(day, TEST_LOGINS.admin, (writer) =>
      writer.updateRecord('templates', getRecordByName(town, 'templates', starter.name).id, {
        items: getItemsOnDay(starter, day),
        versionNote,
      }),
    );
  }
}
