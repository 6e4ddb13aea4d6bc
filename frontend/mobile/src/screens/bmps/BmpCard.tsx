import { formatDrainageAcres, formatLoad } from '@siltline/domain/loads';
import type { Bmp } from '@siltline/domain/schemas';
import { joinDetails } from '@siltline/domain/text';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { AppText, ListCard, StatusBadge, SyncBadge } from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecord } from '../../sync';
import { PollutantFigures } from '../load-factors/PollutantFigures';
import { useBmpView } from './use-bmp-view';

export const BmpCard = memo(function BmpCard({ bmp }: { bmp: Bmp }): ReactElement {
  const openRecord = useOpenRecord();
  const bmpType = useRecord('bmp-types', bmp.bmpTypeId);
  const view = useBmpView(bmp);
  return (
    <ListCard
      title={bmp.name}
      subtitle={joinDetails(bmpType?.name, formatDrainageAcres(bmp.drainageAcres))}
      badges={
        <>
          <StatusBadge status={view.status} />
          <SyncBadge id={bmp.id} />
          {view.maintenanceReasons.map((reason) => (
            <AppText key={reason} variant="label" color="danger">
              {reason}
            </AppText>
          ))}
        </>
      }
      onPress={() => openRecord('bmps', bmp.id)}
    >
      <PollutantFigures
        caption="Estimated loads, lb/yr"
        formatValue={({ loadField }) => formatLoad(view[loadField])}
      />
    </ListCard>
  );
});
