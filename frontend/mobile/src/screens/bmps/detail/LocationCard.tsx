import { describeGeometry } from '@siltline/domain/map';
import type { Bmp } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { AppText, Card } from '../../../components';
import { RecordMap } from '../../map/RecordMap';
import { useBmpView } from '../use-bmp-view';

export function LocationCard({ bmp }: { bmp: Bmp }): ReactElement {
  const { location, status } = useBmpView(bmp);
  return (
    <Card title="Location">
      {location && <RecordMap layer="bmps" status={status} geometry={location} />}
      <AppText variant="detail" color="secondary">
        {location ? describeGeometry(location) : 'Not on the map yet. Tap Edit to draw it.'}
      </AppText>
    </Card>
  );
}
