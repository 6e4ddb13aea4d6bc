import { POLLUTANTS } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { NumberField, TextField } from '../../components';
import { SourceField } from './SourceField';

export function LoadingRateFields({ isNew }: { isNew: boolean }): ReactElement {
  return (
    <>
      <TextField
        name="landUse"
        label="Land use"
        hint={!isNew && 'Renaming a land use keeps its BMPs.'}
      />
      <div className="grid gap-4 sm:grid-cols-3">
        {POLLUTANTS.map(({ label, rateField }) => (
          <NumberField
            key={rateField}
            name={rateField}
            label={`${label} rate`}
            unit="lb/ac/yr"
            placeholder="Unknown"
          />
        ))}
      </div>
      <SourceField />
    </>
  );
}
