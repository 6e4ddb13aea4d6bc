import { addCalendarDays, formatDate } from '../dates';
import type { CalendarDate } from '../dates';
import { formatDrainageAcres, splitDrainageArea } from '../loads';
import type { LoadFactors } from '../loads';
import { countDaysUntilDue, getIntervalDays } from '../maintenance';
import type { Bmp } from '../schemas';
import { formatCount, formatEnumValue } from '../text';

export interface BmpDetail {
  label: string;
  value: string | null;
}

function describeLandUses(bmp: Bmp): string | null {
  if (bmp.additionalLandUses.length === 0) return bmp.landUse;
  return splitDrainageArea(bmp)
    .map(({ landUse, acres }) => `${landUse ?? 'Unknown'}, ${formatDrainageAcres(acres)}`)
    .join('\n');
}

export function listBmpDetails(bmp: Bmp): BmpDetail[] {
  return [
    { label: 'Drainage area', value: formatDrainageAcres(bmp.drainageAcres) },
    { label: 'Land use', value: describeLandUses(bmp) },
    { label: 'Install date', value: bmp.installDate && formatDate(bmp.installDate) },
    ...(bmp.removedDate ? [{ label: 'Removed date', value: formatDate(bmp.removedDate) }] : []),
    { label: 'Ownership', value: bmp.ownership && formatEnumValue(bmp.ownership) },
  ];
}

export function listScheduleDetails(
  bmp: Bmp,
  factors: LoadFactors,
  today: CalendarDate,
): BmpDetail[] {
  const intervalDays = getIntervalDays(bmp, factors);
  const daysUntilDue = countDaysUntilDue(bmp, factors, today);
  return [
    {
      label: 'Last inspected',
      value: bmp.lastInspectedDate ? formatDate(bmp.lastInspectedDate) : 'Never',
    },
    {
      label: 'Inspect every',
      value: intervalDays === null ? null : formatCount(intervalDays, 'day'),
    },
    {
      label: 'Inspection due',
      value: daysUntilDue === null ? null : formatDate(addCalendarDays(today, daysUntilDue)),
    },
  ];
}
