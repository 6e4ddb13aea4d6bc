import {
  REPORTS,
  REPORT_GROUPS,
  describeFiling,
  describeUnknownLoads,
  listHeadlineFigures,
} from '@siltline/domain/reports';
import type { Dashboard, ReportSnapshot } from '@siltline/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { AppText, ListRow, LoadingState, Notice, RowGroup, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useSettings } from '../../sync';
import { FigureGrid } from './FigureGrid';
import { ResultStatus } from './ResultStatus';
import { useOpenTarget } from './use-open-target';
import { useServerResult } from './use-server-result';

function HeadlineFigures(): ReactElement {
  const { result, status, errorMessage = '', reload } = useServerResult<Dashboard>('/dashboard');
  const openTarget = useOpenTarget();
  if (!result) {
    if (status === 'loading') return <LoadingState />;
    return (
      <Notice
        tone={status === 'offline' ? 'warning' : 'error'}
        message={
          status === 'offline'
            ? 'Reports need a connection. One that you opened before shows its last result.'
            : errorMessage
        }
        action={{ label: 'Try again', onPress: reload }}
      />
    );
  }
  const dashboard = result.value;
  return (
    <>
      <ResultStatus status={status} reload={reload} generatedAt={dashboard.generatedAt} />
      <FigureGrid figures={listHeadlineFigures(dashboard)} onOpen={openTarget} />
      {describeUnknownLoads(Number(dashboard.totals.unknownCount)).map((note) => (
        <AppText key={note} variant="caption" color="secondary" className="px-1">
          {note}
        </AppText>
      ))}
    </>
  );
}

function FiledReports(): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useSettings();
  const { result } = useServerResult<{ items: ReportSnapshot[] }>('/report-snapshots');
  if (!result?.value.items.length) return null;
  return (
    <RowGroup title="Filed reports">
      {result.value.items.map((snapshot) => (
        <ListRow
          key={snapshot.id}
          title={snapshot.name}
          subtitle={describeFiling(snapshot, timeZone)}
          onPress={() =>
            navigation.push('Report', { reportType: snapshot.reportType, snapshotId: snapshot.id })
          }
        />
      ))}
    </RowGroup>
  );
}

export function ReportsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <HeadlineFigures />
      {REPORT_GROUPS.map(({ category, reportTypes }) => (
        <RowGroup key={category} title={category}>
          {reportTypes.map((reportType) => (
            <ListRow
              key={reportType}
              title={REPORTS[reportType].title}
              subtitle={REPORTS[reportType].question}
              onPress={() => navigation.push('Report', { reportType })}
            />
          ))}
        </RowGroup>
      ))}
      <FiledReports />
    </Screen>
  );
}
