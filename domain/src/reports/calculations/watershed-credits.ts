import { isInService, splitNetwork, subtractAmounts, sumCredits } from '../../credits';
import type { DrainageNetwork, KnownAmounts, PollutantTotals } from '../../credits';
import type { CalendarDate } from '../../dates';
import { isRemovedBy } from '../../maintenance';
import { getInventoryFlag } from './inventory';
import type { InventoryBmp } from './inventory';
import type { Partition } from './partitions';

type BmpPredicate = (bmp: InventoryBmp) => boolean;

/** A watershed's BMPs within one partition, and which BMPs work in each of its scenarios. */
interface WatershedScenarios {
  watershedId: string | null;
  /** Also holds the BMPs of other watersheds that share a series. No scenario changes those. */
  network: DrainageNetwork<InventoryBmp>;
  isMember: BmpPredicate;
  isWorking: BmpPredicate;
  isWorkingWithoutFlagged: BmpPredicate;
  isWorkingWithPlanned: BmpPredicate;
}

/** The credits of a watershed's BMPs within one partition. */
export interface WatershedCredits {
  watershedId: string | null;
  achieved: PollutantTotals;
  atRiskLb: KnownAmounts;
  plannedLb: KnownAmounts;
}

export interface ScenarioDates {
  /** Decides which BMPs are in service. */
  endDate: CalendarDate;
  /** Decides which BMPs are flagged. */
  today: CalendarDate;
}

export function listWatershedScenarios(
  partition: Partition,
  { endDate, today }: ScenarioDates,
): WatershedScenarios[] {
  const isWorking: BmpPredicate = (bmp) => isInService(bmp, endDate);
  const isFlagged: BmpPredicate = (bmp) =>
    getInventoryFlag(bmp, partition.factors, today).status === 'needs_maintenance';
  const networks = splitNetwork(partition.network, (bmp) => bmp.watershedId);
  return Array.from(networks, ([watershedId, network]) => {
    const isMember: BmpPredicate = (bmp) => bmp.watershedId === watershedId;
    return {
      watershedId,
      network,
      isMember,
      isWorking,
      isWorkingWithoutFlagged: (bmp) => isWorking(bmp) && !(isMember(bmp) && isFlagged(bmp)),
      isWorkingWithPlanned: (bmp) => (isMember(bmp) ? !isRemovedBy(bmp, endDate) : isWorking(bmp)),
    };
  });
}

export function listWatershedCredits(
  partition: Partition,
  dates: ScenarioDates,
): WatershedCredits[] {
  return listWatershedScenarios(partition, dates).map((scenarios) => {
    const { watershedId, network, isMember } = scenarios;
    const achieved = sumCredits(network, scenarios.isWorking, isMember);
    const withoutFlagged = sumCredits(network, scenarios.isWorkingWithoutFlagged, isMember);
    const withPlanned = sumCredits(network, scenarios.isWorkingWithPlanned, isMember);
    return {
      watershedId,
      achieved,
      atRiskLb: subtractAmounts(achieved.totalLb, withoutFlagged.totalLb),
      plannedLb: subtractAmounts(withPlanned.totalLb, achieved.totalLb),
    };
  });
}
