import { POLLUTANTS } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { Card, NumberField, RecordFormScreen, TextField, useRecordForm } from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useChangeConfirmation } from './use-change-confirmation';

export function BmpTypeFormScreen({ route }: ScreenProps<'BmpTypeForm'>): ReactElement {
  const form = useRecordForm('bmp-types', route.params);
  const confirmSave = useChangeConfirmation('bmp-types', form.recordId);
  return (
    <RecordFormScreen form={form} confirmSave={confirmSave}>
      <Card>
        <TextField name="name" label="Name" />
        {POLLUTANTS.map(({ label, removalField }) => (
          <NumberField
            key={removalField}
            name={removalField}
            label={`${label} removal`}
            unit="%"
            isOptional
          />
        ))}
      </Card>
      <Card>
        <NumberField
          name="defaultMaintenanceIntervalDays"
          label="Default maintenance interval"
          unit="days"
          keyboardType="number-pad"
          isOptional
        />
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
