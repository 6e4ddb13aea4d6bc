import { isBlank } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  MoneyField,
  SelectField,
  TextField,
  getErrorMessage,
  useAllRecords,
} from '../../components';

/** The type and amount of a fee or bond. A type's default amount never replaces a typed one. */
export function ChargeFields({
  typeResource,
}: {
  typeResource: 'fee-types' | 'bond-types';
}): ReactElement {
  const { getValues, setValue } = useFormContext();
  const currentName: string = useWatch({ name: 'type' });
  const { data: chargeTypes = [], isSuccess, error } = useAllRecords(typeResource);
  const defaultAmounts = new Map(chargeTypes.map((type) => [type.name, type.defaultAmount]));
  // A record keeps the name of a type that has since been renamed or deleted.
  const names = [...new Set([...defaultAmounts.keys(), currentName])].filter(Boolean);

  function applyDefaultAmount(name: string): void {
    const amount = getValues('amount');
    const defaultAmount = defaultAmounts.get(name);
    if (defaultAmount && (isBlank(amount) || amount === defaultAmounts.get(currentName))) {
      setValue('amount', defaultAmount, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      {isSuccess && chargeTypes.length === 0 ? (
        <TextField name="type" label="Type" hint="An administrator can set up a list of types." />
      ) : (
        <SelectField
          name="type"
          label="Type"
          hint={error && getErrorMessage(error)}
          options={names.sort().map((name) => ({ value: name, label: name }))}
          onChange={applyDefaultAmount}
        />
      )}
      <MoneyField name="amount" label="Amount" />
    </>
  );
}
