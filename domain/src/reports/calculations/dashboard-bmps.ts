import {
  NO_CREDIT,
  calculateCreditsAtRisk,
  isInService,
  mergeTotals,
  sumCredits,
} from '../../credits';
import type { PollutantTotals } from '../../credits';
import { POLLUTANTS } from '../../loads';
import { getPollutantKey } from '../catalog';
import { selectTopRepairs } from '../dashboard';
import type { Dashboard } from '../dashboard';
import { getReportingYear } from '../ranges';
import type { DateRange, ReportContext, ReportRow } from '../types';
import { sumCounts } from './aggregate';
import { getInventoryFlag } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { summarizeCredits } from './load-credits';
import { addRiskCells, findDueBmps } from './maintenance-due';
import { createPartitionMapper, mergeInInventoryOrder } from './partitions';
import type { Partition } from './partitions';
import { compareWithTargets } from './target-progress';
import { listWatershedCredits } from './watershed-credits';
import type { WatershedCredits } from './watershed-credits';

interface BmpSummary extends Pick<Dashboard, 'targets' | 'creditByYear' | 'repairs'> {
  flaggedCount: number;
  /** How many days late each overdue inspection is. */
  overdueDayCounts: number[];
}

interface PartitionSummary extends Pick<BmpSummary, 'flaggedCount' | 'overdueDayCounts'> {
  yearTotals: PollutantTotals[];
  watershedCredits: WatershedCredits[];
  repairsByBmp: Map<InventoryBmp, ReportRow>;
}

type ChartYear = Omit<Dashboard['creditByYear'][number], 'totals'>;

const CHART_YEAR_COUNT = 5;

/** "2026", or "2025–26" for a year that does not start in January. */
function formatReportingYear({ startDate, endDate }: DateRange): string {
  const startYear = startDate.slice(0, 4);
  return endDate.startsWith(startYear) ? startYear : `${startYear}–${endDate.slice(2, 4)}`;
}

function listChartYears({ settings, today }: ReportContext): ChartYear[] {
  return Array.from({ length: CHART_YEAR_COUNT }, (_, index) => {
    const yearOffset = index + 1 - CHART_YEAR_COUNT;
    const year = getReportingYear(today, settings.reportingYearStartMonth, yearOffset);
    const endDate = year.endDate < today ? year.endDate : today;
    return { label: formatReportingYear(year), endDate };
  });
}

function selectRepairs(dueRows: ReportRow[]): Set<ReportRow> {
  return new Set(
    POLLUTANTS.flatMap((pollutant) =>
      selectTopRepairs(dueRows, getPollutantKey('creditAtRisk', pollutant)),
    ),
  );
}

function summarizePartition(
  partition: Partition,
  { context, years }: { context: ReportContext; years: ChartYear[] },
): PartitionSummary {
  const { bmps, network, factors } = partition;
  const { today } = context;
  const risksByBmpId = calculateCreditsAtRisk(network, today);
  const overdueDayCounts: number[] = [];
  const flaggedRows: ReportRow[] = [];
  for (const bmp of bmps) {
    const { status, overdueDayCount } = getInventoryFlag(bmp, factors, today);
    if (overdueDayCount > 0) overdueDayCounts.push(overdueDayCount);
    if (status !== 'needs_maintenance') continue;
    flaggedRows.push(
      addRiskCells({ bmpId: bmp.id, status }, risksByBmpId.get(bmp.id) ?? NO_CREDIT),
    );
  }
  // A whole row is costly, so only the few that can be shown get one.
  const repairIds = new Set(Array.from(selectRepairs(flaggedRows), ({ bmpId }) => bmpId));
  const repairs = { ...partition, bmps: bmps.filter(({ id }) => repairIds.has(id)) };
  return {
    flaggedCount: flaggedRows.length,
    overdueDayCounts,
    yearTotals: years.map(({ endDate }) => sumCredits(network, (bmp) => isInService(bmp, endDate))),
    watershedCredits: listWatershedCredits(partition, { endDate: today, today }),
    repairsByBmp: findDueBmps(repairs, context, risksByBmpId).rowsByBmp,
  };
}

const mapPartitions = createPartitionMapper(summarizePartition);

/** The part of the dashboard that comes from the inventory. */
export function summarizeBmps(inventory: BmpInventory, context: ReportContext): BmpSummary {
  const years = listChartYears(context);
  const parts = mapPartitions(inventory, { context, years });
  const watershedCredits = parts.flatMap((part) => part.watershedCredits);
  const repairs = mergeInInventoryOrder(
    inventory,
    parts.map((part) => part.repairsByBmp),
  );
  return {
    flaggedCount: sumCounts(parts, (part) => part.flaggedCount),
    overdueDayCounts: parts.flatMap((part) => part.overdueDayCounts),
    targets: compareWithTargets(inventory.watersheds, watershedCredits, context.today).rows,
    creditByYear: years.map((year, index) => ({
      ...year,
      totals: summarizeCredits(mergeTotals(parts.flatMap((part) => part.yearTotals[index] ?? []))),
    })),
    repairs: [...selectRepairs(repairs)],
  };
}
