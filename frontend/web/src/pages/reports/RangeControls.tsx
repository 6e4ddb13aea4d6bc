import {
  completeRange,
  findRangeError,
  findRangePreset,
  listRangePresets,
  reportParametersSchema,
} from '@siltline/domain/reports';
import type { ReportDefinition } from '@siltline/domain/reports';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FieldFrame, Select, useSession } from '../../components';
import { DateControl } from './DateControl';
import { useReportQuery } from './use-report-query';

export function RangeControls({ period }: Pick<ReportDefinition, 'period'>): ReactElement {
  const { settings, today } = useSession();
  const { query, updateQuery } = useReportQuery();
  const [chosenLabel, setChosenLabel] = useState<string | null>(null);
  const presets = listRangePresets(period, today, settings.reportingYearStartMonth);
  const validQuery = reportParametersSchema.safeParse(query).data ?? {};
  const range = completeRange(validQuery, period, today, settings.reportingYearStartMonth);

  function choosePreset(label: string): void {
    const preset = presets.find((candidate) => candidate.label === label);
    setChosenLabel(label);
    if (preset) updateQuery({ startDate: preset.startDate, endDate: preset.endDate });
  }

  const currentPreset = findRangePreset(presets, range, chosenLabel);
  return (
    <>
      <FieldFrame name="period" label="Period" className={period === 'endDate' ? 'w-60' : 'w-48'}>
        {(controlProps) => (
          <Select
            {...controlProps}
            options={presets.map(({ label }) => ({ value: label, label }))}
            blankLabel={currentPreset ? undefined : 'Custom'}
            value={currentPreset?.label ?? ''}
            onChange={(event) => choosePreset(event.target.value)}
          />
        )}
      </FieldFrame>
      {period === 'endDate' ? (
        <DateControl
          name="endDate"
          label="As of"
          value={range.endDate}
          onChange={(endDate) => updateQuery({ startDate: '', endDate })}
        />
      ) : (
        <>
          <DateControl
            name="startDate"
            label="From"
            value={range.startDate}
            errorMessage={findRangeError(range)}
            onChange={(startDate) => updateQuery({ ...range, startDate })}
          />
          <DateControl
            name="endDate"
            label="To"
            value={range.endDate}
            onChange={(endDate) => updateQuery({ ...range, endDate })}
          />
        </>
      )}
    </>
  );
}
