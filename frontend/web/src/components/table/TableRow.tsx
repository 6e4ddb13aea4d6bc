import { getFieldValue } from '@siltline/domain/schemas';
import clsx from 'clsx';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import { OptionalValue } from '../ui/DetailList';
import type { Column, NamesById } from './columns';

interface TableRowProps<Row> {
  row: Row;
  columns: readonly Column<Row>[];
  names: NamesById;
  path?: string;
}

/** Excludes clicks on a control, in a dialog opened from the row, and those that select text. */
function isPlainRowClick({ target, currentTarget }: MouseEvent): boolean {
  return (
    target instanceof Element &&
    currentTarget.contains(target) &&
    !target.closest('a, button, input, select, label') &&
    getSelection()?.type !== 'Range'
  );
}

export function TableRow<Row extends object>({
  row,
  columns,
  names,
  path,
}: TableRowProps<Row>): ReactElement {
  const navigate = useNavigate();
  return (
    <tr
      className={clsx(path && 'cursor-pointer hover:bg-page')}
      onClick={(event) => path && isPlainRowClick(event) && navigate(path)}
    >
      {columns.map(({ key, render, isNumeric, className }, index) => {
        const content = (
          <OptionalValue>
            {render ? render(row, names) : (getFieldValue(row, key) as ReactNode)}
          </OptionalValue>
        );
        return (
          <td
            key={key}
            className={clsx(isNumeric && 'whitespace-nowrap text-right tabular-nums', className)}
          >
            {path && index === 0 ? (
              <Link to={path} className="link font-semibold text-foreground">
                {content}
              </Link>
            ) : (
              content
            )}
          </td>
        );
      })}
    </tr>
  );
}
