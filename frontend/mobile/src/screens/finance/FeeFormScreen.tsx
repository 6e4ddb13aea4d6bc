import { FEE_STATUSES } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  DateField,
  EnumField,
  MoneyField,
  RecordFormScreen,
  useRecordForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { ChargeTypeField } from './ChargeTypeField';
import { useHasEnteredValue } from './use-has-entered-value';

export function FeeFormScreen({ route }: ScreenProps<'FeeForm'>): ReactElement {
  const form = useRecordForm('fees', route.params);
  const status = useWatch({ control: form.control, name: 'status' });
  const hasPaidDate = useHasEnteredValue(form, 'paidDate') || status === 'paid';
  return (
    <RecordFormScreen form={form}>
      <Card>
        <ChargeTypeField resource="fee-types" />
        <MoneyField name="amount" label="Amount" />
        <DateField name="dueDate" label="Due date" />
        <EnumField name="status" label="Status" values={FEE_STATUSES} />
        {hasPaidDate && (
          <DateField name="paidDate" label="Paid on" placeholder="Today" isOptional />
        )}
      </Card>
    </RecordFormScreen>
  );
}
