import {
  getEmptyMessage,
  getSubsetLabel,
  listFigures,
  listSections,
} from '@siltline/domain/reports';
import type { Report } from '@siltline/domain/reports';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoInformationCircleOutline } from 'react-icons/io5';
import { Button, Card, EmptyState } from '../../components';
import { FigureTiles } from './FigureTiles';
import { ReportSections } from './ReportSections';
import { ReportTable } from './ReportTable';
import { useReportQuery } from './use-report-query';

function RowsCard({ report }: { report: Report }): ReactElement {
  const { query, updateQuery } = useReportQuery();
  const subsetLabel = getSubsetLabel(report, query.subset);
  return (
    <Card
      isFlush
      title={subsetLabel}
      description={`${formatCount(report.rowCount, 'row')} behind this figure`}
      actions={
        <Button size="small" onClick={() => updateQuery({ subset: '' })}>
          Show all rows
        </Button>
      }
    >
      {report.rowCount > 0 ? (
        <ReportTable report={report} />
      ) : (
        <EmptyState
          title="Nothing to report"
          description={
            !subsetLabel && getEmptyMessage(report.reportType, report.parameters.groupBy)
          }
        />
      )}
    </Card>
  );
}

export function ReportResult({ report }: { report: Report }): ReactElement {
  const { query } = useReportQuery();
  const sections = listSections(report);
  return (
    <>
      <FigureTiles figures={listFigures(report)} selectedKey={query.subset} />
      <div className="mb-4 space-y-1 text-caption text-secondary empty:hidden">
        {report.notes?.map((note) => (
          <p key={note} className="flex gap-1.5">
            <IoInformationCircleOutline aria-hidden size={18} className="shrink-0" />
            {note}
          </p>
        ))}
      </div>
      {sections ? (
        <ReportSections report={report} sections={sections} />
      ) : (
        <RowsCard report={report} />
      )}
    </>
  );
}
