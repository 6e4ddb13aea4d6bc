import Big from 'big.js';
import type { ReportRow } from '../types';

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

export function sumCounts<Item>(items: readonly Item[], getCount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getCount(item), 0);
}

/** Exact decimal sums, which skip empty cells. */
export function sumColumns(rows: readonly ReportRow[], keys: readonly string[]): ReportRow {
  const sumColumn = (key: string): number =>
    rows.reduce((sum, row) => sum.plus(Number(row[key] ?? 0)), new Big(0)).toNumber();
  return Object.fromEntries(keys.map((key) => [key, sumColumn(key)]));
}

/** Sorts `rows` in place by a column that has no negative value. Empty cells come last. */
export function sortDescending(rows: ReportRow[], key: string): ReportRow[] {
  return rows.sort((first, second) => Number(second[key] ?? -1) - Number(first[key] ?? -1));
}
