import { FEE_STATUSES } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { DateField, DatedStatusFields, FieldGrid } from '../../components';
import { ChargeFields } from './ChargeFields';

export function PaymentFields(): ReactElement {
  return (
    <DatedStatusFields
      statuses={FEE_STATUSES}
      dateField={{ name: 'paidDate', label: 'Paid date' }}
      hasDate={(status) => status === 'paid'}
    />
  );
}

export function FeeFields(): ReactElement {
  return (
    <FieldGrid>
      <ChargeFields typeResource="fee-types" />
      <DateField name="dueDate" label="Due date" />
      <PaymentFields />
    </FieldGrid>
  );
}
