import Big from 'big.js';
import { ZERO, isInService, routeLoads, splitNetwork, sumAmounts } from '../../credits';
import type { DrainageNetwork, PollutantTotals } from '../../credits';
import type { CalendarDate } from '../../dates';
import { POLLUTANTS, roundLoadLb } from '../../loads';
import { getMaintenanceState, isRemovedBy } from '../../maintenance';
import type { Watershed } from '../../schemas';
import { formatCount } from '../../text';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { createInventoryNetwork, describeUnknownLoads, getInventoryFactors } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';

type BmpPredicate = (bmp: InventoryBmp) => boolean;

interface WatershedCredits {
  achieved: PollutantTotals;
  withoutFlagged: PollutantTotals;
  withPlanned: PollutantTotals;
}

function calculateWatershedCredits(
  watershedId: string,
  network: DrainageNetwork<InventoryBmp>,
  date: CalendarDate,
  isFlagged: BmpPredicate,
): WatershedCredits {
  const isMember: BmpPredicate = (bmp) => bmp.watershedId === watershedId;
  const members = network.filter(({ bmp }) => isMember(bmp));

  function sumCredits(isMemberWorking: BmpPredicate): PollutantTotals {
    const { creditsByBmpId } = routeLoads(network, (bmp) =>
      isMember(bmp) ? isMemberWorking(bmp) : isInService(bmp, date),
    );
    return sumAmounts(members.flatMap(({ bmp }) => creditsByBmpId.get(bmp.id) ?? []));
  }

  return {
    achieved: sumCredits((bmp) => isInService(bmp, date)),
    withoutFlagged: sumCredits((bmp) => isInService(bmp, date) && !isFlagged(bmp)),
    withPlanned: sumCredits((bmp) => !isRemovedBy(bmp, date)),
  };
}

function getOutlook(targetLb: number, achievedLb: Big, expectedLb: Big): string {
  if (achievedLb.gte(targetLb)) return 'met';
  return expectedLb.gte(targetLb) ? 'on_track' : 'shortfall';
}

function compareWithTarget(targetLb: number | null, achievedLb: Big, expectedLb: Big): ReportRow {
  if (targetLb === null) return { outlook: null, achievedPercent: null, remainingLb: null };
  const percent = targetLb === 0 ? new Big(100) : achievedLb.times(100).div(targetLb);
  return {
    outlook: getOutlook(targetLb, achievedLb, expectedLb),
    // Rounded down, so that 100% always means that the target is met.
    achievedPercent: percent.round(0, Big.roundDown).toNumber(),
    remainingLb: roundLoadLb(achievedLb.gte(targetLb) ? ZERO : new Big(targetLb).minus(achievedLb)),
  };
}

function createWatershedRows(watershed: Watershed, credits: WatershedCredits): ReportRow[] {
  return POLLUTANTS.map(({ key, targetField }) => {
    const achievedLb = credits.achieved.totalLb[key];
    const expectedLb = credits.withPlanned.totalLb[key];
    return {
      watershedId: watershed.id,
      watershedName: watershed.name,
      pollutant: key,
      targetDate: watershed.targetDate,
      targetLb: watershed[targetField],
      achievedLb: roundLoadLb(achievedLb),
      atRiskLb: roundLoadLb(achievedLb.minus(credits.withoutFlagged.totalLb[key])),
      plannedLb: roundLoadLb(expectedLb.minus(achievedLb)),
      ...compareWithTarget(watershed[targetField], achievedLb, expectedLb),
    };
  });
}

export function calculateTargetProgress(
  inventory: BmpInventory,
  { parameters, today }: ReportContext,
  network = createInventoryNetwork(inventory),
): ReportData {
  const { endDate, watershedId } = parameters;
  const factors = getInventoryFactors(inventory);
  const networksByWatershedId = splitNetwork(network, (bmp) => bmp.watershedId);
  const isFlagged: BmpPredicate = (bmp) =>
    getMaintenanceState(bmp, { factors, today, openWorkItemCount: bmp.openWorkItemCount })
      .status === 'needs_maintenance';

  const rows: ReportRow[] = [];
  let unknownCount = 0;
  for (const watershed of inventory.watersheds) {
    if (watershedId && watershedId !== watershed.id) continue;
    const watershedNetwork = networksByWatershedId.get(watershed.id) ?? [];
    const credits = calculateWatershedCredits(watershed.id, watershedNetwork, endDate, isFlagged);
    rows.push(...createWatershedRows(watershed, credits));
    unknownCount += credits.achieved.unknownCount;
  }

  const notes = describeUnknownLoads(unknownCount);
  const unassignedBmps = inventory.bmps.filter(
    (bmp) => !bmp.watershedId && isInService(bmp, endDate),
  );
  if (unassignedBmps.length > 0 && rows.length > 0) {
    notes.push(
      `No target counts the ${formatCount(unassignedBmps.length, 'BMP')} without a watershed.`,
    );
  }
  return { rows, totals: {}, notes };
}
