import { POLLUTANTS } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { Card, NumberField, RecordFormScreen, TextField, useRecordForm } from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useChangeConfirmation } from './use-change-confirmation';

export function LoadingRateFormScreen({ route }: ScreenProps<'LoadingRateForm'>): ReactElement {
  const form = useRecordForm('loading-rates', route.params);
  const confirmSave = useChangeConfirmation('loading-rates', form.recordId);
  return (
    <RecordFormScreen form={form} confirmSave={confirmSave}>
      <Card>
        <TextField
          name="landUse"
          label="Land use"
          hint={form.isNew ? undefined : 'Renaming a land use keeps its BMPs.'}
        />
        {POLLUTANTS.map(({ label, rateField }) => (
          <NumberField
            key={rateField}
            name={rateField}
            label={`${label} rate`}
            unit="lb/ac/yr"
            isOptional
          />
        ))}
        <TextField
          name="source"
          label="Source"
          hint="Where the figures come from."
          multiline
          isOptional
        />
      </Card>
    </RecordFormScreen>
  );
}
