import type { ReportColumn } from '../types';
import { PROJECT_COLUMNS, STATUS_COLUMN } from './columns';
import { createRecordGetter } from './definition';
import type { ReportDefinition } from './definition';

const TYPE_COLUMN: ReportColumn = { key: 'type', label: 'Type', kind: 'text' };
const AMOUNT_COLUMN: ReportColumn = { key: 'amount', label: 'Amount', kind: 'amount' };
const RELEASED_COLUMN: ReportColumn = {
  key: 'releasedInRangeAmount',
  label: 'Released in range',
  kind: 'amount',
};

export const fees: ReportDefinition = {
  title: 'Fees',
  question: 'What was charged, what was paid, and what is still owed?',
  category: 'Office',
  period: 'range',
  filters: ['projectId'],
  emptyMessage: 'No fees fell due or were paid in this range.',
  views: [
    {
      groupBy: 'fee',
      label: 'By fee',
      where: { isInRange: true },
      columns: [
        ...PROJECT_COLUMNS,
        TYPE_COLUMN,
        STATUS_COLUMN,
        { key: 'dueDate', label: 'Due', kind: 'date' },
        { key: 'paidDate', label: 'Paid', kind: 'date' },
        AMOUNT_COLUMN,
      ],
      figures: [
        { key: 'paidAmount', label: 'Paid', kind: 'amount', where: { isPaidInRange: true } },
        { key: 'dueAmount', label: 'Still due', kind: 'amount', where: { isUnpaid: true } },
        { key: 'overdueAmount', label: 'Overdue', kind: 'amount', where: { isOverdue: true } },
        { key: 'waivedAmount', label: 'Waived', kind: 'amount', where: { status: 'waived' } },
      ],
      getRecord: createRecordGetter('fees', 'feeId'),
    },
  ],
};

export const bonds: ReportDefinition = {
  title: 'Bonds',
  question: 'What do we hold, and which bonds could be released?',
  category: 'Office',
  period: 'range',
  filters: ['projectId'],
  emptyMessage: 'No bonds were held in this range.',
  views: [
    {
      groupBy: 'bond',
      label: 'By bond',
      columns: [
        ...PROJECT_COLUMNS,
        TYPE_COLUMN,
        STATUS_COLUMN,
        { key: 'postedDate', label: 'Posted', kind: 'date' },
        { key: 'releasedDate', label: 'Released or called', kind: 'date' },
        { key: 'isReleasable', label: 'Could be released', kind: 'boolean' },
        AMOUNT_COLUMN,
        { ...RELEASED_COLUMN, isHidden: true },
        { key: 'heldAmount', label: 'Held', kind: 'amount' },
      ],
      figures: [
        { key: 'heldAmount', label: 'Held', kind: 'amount', where: { isHeld: true } },
        {
          key: 'releasableAmount',
          label: 'Could be released',
          kind: 'amount',
          where: { isReleasable: true },
        },
        { ...RELEASED_COLUMN, where: { hasRelease: true } },
        { key: 'calledAmount', label: 'Called', kind: 'amount', where: { status: 'called' } },
      ],
      getRecord: createRecordGetter('bonds', 'bondId'),
    },
  ],
};
