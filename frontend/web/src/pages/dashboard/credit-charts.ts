import { formatLoad } from '@siltline/domain/loads';
import type { Pollutant } from '@siltline/domain/loads';
import { getPollutantKey, selectTopRepairs } from '@siltline/domain/reports';
import type { Dashboard, ReportRow } from '@siltline/domain/reports';
import type { ChartBar, ChartDefinition } from './chart-definition';

const MAX_TARGET_BAR_COUNT = 6;

function createTargetBar(row: ReportRow): ChartBar {
  const targetLb = Number(row.targetLb);
  const expectedLb = Number(row.achievedLb) + Number(row.plannedLb);
  const secureLb = Number(row.achievedLb) - Number(row.atRiskLb);
  return {
    label: [String(row.watershedName), `${row.achievedPercent}% achieved`],
    values: [secureLb, Number(row.atRiskLb), Number(row.plannedLb)].map(
      (amountLb) => Math.round((amountLb / targetLb) * 1000) / 10,
    ),
    totalText: row.plannedLb ? `${Math.floor((expectedLb * 100) / targetLb)}% if built` : '',
    target: { reportType: 'target-progress', query: { watershedId: String(row.watershedId) } },
  };
}

export function buildTargetChart({ targets }: Dashboard, pollutant: Pollutant): ChartDefinition {
  const rows = targets
    .filter((row) => row.pollutant === pollutant.key && row.targetLb)
    .sort((first, second) => Number(first.achievedPercent) - Number(second.achievedPercent));
  return {
    title: 'Progress to targets',
    description:
      rows.length > MAX_TARGET_BAR_COUNT
        ? `The ${MAX_TARGET_BAR_COUNT} of ${rows.length} watersheds farthest from their ${pollutant.key} target`
        : `Share of each watershed's ${pollutant.key} target`,
    emptyMessage: `No watershed has credit toward a ${pollutant.key} target yet. An administrator sets targets under Watersheds.`,
    report: { reportType: 'target-progress', query: {} },
    isHorizontal: true,
    series: [
      { label: 'Secure', tone: 'info', fill: 'solid' },
      { label: 'At risk', tone: 'warning', fill: 'hatched' },
      { label: 'Planned', tone: 'info', fill: 'outlined' },
    ],
    bars: rows.slice(0, MAX_TARGET_BAR_COUNT).map(createTargetBar),
    unitSuffix: '%',
    goal: 100,
  };
}

export function buildCreditChart(
  { creditByYear }: Dashboard,
  pollutant: Pollutant,
): ChartDefinition {
  return {
    title: 'Credit by year',
    description: `${pollutant.label}, lb/yr, at today's rates`,
    emptyMessage: 'Credit appears here once an installed BMP has a drainage area and a land use.',
    report: { reportType: 'load-credits', query: {} },
    series: [{ label: 'Credit', tone: 'info', fill: 'solid' }],
    bars: creditByYear.map(({ label, endDate, totals }) => {
      const creditLb = Number(totals[getPollutantKey('credit', pollutant)]);
      return {
        label: [label],
        values: [Math.round(creditLb * 10) / 10],
        totalText: formatLoad(creditLb),
        target: { reportType: 'load-credits', query: { endDate } },
      };
    }),
    unitSuffix: ' lb/yr',
  };
}

export function buildRepairChart({ repairs }: Dashboard, pollutant: Pollutant): ChartDefinition {
  const riskKey = getPollutantKey('creditAtRisk', pollutant);
  return {
    title: 'Repairs that matter most',
    description: `${pollutant.label} credit at risk, lb/yr`,
    emptyMessage: 'No BMP with credit needs maintenance.',
    report: {
      reportType: 'maintenance-due',
      query: { subset: 'flaggedCount', sort: `-${riskKey}` },
    },
    isHorizontal: true,
    series: [{ label: 'At risk', tone: 'warning', fill: 'hatched' }],
    bars: selectTopRepairs(repairs, riskKey).map((row) => ({
      label: [String(row.bmpName), String(row.projectName)],
      values: [Number(row[riskKey])],
      totalText: formatLoad(Number(row[riskKey])),
      target: { resource: 'bmps', id: String(row.bmpId), projectId: String(row.projectId) },
    })),
    unitSuffix: ' lb/yr',
  };
}
