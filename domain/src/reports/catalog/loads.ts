import type { ResourceName } from '../../schemas';
import { UNASSIGNED } from '../types';
import type { ReportColumn, ReportFilter } from '../types';
import {
  BMP_COLUMNS,
  BMP_TYPE_COLUMN,
  CREDIT_COLUMNS,
  PROJECT_COLUMN,
  STATUS_COLUMN,
  WATERSHED_COLUMN,
  convertToCreditColumn,
  createLoadColumn,
  createPollutantColumns,
} from './columns';
import { createCountFigure, createRecordGetter } from './definition';
import type { ReportDefinition, ReportTarget, ReportView } from './definition';

const LOAD_COLUMNS = createPollutantColumns('load');
const CREDIT_AT_RISK_COLUMNS = createPollutantColumns('creditAtRisk', ' at risk');
const AT_RISK_COLUMNS = createPollutantColumns('atRisk', ' at risk').map(convertToCreditColumn);
const PLANNED_COLUMNS = createPollutantColumns('planned', ' planned').map(convertToCreditColumn);
const UNKNOWN_CREDIT_FIGURE = createCountFigure('unknownCount', 'Credit unknown', {
  isUnknown: true,
});
const getBmp = createRecordGetter('bmps', 'bmpId');

export const bmpLoads: ReportDefinition = {
  title: 'BMP loads',
  question: 'How much sediment, nitrogen and phosphorus does each BMP remove?',
  category: 'Loads and maintenance',
  period: 'range',
  filters: ['projectId', 'watershedId', 'bmpTypeId'],
  usesLoads: true,
  emptyMessage: 'No BMPs were in place or planned in this range.',
  views: [
    {
      groupBy: 'bmp',
      label: 'By BMP',
      columns: [
        ...BMP_COLUMNS,
        BMP_TYPE_COLUMN,
        STATUS_COLUMN,
        { key: 'isInService', label: 'In service', kind: 'boolean', isHidden: true },
        { key: 'drainageAcres', label: 'Drainage area', kind: 'number', unit: 'acres' },
        { key: 'landUse', label: 'Land use', kind: 'text' },
        ...LOAD_COLUMNS,
      ],
      figures: [
        ...LOAD_COLUMNS,
        createCountFigure('inServiceCount', 'BMPs in service', { isInService: true }),
        createCountFigure('plannedCount', 'BMPs planned', { isPlanned: true }),
        createCountFigure('unknownCount', 'Load unknown', { isInService: true, isUnknown: true }),
      ],
      totalsLabel: 'Total in service',
      getRecord: getBmp,
    },
  ],
};

function createCreditGroupView(
  groupBy: string,
  nameColumn: ReportColumn,
  resource: ResourceName,
  filter: ReportFilter,
): ReportView {
  return {
    groupBy,
    label: `By ${groupBy}`,
    columns: [
      nameColumn,
      { key: 'inServiceCount', label: 'BMPs', kind: 'count' },
      { key: 'unknownCount', label: 'Credit unknown', kind: 'count' },
      ...CREDIT_COLUMNS,
    ],
    figures: CREDIT_COLUMNS,
    getRecord: createRecordGetter(resource, filter),
    getDrillDown(row, columnKey) {
      if (columnKey !== 'inServiceCount' && columnKey !== 'unknownCount') return null;
      const query = { [filter]: row[filter] ?? UNASSIGNED, subset: columnKey };
      return { reportType: 'load-credits', query };
    },
  };
}

export const loadCredits: ReportDefinition = {
  title: 'Load credits',
  question: 'What reduction can we claim, counting no pound twice?',
  category: 'Loads and maintenance',
  period: 'endDate',
  filters: ['projectId', 'watershedId', 'bmpTypeId'],
  usesLoads: true,
  emptyMessage: 'No BMPs were in service on this date.',
  views: [
    {
      groupBy: 'bmp',
      label: 'By BMP',
      columns: [...BMP_COLUMNS, BMP_TYPE_COLUMN, WATERSHED_COLUMN, ...CREDIT_COLUMNS],
      figures: [
        ...CREDIT_COLUMNS,
        createCountFigure('inServiceCount', 'BMPs in service', {}),
        UNKNOWN_CREDIT_FIGURE,
        ...[
          createCountFigure('installedCount', 'BMPs brought into service', { isNew: true }),
          createCountFigure('publicCount', 'Publicly owned', { ownership: 'public' }),
          createCountFigure('privateCount', 'Privately owned', { ownership: 'private' }),
          createCountFigure('unknownOwnershipCount', 'Ownership not recorded', { ownership: null }),
        ].map((figure) => ({ ...figure, isHidden: true })),
      ],
      getRecord: getBmp,
    },
    createCreditGroupView('watershed', WATERSHED_COLUMN, 'watersheds', 'watershedId'),
    createCreditGroupView('type', BMP_TYPE_COLUMN, 'bmp-types', 'bmpTypeId'),
    createCreditGroupView('project', PROJECT_COLUMN, 'projects', 'projectId'),
  ],
};

const TARGET_DRILL_DOWNS: Record<string, ReportTarget> = {
  achievedLb: { reportType: 'load-credits', query: {} },
  atRiskLb: { reportType: 'target-progress', query: { groupBy: 'risk' } },
  plannedLb: { reportType: 'target-progress', query: { groupBy: 'bmp' } },
};

export const targetProgress: ReportDefinition = {
  title: 'Target progress',
  question: "Will we reach each watershed's reduction target?",
  category: 'Loads and maintenance',
  period: 'endDate',
  filters: ['watershedId'],
  usesLoads: true,
  emptyMessage: 'There are no watersheds yet. An administrator adds them, with their targets.',
  views: [
    {
      groupBy: 'watershed',
      label: 'By watershed',
      columns: [
        WATERSHED_COLUMN,
        { key: 'pollutant', label: 'Pollutant', kind: 'enum' },
        { key: 'outlook', label: 'Outlook', kind: 'status' },
        { key: 'targetDate', label: 'Target date', kind: 'date' },
        createLoadColumn('targetLb', 'Target'),
        createLoadColumn('achievedLb', 'Achieved'),
        { key: 'achievedPercent', label: 'Progress', kind: 'percent' },
        createLoadColumn('atRiskLb', 'At risk'),
        createLoadColumn('plannedLb', 'Planned'),
        createLoadColumn('remainingLb', 'Remaining'),
      ],
      figures: [
        createCountFigure('metCount', 'Targets met', { outlook: 'met' }),
        createCountFigure('onTrackCount', 'Met once planned BMPs are built', {
          outlook: 'on_track',
        }),
        createCountFigure('shortfallCount', 'Need more BMPs', { outlook: 'shortfall' }),
        createCountFigure('overdueCount', 'Past the target date', { outlook: 'overdue' }),
      ],
      getRecord: createRecordGetter('watersheds', 'watershedId'),
      getDrillDown({ watershedId }, columnKey) {
        const target = TARGET_DRILL_DOWNS[columnKey];
        if (!target) return null;
        return { ...target, query: { ...target.query, watershedId: String(watershedId) } };
      },
    },
    {
      groupBy: 'risk',
      label: 'At risk, by BMP',
      columns: [...BMP_COLUMNS, WATERSHED_COLUMN, ...AT_RISK_COLUMNS],
      figures: [
        ...AT_RISK_COLUMNS,
        createCountFigure('flaggedCount', 'Need maintenance', { isFlagged: true }),
        UNKNOWN_CREDIT_FIGURE,
      ],
      emptyMessage: 'No BMP with credit in a watershed on this date needs maintenance.',
      getRecord: getBmp,
    },
    {
      groupBy: 'bmp',
      label: 'Planned, by BMP',
      columns: [...BMP_COLUMNS, WATERSHED_COLUMN, ...PLANNED_COLUMNS],
      figures: [
        ...PLANNED_COLUMNS,
        createCountFigure('plannedCount', 'BMPs not yet in service', { isPlanned: true }),
        UNKNOWN_CREDIT_FIGURE,
      ],
      emptyMessage: 'No BMP in a watershed is waiting to be built.',
      getRecord: getBmp,
    },
  ],
};

export const maintenanceDue: ReportDefinition = {
  title: 'Maintenance due',
  question: 'Which repair protects the most load reduction?',
  category: 'Loads and maintenance',
  period: 'today',
  filters: ['projectId', 'watershedId', 'inspectorId'],
  usesLoads: true,
  emptyMessage: 'No BMP needs maintenance or is due for inspection soon.',
  views: [
    {
      groupBy: 'bmp',
      label: 'By BMP',
      columns: [
        ...BMP_COLUMNS,
        { ...BMP_TYPE_COLUMN, isHidden: true },
        STATUS_COLUMN,
        { key: 'reasons', label: 'Reasons', kind: 'text' },
        { key: 'dueDate', label: 'Inspection due', kind: 'date' },
        ...CREDIT_AT_RISK_COLUMNS,
      ],
      figures: [
        ...CREDIT_AT_RISK_COLUMNS,
        createCountFigure('flaggedCount', 'Need maintenance', { status: 'needs_maintenance' }),
        createCountFigure('overdueCount', 'Inspection overdue', { isOverdue: true }),
        createCountFigure('dueSoonCount', 'Due soon', { status: 'installed' }),
      ],
      totalsLabel: 'All flagged BMPs together',
      getRecord: getBmp,
    },
  ],
};
