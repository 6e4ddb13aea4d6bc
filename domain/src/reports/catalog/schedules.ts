import { UNASSIGNED } from '../types';
import type { ReportColumn } from '../types';
import { INSPECTOR_COLUMN, PROJECT_COLUMN, PROJECT_COLUMNS } from './columns';
import { createCountFigure, createRecordGetter } from './definition';
import type { ReportDefinition, ReportFigure } from './definition';

const INTERVAL_COLUMN: ReportColumn = {
  key: 'intervalDays',
  label: 'Interval',
  kind: 'number',
  unit: 'days',
};

const getProject = createRecordGetter('projects', 'projectId');
const getBmp = createRecordGetter('bmps', 'bmpId');

export const inspectionFrequency: ReportDefinition = {
  title: 'Inspection frequency',
  question: 'Which construction sites missed their interval, and by how long?',
  category: 'Inspections',
  period: 'range',
  filters: ['projectId', 'inspectorId'],
  emptyMessage: 'No construction site matches in this range.',
  views: [
    {
      groupBy: 'site',
      label: 'By site',
      columns: [
        ...PROJECT_COLUMNS,
        INSPECTOR_COLUMN,
        { key: 'status', label: 'Schedule', kind: 'status' },
        { key: 'disturbedAcres', label: 'Disturbed', kind: 'number', unit: 'acres' },
        INTERVAL_COLUMN,
        { key: 'inspectionCount', label: 'Inspections', kind: 'count' },
        { key: 'missedCount', label: 'Missed intervals', kind: 'count' },
        { key: 'maxDaysLate', label: 'Longest delay', kind: 'number', unit: 'days' },
      ],
      figures: [
        createCountFigure('siteCount', 'Active sites', {}),
        createCountFigure('onScheduleCount', 'Always on schedule', { hasMissed: false }),
        createCountFigure('missedSiteCount', 'Missed an interval', { hasMissed: true }),
        createCountFigure('overdueCount', 'Still overdue', { status: 'overdue' }),
      ],
      getRecord: getProject,
      getDrillDown(row, columnKey) {
        const projectId = String(row.projectId);
        if (columnKey === 'inspectionCount') {
          const query = { projectId, inspectorId: undefined, subset: columnKey };
          return { reportType: 'inspection-log', query };
        }
        return columnKey === 'missedCount'
          ? { reportType: 'inspection-frequency', query: { projectId, groupBy: 'interval' } }
          : null;
      },
    },
    {
      groupBy: 'interval',
      label: 'Missed intervals',
      columns: [
        ...PROJECT_COLUMNS,
        INSPECTOR_COLUMN,
        { key: 'dueDate', label: 'Due', kind: 'date' },
        { key: 'inspectedDate', label: 'Inspected', kind: 'date' },
        INTERVAL_COLUMN,
        { key: 'daysLate', label: 'Delay', kind: 'number', unit: 'days' },
      ],
      figures: [
        createCountFigure('missedCount', 'Missed intervals', {}),
        createCountFigure('overdueCount', 'Still overdue', { isOverdue: true }),
      ],
      getRecord: getProject,
    },
  ],
};

const VISIT_COLUMNS: [ReportColumn, ReportColumn, ReportColumn] = [
  { key: 'visitCount', label: 'All inspections', kind: 'count' },
  { key: 'siteVisitCount', label: 'Site inspections', kind: 'count' },
  { key: 'bmpVisitCount', label: 'BMP inspections', kind: 'count' },
];

export const inspectionWorkload: ReportDefinition = {
  title: 'Inspection workload',
  question: 'How many inspections come due each month, and for whom?',
  category: 'Inspections',
  period: 'future',
  filters: ['projectId', 'inspectorId'],
  emptyMessage: 'No inspections come due in this range.',
  views: [
    {
      groupBy: 'month',
      label: 'By month',
      columns: [
        { key: 'month', label: 'Month', kind: 'month' },
        INSPECTOR_COLUMN,
        ...VISIT_COLUMNS,
      ],
      figures: VISIT_COLUMNS.map((column): ReportFigure => {
        const query = { groupBy: 'record', subset: column.key };
        return { ...column, target: { reportType: 'inspection-workload', query } };
      }),
      getDrillDown(row, columnKey) {
        if (!VISIT_COLUMNS.some(({ key }) => key === columnKey)) return null;
        const query = {
          groupBy: 'record',
          subset: columnKey,
          startDate: String(row.startDate),
          endDate: String(row.endDate),
          inspectorId: String(row.inspectorId ?? UNASSIGNED),
        };
        return { reportType: 'inspection-workload', query };
      },
    },
    {
      groupBy: 'record',
      label: 'By site and BMP',
      columns: [
        { key: 'name', label: 'Site or BMP', kind: 'text' },
        PROJECT_COLUMN,
        INSPECTOR_COLUMN,
        { key: 'dueDate', label: 'First due', kind: 'date' },
        INTERVAL_COLUMN,
        { key: 'visitCount', label: 'Inspections', kind: 'number' },
      ],
      figures: [
        { ...VISIT_COLUMNS[0], where: {} },
        { ...VISIT_COLUMNS[1], where: { isSite: true } },
        { ...VISIT_COLUMNS[2], where: { isSite: false } },
      ],
      getRecord: (row) => getBmp(row) ?? getProject(row),
    },
  ],
};
