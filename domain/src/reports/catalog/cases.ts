import type { ReportColumn } from '../types';
import { PROJECT_COLUMNS, STATUS_COLUMN } from './columns';
import { createCountFigure, createRecordGetter } from './definition';
import type { ReportDefinition } from './definition';

const AGE_COLUMN: ReportColumn = { key: 'ageDays', label: 'Age', kind: 'number', unit: 'days' };

function createDaysColumn(key: string, label: string): ReportColumn {
  return { key, label, kind: 'number', unit: 'days' };
}

export const workItems: ReportDefinition = {
  title: 'Work items',
  question: 'How much corrective work was raised, and how fast was it done?',
  category: 'Inspections',
  period: 'range',
  filters: ['projectId', 'watershedId', 'inspectorId'],
  emptyMessage: 'No work items were raised or closed in this range.',
  views: [
    {
      groupBy: 'workItem',
      label: 'By work item',
      where: { isInRange: true },
      columns: [
        { key: 'description', label: 'Work item', kind: 'text' },
        ...PROJECT_COLUMNS,
        { key: 'bmpName', label: 'BMP', kind: 'text', isHidden: true },
        STATUS_COLUMN,
        { key: 'raisedDate', label: 'Raised', kind: 'date' },
        { key: 'dueDate', label: 'Due', kind: 'date' },
        { key: 'closedDate', label: 'Closed', kind: 'date' },
        AGE_COLUMN,
        createDaysColumn('daysToClose', 'Time to close'),
      ],
      figures: [
        createCountFigure('openedCount', 'Raised', { isOpenedInRange: true }),
        createCountFigure('closedCount', 'Closed', { isClosedInRange: true }),
        createCountFigure('openCount', 'Still open', { isOpenAtEnd: true }),
        createCountFigure('overdueCount', 'Overdue', { isOverdue: true }),
        createDaysColumn('averageDaysToClose', 'Average time to close'),
        ...[
          createCountFigure('siteOpenedCount', 'Corrections required', {
            phase: 'construction',
            isOpenedInRange: true,
          }),
          createCountFigure('siteClosedCount', 'Corrections completed', {
            phase: 'construction',
            isClosedInRange: true,
          }),
          createCountFigure('maintenanceOpenedCount', 'Repairs required', {
            phase: 'post_construction',
            isOpenedInRange: true,
          }),
          createCountFigure('maintenanceClosedCount', 'Repairs completed', {
            phase: 'post_construction',
            isClosedInRange: true,
          }),
        ].map((figure) => ({ ...figure, isHidden: true })),
      ],
      getRecord: createRecordGetter('work-items', 'workItemId'),
    },
  ],
};

export const planReviews: ReportDefinition = {
  title: 'Plan reviews',
  question: 'How many plans came in, what was decided, and how long did it take?',
  category: 'Office',
  period: 'range',
  filters: ['projectId'],
  emptyMessage: 'No plans were received or decided in this range.',
  views: [
    {
      groupBy: 'submittal',
      label: 'By submittal',
      where: { isInRange: true },
      columns: [
        ...PROJECT_COLUMNS,
        { key: 'reviewerName', label: 'Reviewer', kind: 'text' },
        { key: 'decision', label: 'Decision', kind: 'status' },
        { key: 'receivedDate', label: 'Received', kind: 'date' },
        { key: 'decisionDate', label: 'Decided', kind: 'date' },
        { key: 'revision', label: 'Revision', kind: 'number' },
        AGE_COLUMN,
        createDaysColumn('daysToClose', 'Time to decide'),
      ],
      figures: [
        createCountFigure('openedCount', 'Received', { isOpenedInRange: true }),
        createCountFigure('approvedCount', 'Approved', {
          isClosedInRange: true,
          decision: 'approved',
        }),
        createCountFigure('returnedCount', 'Revisions required', {
          isClosedInRange: true,
          decision: 'revisions_required',
        }),
        createCountFigure('deniedCount', 'Denied', { isClosedInRange: true, decision: 'denied' }),
        createCountFigure('openCount', 'Still pending', { isOpenAtEnd: true }),
        createDaysColumn('averageDaysToClose', 'Average time to decide'),
      ],
      getRecord: createRecordGetter('submittals', 'submittalId'),
    },
  ],
};

export const complaints: ReportDefinition = {
  title: 'Complaints',
  question: 'How many complaints came in, and how were they closed?',
  category: 'Office',
  period: 'range',
  filters: ['projectId'],
  emptyMessage: 'No complaints were received or closed in this range.',
  views: [
    {
      groupBy: 'complaint',
      label: 'By complaint',
      where: { isInRange: true },
      columns: [
        { key: 'description', label: 'Complaint', kind: 'text' },
        ...PROJECT_COLUMNS,
        STATUS_COLUMN,
        { key: 'receivedDate', label: 'Received', kind: 'date' },
        { key: 'resolvedDate', label: 'Closed', kind: 'date' },
        AGE_COLUMN,
        createDaysColumn('daysToClose', 'Time to close'),
      ],
      figures: [
        createCountFigure('openedCount', 'Received', { isOpenedInRange: true }),
        createCountFigure('resolvedCount', 'Resolved', {
          isClosedInRange: true,
          status: 'resolved',
        }),
        createCountFigure('unfoundedCount', 'Unfounded', {
          isClosedInRange: true,
          status: 'unfounded',
        }),
        createCountFigure('openCount', 'Still open', { isOpenAtEnd: true }),
        createDaysColumn('averageDaysToClose', 'Average time to close'),
      ],
      getRecord: createRecordGetter('complaints', 'complaintId'),
    },
  ],
};
