import { BOND_STATUSES } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, DatedStatusFields, FieldGrid, MoneyField } from '../../components';
import { ChargeFields } from './ChargeFields';
import { getReleaseDateLabel } from './release-date-label';

export function ReleaseFields(): ReactElement {
  const status: string = useWatch({ name: 'status' });
  return (
    <>
      <DatedStatusFields
        statuses={BOND_STATUSES}
        dateField={{ name: 'releasedDate', label: getReleaseDateLabel(status) }}
        hasDate={(value) => value !== 'held'}
      />
      {status === 'partially_released' && (
        <MoneyField name="releasedAmount" label="Total released so far" />
      )}
    </>
  );
}

export function BondFields(): ReactElement {
  return (
    <FieldGrid>
      <ChargeFields typeResource="bond-types" />
      <DateField name="postedDate" label="Posted date" />
      <ReleaseFields />
    </FieldGrid>
  );
}
