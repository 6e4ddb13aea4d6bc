import { listBmpDetails, listScheduleDetails } from '@siltline/domain/bmps';
import type { LoadFactors } from '@siltline/domain/loads';
import type { Bmp } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Card, DetailItem, DetailList, RecordLink, RecordName, useSession } from '../../components';

export function DetailsCard({ bmp, factors }: { bmp: Bmp; factors: LoadFactors }): ReactElement {
  const { today } = useSession();
  return (
    <Card title="Details">
      <DetailList>
        <DetailItem label="Type">{factors.bmpTypesById.get(bmp.bmpTypeId)?.name}</DetailItem>
        <DetailItem label="External ID">{bmp.externalId}</DetailItem>
        {[...listBmpDetails(bmp), ...listScheduleDetails(bmp, factors, today)].map(
          ({ label, value }) => (
            <DetailItem key={label} label={label}>
              {value}
            </DetailItem>
          ),
        )}
        <DetailItem label="Watershed">
          <RecordName resource="watersheds" id={bmp.watershedId} />
        </DetailItem>
        <DetailItem label="Responsible contact">
          <RecordLink resource="contacts" id={bmp.responsibleContactId} />
        </DetailItem>
        {bmp.notes && (
          <DetailItem label="Notes" isFullWidth>
            {bmp.notes}
          </DetailItem>
        )}
      </DetailList>
    </Card>
  );
}
