import type { ReactElement } from 'react';
import { Button, DeleteButton, MissingRecordState, Screen, useHeader } from '../../../components';
import type { ScreenProps } from '../../../navigation/param-list';
import { useRecord } from '../../../sync';
import { CreditSection } from './CreditSection';
import { DetailsCard } from './DetailsCard';
import { InspectionsSection } from './InspectionsSection';
import { LoadsCard } from './LoadsCard';
import { LocationCard } from './LocationCard';
import { SummaryCard } from './SummaryCard';
import { WorkItemsSection } from './WorkItemsSection';

export function BmpDetailScreen({ navigation, route }: ScreenProps<'BmpDetail'>): ReactElement {
  const { id } = route.params;
  const bmp = useRecord('bmps', id);
  useHeader(
    'BMP',
    bmp ? { label: 'Edit', onPress: () => navigation.navigate('BmpForm', { id }) } : undefined,
  );
  if (!bmp) return <MissingRecordState label="BMP" />;

  const startInspection = (): void =>
    navigation.navigate('InspectionStart', { projectId: bmp.projectId, bmpIds: [id] });
  return (
    <Screen
      footer={
        bmp.status !== 'removed' && (
          <Button icon="clipboard-outline" label="Inspect this BMP" onPress={startInspection} />
        )
      }
    >
      <SummaryCard bmp={bmp} />
      <WorkItemsSection bmp={bmp} />
      <LoadsCard bmp={bmp} />
      <CreditSection bmpId={id} />
      <InspectionsSection bmp={bmp} />
      <DetailsCard bmp={bmp} />
      <LocationCard bmp={bmp} />
      <DeleteButton resource="bmps" id={id} />
    </Screen>
  );
}
