import {
  OPEN_WORK_ITEM_STATUSES,
  WORK_ITEM_STATUSES,
  isWorkItemOpen,
} from '@siltline/domain/schemas';
import { createEnumOptions, truncateText } from '@siltline/domain/text';
import { IoConstructOutline } from 'react-icons/io5';
import { DateText, createReferenceColumn, createStatusColumn } from '../../components';
import type { RecordTableProps, TableFilter } from '../../components';

export const UNFINISHED_FILTER_VALUE = OPEN_WORK_ITEM_STATUSES.join();

export const WORK_ITEM_STATUS_FILTER: TableFilter = {
  field: 'status',
  label: 'Status',
  options: [
    { value: UNFINISHED_FILTER_VALUE, label: 'Open or in progress' },
    ...createEnumOptions(WORK_ITEM_STATUSES),
  ],
};

export const WORK_ITEM_TABLE: RecordTableProps<'work-items'> = {
  resource: 'work-items',
  label: 'work items',
  defaultSort: 'dueDate',
  columns: [
    {
      key: 'description',
      header: 'Work',
      render: ({ description }) => truncateText(description, 100),
    },
    createReferenceColumn('projectId', 'Project'),
    createReferenceColumn('bmpId', 'BMP'),
    createReferenceColumn('assigneeContactId', 'Assignee'),
    {
      key: 'dueDate',
      header: 'Due',
      render: (workItem) => (
        <DateText date={workItem.dueDate} isOpenDeadline={isWorkItemOpen(workItem)} />
      ),
    },
    createStatusColumn(),
  ],
  emptyState: {
    icon: IoConstructOutline,
    title: 'No work items yet',
    description: 'Inspectors raise them from failed checklist items, and you can add one here.',
  },
};
