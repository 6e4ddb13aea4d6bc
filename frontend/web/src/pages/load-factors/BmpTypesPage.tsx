import { EXAMPLE_NOTICE } from '@siltline/domain/load-factors';
import type { BmpType } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoFunnelOutline } from 'react-icons/io5';
import { PageHeader, RecordFormButton, createLazyComponent } from '../../components';
import type { Column } from '../../components';
import { AddExamplesButton } from './AddExamplesButton';
import { NameCell } from './NameCell';
import { ReferenceTable, createPollutantColumns } from './ReferenceTable';
import type { FormButtonProps } from './ReferenceTable';
import { useChangeConfirmation } from './use-change-confirmation';

const BmpTypeFields = createLazyComponent(() => import('./BmpTypeFields'), 'BmpTypeFields');

const COLUMNS: Column<BmpType>[] = [
  {
    key: 'name',
    header: 'Type and source',
    render: ({ name, source }) => <NameCell name={name} detail={source} />,
  },
  ...createPollutantColumns('%', ({ removalField }) => removalField),
  { key: 'defaultMaintenanceIntervalDays', header: 'Interval, days', isNumeric: true },
];

function BmpTypeFormButton(props: FormButtonProps<'bmp-types'>): ReactElement {
  const confirmSave = useChangeConfirmation('bmp-types', props.record?.id);
  return (
    <RecordFormButton resource="bmp-types" confirmSave={confirmSave} {...props}>
      <BmpTypeFields />
    </RecordFormButton>
  );
}

export function BmpTypesPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="BMP types"
        description="The share of each pollutant that a type removes, and how often it is inspected."
        actions={<BmpTypeFormButton variant="primary" />}
      />
      <ReferenceTable
        resource="bmp-types"
        columns={COLUMNS}
        FormButton={BmpTypeFormButton}
        emptyState={{
          icon: IoFunnelOutline,
          title: 'No BMP types yet',
          description: EXAMPLE_NOTICE,
          action: <AddExamplesButton resource="bmp-types" />,
        }}
      />
    </>
  );
}
