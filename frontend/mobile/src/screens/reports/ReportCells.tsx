import { formatCell, formatColumnHeader } from '@siltline/domain/reports';
import type { ReportColumn, ReportRow, ReportTarget } from '@siltline/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components';
import { useOpenTarget } from './use-open-target';

/** The screen width, in dp at the normal font size, at which three dates fit side by side. */
const THREE_COLUMN_MIN_WIDTH = 360;

interface ReportCellProps {
  column: ReportColumn;
  row: ReportRow;
  target?: ReportTarget | null;
}

function ReportCell({ column, row, target }: ReportCellProps): ReactElement {
  const openTarget = useOpenTarget();
  const { width, fontScale } = useWindowDimensions();
  const isText = column.kind === 'text';
  const gridWidth = width / fontScale < THREE_COLUMN_MIN_WIDTH ? 'w-1/2' : 'w-1/3';
  const text = formatCell(column, row);
  const unit = text === '1' ? column.unit?.replace(/s$/, '') : column.unit;
  return (
    <Pressable
      role={target ? 'button' : undefined}
      aria-label={`${formatColumnHeader(column)}: ${text}`}
      onPress={() => target && openTarget(target)}
      className={`rounded-xl py-1 pl-1.5 ${isText ? 'grow basis-3/5' : gridWidth} ${target ? 'min-h-12 active:bg-primary-tint' : ''}`}
    >
      <AppText variant="caption" color="secondary">
        {column.label}
      </AppText>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <AppText
          variant={isText ? 'detail' : 'label'}
          color={target ? 'primary' : 'default'}
          className={target ? 'underline' : ''}
        >
          {text}
        </AppText>
        {unit && row[column.key] !== null && (
          <AppText variant="caption" color="secondary">
            {unit}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

interface ReportCellsProps {
  columns: ReportColumn[];
  row: ReportRow;
  getTarget?: (columnKey: string) => ReportTarget | null;
}

/** The cells of one row, each under its label, wrapped to the screen's width. */
export function ReportCells({ columns, row, getTarget }: ReportCellsProps): ReactNode {
  if (columns.length === 0) return null;
  return (
    <View className="-mt-2 flex-row flex-wrap px-3 pb-2">
      {columns.map((column) => (
        <ReportCell key={column.key} column={column} row={row} target={getTarget?.(column.key)} />
      ))}
    </View>
  );
}
