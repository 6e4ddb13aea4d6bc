import type { ReportColumn, ReportQuery, ReportRow } from '../types';
import { BMP_COLUMNS, INSPECTOR_COLUMN, PROJECT_COLUMNS } from './columns';
import { createCountFigure, createRecordGetter } from './definition';
import type { ReportDefinition } from './definition';

const CHECKLIST_COLUMN: ReportColumn = { key: 'templateName', label: 'Checklist', kind: 'text' };
const ITEM_COLUMN: ReportColumn = { key: 'itemText', label: 'Item', kind: 'text' };
const FAILURES_COLUMN: ReportColumn = { key: 'failureCount', label: 'Failures', kind: 'count' };

export const inspectionLog: ReportDefinition = {
  title: 'Inspection log',
  question: 'What was inspected, by whom, and with what result?',
  category: 'Inspections',
  period: 'range',
  filters: ['projectId', 'watershedId', 'inspectorId', 'bmpId', 'templateId', 'itemKey'],
  emptyMessage: 'No inspections were submitted for this range.',
  views: [
    {
      groupBy: 'inspection',
      label: 'By inspection',
      columns: [
        ...PROJECT_COLUMNS,
        { key: 'date', label: 'Date', kind: 'date' },
        CHECKLIST_COLUMN,
        { key: 'templateVersion', label: 'Checklist version', kind: 'number', isHidden: true },
        { key: 'visitType', label: 'Visit', kind: 'enum' },
        { key: 'phase', label: 'Phase', kind: 'enum', isHidden: true },
        INSPECTOR_COLUMN,
        { key: 'result', label: 'Result', kind: 'status' },
        { key: 'failedItemCount', label: 'Failed items', kind: 'number' },
        { key: 'inspectionId', label: 'Inspection ID', kind: 'text', isHidden: true },
      ],
      figures: [
        createCountFigure('inspectionCount', 'Inspections', { isCompleted: true }),
        createCountFigure('compliantCount', 'Compliant', { result: 'compliant' }),
        createCountFigure('minorIssuesCount', 'Minor issues', { result: 'minor_issues' }),
        createCountFigure('nonCompliantCount', 'Non-compliant', { result: 'non_compliant' }),
        createCountFigure('noAccessCount', 'Visits without access', { result: 'no_access' }),
        ...[
          createCountFigure('itemFailureCount', 'Failed this item', { hasFailedItem: true }),
          createCountFigure('constructionCount', 'Construction inspections', {
            phase: 'construction',
            isCompleted: true,
          }),
          createCountFigure('constructionFailureCount', 'Non-compliant during construction', {
            phase: 'construction',
            result: 'non_compliant',
          }),
          createCountFigure('postConstructionCount', 'Post-construction inspections', {
            phase: 'post_construction',
            isCompleted: true,
          }),
          createCountFigure('postConstructionFailureCount', 'Non-compliant after construction', {
            phase: 'post_construction',
            result: 'non_compliant',
          }),
        ].map((figure) => ({ ...figure, isHidden: true })),
      ],
      getRecord: createRecordGetter('inspections', 'inspectionId'),
    },
    {
      groupBy: 'bmp',
      label: 'By BMP',
      columns: [
        ...BMP_COLUMNS,
        { key: 'lastDate', label: 'Last inspected', kind: 'date' },
        { key: 'inspectionCount', label: 'Inspections', kind: 'count' },
      ],
      figures: [
        createCountFigure('bmpCount', 'BMPs inspected at any stage', {}),
        createCountFigure('installedBmpCount', 'BMPs inspected once installed', {
          wasInstalled: true,
        }),
      ],
      getRecord: createRecordGetter('bmps', 'bmpId'),
      getDrillDown: ({ bmpId }, columnKey) =>
        columnKey === 'inspectionCount'
          ? { reportType: 'inspection-log', query: { bmpId: String(bmpId), subset: columnKey } }
          : null,
    },
  ],
};

function getItemQuery({ templateId, itemKey }: ReportRow): ReportQuery {
  return { templateId: String(templateId), itemKey: String(itemKey) };
}

export const checklistFindings: ReportDefinition = {
  title: 'Checklist findings',
  question: 'Which items fail most, and which sites fail one again and again?',
  category: 'Inspections',
  period: 'range',
  filters: ['projectId', 'watershedId', 'inspectorId', 'templateId', 'itemKey'],
  emptyMessage: 'No such failures were recorded in this range.',
  views: [
    {
      groupBy: 'item',
      label: 'By item',
      columns: [
        ITEM_COLUMN,
        CHECKLIST_COLUMN,
        FAILURES_COLUMN,
        { key: 'inspectionCount', label: 'Inspections', kind: 'count' },
        { key: 'failurePercent', label: 'Failure rate', kind: 'percent' },
        { key: 'repeatSiteCount', label: 'Repeat sites', kind: 'count' },
      ],
      figures: [],
      getDrillDown(row, columnKey) {
        const query = getItemQuery(row);
        switch (columnKey) {
          case 'failureCount':
            return {
              reportType: 'inspection-log',
              query: { ...query, subset: 'itemFailureCount' },
            };
          case 'inspectionCount':
            return { reportType: 'inspection-log', query: { ...query, subset: columnKey } };
          case 'repeatSiteCount':
            return { reportType: 'checklist-findings', query: { ...query, groupBy: 'site' } };
          default:
            return null;
        }
      },
    },
    {
      groupBy: 'site',
      label: 'Repeat sites',
      columns: [
        ...PROJECT_COLUMNS,
        ITEM_COLUMN,
        CHECKLIST_COLUMN,
        { key: 'lastDate', label: 'Last failed', kind: 'date' },
        FAILURES_COLUMN,
      ],
      figures: [],
      getRecord: createRecordGetter('projects', 'projectId'),
      getDrillDown(row, columnKey) {
        if (columnKey !== 'failureCount') return null;
        const query = { ...getItemQuery(row), projectId: String(row.projectId) };
        return { reportType: 'inspection-log', query: { ...query, subset: 'itemFailureCount' } };
      },
    },
  ],
};
