import { COMPLAINT_STATUSES, isComplaintClosed } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ContactField,
  DateField,
  DatedStatusFields,
  FieldGrid,
  RecordField,
  TextAreaField,
} from '../../components';
import { LocationField } from '../map/LocationField';

export function ResolutionFields(): ReactElement {
  const isClosed = isComplaintClosed({ status: useWatch({ name: 'status' }) });
  return (
    <>
      <DatedStatusFields
        statuses={COMPLAINT_STATUSES}
        dateField={{ name: 'resolvedDate', label: 'Resolved date' }}
        hasDate={(status) => isComplaintClosed({ status })}
      />
      {isClosed && (
        <TextAreaField name="resolution" label="Resolution" className="col-span-full" isOptional />
      )}
    </>
  );
}

export function ComplaintFields(): ReactElement {
  return (
    <>
      <TextAreaField name="description" label="Description" />
      <FieldGrid>
        <DateField name="receivedDate" label="Received date" />
        <RecordField name="projectId" label="Project" resource="projects" isOptional />
        <ContactField name="reporterContactId" label="Reporter" isOptional />
        <ResolutionFields />
      </FieldGrid>
      <LocationField name="location" label="Location" isOptional />
    </>
  );
}
