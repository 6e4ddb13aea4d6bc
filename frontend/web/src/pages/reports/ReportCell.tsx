import { formatCell, getCellTarget } from '@siltline/domain/reports';
import type { Report, ReportColumn, ReportRow } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { StatusBadge } from '../../components';
import { getTargetPath } from './paths';

interface ReportCellProps {
  report: Report;
  row: ReportRow;
  column: ReportColumn;
}

export function ReportCell({ report, row, column }: ReportCellProps): ReactElement {
  const value = row[column.key];
  const text = formatCell(column, row);
  if (value === null) return <span className="text-secondary">{text}</span>;
  if (column.kind === 'status') return <StatusBadge status={String(value)} />;
  const target = getCellTarget(report, row, column.key);
  if (!target) return <span className="line-clamp-6">{text}</span>;
  return (
    <Link to={getTargetPath(target)} className="link -m-2 p-2 underline">
      {text}
    </Link>
  );
}
