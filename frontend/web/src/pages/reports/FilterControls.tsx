import {
  FILTER_LABELS,
  FILTER_RESOURCES,
  REPORTS,
  UNASSIGNED,
  listAppliedFilters,
  listBaselineOptions,
  listPickerFilters,
} from '@siltline/domain/reports';
import type { Report, ReportSnapshot, ReportType } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { IoCloseOutline } from 'react-icons/io5';
import { FieldFrame, IconButton, RecordPicker, Select, useApiQuery } from '../../components';
import { useReportQuery } from './use-report-query';

function BaselineSelect({ defaultId = '' }: { defaultId?: string }): ReactElement {
  const { query, updateQuery } = useReportQuery();
  const snapshots = useApiQuery<{ items: ReportSnapshot[] }>('/report-snapshots');
  const options = listBaselineOptions(snapshots.data?.items ?? []);
  return (
    <FieldFrame name="snapshotId" label="Compare with" className="w-80">
      {(controlProps) => (
        <Select
          {...controlProps}
          options={options}
          blankLabel={options.length === 0 ? 'No filed report' : undefined}
          value={query.snapshotId ?? defaultId}
          onChange={(event) => updateQuery({ snapshotId: event.target.value })}
        />
      )}
    </FieldFrame>
  );
}

interface FilterControlsProps {
  reportType: ReportType;
  /** Absent until it is loaded. */
  report?: Report;
}

export function FilterControls({ reportType, report }: FilterControlsProps): ReactElement {
  const { query, updateQuery } = useReportQuery();
  const pickerFilters = listPickerFilters(reportType).filter(
    (filter) => query[filter] !== UNASSIGNED,
  );
  const filtersWithControl: string[] = [...pickerFilters, 'snapshotId'];
  const chips = (report ? listAppliedFilters(report) : []).filter(
    ({ filter }) => query[filter] && !filtersWithControl.includes(filter),
  );
  return (
    <>
      {REPORTS[reportType].filters.includes('snapshotId') && (
        <BaselineSelect defaultId={report?.parameters.snapshotId} />
      )}
      {pickerFilters.map((filter) => (
        <FieldFrame
          key={filter}
          name={filter}
          label={FILTER_LABELS[filter]}
          className="max-w-64 flex-1 basis-36"
        >
          {(controlProps) => (
            <RecordPicker
              resource={FILTER_RESOURCES[filter]}
              label={FILTER_LABELS[filter]}
              value={query[filter] ?? null}
              inputProps={{ ...controlProps, placeholder: 'All' }}
              onChange={(id) => updateQuery({ [filter]: id ?? '' })}
            />
          )}
        </FieldFrame>
      ))}
      <div className="flex basis-full flex-wrap gap-2 empty:hidden">
        {chips.map(({ filter, text }) => (
          <span
            key={filter}
            className="flex items-center rounded-full bg-primary-tint pl-3 text-caption font-medium"
          >
            {text}
            <IconButton
              icon={IoCloseOutline}
              label={`Remove the filter ${text}`}
              className="!rounded-full"
              onClick={() => updateQuery({ [filter]: '' })}
            />
          </span>
        ))}
      </div>
    </>
  );
}
