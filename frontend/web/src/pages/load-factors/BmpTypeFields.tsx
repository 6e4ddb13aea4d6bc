import { POLLUTANTS } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { NumberField, TextField } from '../../components';
import { SourceField } from './SourceField';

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
      <SourceField />
    </>
  );
}
