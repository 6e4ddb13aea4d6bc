import { formatDate } from '@siltline/domain/dates';
import { getFieldValue, isBlank } from '@siltline/domain/schemas';
import type { ResourceName } from '@siltline/domain/schemas';
import { formatAmount } from '@siltline/domain/text';
import type { ReactNode } from 'react';
import { RecordLink } from '../records/RecordLink';
import { StatusBadge } from '../ui/Badge';

/** The display names of the records that a table's rows refer to, by id. */
export type NamesById = Record<string, string>;

export interface Column<Row> {
  /** The field that the column sorts by and, without `render`, shows. */
  key: string;
  header: string;
  render?: (row: Row, names: NamesById) => ReactNode;
  /** Replaces the field's value when the table sorts in the browser. */
  getSortValue?: (row: Row) => string | number | null;
  /** Defaults to `true`. */
  isSortable?: boolean;
  isNumeric?: boolean;
  className?: string;
}

function createColumn(
  key: string,
  header: string,
  renderValue: (value: string, names: NamesById) => ReactNode,
): Column<object> {
  return {
    key,
    header,
    render(row, names) {
      const value = getFieldValue(row, key);
      return isBlank(value) ? null : renderValue(String(value), names);
    },
  };
}

export function createStatusColumn(key = 'status', header = 'Status'): Column<object> {
  return createColumn(key, header, (status) => <StatusBadge status={status} />);
}

export function createDateColumn(key: string, header: string): Column<object> {
  return { ...createColumn(key, header, formatDate), className: 'whitespace-nowrap' };
}

export function createAmountColumn(key: string, header: string): Column<object> {
  return {
    ...createColumn(key, header, formatAmount),
    isNumeric: true,
    getSortValue: (row) => Number(getFieldValue(row, key)),
  };
}

/** Shows the name of the record whose id is in `key`, as a link when `resource` is given. */
export function createReferenceColumn(
  key: string,
  header: string,
  resource?: ResourceName,
): Column<object> {
  return createColumn(key, header, (id, names) => (
    <span title={names[id]} className="line-clamp-2 print:line-clamp-none">
      {resource ? <RecordLink resource={resource} id={id} name={names[id]} /> : names[id]}
    </span>
  ));
}
