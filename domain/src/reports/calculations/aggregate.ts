import Big from 'big.js';
import type { CellValue, ReportRow } from '../types';

/** `Map.groupBy`, which Node 20 lacks. */
export function groupItems<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Those of `items` whose id is not in `otherItems`. */
export function subtractRecords<Item extends { id: string }>(
  items: readonly Item[],
  otherItems: readonly Item[],
): Item[] {
  const otherIds = new Set(otherItems.map(({ id }) => id));
  return items.filter(({ id }) => !otherIds.has(id));
}

export function sumCounts<Item>(items: readonly Item[], getCount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getCount(item), 0);
}

/** Adds whole numbers directly, since a `Big` for each of many rows is slow. */
function sumColumn(rows: readonly ReportRow[], key: string): number {
  let integerSum = 0;
  let decimalSum = new Big(0);
  for (const row of rows) {
    const value = Number(row[key] ?? 0);
    if (Number.isInteger(value)) integerSum += value;
    else decimalSum = decimalSum.plus(value);
  }
  return decimalSum.plus(integerSum).toNumber();
}

/** Exact decimal sums, which skip empty cells. */
export function sumColumns(rows: readonly ReportRow[], keys: readonly string[]): ReportRow {
  return Object.fromEntries(keys.map((key) => [key, sumColumn(rows, key)]));
}

/** Returns a sorted copy of `rows`. Empty cells come last. */
export function sortByCell(
  rows: readonly ReportRow[],
  key: string,
  compareValues: (first: CellValue, second: CellValue) => number,
): ReportRow[] {
  // Reading each cell once is faster than reading it by a variable key in every comparison.
  return rows
    .map((row) => ({ row, value: row[key] ?? null }))
    .sort(({ value: first }, { value: second }) =>
      first === null || second === null
        ? Number(first === null) - Number(second === null)
        : compareValues(first, second),
    )
    .map(({ row }) => row);
}

export function sortDescending(rows: readonly ReportRow[], key: string): ReportRow[] {
  return sortByCell(rows, key, (first, second) => Number(second) - Number(first));
}
