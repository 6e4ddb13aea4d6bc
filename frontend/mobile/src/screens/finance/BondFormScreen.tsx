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

export function BondFormScreen({ route }: ScreenProps<'BondForm'>): ReactElement {
  const form = useRecordForm('bonds', route.params);
  const [status, releasedDate] = useWatch({
    control: form.control,
    name: ['status', 'releasedDate'],
  });
  // The rules refuse a changed date on a held bond, so the field stays until it is cleared.
  const hasReleasedDate =
    status !== 'held' || (releasedDate !== null && releasedDate !== form.record?.releasedDate);
  return (
    <RecordFormScreen form={form}>
      <Card>
        <ChargeTypeField resource="bond-types" />
        <MoneyField name="amount" label="Amount" />
        <DateField name="postedDate" label="Posted on" />
        <EnumField name="status" label="Status" values={BOND_STATUSES} />
        {(status === 'partially_released' || status === 'called') && (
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
