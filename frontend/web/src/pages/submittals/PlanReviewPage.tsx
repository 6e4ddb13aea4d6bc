import { SUBMITTAL_DECISIONS } from '@siltline/domain/schemas';
import { createEnumOptions } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { ButtonLink, PageHeader, RecordTable, useSession } from '../../components';
import { SUBMITTAL_COLUMNS } from './columns';

export function PlanReviewPage(): ReactElement {
  const { user } = useSession();
  const reviewerOptions = [
    { value: user.id, label: 'Assigned to me' },
    { value: 'null', label: 'Unassigned' },
  ];
  return (
    <>
      <PageHeader
        title="Plan review"
        description="Plans awaiting a decision, longest wait first."
      />
      <RecordTable
        resource="submittals"
        label="plans"
        columns={SUBMITTAL_COLUMNS}
        defaultSort="receivedDate"
        filters={[
          {
            field: 'decision',
            label: 'Decision',
            options: createEnumOptions(SUBMITTAL_DECISIONS),
            defaultValue: 'pending',
          },
          { field: 'reviewerId', label: 'Reviewer', options: reviewerOptions },
        ]}
        emptyState={{
          icon: IoDocumentTextOutline,
          title: 'No plans are awaiting review',
          description: "Log a new submittal on its project's Plans tab.",
          action: <ButtonLink to="/projects">Go to projects</ButtonLink>,
        }}
      />
    </>
  );
}
