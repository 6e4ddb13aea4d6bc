import { calculateBondTotals } from '@siltline/domain/projects';
import { isBondHeld } from '@siltline/domain/schemas';
import type { Bond } from '@siltline/domain/schemas';
import { formatAmount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoLockOpenOutline } from 'react-icons/io5';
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
import { getReleaseDateLabel } from './release-date-label';

const BondFields = createLazyComponent(() => import('./BondFields'), 'BondFields');
const ReleaseFields = createLazyComponent(() => import('./BondFields'), 'ReleaseFields');

const RELEASE_FIELD_NAMES = ['status', 'releasedDate', 'releasedAmount'] as const;

function BondDetail({ bond }: { bond: Bond }): ReactElement {
  const { today } = useSession();
  const totals = calculateBondTotals([bond]);
  return (
    <>
      <RecordHeader
        resource="bonds"
        record={bond}
        title={bond.type}
        status={bond.status}
        projectSection="finance"
      >
        <RecordFormButton resource="bonds" record={bond}>
          <BondFields />
        </RecordFormButton>
        {isBondHeld(bond) && (
          <RecordFormButton
            resource="bonds"
            record={bond}
            label="Release bond"
            icon={IoLockOpenOutline}
            variant="primary"
            dialogSize="small"
            fields={RELEASE_FIELD_NAMES}
            initialValues={{ status: 'released', releasedDate: today }}
          >
            <ReleaseFields />
          </RecordFormButton>
        )}
      </RecordHeader>
      <Card title="Bond">
        <DetailList>
          <DetailItem label="Amount posted">{formatAmount(bond.amount)}</DetailItem>
          <DetailItem label="Amount released">{formatAmount(totals.released)}</DetailItem>
          <DetailItem label="Balance held">{formatAmount(totals.held)}</DetailItem>
          <DetailItem label="Project">
            <RecordLink resource="projects" id={bond.projectId} />
          </DetailItem>
          <DetailItem label="Posted date">
            <DateText date={bond.postedDate} />
          </DetailItem>
          <DetailItem label={getReleaseDateLabel(bond.status)}>
            <DateText date={bond.releasedDate} />
          </DetailItem>
        </DetailList>
      </Card>
      <RecordHistoryCard recordId={bond.id} />
    </>
  );
}

export function BondPage(): ReactElement {
  return <RecordPage resource="bonds">{(bond) => <BondDetail bond={bond} />}</RecordPage>;
}
