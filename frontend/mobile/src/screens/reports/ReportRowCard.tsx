import {
  formatCell,
  getCellTarget,
  getRowTarget,
  listVisibleColumns,
} from '@siltline/domain/reports';
import type { Report, ReportColumn, ReportRow } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, StatusBadge } from '../../components';
import { ReportCells } from './ReportCells';
import { useOpenTarget } from './use-open-target';

const MAX_SUBTITLE_COLUMN_COUNT = 2;

function isLoadColumn({ kind }: ReportColumn): boolean {
  return kind === 'load' || kind === 'credit';
}

export function ReportRowCard({ report, row }: { report: Report; row: ReportRow }): ReactElement {
  const openTarget = useOpenTarget();
  const target = getRowTarget(report, row);
  const [titleColumn, ...otherColumns] = listVisibleColumns(report);
  // An unknown load is shown as such. Other empty cells are left out.
  const columns = otherColumns.filter((column) => row[column.key] !== null || isLoadColumn(column));
  const statusColumn = columns.find(({ kind }) => kind === 'status');
  const subtitleColumns = columns
    .filter(({ kind }) => kind === 'text' || kind === 'enum')
    .slice(0, MAX_SUBTITLE_COLUMN_COUNT);
  const cellColumns = columns.filter(
    (column) => column !== statusColumn && !subtitleColumns.includes(column),
  );
  const cellProps = { row, getTarget: (key: string) => getCellTarget(report, row, key) };
  return (
    <RowGroup>
      <ListRow
        title={titleColumn ? formatCell(titleColumn, row) : ''}
        subtitle={subtitleColumns.map((column) => formatCell(column, row)).join(' · ')}
        badges={statusColumn && <StatusBadge status={String(row[statusColumn.key])} />}
        onPress={target ? () => openTarget(target) : undefined}
      />
      <ReportCells columns={cellColumns.filter((column) => !isLoadColumn(column))} {...cellProps} />
      <ReportCells columns={cellColumns.filter(isLoadColumn)} {...cellProps} />
    </RowGroup>
  );
}
