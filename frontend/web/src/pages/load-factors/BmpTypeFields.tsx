import { POLLUTANTS } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { NumberField, TextAreaField, TextField } from '../../components';

export function BmpTypeFields(): ReactElement {
  return (
    <>
      <TextField name="name" label="Name" />
      <div className="grid gap-4 sm:grid-cols-3">
        {POLLUTANTS.map(({ label, removalField }) => (
          <NumberField
            key={removalField}
            name={removalField}
            label={`${label} removal`}
            unit="%"
            placeholder="Unknown"
          />
        ))}
      </div>
      <NumberField
        name="defaultMaintenanceIntervalDays"
        label="Default maintenance interval"
        unit="days"
        isOptional
      />
      <TextAreaField
        name="source"
        label="Source"
        hint="Where the figures come from."
        rows={2}
        isOptional
      />
    </>
  );
}
