import type { Settings } from '@siltline/domain/schemas';
import {
  MONTH_OPTIONS,
  SETTINGS_FIELD_HINTS as HINTS,
  listTimeZoneOptions,
} from '@siltline/domain/settings';
import type { ReactElement } from 'react';
import {
  Card,
  FieldGrid,
  Form,
  NumberField,
  PageHeader,
  QueryState,
  SelectField,
  SubmitButton,
  TextField,
  useRecord,
  useRecordForm,
  useSession,
} from '../../components';

const TIME_ZONES = Intl.supportedValuesOf('timeZone');

function SettingsForm({ settings }: { settings: Settings }): ReactElement {
  const form = useRecordForm('settings', { record: settings });
  return (
    <Form form={form} className="max-w-3xl">
      <Card title="Agency">
        <FieldGrid>
          <TextField name="organizationName" label="Agency name" className="col-span-full" />
          <SelectField
            name="timeZone"
            label="Time zone"
            hint={HINTS.timeZone}
            options={listTimeZoneOptions([settings.timeZone, ...TIME_ZONES])}
          />
          <SelectField
            name="reportingYearStartMonth"
            label="Reporting year starts in"
            hint={HINTS.reportingYearStartMonth}
            options={MONTH_OPTIONS}
          />
        </FieldGrid>
      </Card>
      <Card title="Inspections">
        <FieldGrid>
          <NumberField
            name="defaultSiteIntervalDays"
            label="Default site interval"
            hint={HINTS.defaultSiteIntervalDays}
            unit="days"
          />
          <NumberField
            name="dueSoonDays"
            label="Due soon within"
            hint={HINTS.dueSoonDays}
            unit="days"
          />
        </FieldGrid>
      </Card>
      <Card title="Map">
        <TextField
          name="tileUrlTemplate"
          label="Tile server address"
          hint={HINTS.tileUrlTemplate}
          isOptional
        />
      </Card>
      <div className="sticky bottom-0 -my-3 bg-page py-3">
        <SubmitButton form={form}>Save settings</SubmitButton>
      </div>
    </Form>
  );
}

export function SettingsPage(): ReactElement {
  const query = useRecord('settings', useSession().settings.id);
  return (
    <>
      <PageHeader title="Organization settings" />
      <QueryState query={query}>{(settings) => <SettingsForm settings={settings} />}</QueryState>
    </>
  );
}
