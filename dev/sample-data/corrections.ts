import type { FieldValues } from '@siltline/domain/mutations';
import type { FieldOf, RecordOf, ResourceName } from '@siltline/domain/schemas';
import { TEST_LOGINS } from './test-logins';
import type { DayOffset } from './timeline';
import { getRecordByField } from './town';
import type { Town } from './town';

/** Recent edits that move the credited totals: a resized BMP, a rerouted one, a rate and a type. */
export function scheduleCorrections(town: Town): void {
  function scheduleUpdate<Name extends ResourceName>(
    day: DayOffset,
    [resource, field, value]: [Name, FieldOf<Name>, string],
    getChanges: (record: RecordOf<Name>) => FieldValues,
  ): void {
    town.scheduleEvent(day, TEST_LOGINS.admin, (writer) => {
      const record = getRecordByField(town, resource, field, value);
      return writer.updateRecord(resource, record.id, getChanges(record));
    });
  }

  scheduleUpdate(-72, ['bmps', 'externalId', 'AF-111-1'], ({ drainageAcres }) => ({
    drainageAcres: Math.ceil(drainageAcres ?? 0) + 1,
    notes: 'A new survey added the off-site area north of the road.',
  }));
  scheduleUpdate(-58, ['bmps', 'externalId', 'AF-105-2'], () => ({
    downstreamBmpId: null,
    notes: 'A dye test showed that the underdrain bypasses the pond.',
  }));
  scheduleUpdate(-45, ['loading-rates', 'landUse', 'Roadway'], () => ({ sedimentLbAcYr: 2250 }));
  scheduleUpdate(-30, ['bmp-types', 'name', 'Wet pond'], () => ({ removalSedimentPct: 65 }));
}
