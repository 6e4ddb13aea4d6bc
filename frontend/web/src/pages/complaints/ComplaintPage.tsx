import { isComplaintClosed } from '@siltline/domain/schemas';
import type { Complaint } from '@siltline/domain/schemas';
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
  RecordLink,
  RecordPage,
  createLazyComponent,
  useSession,
} from '../../components';
import { RecordMap } from '../map/RecordMap';

const ComplaintFields = createLazyComponent(() => import('./ComplaintFields'), 'ComplaintFields');
const ResolutionFields = createLazyComponent(() => import('./ComplaintFields'), 'ResolutionFields');

const RESOLUTION_FIELD_NAMES = ['status', 'resolvedDate', 'resolution'] as const;

function ComplaintDetail({ complaint }: { complaint: Complaint }): ReactElement {
  const { today } = useSession();
  return (
    <>
      <RecordHeader
        resource="complaints"
        record={complaint}
        title="Complaint"
        status={complaint.status}
        projectSection="complaints"
      >
        <RecordFormButton resource="complaints" record={complaint}>
          <ComplaintFields />
        </RecordFormButton>
        {!isComplaintClosed(complaint) && (
          <RecordFormButton
            resource="complaints"
            record={complaint}
            label="Resolve complaint"
            icon={IoCheckmarkOutline}
            variant="primary"
            dialogSize="small"
            fields={RESOLUTION_FIELD_NAMES}
            initialValues={{ status: 'resolved', resolvedDate: today }}
          >
            <ResolutionFields />
          </RecordFormButton>
        )}
      </RecordHeader>
      <div className="grid items-start gap-4 lg:grid-cols-2">
        <Card className="col-span-full">
          <p className="mb-4 whitespace-pre-wrap border-b pb-4 text-base">
            {complaint.description}
          </p>
          <DetailList>
            <DetailItem label="Received date">
              <DateText date={complaint.receivedDate} />
            </DetailItem>
            <DetailItem label="Reporter">
              <RecordLink resource="contacts" id={complaint.reporterContactId} />
            </DetailItem>
            <DetailItem label="Project">
              <RecordLink resource="projects" id={complaint.projectId} />
            </DetailItem>
            <DetailItem label="Resolved date">
              <DateText date={complaint.resolvedDate} />
            </DetailItem>
            {complaint.resolution && (
              <DetailItem label="Resolution" isFullWidth>
                {complaint.resolution}
              </DetailItem>
            )}
          </DetailList>
        </Card>
        <Card title="Photos" className="last:col-span-full">
          <Attachments parentType="complaint" parentId={complaint.id} />
        </Card>
        {complaint.location && (
          <Card title="Location">
            <RecordMap resource="complaints" record={complaint} />
          </Card>
        )}
      </div>
      <RecordHistoryCard recordId={complaint.id} />
    </>
  );
}

export function ComplaintPage(): ReactElement {
  return (
    <RecordPage resource="complaints">
      {(complaint) => <ComplaintDetail complaint={complaint} />}
    </RecordPage>
  );
}
