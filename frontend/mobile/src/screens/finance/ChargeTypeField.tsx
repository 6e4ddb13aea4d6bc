import { isBlank } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { SelectInput, TextInput, useFormField, useRecordSearch } from '../../components';
import { useRecords } from '../../sync';

/** The `type` of a fee or bond. Choosing one fills in its usual amount, unless one was entered. */
export function ChargeTypeField({
  resource,
}: {
  resource: 'fee-types' | 'bond-types';
}): ReactElement {
  const form = useFormContext();
  const inputProps = useFormField({ name: 'type', label: 'Type' }, '');
  const chargeTypes = useRecordSearch(resource, useRecords(resource), '');
  // A saved record keeps its type after that type is renamed or deleted.
  const [savedName] = useState(inputProps.value);
  const [filledAmount, setFilledAmount] = useState<string | null>(null);

  function selectType(name: string | null): void {
    inputProps.onChange(name ?? '');
    const amount: unknown = form.getValues('amount');
    if (!isBlank(amount) && amount !== filledAmount) return;
    const defaultAmount =
      chargeTypes.find((chargeType) => chargeType.name === name)?.defaultAmount ?? null;
    setFilledAmount(defaultAmount);
    form.setValue('amount', defaultAmount, { shouldValidate: defaultAmount !== null });
  }

  if (chargeTypes.length === 0) {
    return (
      <TextInput {...inputProps} hint="An administrator can set up a list of types under More." />
    );
  }
  const names = new Set([savedName, ...chargeTypes.map(({ name }) => name)].filter(Boolean));
  return (
    <SelectInput
      {...inputProps}
      options={[...names].map((name) => ({ value: name, label: name }))}
      onChange={selectType}
    />
  );
}
