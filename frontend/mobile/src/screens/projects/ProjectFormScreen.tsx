import { PROJECT_STATUSES } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import {
  Card,
  ContactField,
  DateField,
  EnumField,
  NumberField,
  RecordField,
  RecordFormScreen,
  TextField,
  useCanWrite,
  useRecordForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useSettings } from '../../sync';

/** Everyone may update a project's boundary, but only those who create projects edit the rest. */
export function useCanEditProject(): boolean {
  return useCanWrite('projects', 'create');
}

export function ProjectFormScreen({ route, navigation }: ScreenProps<'ProjectForm'>): ReactElement {
  const form = useRecordForm('projects', route.params);
  const canEdit = useCanEditProject();
  const { defaultSiteIntervalDays } = useSettings();
  return (
    <RecordFormScreen
      form={form}
      isReadOnly={!canEdit}
      hasDeleteButton={false}
      onSaved={form.isNew ? ({ id }) => navigation.replace('ProjectDetail', { id }) : undefined}
    >
      <Card>
        <TextField name="name" label="Project name" autoCapitalize="words" />
        <TextField
          name="permitNo"
          label="Permit number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField name="address" label="Address" autoCapitalize="words" isOptional />
        <NumberField name="disturbedAcres" label="Disturbed area" unit="acres" isOptional />
        <EnumField name="status" label="Status" values={PROJECT_STATUSES} />
        <DateField name="approvedDate" label="Approved on" isOptional />
        <ContactField name="ownerContactId" label="Owner" isOptional />
      </Card>
      <Card title="Site inspections">
        <RecordField
          name="assignedInspectorId"
          label="Assigned inspector"
          resource="users"
          filter={(user) => user.active}
          isOptional
        />
        <NumberField
          name="inspectionIntervalDays"
          label="Inspect every"
          unit="days"
          keyboardType="number-pad"
          hint={`Leave empty for your agency’s ${defaultSiteIntervalDays}-day interval.`}
          isOptional
        />
      </Card>
    </RecordFormScreen>
  );
}
