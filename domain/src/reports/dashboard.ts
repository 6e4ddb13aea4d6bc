import type { CalendarDate, Timestamp } from '../dates';
import type { InspectionResult } from '../schemas';
import type { ReportFigure, ReportTarget } from './catalog';
import { CREDIT_COLUMNS } from './catalog/columns';
import { formatCell } from './format';
import type { FigureDisplay } from './links';
import type { DateRange, ReportRow, ReportType } from './types';

export const DELAY_BANDS = [
  { label: 'Up to 7 days', maxDays: 7 },
  { label: '8 to 30 days', maxDays: 30 },
  { label: 'Over 30 days', maxDays: Infinity },
] as const;

export interface OverdueWork {
  label: string;
  /** The report whose `overdueCount` figure lists this work. */
  reportType: ReportType;
  /** One count for each of `DELAY_BANDS`. */
  counts: number[];
}

/** The response of `GET /dashboard`. */
export interface Dashboard {
  generatedAt: Timestamp;
  today: CalendarDate;
  reportingYear: DateRange;
  totals: ReportRow;
  /** Rows of `target-progress`, as of today. */
  targets: ReportRow[];
  /** The credit at the end of each recent reporting year, or today for the current one. */
  creditByYear: { label: string; endDate: CalendarDate; totals: ReportRow }[];
  /** The rows of `maintenance-due` that have the most credit at risk for any pollutant. */
  repairs: ReportRow[];
  overdueWork: OverdueWork[];
  /** The last twelve months, oldest first. */
  inspectionResults: ({ month: string } & Record<InspectionResult, number>)[];
}

export const TOP_REPAIR_COUNT = 6;

export function selectTopRepairs(rows: ReportRow[], riskKey: string): ReportRow[] {
  return rows
    .filter((row) => row.status === 'needs_maintenance' && row[riskKey])
    .sort((first, second) => Number(second[riskKey]) - Number(first[riskKey]))
    .slice(0, TOP_REPAIR_COUNT);
}

function createHeadlineCount(
  key: string,
  label: string,
  reportType: ReportType,
  subset: string,
): ReportFigure {
  return { key, label, kind: 'count', target: { reportType, query: { subset } } };
}

const CREDITS_TARGET: ReportTarget = { reportType: 'load-credits', query: {} };

const HEADLINE_FIGURES: ReportFigure[] = [
  ...CREDIT_COLUMNS,
  createHeadlineCount('inServiceCount', 'BMPs in service', 'load-credits', 'inServiceCount'),
  createHeadlineCount('flaggedCount', 'BMPs need maintenance', 'maintenance-due', 'flaggedCount'),
  createHeadlineCount('overdueSiteCount', 'Sites overdue', 'inspection-frequency', 'overdueCount'),
  createHeadlineCount('overdueWorkItemCount', 'Work items overdue', 'work-items', 'overdueCount'),
  createHeadlineCount('openComplaintCount', 'Complaints open', 'complaints', 'openCount'),
];

/** Each figure opens its report for the reporting year to date. */
export function listHeadlineFigures({ totals, reportingYear, today }: Dashboard): FigureDisplay[] {
  const range = { startDate: reportingYear.startDate, endDate: today };
  return HEADLINE_FIGURES.map((figure) => {
    const { reportType, query } = figure.target ?? CREDITS_TARGET;
    const { key, label, unit } = figure;
    const target = { reportType, query: { ...range, ...query } };
    return { key, label, unit, text: formatCell(figure, totals), target };
  });
}
