import { getFieldValue } from '@siltline/domain/schemas';
import {
  functionalUpdate,
  getCoreRowModel,
  getSortedRowModel,
  useReactTable,
} from '@tanstack/react-table';
import type { ColumnDef, ColumnSort, SortingState } from '@tanstack/react-table';
import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { Column, NamesById } from './columns';
import { HeaderCell } from './HeaderCell';
import { TableRow } from './TableRow';

interface DataTableProps<Row> {
  label: string;
  columns: readonly Column<Row>[];
  rows: Row[];
  names?: NamesById;
  /** Makes the first cell a link and the whole row clickable. */
  getRowPath?: (row: Row) => string | undefined;
  /** Pass both when the server sorts. Otherwise the table sorts `rows` itself. */
  sort?: ColumnSort;
  onSortChange?: (sort: ColumnSort) => void;
  /** `tr` elements, such as totals. */
  footer?: ReactNode;
}

export function DataTable<Row extends object>({
  label,
  columns,
  rows,
  names = {},
  getRowPath,
  sort,
  onSortChange,
  footer,
}: DataTableProps<Row>): ReactElement {
  const [localSorting, setLocalSorting] = useState<SortingState>([]);
  const sorting = sort ? [sort] : localSorting;
  const columnDefinitions = useMemo(
    () =>
      columns.map(({ key, getSortValue, isSortable = true }): ColumnDef<Row> => ({
        id: key,
        accessorFn: (row) =>
          (getSortValue ? getSortValue(row) : getFieldValue(row, key)) ?? undefined,
        enableSorting: isSortable,
        sortUndefined: 'last',
      })),
    [columns],
  );
  const table = useReactTable({
    data: rows,
    columns: columnDefinitions,
    state: { sorting },
    manualSorting: Boolean(onSortChange),
    enableMultiSort: false,
    enableSortingRemoval: false,
    sortDescFirst: false,
    autoResetAll: false,
    getRowId: (row, index) => String(getFieldValue(row, 'id') ?? index),
    getCoreRowModel: getCoreRowModel(),
    getSortedRowModel: getSortedRowModel(),
    onSortingChange(updater) {
      const nextSorting = functionalUpdate(updater, sorting);
      if (onSortChange && nextSorting[0]) onSortChange(nextSorting[0]);
      else setLocalSorting(nextSorting);
    },
  });

  return (
    <div tabIndex={0} className="relative overflow-x-auto focus-visible:-outline-offset-2">
      <table aria-label={label} className="data-table">
        <thead>
          <tr>
            {columns.map((column) => (
              <HeaderCell
                key={column.key}
                column={column}
                sortColumn={table.getColumn(column.key)}
              />
            ))}
          </tr>
        </thead>
        <tbody>
          {table.getRowModel().rows.map(({ id, original }) => (
            <TableRow
              key={id}
              row={original}
              columns={columns}
              names={names}
              path={getRowPath?.(original)}
            />
          ))}
        </tbody>
        {footer && <tfoot className="bg-page font-semibold tabular-nums">{footer}</tfoot>}
      </table>
    </div>
  );
}
