import { listScheduleDetails } from '@siltline/domain/bmps';
import type { Bmp } from '@siltline/domain/schemas';
import { joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, DetailRow, Notice, StatusBadge, SyncBadge } from '../../../components';
import { useToday } from '../../../sync';
import { useLoadFactors } from '../../load-factors/use-load-factors';
import { useBmpView } from '../use-bmp-view';

export function SummaryCard({ bmp }: { bmp: Bmp }): ReactElement {
  const factors = useLoadFactors();
  const today = useToday();
  const { status, maintenanceReasons } = useBmpView(bmp);
  return (
    <Card>
      <View className="gap-0.5">
        <AppText variant="title" role="heading">
          {bmp.name}
        </AppText>
        <AppText variant="detail" color="secondary">
          {joinDetails(factors.bmpTypesById.get(bmp.bmpTypeId)?.name, bmp.externalId)}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StatusBadge status={status} />
        <SyncBadge id={bmp.id} />
      </View>
      {maintenanceReasons.map((reason) => (
        <Notice key={reason} tone="error" message={reason} />
      ))}
      {listScheduleDetails(bmp, factors, today).map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Card>
  );
}
