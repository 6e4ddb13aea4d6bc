import {
  MONTH_OPTIONS,
  SETTINGS_FIELD_HINTS as HINTS,
  listTimeZoneOptions,
} from '@siltline/domain/settings';
import type { ReactElement } from 'react';
import {
  Card,
  NumberField,
  RecordFormScreen,
  SelectField,
  TextField,
  useRecordForm,
} from '../../components';
import { useSettings } from '../../sync';

export function OrganizationSettingsScreen(): ReactElement {
  const { id, timeZone, reportingYearStartMonth } = useSettings();
  const form = useRecordForm('settings', {
    id,
    initialValues: { reportingYearStartMonth: String(reportingYearStartMonth) },
  });
  return (
    <RecordFormScreen form={form} title="Organization settings">
      <Card>
        <TextField name="organizationName" label="Agency name" />
        <SelectField
          name="timeZone"
          label="Time zone"
          hint={HINTS.timeZone}
          options={listTimeZoneOptions([timeZone])}
        />
        <SelectField
          name="reportingYearStartMonth"
          label="Reporting year starts in"
          hint={HINTS.reportingYearStartMonth}
          options={MONTH_OPTIONS}
        />
      </Card>
      <Card title="Inspections">
        <NumberField
          name="defaultSiteIntervalDays"
          label="Default site interval"
          hint={HINTS.defaultSiteIntervalDays}
          unit="days"
          keyboardType="number-pad"
        />
        <NumberField
          name="dueSoonDays"
          label="Due soon within"
          hint={HINTS.dueSoonDays}
          unit="days"
          keyboardType="number-pad"
        />
      </Card>
      <Card title="Map">
        <TextField
          name="tileUrlTemplate"
          label="Tile server address"
          hint={HINTS.tileUrlTemplate}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          isOptional
        />
      </Card>
    </RecordFormScreen>
  );
}
