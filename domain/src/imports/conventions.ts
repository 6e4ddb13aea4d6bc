/** Decides how to read ambiguous cells, such as 3/4/2024 and 1,250, from the unambiguous ones. */
import { NUMERIC_DATE_PATTERN } from './cells/dates';
import { parseDecimal, parseNumberCell, splitQuantity } from './cells/numbers';
import { toMatchKey } from './cells/text';
import type { Cell } from './cells/text';
import { getCell } from './columns';
import type { Column } from './columns';
import type { Conventions } from './options';
import { scanRows } from './source-row';
import type { SourceRow, YieldControl } from './source-row';

const INFERRED_KINDS = ['date', 'number', 'percent', 'area', 'coordinate'] as const;

type ListCells = (...kinds: (typeof INFERRED_KINDS)[number][]) => Cell[];

function hasKind({ field }: Column, kinds: readonly string[]): boolean {
  return kinds.includes(field.kind);
}

function inferDateOrder(listCells: ListCells, stated: Conventions): Conventions['dateOrder'] {
  const dates = listCells('date').flatMap((cell) => {
    const [, first, separator, second] = NUMERIC_DATE_PATTERN.exec(toMatchKey(cell)) ?? [];
    return separator ? [{ first: Number(first), second: Number(second), separator }] : [];
  });
  if (dates.length === 0) return undefined;
  const monthFirstCount = dates.filter(({ second }) => second > 12).length;
  const dayFirstCount = dates.filter(({ first }) => first > 12).length;
  // Dates written with points, such as 03.04.2024, are European.
  const isDayFirst =
    dayFirstCount === monthFirstCount
      ? dates.every(({ separator }) => separator === '.')
      : dayFirstCount > monthFirstCount;
  return stated.dateOrder ?? (isDayFirst ? 'day_first' : 'month_first');
}

function countReadings(cells: Cell[]): { ambiguousCount: number; commaMajority: number } {
  let ambiguousCount = 0;
  let commaMajority = 0;
  for (const cell of cells) {
    const { amount } = splitQuantity(cell);
    const pointValue = parseDecimal(amount, '.');
    const commaValue = parseDecimal(amount, ',');
    if (pointValue === commaValue) continue;
    if (pointValue === null) commaMajority += 1;
    else if (commaValue === null) commaMajority -= 1;
    else ambiguousCount += 1;
  }
  return { ambiguousCount, commaMajority };
}

function inferDecimalSeparator(
  listCells: ListCells,
  stated: Conventions,
): Conventions['decimalSeparator'] {
  const { ambiguousCount, commaMajority } = countReadings(listCells('number', 'percent', 'area'));
  if (ambiguousCount === 0) return undefined;
  const majority = commaMajority || countReadings(listCells('coordinate')).commaMajority;
  return stated.decimalSeparator ?? (majority > 0 ? ',' : '.');
}

function inferPercentScale(listCells: ListCells, stated: Conventions): Conventions['percentScale'] {
  const values = listCells('percent').flatMap((cell) => parseNumberCell(cell, stated).value ?? []);
  if (values.every((value) => value === 0)) return undefined;
  const areFractions =
    values.some((value) => value > 0 && value < 1) && values.every((value) => value <= 1);
  return stated.percentScale ?? (areFractions ? 'fraction' : 'percent');
}

/** A `stated` convention takes precedence. One that no cell depends on is left `undefined`. */
export async function inferConventions(
  rows: Iterable<SourceRow>,
  columns: Column[],
  stated: Conventions,
  yieldControl?: YieldControl,
): Promise<Conventions> {
  const samples = columns
    .filter((column) => hasKind(column, INFERRED_KINDS))
    .map((column) => ({ column, distinctCells: new Set<Cell>() }));
  await scanRows(rows, yieldControl, ({ cells }) => {
    for (const { column, distinctCells } of samples) distinctCells.add(getCell(cells, column));
  });
  const listCells: ListCells = (...kinds) =>
    samples
      .filter(({ column }) => hasKind(column, kinds))
      .flatMap(({ distinctCells }) => [...distinctCells]);
  return {
    dateOrder: inferDateOrder(listCells, stated),
    decimalSeparator: inferDecimalSeparator(listCells, stated),
    percentScale: inferPercentScale(listCells, stated),
  };
}
