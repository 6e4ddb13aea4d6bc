import type { Submittal } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoCheckmarkOutline } from 'react-icons/io5';
import {
  Attachments,
  Card,
  DateText,
  DetailItem,
  DetailList,
  RecordFormButton,
  RecordHeader,
  RecordHistoryCard,
  RecordName,
  RecordPage,
  createLazyComponent,
  useCanWrite,
  useRecordMutations,
  useSession,
} from '../../components';
import { ReviewDuration } from './ReviewDuration';

const SubmittalFields = createLazyComponent(() => import('./SubmittalFields'), 'SubmittalFields');
const DecisionFields = createLazyComponent(() => import('./SubmittalFields'), 'DecisionFields');

const DECISION_FIELD_NAMES = ['decision', 'decisionDate', 'reviewerId', 'comments'] as const;

function PlanFilesCard({ submittal }: { submittal: Submittal }): ReactElement {
  const { updateRecord } = useRecordMutations('submittals');
  const canEdit = useCanWrite('submittals');
  const { attachmentUrls } = submittal;
  // The server merges `attachmentUrls` as a set, so parallel uploads keep each other's entries.
  return (
    <Card title="Plan files">
      <Attachments
        parentType="plan"
        parentId={submittal.id}
        isReadOnly={!canEdit}
        onUploaded={(url) => updateRecord(submittal, { attachmentUrls: [...attachmentUrls, url] })}
        onRemoved={(url) =>
          updateRecord(submittal, {
            attachmentUrls: attachmentUrls.filter((other) => other !== url),
          })
        }
      />
    </Card>
  );
}

function SubmittalDetail({ submittal }: { submittal: Submittal }): ReactElement {
  const { user } = useSession();
  return (
    <>
      <RecordHeader
        resource="submittals"
        record={submittal}
        status={submittal.decision}
        projectSection="plans"
      >
        <RecordFormButton resource="submittals" record={submittal}>
          <SubmittalFields />
        </RecordFormButton>
        {submittal.decision === 'pending' && (
          <RecordFormButton
            resource="submittals"
            record={submittal}
            label="Record decision"
            icon={IoCheckmarkOutline}
            variant="primary"
            fields={DECISION_FIELD_NAMES}
            initialValues={{ reviewerId: submittal.reviewerId ?? user.id }}
          >
            <DecisionFields />
          </RecordFormButton>
        )}
      </RecordHeader>
      <div className="space-y-4">
        <Card title="Review">
          <DetailList>
            <DetailItem label="Received">
              <DateText date={submittal.receivedDate} />
            </DetailItem>
            <DetailItem label="Reviewer">
              <RecordName resource="users" id={submittal.reviewerId} />
            </DetailItem>
            <DetailItem label="Decided">
              <DateText date={submittal.decisionDate} />
            </DetailItem>
            <DetailItem label="Time in review">
              <ReviewDuration submittal={submittal} />
            </DetailItem>
            <DetailItem label="Comments" isFullWidth>
              {submittal.comments}
            </DetailItem>
          </DetailList>
        </Card>
        <PlanFilesCard submittal={submittal} />
      </div>
      <RecordHistoryCard recordId={submittal.id} />
    </>
  );
}

export function SubmittalPage(): ReactElement {
  return (
    <RecordPage resource="submittals">
      {(submittal) => <SubmittalDetail submittal={submittal} />}
    </RecordPage>
  );
}
