import { formatTimestamp } from '@siltline/domain/dates';
import { isWorkItemOpen } from '@siltline/domain/schemas';
import type { WorkItem } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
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
  RecordName,
  RecordPage,
  createLazyComponent,
  useSession,
} from '../../components';
import { AdvanceStatusButton } from './AdvanceStatusButton';

const WorkItemFields = createLazyComponent(() => import('./WorkItemFields'), 'WorkItemFields');

function WorkItemDetail({ workItem }: { workItem: WorkItem }): ReactElement {
  const { timeZone } = useSession().settings;
  return (
    <>
      <RecordHeader
        resource="work-items"
        record={workItem}
        title="Work item"
        status={workItem.status}
        projectSection="work-items"
      >
        <RecordFormButton resource="work-items" record={workItem}>
          <WorkItemFields />
        </RecordFormButton>
        <AdvanceStatusButton workItem={workItem} />
      </RecordHeader>
      <div className="space-y-4">
        <Card>
          <p className="mb-4 whitespace-pre-wrap border-b pb-4 text-base">{workItem.description}</p>
          <DetailList>
            <DetailItem label="Due date">
              <DateText date={workItem.dueDate} isOpenDeadline={isWorkItemOpen(workItem)} />
            </DetailItem>
            <DetailItem label="Assignee">
              <RecordLink resource="contacts" id={workItem.assigneeContactId} />
            </DetailItem>
            <DetailItem label="BMP">
              <RecordLink resource="bmps" id={workItem.bmpId} />
            </DetailItem>
            <DetailItem label="Inspection">
              <RecordLink resource="inspections" id={workItem.inspectionId} />
            </DetailItem>
            <DetailItem label="Raised">{formatTimestamp(workItem.createdAt, timeZone)}</DetailItem>
            <DetailItem label="Raised by">
              <RecordName resource="users" id={workItem.createdBy} />
            </DetailItem>
            <DetailItem label="Closed">
              {workItem.closedAt && formatTimestamp(workItem.closedAt, timeZone)}
            </DetailItem>
          </DetailList>
        </Card>
        <Card
          title="Closing photos"
          description="Verifying a work item needs a photo of the finished work."
        >
          <Attachments parentType="work_item" parentId={workItem.id} />
        </Card>
      </div>
      <RecordHistoryCard recordId={workItem.id} />
    </>
  );
}

export function WorkItemPage(): ReactElement {
  return (
    <RecordPage resource="work-items">
      {(workItem) => <WorkItemDetail workItem={workItem} />}
    </RecordPage>
  );
}
