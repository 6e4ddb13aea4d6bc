import { PROJECT_STATUSES } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import {
  ContactField,
  DateField,
  EnumField,
  FieldGrid,
  NumberField,
  RecordField,
  TextField,
  useSession,
} from '../../components';

export function ProjectFields(): ReactElement {
  const { settings } = useSession();
  return (
    <FieldGrid>
      <TextField name="name" label="Project name" className="col-span-full" />
      <TextField name="permitNo" label="Permit number" />
      <EnumField name="status" label="Status" values={PROJECT_STATUSES} />
      <TextField name="address" label="Address" isOptional />
      <NumberField name="disturbedAcres" label="Disturbed area" unit="acres" isOptional />
      <ContactField name="ownerContactId" label="Owner" isOptional />
      <DateField name="approvedDate" label="Approved date" isOptional />
      <RecordField
        name="assignedInspectorId"
        label="Assigned inspector"
        resource="users"
        query={{ active: true }}
        isOptional
      />
      <NumberField
        name="inspectionIntervalDays"
        label="Inspection interval"
        unit="days"
        hint={`Leave empty for the agency's default of ${settings.defaultSiteIntervalDays}.`}
        isOptional
      />
    </FieldGrid>
  );
}
