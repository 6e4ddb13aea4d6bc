import { POLLUTANTS } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import {
  Card,
  DateField,
  NumberField,
  RecordFormScreen,
  TextField,
  useRecordForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';

export function WatershedFormScreen({ route }: ScreenProps<'WatershedForm'>): ReactElement {
  const form = useRecordForm('watersheds', route.params);
  return (
    <RecordFormScreen form={form}>
      <Card>
        <TextField name="name" label="Name" />
      </Card>
      <Card title="Reduction targets">
        {POLLUTANTS.map(({ label, targetField }) => (
          <NumberField
            key={targetField}
            name={targetField}
            label={`${label} target`}
            unit="lb/yr"
            isOptional
          />
        ))}
        <DateField name="targetDate" label="Target date" isOptional />
      </Card>
    </RecordFormScreen>
  );
}
