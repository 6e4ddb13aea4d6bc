import { REPORTS, findRangePreset, listPickerFilters } from '@siltline/domain/reports';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../components';
import { ReportOptionsSheet } from './ReportOptionsSheet';
import type { ReportOptionsProps } from './ReportOptionsSheet';
import { useReportRange } from './use-report-range';

export function ReportControls(props: ReportOptionsProps): ReactElement {
  const { reportType, query, onChange } = props;
  const { range, presets } = useReportRange(REPORTS[reportType].period, query);
  const [chosenLabel, setChosenLabel] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function choosePreset(label: string): void {
    const preset = presets.find((candidate) => candidate.label === label);
    setChosenLabel(label);
    onChange({ startDate: preset?.startDate, endDate: preset?.endDate });
  }

  return (
    <>
      <ChipGroup
        options={presets.map(({ label }) => ({ label, value: label }))}
        value={findRangePreset(presets, range, chosenLabel)?.label ?? ''}
        onChange={choosePreset}
      >
        <Chip
          label="Options"
          icon="options-outline"
          isSelected={listPickerFilters(reportType).some((filter) => query[filter])}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && <ReportOptionsSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
