import { listBmpDetails } from '@siltline/domain/bmps';
import type { Bmp } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { AppText, Card, DetailRow } from '../../../components';
import { useOpenRecord } from '../../../navigation/use-open-record';
import { useRecord } from '../../../sync';

export function DetailsCard({ bmp }: { bmp: Bmp }): ReactElement {
  const openRecord = useOpenRecord();
  const project = useRecord('projects', bmp.projectId);
  const watershed = useRecord('watersheds', bmp.watershedId);
  const contact = useRecord('contacts', bmp.responsibleContactId);
  return (
    <Card title="Details">
      <DetailRow
        label="Project"
        value={project?.name}
        onPress={() => openRecord('projects', bmp.projectId)}
      />
      <DetailRow label="Watershed" value={watershed?.name} />
      {listBmpDetails(bmp).map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      <DetailRow
        label="Responsible contact"
        value={contact?.name}
        onPress={() => contact && openRecord('contacts', contact.id)}
      />
      {bmp.notes !== '' && <AppText className="border-t border-border pt-3">{bmp.notes}</AppText>}
    </Card>
  );
}
