import {
  FILED_NOTICE,
  REPORTS,
  describeFiling,
  describeReportRange,
  getSubsetLabel,
  listAppliedFilters,
  listFigures,
  listSections,
} from '@siltline/domain/reports';
import type { Report, ReportQuery, ReportSnapshot } from '@siltline/domain/reports';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, ChipGroup, Notice, SectionHeader } from '../../components';
import { useSettings } from '../../sync';
import { FigureGrid } from './FigureGrid';
import { useOpenTarget } from './use-open-target';

function FilingNotice({ snapshot }: { snapshot: ReportSnapshot }): ReactElement {
  const { timeZone } = useSettings();
  const openTarget = useOpenTarget();
  const comparison = {
    label: 'Compare with today',
    onPress: () => openTarget({ reportType: 'load-changes', query: { snapshotId: snapshot.id } }),
  };
  return (
    <Notice
      title={snapshot.name}
      message={`${describeFiling(snapshot, timeZone)}. ${FILED_NOTICE}`}
      action={REPORTS[snapshot.reportType].usesLoads ? comparison : undefined}
    />
  );
}

interface ReportSummaryProps {
  report: Report;
  subset: string | undefined;
  onQueryChange: (changes: ReportQuery) => void;
}

/** Everything above a report's rows. */
export function ReportSummary({ report, subset, onQueryChange }: ReportSummaryProps): ReactElement {
  const { timeZone } = useSettings();
  const openTarget = useOpenTarget();
  const { snapshot, rowCount } = report;
  const { views } = REPORTS[report.reportType];
  const subsetLabel = getSubsetLabel(report, subset);
  return (
    <>
      {snapshot && <FilingNotice snapshot={snapshot} />}
      <View className="px-1">
        <AppText variant="heading">{describeReportRange(report, timeZone)}</AppText>
        {listAppliedFilters(report).map(({ filter, text }) => (
          <AppText key={filter} variant="detail" color="secondary">
            {text}
          </AppText>
        ))}
      </View>
      {!snapshot && views.length > 1 && (
        <ChipGroup
          options={views.map(({ label, groupBy }) => ({ label, value: groupBy }))}
          value={report.parameters.groupBy}
          onChange={(groupBy) => onQueryChange({ groupBy, subset: undefined, sort: undefined })}
        />
      )}
      <FigureGrid
        figures={listFigures(report)}
        selectedKey={subset}
        onOpen={snapshot ? openTarget : ({ query }) => onQueryChange({ ...query, sort: undefined })}
      />
      {report.notes?.map((note) => (
        <AppText key={note} variant="caption" color="secondary" className="px-1">
          {note}
        </AppText>
      ))}
      {subsetLabel ? (
        <SectionHeader
          title={`${subsetLabel}: ${formatCount(rowCount, 'row')}`}
          action={{ label: 'Show all', onPress: () => onQueryChange({ subset: undefined }) }}
        />
      ) : (
        rowCount > 0 &&
        !listSections(report) && <SectionHeader title={formatCount(rowCount, 'row')} />
      )}
    </>
  );
}
