import {
  FILING_ROLES,
  REPORTS,
  getEmptyMessage,
  listSections,
  suggestSnapshotName,
} from '@siltline/domain/reports';
import type { Report, ReportQuery } from '@siltline/domain/reports';
import { formatCount } from '@siltline/domain/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  Button,
  ErrorState,
  ListScreen,
  LoadingState,
  OfflineState,
  Screen,
  useHeader,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useCurrentUser, useSettings } from '../../sync';
import { ReportControls } from './ReportControls';
import { ReportSectionCard } from './ReportSectionCard';
import { ReportSummary } from './ReportSummary';
import { ReportTable } from './ReportTable';
import { ResultStatus } from './ResultStatus';
import { ShareButtons } from './ShareButtons';
import { useServerResult } from './use-server-result';

const PAGE_SIZE = 40;

function renderTables(report: Report, showsTotals: boolean): ReactElement[] {
  if (report.rowCount === 0) return [];
  return (
    listSections(report)?.map((section) => (
      <ReportSectionCard key={section.heading} report={report} section={section} />
    )) ?? [
      <ReportTable key={report.parameters.groupBy} report={report} showsTotals={showsTotals} />,
    ]
  );
}

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { reportType, snapshotId } = route.params;
  const { title } = REPORTS[reportType];
  const { timeZone } = useSettings();
  const canFile = FILING_ROLES.includes(useCurrentUser().role) && !snapshotId;
  const [query, setQuery] = useState({ ...route.params.query, limit: PAGE_SIZE });
  const path = snapshotId ? `/report-snapshots/${snapshotId}` : `/reports/${reportType}`;
  const { result, status, errorMessage = '', reload } = useServerResult<Report>(path, query);
  const updateQuery = (changes: ReportQuery): void =>
    setQuery({ ...query, ...changes, limit: PAGE_SIZE });

  function openFilingForm(report: Report): void {
    const name = suggestSnapshotName(report, timeZone);
    navigation.navigate('FileReport', { name, reportType, parameters: report.parameters });
  }

  useHeader(
    title,
    canFile && result && status === 'current'
      ? { label: 'File', onPress: () => openFilingForm(result.value) }
      : undefined,
  );

  const controls = !snapshotId && (
    <ReportControls reportType={reportType} query={query} onChange={updateQuery} />
  );
  if (!result) {
    return (
      <Screen footer={status === 'failed' && controls}>
        {status === 'loading' && <LoadingState />}
        {status === 'failed' && <ErrorState message={errorMessage} onRetry={reload} />}
        {status === 'offline' && (
          <OfflineState
            message="Open this report once with a connection. After that, its last result stays on this phone."
            onRetry={reload}
          />
        )}
      </Screen>
    );
  }

  const report = result.value;
  const tables = renderTables(report, !result.query.subset);
  const remainingCount = report.rowCount - report.rows.length;
  const moreButton = (
    <Button
      key="more"
      label={`Show ${formatCount(Math.min(remainingCount, PAGE_SIZE), 'more row')}`}
      variant="secondary"
      isLoading={status === 'loading'}
      disabled={status === 'offline'}
      onPress={() => setQuery({ ...query, limit: query.limit + PAGE_SIZE })}
    />
  );
  return (
    <ListScreen
      items={remainingCount > 0 ? [...tables, moreButton] : tables}
      getKey={(element) => String(element.key)}
      renderItem={(element) => element}
      header={
        <>
          {!snapshotId && (
            <ResultStatus status={status} reload={reload} generatedAt={report.generatedAt} />
          )}
          <ReportSummary report={report} subset={result.query.subset} onQueryChange={updateQuery} />
        </>
      }
      empty={{
        icon: 'file-tray-outline',
        title: 'Nothing to report',
        message: result.query.subset
          ? undefined
          : getEmptyMessage(reportType, result.value.parameters.groupBy),
      }}
      filters={controls}
      footer={<ShareButtons report={report} path={path} query={result.query} />}
      onRefresh={reload}
    />
  );
}
