import { BOND_STATUSES } from '@siltline/domain/schemas';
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

export function BondFormScreen({ route }: ScreenProps<'BondForm'>): ReactElement {
  const form = useRecordForm('bonds', route.params);
  const status = useWatch({ control: form.control, name: 'status' });
  const hasReleasedDate = useHasEnteredValue(form, 'releasedDate') || status !== 'held';
  const hasReleasedAmount =
    useHasEnteredValue(form, 'releasedAmount') ||
    status === 'partially_released' ||
    status === 'called';
  return (
    <RecordFormScreen form={form}>
      <Card>
        <ChargeTypeField resource="bond-types" />
        <MoneyField name="amount" label="Amount" />
        <DateField name="postedDate" label="Posted on" />
        <EnumField name="status" label="Status" values={BOND_STATUSES} />
        {hasReleasedAmount && (
          <MoneyField name="releasedAmount" label="Released so far" isOptional />
        )}
        {hasReleasedDate && (
          <DateField
            name="releasedDate"
            label={status === 'called' ? 'Called on' : 'Released on'}
            placeholder="Today"
            isOptional
          />
        )}
      </Card>
    </RecordFormScreen>
  );
}
