import { COMPLAINT_STATUSES } from '@siltline/domain/schemas';
import { createEnumOptions, truncateText } from '@siltline/domain/text';
import { IoMegaphoneOutline } from 'react-icons/io5';
import { createDateColumn, createReferenceColumn, createStatusColumn } from '../../components';
import type { RecordTableProps } from '../../components';

export const COMPLAINT_TABLE: RecordTableProps<'complaints'> = {
  resource: 'complaints',
  label: 'complaints',
  defaultSort: '-receivedDate',
  columns: [
    {
      key: 'description',
      header: 'Complaint',
      render: ({ description }) => truncateText(description, 100),
    },
    createReferenceColumn('projectId', 'Project'),
    createReferenceColumn('reporterContactId', 'Reporter'),
    createDateColumn('receivedDate', 'Received'),
    createStatusColumn(),
  ],
  filters: [{ field: 'status', label: 'Status', options: createEnumOptions(COMPLAINT_STATUSES) }],
  emptyState: {
    icon: IoMegaphoneOutline,
    title: 'No complaints yet',
    description: 'Log what residents report, and follow it until it is resolved.',
  },
};
