import { formatDate } from '@siltline/domain/dates';
import { formatQuantity } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/param-list';
import { PollutantRecordList } from './PollutantRecordList';

export function WatershedsScreen({ navigation }: ScreenProps<'Watersheds'>): ReactElement {
  return (
    <PollutantRecordList
      resource="watersheds"
      caption="Reduction target, lb/yr"
      empty={{
        icon: 'git-merge-outline',
        title: 'No watersheds yet',
        message: 'Add a watershed with its reduction targets to track progress toward them.',
      }}
      getSubtitle={({ targetDate }) => targetDate && `Target date ${formatDate(targetDate)}`}
      formatValue={(watershed, { targetField }) => formatQuantity(watershed[targetField])}
      onCreate={() => navigation.navigate('WatershedForm', {})}
    />
  );
}
