import { OFFICE_STAFF } from '@siltline/domain/resources';
import { SUBMITTAL_DECISIONS } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import {
  DateField,
  DatedStatusFields,
  FieldGrid,
  NumberField,
  RecordField,
  TextAreaField,
} from '../../components';

export function DecisionFields(): ReactElement {
  return (
    <FieldGrid>
      <DatedStatusFields
        statusField={{ name: 'decision', label: 'Decision' }}
        statuses={SUBMITTAL_DECISIONS}
        dateField={{ name: 'decisionDate', label: 'Decided on' }}
        hasDate={(decision) => decision !== 'pending'}
      />
      <RecordField
        name="reviewerId"
        label="Reviewer"
        resource="users"
        query={{ active: true, role: OFFICE_STAFF.join() }}
        isOptional
      />
      <TextAreaField
        name="comments"
        label="Comments"
        rows={5}
        className="col-span-full"
        isOptional
      />
    </FieldGrid>
  );
}

export function SubmittalFields(): ReactElement {
  return (
    <>
      <FieldGrid>
        <NumberField name="revision" label="Revision" />
        <DateField name="receivedDate" label="Received date" />
      </FieldGrid>
      <DecisionFields />
    </>
  );
}
