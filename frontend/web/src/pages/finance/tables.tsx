import { calculateBondBalance } from '@siltline/domain/projects';
import { BOND_STATUSES, FEE_STATUSES } from '@siltline/domain/schemas';
import { createEnumOptions, formatAmount } from '@siltline/domain/text';
import { IoCashOutline, IoShieldCheckmarkOutline } from 'react-icons/io5';
import {
  DateText,
  createAmountColumn,
  createDateColumn,
  createReferenceColumn,
  createStatusColumn,
} from '../../components';
import type { RecordTableProps } from '../../components';

export const FEE_TABLE: RecordTableProps<'fees'> = {
  resource: 'fees',
  label: 'fees',
  defaultSort: '-dueDate',
  columns: [
    { key: 'type', header: 'Fee' },
    createReferenceColumn('projectId', 'Project'),
    createStatusColumn(),
    {
      key: 'dueDate',
      header: 'Due',
      render: (fee) => <DateText date={fee.dueDate} isOpenDeadline={fee.status === 'due'} />,
    },
    createDateColumn('paidDate', 'Paid'),
    createAmountColumn('amount', 'Amount'),
  ],
  filters: [{ field: 'status', label: 'Status', options: createEnumOptions(FEE_STATUSES) }],
  emptyState: {
    icon: IoCashOutline,
    title: 'No fees yet',
    description: 'Review, permit and inspection fees appear here once they are added to a project.',
  },
};

export const BOND_TABLE: RecordTableProps<'bonds'> = {
  resource: 'bonds',
  label: 'bonds',
  defaultSort: '-postedDate',
  columns: [
    { key: 'type', header: 'Bond' },
    createReferenceColumn('projectId', 'Project'),
    createStatusColumn(),
    createDateColumn('postedDate', 'Posted'),
    createAmountColumn('amount', 'Amount'),
    {
      key: 'balance',
      header: 'Balance held',
      isSortable: false,
      isNumeric: true,
      render: (bond) => formatAmount(calculateBondBalance(bond)),
    },
  ],
  filters: [{ field: 'status', label: 'Status', options: createEnumOptions(BOND_STATUSES) }],
  emptyState: {
    icon: IoShieldCheckmarkOutline,
    title: 'No bonds yet',
    description: 'Bonds appear here once they are added to a project.',
  },
};
