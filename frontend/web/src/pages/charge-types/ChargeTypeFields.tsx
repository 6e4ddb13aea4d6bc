import type { ReactElement } from 'react';
import { MoneyField, TextField } from '../../components';

export function ChargeTypeFields(): ReactElement {
  return (
    <>
      <TextField name="name" label="Name" />
      <MoneyField
        name="defaultAmount"
        label="Default amount"
        hint="Filled in when this type is chosen."
        isOptional
      />
    </>
  );
}
