import type { ReactElement } from 'react';
import { Card, MoneyField, RecordFormScreen, TextField, useRecordForm } from '../../components';
import type { ScreenProps } from '../../navigation/param-list';

const RESOURCES_BY_ROUTE = { FeeTypeForm: 'fee-types', BondTypeForm: 'bond-types' } as const;

export function ChargeTypeFormScreen({
  route,
}: Pick<ScreenProps<'FeeTypeForm' | 'BondTypeForm'>, 'route'>): ReactElement {
  const form = useRecordForm(RESOURCES_BY_ROUTE[route.name], route.params);
  return (
    <RecordFormScreen form={form}>
      <Card>
        <TextField
          name="name"
          label="Name"
          hint={
            form.isNew ? undefined : 'Existing records keep the name that they were saved with.'
          }
        />
        <MoneyField
          name="defaultAmount"
          label="Usual amount"
          hint="Filled in when someone chooses this type."
          isOptional
        />
      </Card>
    </RecordFormScreen>
  );
}
