import type { Submittal } from '@siltline/domain/schemas';
import { createDateColumn, createReferenceColumn, createStatusColumn } from '../../components';
import type { Column } from '../../components';
import { ReviewDuration } from './ReviewDuration';

export const SUBMITTAL_COLUMNS: Column<Submittal>[] = [
  createReferenceColumn('projectId', 'Project'),
  {
    key: 'revision',
    header: 'Plan',
    className: 'whitespace-nowrap',
    render: ({ revision }) => `Revision ${revision}`,
  },
  createDateColumn('receivedDate', 'Received'),
  createReferenceColumn('reviewerId', 'Reviewer'),
  createStatusColumn('decision', 'Decision'),
  {
    key: 'attachmentUrls',
    header: 'Files',
    isSortable: false,
    isNumeric: true,
    render: ({ attachmentUrls }) => attachmentUrls.length,
  },
  {
    key: 'duration',
    header: 'In review',
    isSortable: false,
    isNumeric: true,
    render: (submittal) => <ReviewDuration submittal={submittal} />,
  },
];
