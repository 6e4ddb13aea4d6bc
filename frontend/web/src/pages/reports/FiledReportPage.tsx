import {
  FILED_NOTICE,
  REPORTS,
  describeFiling,
  describeReportRange,
  listAppliedFilters,
} from '@siltline/domain/reports';
import type { FiledReport } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { IoGitCompareOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import {
  Badge,
  ButtonLink,
  Notice,
  PageHeader,
  QueryState,
  useApiQuery,
  useSession,
} from '../../components';
import { ExportButtons } from './ExportButtons';
import { REPORTS_LINK, getFiledReportPath, getTargetPath } from './paths';
import { ReportResult } from './ReportResult';
import { useReportQuery } from './use-report-query';

function FiledReportHeader({ report, path }: { report: FiledReport; path: string }): ReactElement {
  const { timeZone } = useSession().settings;
  const { snapshot } = report;
  const { title, usesLoads } = REPORTS[report.reportType];
  const filters = listAppliedFilters(report).map(({ text }) => text);
  const comparisonPath = getTargetPath({
    reportType: 'load-changes',
    query: { snapshotId: snapshot.id },
  });
  const backLink = snapshot.parentId
    ? { label: 'Annual summary', path: getFiledReportPath(snapshot.parentId) }
    : REPORTS_LINK;
  return (
    <>
      <PageHeader
        title={snapshot.name}
        badge={<Badge tone="success">Filed</Badge>}
        description={[title, describeReportRange(report, timeZone), ...filters].join(' · ')}
        backLink={backLink}
        actions={
          <>
            {usesLoads && (
              <ButtonLink to={comparisonPath} icon={IoGitCompareOutline}>
                Compare with today
              </ButtonLink>
            )}
            <ExportButtons report={report} path={path} />
          </>
        }
      />
      <Notice className="mb-4">
        {describeFiling(snapshot, timeZone)}. {FILED_NOTICE}
      </Notice>
    </>
  );
}

export function FiledReportPage(): ReactElement {
  const path = `/report-snapshots/${encodeURIComponent(useParams().id ?? '')}`;
  const { pageQuery } = useReportQuery();
  const result = useApiQuery<FiledReport>(path, pageQuery, { keepsPreviousData: true });
  return (
    <QueryState query={result}>
      {(report) => (
        <>
          <FiledReportHeader report={report} path={path} />
          <ReportResult report={report} />
        </>
      )}
    </QueryState>
  );
}
