import { FILING_ROLES, REPORTS, getReportView, isReportType } from '@siltline/domain/reports';
import type { Report, ReportType } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { IoArchiveOutline, IoSearchOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import {
  ButtonLink,
  DialogButton,
  EmptyState,
  PageHeader,
  QueryState,
  Tabs,
  createLazyComponent,
  useApiQuery,
  useSession,
} from '../../components';
import { ExportButtons } from './ExportButtons';
import { FilterControls } from './FilterControls';
import { REPORTS_LINK } from './paths';
import { RangeControls } from './RangeControls';
import { ReportResult } from './ReportResult';
import { useReportQuery } from './use-report-query';

const FileReportDialog = createLazyComponent(
  () => import('./FileReportDialog'),
  'FileReportDialog',
);

function ReportActions({ report, path }: { report: Report; path: string }): ReactElement {
  const { user } = useSession();
  return (
    <>
      <ExportButtons report={report} path={path} />
      {FILING_ROLES.includes(user.role) && (
        <DialogButton label="Save as filed" icon={IoArchiveOutline} variant="primary">
          {(closeDialog) => <FileReportDialog report={report} onClose={closeDialog} />}
        </DialogButton>
      )}
    </>
  );
}

function LiveReport({ reportType }: { reportType: ReportType }): ReactElement {
  const { title, question, period, views } = REPORTS[reportType];
  const { query, pageQuery, updateQuery } = useReportQuery();
  const path = `/reports/${reportType}`;
  const result = useApiQuery<Report>(path, pageQuery, { keepsPreviousData: true });
  return (
    <>
      <PageHeader
        title={title}
        description={question}
        backLink={REPORTS_LINK}
        actions={result.data && <ReportActions report={result.data} path={path} />}
      />
      <div role="group" aria-label="Range and filters" className="mb-4 flex flex-wrap gap-3">
        {period !== 'today' && <RangeControls period={period} />}
        <FilterControls reportType={reportType} report={result.data} />
      </div>
      {views.length > 1 && (
        <Tabs
          label="Grouping"
          tabs={views.map(({ label, groupBy }) => ({ label, value: groupBy }))}
          value={getReportView(reportType, query.groupBy).groupBy}
          onChange={(groupBy) => updateQuery({ groupBy, subset: '', sort: '' })}
        />
      )}
      <div aria-busy={result.isPlaceholderData} className="transition-opacity aria-busy:opacity-50">
        <QueryState query={result}>{(report) => <ReportResult report={report} />}</QueryState>
      </div>
    </>
  );
}

export function ReportPage(): ReactElement {
  const { reportType } = useParams();
  if (isReportType(reportType)) return <LiveReport key={reportType} reportType={reportType} />;
  return (
    <EmptyState
      icon={IoSearchOutline}
      title="There is no such report"
      action={<ButtonLink to={REPORTS_LINK.path}>See all reports</ButtonLink>}
    />
  );
}
