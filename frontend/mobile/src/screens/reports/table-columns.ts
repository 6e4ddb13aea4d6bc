import { isNumericColumn, listVisibleColumns } from '@siltline/domain/reports';
import type { Report, ReportColumn } from '@siltline/domain/reports';

interface TableColumns {
  /** The one or two columns that name a row. They share its first cell. */
  titleColumns: ReportColumn[];
  columns: ReportColumn[];
}

function getSortRank(column: ReportColumn): number {
  if (['load', 'credit', 'amount', 'count'].includes(column.kind)) return 0;
  if (column.kind === 'status' || column.kind === 'date') return 1;
  return isNumericColumn(column) ? 2 : 3;
}

/** About two columns show without scrolling, so a report's main figures come first. */
export function arrangeColumns(report: Report): TableColumns {
  const columns = listVisibleColumns(report);
  const hasSubtitle = columns[1]?.kind === 'text' || columns[1]?.kind === 'enum';
  const titleColumnCount = hasSubtitle ? 2 : 1;
  return {
    titleColumns: columns.slice(0, titleColumnCount),
    columns: columns
      .slice(titleColumnCount)
      .sort((first, second) => getSortRank(first) - getSortRank(second)),
  };
}
