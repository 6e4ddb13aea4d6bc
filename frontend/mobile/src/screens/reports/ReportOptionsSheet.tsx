import {
  FILTER_LABELS,
  FILTER_RESOURCES,
  REPORTS,
  UNASSIGNED,
  findRangeError,
  getReportView,
  isNumericColumn,
  listBaselineOptions,
  listPickerFilters,
} from '@siltline/domain/reports';
import type {
  ReportColumn,
  ReportQuery,
  ReportSnapshot,
  ReportType,
} from '@siltline/domain/reports';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  DateInput,
  ModalSheet,
  RecordInput,
  Screen,
  SelectInput,
} from '../../components';
import type { Option, SelectInputProps } from '../../components';
import { useReportRange } from './use-report-range';
import { useServerResult } from './use-server-result';

function BaselineInput(props: Pick<SelectInputProps, 'value' | 'onChange'>): ReactElement {
  const { result } = useServerResult<{ items: ReportSnapshot[] }>('/report-snapshots');
  const options = listBaselineOptions(result?.value.items ?? []);
  return (
    <SelectInput
      label="Compare with"
      placeholder="The latest filed report"
      options={options}
      isOptional
      {...props}
    />
  );
}

function createSortOption(column: ReportColumn): Option {
  const { key, label, kind } = column;
  if (isNumericColumn(column)) return { value: `-${key}`, label: `${label}, highest first` };
  return { value: key, label: kind === 'date' ? `${label}, earliest first` : label };
}

export interface ReportOptionsProps {
  reportType: ReportType;
  query: ReportQuery;
  onChange: (changes: ReportQuery) => void;
}

export function ReportOptionsSheet({
  reportType,
  query,
  onChange,
  onClose,
}: ReportOptionsProps & { onClose: () => void }): ReactElement {
  const { period, filters } = REPORTS[reportType];
  const { columns, sectionKey } = getReportView(reportType, query.groupBy);
  const [draft, setDraft] = useState(query);
  const { range } = useReportRange(period, draft);
  const rangeError = findRangeError(range);
  const updateDraft = (changes: ReportQuery): void => setDraft({ ...draft, ...changes });

  function applyDraft(): void {
    onChange(draft);
    onClose();
  }

  return (
    <ModalSheet title="Report options" onClose={onClose}>
      <Screen
        footer={<Button label="Show report" disabled={Boolean(rangeError)} onPress={applyDraft} />}
      >
        <Card>
          {period === 'endDate' && (
            <DateInput
              label="As of"
              value={range.endDate}
              onChange={(date) => date && updateDraft({ startDate: undefined, endDate: date })}
            />
          )}
          {(period === 'range' || period === 'future') && (
            <>
              <DateInput
                label="From"
                error={rangeError}
                value={range.startDate}
                onChange={(date) => date && updateDraft({ ...range, startDate: date })}
              />
              <DateInput
                label="To"
                value={range.endDate}
                onChange={(date) => date && updateDraft({ ...range, endDate: date })}
              />
            </>
          )}
          {filters.includes('snapshotId') && (
            <BaselineInput
              value={draft.snapshotId ?? null}
              onChange={(id) => updateDraft({ snapshotId: id ?? undefined })}
            />
          )}
          {listPickerFilters(reportType).map((filter) => (
            <RecordInput
              key={filter}
              label={FILTER_LABELS[filter]}
              resource={FILTER_RESOURCES[filter]}
              placeholder={draft[filter] === UNASSIGNED ? 'None' : 'All'}
              isOptional
              value={draft[filter] === UNASSIGNED ? null : (draft[filter] ?? null)}
              onChange={(id) => updateDraft({ [filter]: id ?? undefined })}
            />
          ))}
          {!sectionKey && (
            <SelectInput
              label="Sort by"
              placeholder="The usual order"
              options={columns.filter((column) => !column.isHidden).map(createSortOption)}
              isOptional
              value={draft.sort ?? null}
              onChange={(sort) => updateDraft({ sort: sort ?? undefined })}
            />
          )}
        </Card>
      </Screen>
    </ModalSheet>
  );
}
