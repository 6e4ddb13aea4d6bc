import { EXAMPLE_NOTICE } from '@siltline/domain/load-factors';
import type { LoadingRate } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoRainyOutline } from 'react-icons/io5';
import { PageHeader, RecordFormButton, createLazyComponent } from '../../components';
import type { Column } from '../../components';
import { AddExamplesButton } from './AddExamplesButton';
import { NameCell } from './NameCell';
import { ReferenceTable, createPollutantColumns } from './ReferenceTable';
import type { FormButtonProps } from './ReferenceTable';
import { useChangeConfirmation } from './use-change-confirmation';

const LoadingRateFields = createLazyComponent(
  () => import('./LoadingRateFields'),
  'LoadingRateFields',
);

const COLUMNS: Column<LoadingRate>[] = [
  {
    key: 'landUse',
    header: 'Land use and source',
    render: ({ landUse, source }) => <NameCell name={landUse} detail={source} />,
  },
  ...createPollutantColumns('lb/ac/yr', ({ rateField }) => rateField),
];

function LoadingRateFormButton(props: FormButtonProps<'loading-rates'>): ReactElement {
  const confirmSave = useChangeConfirmation('loading-rates', props.record?.id);
  return (
    <RecordFormButton resource="loading-rates" confirmSave={confirmSave} {...props}>
      <LoadingRateFields isNew={!props.record} />
    </RecordFormButton>
  );
}

export function LoadingRatesPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Loading rates"
        description="The pounds of each pollutant that an acre of a land use sheds in a year."
        actions={<LoadingRateFormButton variant="primary" />}
      />
      <ReferenceTable
        resource="loading-rates"
        columns={COLUMNS}
        FormButton={LoadingRateFormButton}
        emptyState={{
          icon: IoRainyOutline,
          title: 'No loading rates yet',
          description: EXAMPLE_NOTICE,
          action: <AddExamplesButton resource="loading-rates" />,
        }}
      />
    </>
  );
}
