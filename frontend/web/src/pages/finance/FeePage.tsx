import type { Fee } from '@siltline/domain/schemas';
import { formatAmount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoCheckmarkOutline } from 'react-icons/io5';
import {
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

const FeeFields = createLazyComponent(() => import('./FeeFields'), 'FeeFields');
const PaymentFields = createLazyComponent(() => import('./FeeFields'), 'PaymentFields');

const PAYMENT_FIELD_NAMES = ['status', 'paidDate'] as const;

function FeeDetail({ fee }: { fee: Fee }): ReactElement {
  const { today } = useSession();
  const isDue = fee.status === 'due';
  return (
    <>
      <RecordHeader
        resource="fees"
        record={fee}
        title={fee.type}
        status={fee.status}
        projectSection="finance"
      >
        <RecordFormButton resource="fees" record={fee}>
          <FeeFields />
        </RecordFormButton>
        {isDue && (
          <RecordFormButton
            resource="fees"
            record={fee}
            label="Record payment"
            icon={IoCheckmarkOutline}
            variant="primary"
            dialogSize="small"
            fields={PAYMENT_FIELD_NAMES}
            initialValues={{ status: 'paid', paidDate: today }}
          >
            <PaymentFields />
          </RecordFormButton>
        )}
      </RecordHeader>
      <Card title="Fee">
        <DetailList>
          <DetailItem label="Amount">{formatAmount(fee.amount)}</DetailItem>
          <DetailItem label="Due date">
            <DateText date={fee.dueDate} isOpenDeadline={isDue} />
          </DetailItem>
          <DetailItem label="Paid date">
            <DateText date={fee.paidDate} />
          </DetailItem>
          <DetailItem label="Project">
            <RecordLink resource="projects" id={fee.projectId} />
          </DetailItem>
        </DetailList>
      </Card>
      <RecordHistoryCard recordId={fee.id} />
    </>
  );
}

export function FeePage(): ReactElement {
  return <RecordPage resource="fees">{(fee) => <FeeDetail fee={fee} />}</RecordPage>;
}
