import { POLLUTANTS } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { DateField, NumberField, TextField } from '../../components';

export function WatershedFields(): ReactElement {
  return (
    <>
      <TextField name="name" label="Name" />
      <div className="grid gap-4 sm:grid-cols-3">
        {POLLUTANTS.map(({ label, targetField }) => (
          <NumberField
            key={targetField}
            name={targetField}
            label={`${label} target`}
            unit="lb/yr"
            placeholder="None"
          />
        ))}
        <DateField name="targetDate" label="Target date" isOptional />
      </div>
    </>
  );
}
