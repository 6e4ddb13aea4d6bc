import { BMP_FIELD_HINTS, describeDefaultInterval } from '@siltline/domain/bmps';
import { OWNERSHIPS, RECORDED_BMP_STATUSES } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  ContactField,
  DateField,
  EnumField,
  NumberField,
  RecordField,
  RecordFormScreen,
  TextField,
  useRecordForm,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/param-list';
import { useLoadFactors } from '../../load-factors/use-load-factors';
import { LocationField } from '../../map/LocationField';
import { DownstreamField } from './DownstreamField';
import { DrainageCard } from './DrainageCard';

export function BmpFormScreen({ route }: ScreenProps<'BmpForm'>): ReactElement {
  const form = useRecordForm('bmps', route.params);
  const factors = useLoadFactors();
  const [status, removedDate, bmpTypeId] = useWatch({
    control: form.control,
    name: ['status', 'removedDate', 'bmpTypeId'],
  });
  return (
    <RecordFormScreen form={form} hasDeleteButton={false}>
      <Card>
        <TextField name="name" label="Name" />
        <RecordField
          name="bmpTypeId"
          label="Type"
          resource="bmp-types"
          hint={factors.bmpTypesById.size === 0 ? BMP_FIELD_HINTS.noBmpTypes : undefined}
        />
        <EnumField name="status" label="Status" values={RECORDED_BMP_STATUSES} />
        <DateField name="installDate" label="Install date" isOptional />
        {(status === 'removed' || Boolean(removedDate)) && (
          <DateField name="removedDate" label="Removed date" isOptional />
        )}
      </Card>
      <DrainageCard />
      <Card title="Where it is">
        <LocationField name="location" label="Location" allowsPolygon />
        <RecordField name="watershedId" label="Watershed" resource="watersheds" isOptional />
        <DownstreamField bmpId={form.recordId} />
      </Card>
      <Card title="Maintenance">
        <NumberField
          name="maintenanceIntervalDays"
          label="Maintenance interval"
          unit="days"
          keyboardType="number-pad"
          hint={describeDefaultInterval(factors, bmpTypeId)}
          isOptional
        />
        <ContactField name="responsibleContactId" label="Responsible contact" isOptional />
        <EnumField name="ownership" label="Ownership" values={OWNERSHIPS} isOptional />
        <TextField
          name="externalId"
          label="External ID"
          hint={BMP_FIELD_HINTS.externalId}
          autoCorrect={false}
          isOptional
        />
        <TextField name="notes" label="Notes" multiline isOptional />
      </Card>
    </RecordFormScreen>
  );
}
