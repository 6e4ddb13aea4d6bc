import { DELAY_BANDS, formatMonth, getMonthRange, getRecentMonths } from '@siltline/domain/reports';
import type { Dashboard } from '@siltline/domain/reports';
import { groupDigits } from '@siltline/domain/text';
import type { ChartBar, ChartDefinition } from './chart-definition';

function createCountBar(label: string[], values: number[], target: ChartBar['target']): ChartBar {
  const total = values.reduce((sum, count) => sum + count, 0);
  return { label, values, totalText: groupDigits(String(total)), target };
}

export function buildOverdueChart({ overdueWork }: Dashboard): ChartDefinition {
  return {
    title: 'Overdue work',
    description: 'By how long it has been overdue',
    emptyMessage: 'No inspection or work item is overdue.',
    report: { reportType: 'work-items', query: { subset: 'overdueCount' } },
    isHorizontal: true,
    series: [
      { label: DELAY_BANDS[0].label, tone: 'warning', fill: 'outlined' },
      { label: DELAY_BANDS[1].label, tone: 'warning', fill: 'hatched' },
      { label: DELAY_BANDS[2].label, tone: 'error', fill: 'solid' },
    ],
    bars: overdueWork.map(({ label, counts, reportType }) =>
      createCountBar([label], counts, { reportType, query: { subset: 'overdueCount' } }),
    ),
  };
}

export function buildResultChart({ inspectionResults, today }: Dashboard): ChartDefinition {
  return {
    title: 'Inspection results',
    description: 'Inspections in each of the last twelve months',
    emptyMessage: 'Results appear here once an inspector submits an inspection.',
    report: { reportType: 'inspection-log', query: getRecentMonths(today) },
    series: [
      { label: 'Non-compliant', tone: 'error', fill: 'solid' },
      { label: 'Minor issues', tone: 'warning', fill: 'hatched' },
      { label: 'Compliant', tone: 'success', fill: 'outlined' },
    ],
    bars: inspectionResults.map((row) =>
      createCountBar(
        formatMonth(row.month).split(' '),
        [row.non_compliant, row.minor_issues, row.compliant],
        {
          reportType: 'inspection-log',
          query: { ...getMonthRange(`${row.month}-01`), subset: 'inspectionCount' },
        },
      ),
    ),
  };
}
