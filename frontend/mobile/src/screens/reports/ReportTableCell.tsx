import { formatCell, formatColumnHeader, isNumericColumn } from '@siltline/domain/reports';
import type { ReportColumn, ReportRow, ReportTarget } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText, StatusBadge } from '../../components';

interface ReportTableCellProps {
  column: ReportColumn;
  row: ReportRow;
  target: ReportTarget | null;
  onOpen: (target: ReportTarget) => void;
}

export function ReportTableCell({
  column,
  row,
  target,
  onOpen,
}: ReportTableCellProps): ReactElement {
  const value = row[column.key];
  if (column.kind === 'status' && value) return <StatusBadge status={String(value)} />;
  const text = formatCell(column, row);
  const label = `${formatColumnHeader(column)}: ${text}`;
  if (!target) {
    return (
      <AppText aria-label={label} variant={isNumericColumn(column) ? 'detail' : 'caption'}>
        {text}
      </AppText>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onOpen(target)}
      className="min-h-12 items-end justify-center self-stretch rounded-xl active:bg-primary-tint"
    >
      <AppText variant="detail" color="primary" className="underline">
        {text}
      </AppText>
    </Pressable>
  );
}
