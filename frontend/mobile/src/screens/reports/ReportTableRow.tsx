import { isNumericColumn } from '@siltline/domain/reports';
import type { ColumnKind, ReportColumn } from '@siltline/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, View, useWindowDimensions } from 'react-native';

/** Widths are in dp at the normal font size. */
const TITLE_WIDTH = 136;
const DEFAULT_WIDTH = 88;
const WIDTHS_BY_KIND: Partial<Record<ColumnKind, number>> = {
  text: 168,
  status: 168,
  amount: 124,
  date: 100,
  enum: 100,
};

interface ReportTableRowProps {
  columns: ReportColumn[];
  /** The table's horizontal scroll offset. The first cell moves with it, so it stays in view. */
  scrollOffset: Animated.Value;
  isShaded?: boolean;
  renderCell: (column: ReportColumn) => ReactNode;
  onPress?: () => void;
  /** The content of the first cell. */
  children: ReactNode;
}

export function ReportTableRow(props: ReportTableRowProps): ReactElement {
  const { columns, scrollOffset, isShaded, renderCell, onPress, children } = props;
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const titleWidth = Math.min(TITLE_WIDTH * fontScale, screenWidth / 2);
  const fillClasses = `${isShaded ? 'bg-input' : 'bg-card'} ${onPress ? 'active:bg-primary-tint' : ''}`;
  return (
    <Pressable
      accessible={false}
      onPress={onPress}
      className={`flex-row border-b border-border pr-1 ${fillClasses}`}
    >
      <Animated.View
        style={{
          width: titleWidth,
          flexGrow: 1,
          zIndex: 1,
          transform: [{ translateX: scrollOffset }],
        }}
      >
        <Pressable
          role={onPress && 'button'}
          onPress={onPress}
          className={`min-h-12 grow justify-center border-r border-border py-2 pl-3 pr-2 ${fillClasses}`}
        >
          {children}
        </Pressable>
      </Animated.View>
      {columns.map((column) => (
        <View
          key={column.key}
          className={`justify-center py-1 ${isNumericColumn(column) ? 'items-end pr-2' : 'items-start pl-3'}`}
          style={{ width: (WIDTHS_BY_KIND[column.kind] ?? DEFAULT_WIDTH) * fontScale }}
        >
          {renderCell(column)}
        </View>
      ))}
    </Pressable>
  );
}
