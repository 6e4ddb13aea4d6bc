import { EXAMPLE_NOTICE } from '@siltline/domain/load-factors';
import { formatQuantity } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/param-list';
import { PollutantRecordList } from './PollutantRecordList';
import { useExamplesAction } from './use-examples-action';

export function BmpTypesScreen({ navigation }: ScreenProps<'BmpTypes'>): ReactElement {
  const action = useExamplesAction('bmp-types');
  return (
    <PollutantRecordList
      resource="bmp-types"
      caption="Removal, %"
      empty={{ icon: 'funnel-outline', title: 'No BMP types yet', message: EXAMPLE_NOTICE, action }}
      getSubtitle={(bmpType) => bmpType.source}
      formatValue={(bmpType, { removalField }) => formatQuantity(bmpType[removalField])}
      onCreate={() => navigation.navigate('BmpTypeForm', {})}
    />
  );
}
