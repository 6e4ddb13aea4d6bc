import { isInService, mergeTotals, sumCredits } from '../../credits';
import type { DrainageNode, PollutantTotals } from '../../credits';
import type { CalendarDate } from '../../dates';
import type { Settings } from '../../schemas';
import type { Dashboard } from '../dashboard';
import { getReportingYear } from '../ranges';
import type { DateRange } from '../types';
import { sumCounts } from './aggregate';
import type { DueOptions } from './due-bmps';
import { getInventoryFlag } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { summarizeCredits } from './load-credits';
import { createPartitionMapper } from './partitions';
import type { Partition } from './partitions';
import { compareWithTargets } from './target-progress';
import { createRepairCandidates, findTopRepairs } from './top-repairs';
import type { RepairCandidates } from './top-repairs';
import { listWatershedCredits } from './watershed-credits';
import type { WatershedCredits } from './watershed-credits';

export interface BmpSummary extends Pick<Dashboard, 'targets' | 'creditByYear' | 'repairs'> {
  flaggedCount: number;
  /** How many days late each overdue inspection is. */
  overdueDayCounts: number[];
}

interface PartitionSummary extends Pick<BmpSummary, 'flaggedCount' | 'overdueDayCounts'> {
  yearTotals: PollutantTotals[];
  watershedCredits: WatershedCredits[];
  repairCandidates: RepairCandidates;
}

interface SummaryOptions extends DueOptions {
  /** The last day of each charted year but the current one. */
  earlierDates: CalendarDate[];
}

type ChartYear = Omit<Dashboard['creditByYear'][number], 'totals'>;

const CHART_YEAR_COUNT = 5;

/** "2026", or "2025–26" for a year that does not start in January. */
function formatReportingYear({ startDate, endDate }: DateRange): string {
  const startYear = startDate.slice(0, 4);
  return endDate.startsWith(startYear) ? startYear : `${startYear}–${endDate.slice(2, 4)}`;
}

function listChartYears(settings: Settings, today: CalendarDate): ChartYear[] {
  return Array.from({ length: CHART_YEAR_COUNT }, (_, index) => {
    const yearOffset = index + 1 - CHART_YEAR_COUNT;
    const year = getReportingYear(today, settings.reportingYearStartMonth, yearOffset);
    const endDate = year.endDate < today ? year.endDate : today;
    return { label: formatReportingYear(year), endDate };
  });
}

function summarizePartition(partition: Partition, options: SummaryOptions): PartitionSummary {
  const { network, factors } = partition;
  const { today, earlierDates } = options;
  const overdueDayCounts: number[] = [];
  const flaggedNodes: DrainageNode<InventoryBmp>[] = [];
  for (const node of network) {
    const { status, overdueDayCount } = getInventoryFlag(node.bmp, factors, today);
    if (overdueDayCount > 0) overdueDayCounts.push(overdueDayCount);
    if (status === 'needs_maintenance') flaggedNodes.push(node);
  }
  const watershedCredits = listWatershedCredits(partition, { endDate: today, today });
  return {
    flaggedCount: flaggedNodes.length,
    overdueDayCounts,
    yearTotals: [
      ...earlierDates.map((date) => sumCredits(network, (bmp) => isInService(bmp, date))),
      mergeTotals(watershedCredits.map(({ achieved }) => achieved)),
    ],
    watershedCredits,
    repairCandidates: createRepairCandidates(partition, flaggedNodes, options),
  };
}

const mapPartitions = createPartitionMapper(summarizePartition);

/** The part of the dashboard that comes from the inventory. */
export function summarizeBmps(
  inventory: BmpInventory,
  settings: Settings,
  today: CalendarDate,
): BmpSummary {
  const years = listChartYears(settings, today);
  const parts = mapPartitions(inventory, {
    today,
    dueSoonDays: settings.dueSoonDays,
    earlierDates: years.slice(0, -1).map(({ endDate }) => endDate),
  });
  const watershedCredits = parts.flatMap((part) => part.watershedCredits);
  return {
    flaggedCount: sumCounts(parts, (part) => part.flaggedCount),
    overdueDayCounts: parts.flatMap((part) => part.overdueDayCounts),
    targets: compareWithTargets(inventory.watersheds, watershedCredits, today).rows,
    creditByYear: years.map((year, index) => ({
      ...year,
      totals: summarizeCredits(mergeTotals(parts.flatMap((part) => part.yearTotals[index] ?? []))),
    })),
    repairs: findTopRepairs(
      inventory,
      parts.map((part) => part.repairCandidates),
    ),
  };
}
