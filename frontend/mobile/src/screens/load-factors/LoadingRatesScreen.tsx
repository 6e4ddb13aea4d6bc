import { EXAMPLE_NOTICE } from '@siltline/domain/load-factors';
import { formatQuantity } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/param-list';
import { PollutantRecordList } from './PollutantRecordList';
import { useExamplesAction } from './use-examples-action';

export function LoadingRatesScreen({ navigation }: ScreenProps<'LoadingRates'>): ReactElement {
  const action = useExamplesAction('loading-rates');
  return (
    <PollutantRecordList
      resource="loading-rates"
      caption="Loading rate, lb/ac/yr"
      empty={{
        icon: 'rainy-outline',
        title: 'No loading rates yet',
        message: EXAMPLE_NOTICE,
        action,
      }}
      getSubtitle={(rate) => rate.source}
      formatValue={(rate, { rateField }) => formatQuantity(rate[rateField])}
      onCreate={() => navigation.navigate('LoadingRateForm', {})}
    />
  );
}
