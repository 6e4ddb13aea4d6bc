import { calculateCredits, mergeTotals, sumLoads } from '../../credits';
import type { PollutantTotals } from '../../credits';
import type { CalendarDate } from '../../dates';
import { POLLUTANTS } from '../../loads';
import { getPollutantKey } from '../catalog';
import { selectTopRepairs } from '../dashboard';
import type { Dashboard } from '../dashboard';
import { getReportingYear } from '../ranges';
import type { DateRange, ReportContext, ReportRow } from '../types';
import { sumCounts } from './aggregate';
import type { BmpInventory, InventoryBmp } from './inventory';
import { summarizeCredits } from './load-credits';
import { findDueBmps } from './maintenance-due';
import { createPartitionMapper, mergeInInventoryOrder } from './partitions';
import type { Partition } from './partitions';
import { compareWithTargets } from './target-progress';
import { listWatershedCredits } from './watershed-credits';
import type { WatershedCredits } from './watershed-credits';

interface BmpSummary extends Pick<Dashboard, 'targets' | 'creditByYear' | 'repairs'> {
  flaggedCount: number;
  /** The due date of each overdue inspection. */
  overdueDates: CalendarDate[];
}

interface PartitionSummary extends Pick<BmpSummary, 'flaggedCount' | 'overdueDates'> {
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
  const { today } = context;
  const { rowsByBmp, flaggedIds } = findDueBmps(partition, context);
  const dueRows = [...rowsByBmp.values()];
  const repairs = selectRepairs(dueRows);
  return {
    flaggedCount: flaggedIds.size,
    overdueDates: dueRows.filter((row) => row.isOverdue).map((row) => String(row.dueDate)),
    yearTotals: years.map(({ endDate }) =>
      sumLoads(calculateCredits(partition.network, endDate).values()),
    ),
    watershedCredits: listWatershedCredits(partition, { endDate: today, today }),
    repairsByBmp: new Map([...rowsByBmp].filter(([, row]) => repairs.has(row))),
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
    overdueDates: parts.flatMap((part) => part.overdueDates),
    targets: compareWithTargets(inventory.watersheds, watershedCredits, context.today).rows,
    creditByYear: years.map((year, index) => ({
      ...year,
      totals: summarizeCredits(mergeTotals(parts.flatMap((part) => part.yearTotals[index] ?? []))),
    })),
    repairs: [...selectRepairs(repairs)],
  };
}
