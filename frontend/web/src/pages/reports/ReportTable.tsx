import {
  formatCell,
  formatColumnHeader,
  getRowTarget,
  getTotalsLabel,
  isNumericColumn,
  listVisibleColumns,
  parseSort,
} from '@siltline/domain/reports';
import type { Report, ReportColumn, ReportRow } from '@siltline/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, Pagination } from '../../components';
import type { Column } from '../../components';
import { PAGE_SIZE } from './page-range';
import { getTargetPath } from './paths';
import { ReportCell } from './ReportCell';
import { useReportQuery } from './use-report-query';

function TotalsRow({ report }: { report: Report }): ReactNode {
  const columns = listVisibleColumns(report);
  const firstTotalIndex = columns.findIndex(({ key }) => key in report.totals);
  if (firstTotalIndex === -1) return null;
  return (
    <tr>
      <th scope="row" colSpan={firstTotalIndex} className="text-left font-semibold">
        {getTotalsLabel(report)}
      </th>
      {columns.slice(firstTotalIndex).map((column) => (
        <td key={column.key} className="whitespace-nowrap text-right">
          {column.key in report.totals && formatCell(column, report.totals)}
        </td>
      ))}
    </tr>
  );
}

function createTableColumn(report: Report, column: ReportColumn, index: number): Column<ReportRow> {
  const textClasses = index === 0 ? 'min-w-32' : 'min-w-24 text-caption';
  return {
    key: column.key,
    header: formatColumnHeader(column),
    isNumeric: isNumericColumn(column),
    className: column.kind === 'text' ? textClasses : 'whitespace-nowrap',
    render: (row) => <ReportCell report={report} row={row} column={column} />,
  };
}

export function ReportTable({ report }: { report: Report }): ReactElement {
  const { query, pageNumber, updateQuery } = useReportQuery();
  const sort = query.sort ? parseSort(query.sort) : undefined;

  function getRowPath(row: ReportRow): string | undefined {
    const target = getRowTarget(report, row);
    return target ? getTargetPath(target) : undefined;
  }

  return (
    <div className="[&_:is(th,td):not(:first-child,:last-child)]:px-2">
      <DataTable
        label="Report rows"
        columns={listVisibleColumns(report).map((column, index) =>
          createTableColumn(report, column, index),
        )}
        rows={report.rows}
        getRowPath={getRowPath}
        sort={sort && { id: sort.key, desc: sort.isDescending }}
        onSortChange={({ id, desc }) => updateQuery({ sort: desc ? `-${id}` : id })}
        footer={!query.subset && <TotalsRow report={report} />}
      />
      <Pagination
        pageNumber={pageNumber}
        pageSize={PAGE_SIZE}
        totalCount={report.rowCount}
        onChange={(page) => updateQuery({ page: String(page) })}
      />
    </div>
  );
}
