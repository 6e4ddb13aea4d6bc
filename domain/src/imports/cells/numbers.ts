import Big from 'big.js';
import type { Conventions } from '../options';
import { quoteCell, toMatchKey } from './text';
import type { Cell, CellResult } from './text';

type DecimalSeparator = NonNullable<Conventions['decimalSeparator']>;

/** Matches (12.5) and 12.5-. */
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.+)\)$|^(.+)-$/;
const NUMBER_FORMATS = {
  '.': {
    pattern: /^[+-]?(\d+|[1-9]\d{0,2}([, ']\d{3})+|(?=\.\d))(\.\d*)?(e[+-]?\d+)?$/,
    grouping: /[, ']/g,
  },
  ',': {
    pattern: /^[+-]?(\d+|[1-9]\d{0,2}([. ']\d{3})+|(?=,\d))(,\d*)?(e[+-]?\d+)?$/,
    grouping: /[. ']/g,
  },
};

/** Returns `null` unless `cell` is a finite number when written with `separator`. */
export function parseDecimal(cell: Cell, separator: DecimalSeparator): number | null {
  if (typeof cell === 'number') return Number.isFinite(cell) ? cell : null;
  const text = toMatchKey(cell).replace('−', '-').replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2');
  const { pattern, grouping } = NUMBER_FORMATS[separator];
  const value = pattern.test(text) ? Number(text.replace(grouping, '').replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** `decimalSeparator` decides only a number that is valid both ways, such as 1,250. */
export function parseNumberCell(
  cell: Cell,
  { decimalSeparator = '.' }: Conventions,
): CellResult<number> {
  const value =
    parseDecimal(cell, decimalSeparator) ??
    parseDecimal(cell, decimalSeparator === '.' ? ',' : '.');
  return value === null ? { error: `${quoteCell(cell)} is not a number.` } : { value };
}

/** Splits "1,250 sq ft" into "1,250" and "sq ft". `unit` is empty for a bare number. */
export function splitQuantity(cell: Cell): { amount: Cell; unit: string } {
  if (typeof cell === 'number') return { amount: cell, unit: '' };
  const [, amount = cell, unit = ''] =
    /^([-−+\d., ']+(?:e[+-]?\d+)?)(.*)$/.exec(toMatchKey(cell)) ?? [];
  return { amount, unit: unit.trim() };
}

/** A workbook stores a cell that shows 85% as the fraction 0.85. */
export function parsePercentCell(cell: Cell, conventions: Conventions): CellResult<number> {
  const { amount, unit } = splitQuantity(cell);
  if (unit === '%') return parseNumberCell(amount, conventions);
  const result = parseNumberCell(cell, conventions);
  if (result.value == null || conventions.percentScale !== 'fraction') return result;
  return { value: new Big(result.value).times(100).toNumber() };
}
