import {
  formatCell,
  getCellTarget,
  getRowTarget,
  getTotalsLabel,
  isNumericColumn,
} from '@siltline/domain/reports';
import type { Report, ReportColumn, ReportRow } from '@siltline/domain/reports';
import { Fragment, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { AppText } from '../../components';
import { ReportTableCell } from './ReportTableCell';
import { ReportTableRow } from './ReportTableRow';
import { arrangeColumns } from './table-columns';
import { useOpenTarget } from './use-open-target';

/** The header row repeats, so that one is about a screen away at most. */
const ROWS_PER_HEADER = 6;
const UNSCROLLED_COLUMN_COUNT = 2;

function renderHeaderCell(column: ReportColumn): ReactElement {
  return (
    <AppText
      key={column.key}
      variant="caption"
      color="secondary"
      className={isNumericColumn(column) ? 'text-right' : ''}
    >
      {column.unit ? `${column.label}\n${column.unit}` : column.label}
    </AppText>
  );
}

interface ReportTableProps {
  report: Report;
  showsTotals: boolean;
}

export function ReportTable({ report, showsTotals }: ReportTableProps): ReactElement {
  const openTarget = useOpenTarget();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const { titleColumns, columns } = arrangeColumns(report);
  const { rows, totals } = report;
  const layout = { columns, scrollOffset };

  function renderRow(row: ReportRow): ReactElement {
    const target = getRowTarget(report, row);
    const [title, subtitle] = titleColumns.map((column) => formatCell(column, row));
    return (
      <ReportTableRow
        {...layout}
        onPress={target ? () => openTarget(target) : undefined}
        renderCell={(column) => (
          <ReportTableCell
            column={column}
            row={row}
            target={getCellTarget(report, row, column.key)}
            onOpen={openTarget}
          />
        )}
      >
        <AppText variant="label" numberOfLines={4}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </ReportTableRow>
    );
  }

  return (
    <View className="overflow-hidden rounded-2xl border border-border">
      {columns.length > UNSCROLLED_COLUMN_COUNT && (
        <AppText variant="caption" color="secondary" className="bg-card px-3 py-2">
          Swipe sideways for more columns.
        </AppText>
      )}
      <Animated.ScrollView
        horizontal
        bounces={false}
        contentContainerStyle={{ flexGrow: 1 }}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], {
          useNativeDriver: true,
        })}
      >
        <View className="-mb-px grow">
          {rows.map((row, index) => (
            <Fragment key={index}>
              {index % ROWS_PER_HEADER === 0 && (
                <ReportTableRow {...layout} isShaded renderCell={renderHeaderCell}>
                  {titleColumns.map(renderHeaderCell)}
                </ReportTableRow>
              )}
              {renderRow(row)}
            </Fragment>
          ))}
          {showsTotals && columns.some(({ key }) => key in totals) && (
            <ReportTableRow
              {...layout}
              isShaded
              renderCell={(column) =>
                column.key in totals && (
                  <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
                    {formatCell(column, totals)}
                  </AppText>
                )
              }
            >
              <AppText variant="label">{getTotalsLabel(report)}</AppText>
            </ReportTableRow>
          )}
        </View>
      </Animated.ScrollView>
    </View>
  );
}
