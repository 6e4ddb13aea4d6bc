import { isInService, routeLoads, splitNetwork, subtractAmounts, sumLoads } from '../../credits';
import type { DrainageNetwork, KnownAmounts, PollutantTotals } from '../../credits';
import type { CalendarDate } from '../../dates';
import { getMaintenanceState, isRemovedBy } from '../../maintenance';
import type { InventoryBmp } from './inventory';
import type { Partition } from './partitions';

type BmpPredicate = (bmp: InventoryBmp) => boolean;

/** The credits of a watershed's BMPs within one partition. */
export interface WatershedCredits {
  watershedId: string | null;
  achieved: PollutantTotals;
  atRiskLb: KnownAmounts;
  plannedLb: KnownAmounts;
}

/** `network` holds the watershed's BMPs, and those of other watersheds that share a series with them. */
function calculateWatershedCredits(
  watershedId: string | null,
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
    const credits = members.map(({ bmp }) => creditsByBmpId.get(bmp.id));
    return sumLoads(credits.filter((creditLb) => creditLb !== undefined));
  }

  const achieved = sumCredits((bmp) => isInService(bmp, date));
  const withoutFlagged = sumCredits((bmp) => isInService(bmp, date) && !isFlagged(bmp));
  const withPlanned = sumCredits((bmp) => !isRemovedBy(bmp, date));
  return {
    watershedId,
    achieved,
    atRiskLb: subtractAmounts(achieved.totalLb, withoutFlagged.totalLb),
    plannedLb: subtractAmounts(withPlanned.totalLb, achieved.totalLb),
  };
}

export function listWatershedCredits(
  { network, factors }: Partition,
  { endDate, today }: { endDate: CalendarDate; today: CalendarDate },
): WatershedCredits[] {
  const isFlagged: BmpPredicate = (bmp) =>
    getMaintenanceState(bmp, { factors, today, openWorkItemCount: bmp.openWorkItemCount })
      .status === 'needs_maintenance';
  return [...splitNetwork(network, (bmp) => bmp.watershedId)].map(([watershedId, part]) =>
    calculateWatershedCredits(watershedId, part, endDate, isFlagged),
  );
}
