import { COMPLAINT_STATUSES, isComplaintClosed } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  ContactField,
  DateField,
  EnumField,
  PhotoField,
  RecordField,
  RecordFormScreen,
  TextField,
  useRecordForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useRecord, useToday } from '../../sync';
import { ContactActions } from '../contacts/ContactActions';
import { LocationField } from '../map/LocationField';

export function ComplaintFormScreen({ route }: ScreenProps<'ComplaintForm'>): ReactElement {
  const today = useToday();
  const form = useRecordForm('complaints', {
    ...route.params,
    initialValues: route.params.id ? {} : { receivedDate: today, ...route.params.initialValues },
  });
  const [status, reporterId] = useWatch({
    control: form.control,
    name: ['status', 'reporterContactId'],
  });
  const reporter = useRecord('contacts', reporterId);
  return (
    <RecordFormScreen form={form}>
      <Card>
        <TextField name="description" label="Description" multiline />
        <DateField name="receivedDate" label="Received on" />
        <ContactField name="reporterContactId" label="Reported by" isOptional />
        {reporter && <ContactActions contact={reporter} />}
      </Card>
      <Card title="Site">
        <RecordField
          name="projectId"
          label="Project"
          resource="projects"
          placeholder="No project"
          isOptional
        />
        <LocationField name="location" label="Location" />
        <PhotoField form={form} parentType="complaint" label="Photos" isOptional />
      </Card>
      <Card title="Response">
        <EnumField name="status" label="Status" values={COMPLAINT_STATUSES} />
        {isComplaintClosed({ status }) && (
          <DateField name="resolvedDate" label="Closed on" placeholder="Today" isOptional />
        )}
        <TextField name="resolution" label="Findings and resolution" multiline isOptional />
      </Card>
    </RecordFormScreen>
  );
}
