import { sumLoads } from '../../credits';
import type { CalendarDate } from '../../dates';
import { POLLUTANTS, roundLoadLb, toFixedPoint } from '../../loads';
import type { FixedPoint } from '../../loads';
import type { Watershed } from '../../schemas';
import { formatCount } from '../../text';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { groupItems, sumCounts } from './aggregate';
import { describeUnknownLoads } from './inventory';
import type { BmpInventory } from './inventory';
import { createPartitionMapper } from './partitions';
import { calculateAtRiskBreakdown, calculatePlannedBreakdown } from './target-breakdowns';
import { listWatershedCredits } from './watershed-credits';
import type { WatershedCredits } from './watershed-credits';

interface Progress {
  achievedLb: FixedPoint;
  plannedLb: FixedPoint;
  /** Whether the target date has passed. */
  isOverdue: boolean;
}

function getTargetStatus(
  targetLb: FixedPoint,
  { achievedLb, plannedLb, isOverdue }: Progress,
): string {
  if (achievedLb >= targetLb) return 'met';
  if (isOverdue) return 'overdue';
  return achievedLb + plannedLb >= targetLb ? 'on_track' : 'shortfall';
}

function compareWithTarget(target: number | null, progress: Progress): ReportRow {
  if (target === null) return { outlook: null, achievedPercent: null, remainingLb: null };
  const { achievedLb } = progress;
  const targetLb = toFixedPoint(target);
  return {
    outlook: getTargetStatus(targetLb, progress),
    // Rounded down, so that 100% always means that the target is met.
    achievedPercent: targetLb === 0n ? 100 : Number((achievedLb * 100n) / targetLb),
    remainingLb: roundLoadLb(achievedLb >= targetLb ? 0n : targetLb - achievedLb),
  };
}

function createWatershedRows(
  watershed: Watershed,
  parts: WatershedCredits[],
  date: CalendarDate,
): ReportRow[] {
  const credits = {
    achievedLb: sumLoads(parts.map((part) => part.achieved.totalLb)).totalLb,
    atRiskLb: sumLoads(parts.map((part) => part.atRiskLb)).totalLb,
    plannedLb: sumLoads(parts.map((part) => part.plannedLb)).totalLb,
  };
  const isOverdue = watershed.targetDate !== null && watershed.targetDate < date;
  return POLLUTANTS.map(({ key, targetField }) => {
    const achievedLb = credits.achievedLb[key];
    const plannedLb = credits.plannedLb[key];
    return {
      watershedId: watershed.id,
      watershedName: watershed.name,
      pollutant: key,
      targetDate: watershed.targetDate,
      targetLb: watershed[targetField],
      achievedLb: roundLoadLb(achievedLb),
      atRiskLb: roundLoadLb(credits.atRiskLb[key]),
      plannedLb: roundLoadLb(plannedLb),
      ...compareWithTarget(watershed[targetField], { achievedLb, plannedLb, isOverdue }),
    };
  });
}

export function compareWithTargets(
  watersheds: readonly Watershed[],
  credits: readonly WatershedCredits[],
  date: CalendarDate,
): ReportData {
  const partsByWatershedId = groupItems(credits, (part) => part.watershedId);
  const rows: ReportRow[] = [];
  let unknownCount = 0;
  for (const watershed of watersheds) {
    const parts = partsByWatershedId.get(watershed.id) ?? [];
    rows.push(...createWatershedRows(watershed, parts, date));
    unknownCount += sumCounts(parts, (part) => part.achieved.unknownCount);
  }

  const notes = describeUnknownLoads(unknownCount);
  const unassignedParts = partsByWatershedId.get(null) ?? [];
  const unassignedCount = sumCounts(unassignedParts, (part) => part.achieved.itemCount);
  if (unassignedCount > 0 && rows.length > 0) {
    notes.push(`No target counts the ${formatCount(unassignedCount, 'BMP')} without a watershed.`);
  }
  return { rows, totals: {}, notes };
}

const mapPartitions = createPartitionMapper(listWatershedCredits);

export function calculateTargetProgress(
  inventory: BmpInventory,
  { parameters: { endDate, watershedId, groupBy }, today }: ReportContext,
): ReportData {
  const watersheds = inventory.watersheds.filter(({ id }) => !watershedId || id === watershedId);
  const dates = { endDate, today };
  if (groupBy === 'risk') return calculateAtRiskBreakdown(inventory, watersheds, dates);
  if (groupBy === 'bmp') return calculatePlannedBreakdown(inventory, watersheds, dates);
  return compareWithTargets(watersheds, mapPartitions(inventory, dates).flat(), endDate);
}
