import { BMP_FIELD_HINTS, describeDefaultInterval, explainDraftLoads } from '@siltline/domain/bmps';
import type { LoadFactors } from '@siltline/domain/loads';
import { OWNERSHIPS, RECORDED_BMP_STATUSES } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ContactField,
  DateField,
  EnumField,
  FieldGrid,
  NumberField,
  RecordField,
  SelectField,
  TextAreaField,
  TextField,
} from '../../components';
import { LocationField } from '../map/LocationField';
import { DownstreamField } from './DownstreamField';
import { DrainageFields } from './DrainageFields';
import { LoadsTable } from './LoadsTable';
import { createNameOptions } from './name-options';

export function BmpFields({
  factors,
  hasProjectField,
}: {
  factors: LoadFactors;
  hasProjectField: boolean;
}): ReactElement {
  const values = useWatch();
  const typeOptions = createNameOptions(factors.bmpTypesById.values());
  return (
    <div className="grid items-start gap-6 lg:grid-cols-[1fr_21rem]">
      <div className="flex min-w-0 flex-col gap-4">
        <FieldGrid>
          <TextField
            name="name"
            label="Name"
            className={hasProjectField ? undefined : 'col-span-full'}
          />
          {hasProjectField && <RecordField name="projectId" label="Project" resource="projects" />}
          <SelectField
            name="bmpTypeId"
            label="Type"
            options={typeOptions}
            hint={typeOptions.length === 0 && BMP_FIELD_HINTS.noBmpTypes}
          />
          <TextField
            name="externalId"
            label="External ID"
            placeholder={BMP_FIELD_HINTS.externalId}
            isOptional
          />
          <EnumField name="status" label="Status" values={RECORDED_BMP_STATUSES} />
          <DateField name="installDate" label="Install date" isOptional />
          {(values.status === 'removed' || values.removedDate) && (
            <DateField name="removedDate" label="Removed date" isOptional />
          )}
        </FieldGrid>
        <h3 className="border-t pt-4 font-semibold">Drainage</h3>
        <DrainageFields factors={factors} />
        <h3 className="border-t pt-4 font-semibold">Where it is</h3>
        <FieldGrid>
          <RecordField name="watershedId" label="Watershed" resource="watersheds" isOptional />
          <DownstreamField projectId={values.projectId} />
        </FieldGrid>
        <LocationField name="location" label="Location" allowsPolygon isOptional />
        <h3 className="border-t pt-4 font-semibold">Maintenance</h3>
        <FieldGrid>
          <NumberField
            name="maintenanceIntervalDays"
            label="Maintenance interval"
            unit="days"
            hint={describeDefaultInterval(factors, values.bmpTypeId)}
            isOptional
          />
          <DateField
            name="importedLastInspectionDate"
            label="Earlier inspection"
            hint="The last one that is not recorded in Siltline."
            isOptional
          />
          <ContactField name="responsibleContactId" label="Responsible contact" isOptional />
          <EnumField name="ownership" label="Ownership" values={OWNERSHIPS} isOptional />
        </FieldGrid>
        <TextAreaField name="notes" label="Notes" isOptional />
      </div>
      <section
        aria-label="Estimated loads"
        aria-live="polite"
        className="rounded-2xl border bg-page p-card lg:sticky lg:top-0"
      >
        <h3 className="mb-3 text-heading">Estimated loads</h3>
        <LoadsTable isDraft explanation={explainDraftLoads(values, factors)} />
      </section>
    </div>
  );
}
