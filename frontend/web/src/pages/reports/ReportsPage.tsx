import { REPORTS, REPORT_GROUPS } from '@siltline/domain/reports';
import type { ReportType } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { IoChevronForwardOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Card, PageHeader } from '../../components';
import { FiledReportsCard } from './FiledReportsCard';
import { getTargetPath } from './paths';

function ReportLink({ reportType }: { reportType: ReportType }): ReactElement {
  const { title, question } = REPORTS[reportType];
  return (
    <Link
      to={getTargetPath({ reportType, query: {} })}
      className="flex items-center gap-3 px-card py-2.5 hover:bg-page focus-visible:-outline-offset-2"
    >
      <span className="min-w-0 flex-1">
        <span className="block font-semibold">{title}</span>
        <span className="block text-caption text-secondary">{question}</span>
      </span>
      <IoChevronForwardOutline aria-hidden className="shrink-0 text-secondary" />
    </Link>
  );
}

export function ReportsPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Reports"
        description="Every count opens the records behind it, and every report exports to a spreadsheet."
      />
      <div className="mb-4 grid gap-4 lg:grid-cols-2">
        {REPORT_GROUPS.map(({ category, reportTypes }) => (
          <Card key={category} title={category} isFlush>
            <ul className="divide-y border-t">
              {reportTypes.map((reportType) => (
                <li key={reportType}>
                  <ReportLink reportType={reportType} />
                </li>
              ))}
            </ul>
          </Card>
        ))}
      </div>
      <FiledReportsCard />
    </>
  );
}
