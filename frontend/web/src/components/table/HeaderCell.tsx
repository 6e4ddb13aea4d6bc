import type { SortingColumn } from '@tanstack/react-table';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { IoArrowDownOutline, IoArrowUpOutline } from 'react-icons/io5';
import type { Column } from './columns';

const ARIA_SORT_VALUES = { asc: 'ascending', desc: 'descending' } as const;

interface HeaderCellProps<Row> {
  column: Column<Row>;
  sortColumn?: SortingColumn<Row>;
}

export function HeaderCell<Row>({ column, sortColumn }: HeaderCellProps<Row>): ReactElement {
  const direction = sortColumn?.getIsSorted();
  const Arrow = direction === 'desc' ? IoArrowDownOutline : IoArrowUpOutline;
  return (
    <th
      scope="col"
      aria-sort={direction ? ARIA_SORT_VALUES[direction] : undefined}
      className={column.isNumeric ? 'text-right' : 'text-left'}
    >
      {sortColumn?.getCanSort() ? (
        <button
          type="button"
          onClick={sortColumn.getToggleSortingHandler()}
          className={clsx(
            'inline-flex items-center gap-1 rounded [text-align:inherit] hover:text-foreground hover:underline',
            direction && 'text-foreground',
          )}
        >
          {column.header}
          {direction && <Arrow aria-hidden className="shrink-0" />}
        </button>
      ) : (
        column.header
      )}
    </th>
  );
}
