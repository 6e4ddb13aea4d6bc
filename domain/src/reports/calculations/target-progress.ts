import Big from 'big.js';
import {
  ZERO,
  addToTotals,
  createTotals,
  isInService,
  routeLoads,
  splitNetwork,
  subtractAmounts,
  sumAmounts,
} from '../../credits';
import type { ByPollutant, CreditModel, PollutantTotals } from '../../credits';
import type { CalendarDate } from '../../dates';
import { POLLUTANTS, roundLoadLb } from '../../loads';
import { getMaintenanceState, isRemovedBy } from '../../maintenance';
import type { Watershed } from '../../schemas';
import { formatCount } from '../../text';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { groupItems } from './aggregate';
import { createInventoryModel, describeUnknownLoads, getInventoryFactors } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';

type BmpPredicate = (bmp: InventoryBmp) => boolean;

interface WatershedCredits {
  achievedLb: ByPollutant<Big>;
  atRiskLb: ByPollutant<Big>;
  plannedLb: ByPollutant<Big>;
  unknownCount: number;
}

/** `model` holds the watershed's BMPs, and those of other watersheds that share a series with them. */
function calculateWatershedCredits(
  watershedId: string,
  { seriesNetwork, standaloneBmps, calculateLoads }: CreditModel<InventoryBmp>,
  date: CalendarDate,
  isFlagged: BmpPredicate,
): WatershedCredits {
  const isMember: BmpPredicate = (bmp) => bmp.watershedId === watershedId;
  const members = seriesNetwork.filter(({ bmp }) => isMember(bmp));

  function sumSeriesCredits(isMemberWorking: BmpPredicate): PollutantTotals {
    const { creditsByBmpId } = routeLoads(seriesNetwork, (bmp) =>
      isMember(bmp) ? isMemberWorking(bmp) : isInService(bmp, date),
    );
    return sumAmounts(members.flatMap(({ bmp }) => creditsByBmpId.get(bmp.id) ?? []));
  }

  const series = sumSeriesCredits((bmp) => isInService(bmp, date));
  const withoutFlagged = sumSeriesCredits((bmp) => isInService(bmp, date) && !isFlagged(bmp));
  const withPlanned = sumSeriesCredits((bmp) => !isRemovedBy(bmp, date));

  const [secure, atRisk, planned] = [createTotals(), createTotals(), createTotals()];
  for (const bmp of standaloneBmps) {
    if (isInService(bmp, date)) addToTotals(isFlagged(bmp) ? atRisk : secure, calculateLoads(bmp));
    else if (!isRemovedBy(bmp, date)) addToTotals(planned, calculateLoads(bmp));
  }

  const sumParts = (...parts: ByPollutant<Big>[]): ByPollutant<Big> => sumAmounts(parts).totalLb;
  return {
    achievedLb: sumParts(secure.totalLb, atRisk.totalLb, series.totalLb),
    atRiskLb: sumParts(atRisk.totalLb, subtractAmounts(series.totalLb, withoutFlagged.totalLb)),
    plannedLb: sumParts(planned.totalLb, subtractAmounts(withPlanned.totalLb, series.totalLb)),
    unknownCount: secure.unknownCount + atRisk.unknownCount + series.unknownCount,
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
    const achievedLb = credits.achievedLb[key];
    const expectedLb = achievedLb.plus(credits.plannedLb[key]);
    return {
      watershedId: watershed.id,
      watershedName: watershed.name,
      pollutant: key,
      targetDate: watershed.targetDate,
      targetLb: watershed[targetField],
      achievedLb: roundLoadLb(achievedLb),
      atRiskLb: roundLoadLb(credits.atRiskLb[key]),
      plannedLb: roundLoadLb(credits.plannedLb[key]),
      ...compareWithTarget(watershed[targetField], achievedLb, expectedLb),
    };
  });
}

export function calculateTargetProgress(
  inventory: BmpInventory,
  { parameters, today }: ReportContext,
  model = createInventoryModel(inventory),
): ReportData {
  const { endDate, watershedId } = parameters;
  const factors = getInventoryFactors(inventory);
  const networksByWatershedId = splitNetwork(model.seriesNetwork, (bmp) => bmp.watershedId);
  const bmpsByWatershedId = groupItems(model.standaloneBmps, (bmp) => bmp.watershedId);
  const isFlagged: BmpPredicate = (bmp) =>
    getMaintenanceState(bmp, { factors, today, openWorkItemCount: bmp.openWorkItemCount })
      .status === 'needs_maintenance';

  const rows: ReportRow[] = [];
  let unknownCount = 0;
  for (const watershed of inventory.watersheds) {
    if (watershedId && watershedId !== watershed.id) continue;
    const watershedModel = {
      ...model,
      seriesNetwork: networksByWatershedId.get(watershed.id) ?? [],
      standaloneBmps: bmpsByWatershedId.get(watershed.id) ?? [],
    };
    const credits = calculateWatershedCredits(watershed.id, watershedModel, endDate, isFlagged);
    rows.push(...createWatershedRows(watershed, credits));
    unknownCount += credits.unknownCount;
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
