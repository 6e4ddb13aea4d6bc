import { WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ContactField,
  DateField,
  EnumField,
  FieldGrid,
  RecordField,
  TextAreaField,
} from '../../components';

export function WorkItemFields(): ReactElement {
  const projectId: string | null = useWatch({ name: 'projectId' });
  return (
    <FieldGrid>
      <TextAreaField name="description" label="Description" className="col-span-full" />
      <DateField name="dueDate" label="Due date" />
      <EnumField name="status" label="Status" values={WORK_ITEM_STATUSES} />
      <ContactField name="assigneeContactId" label="Assignee" isOptional />
      {projectId && (
        <RecordField name="bmpId" label="BMP" resource="bmps" query={{ projectId }} isOptional />
      )}
    </FieldGrid>
  );
}
