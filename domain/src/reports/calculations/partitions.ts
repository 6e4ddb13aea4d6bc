/**
 * A BMP's credit depends only on its own series. Reports therefore split the inventory into
 * partitions of whole series, and after a write calculate only the partitions that it changed.
 */
import { createSeriesIdLookup } from '../../bmps';
import { createDrainageNetwork } from '../../credits';
import type { DrainageNetwork } from '../../credits';
import type { LoadFactors } from '../../loads';
import { getInventoryFactors } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createMemo, memoizeByKey, memoizeByReference } from '../../memoize';
import type { Memo } from '../../memoize';

export interface Partition {
  /** In the inventory's order. */
  bmps: readonly InventoryBmp[];
  network: DrainageNetwork<InventoryBmp>;
  factors: LoadFactors;
}

/** Has a BMP's value, if any, at the BMP's index in its partition. */
export type BmpValues<Value> = (Value | undefined)[];

/** Two hexadecimal digits of an id give up to 256 partitions. */
const PARTITION_KEY_LENGTH = 2;

/** The BMPs that the links in `bmps` connect get the same key. */
export function createKeyLookup(bmps: readonly InventoryBmp[]): (bmp: InventoryBmp) => string {
  const getSeriesId = createSeriesIdLookup(bmps);
  return ({ id }) => getSeriesId(id).slice(-PARTITION_KEY_LENGTH);
}

/** Returns a lookup of one memo for each partition key. The memos live as long as `factors`. */
export function createMemoLookup<Result>(): (factors: LoadFactors, key: string) => Memo<Result> {
  const getMemos = memoizeByReference(() => new Map<string, Memo<Result>>());
  return (factors, key) => {
    const memo = getMemos(factors).get(key) ?? createMemo();
    getMemos(factors).set(key, memo);
    return memo;
  };
}

const getPartitionMemo = createMemoLookup<Partition>();

interface Grouping {
  bmps: readonly InventoryBmp[];
  keys: string[];
  /** For each of `bmps`, an index into `keys`. */
  partitionIndexes: number[];
}

function createGrouping(bmps: readonly InventoryBmp[]): Grouping {
  const getKey = createKeyLookup(bmps);
  const keys: string[] = [];
  const getPartitionIndex = memoizeByKey((key: string) => keys.push(key) - 1);
  return { bmps, keys, partitionIndexes: bmps.map((bmp) => getPartitionIndex(getKey(bmp))) };
}

function haveSameLinks(first: readonly InventoryBmp[], second: readonly InventoryBmp[]): boolean {
  return (
    first.length === second.length &&
    first.every((bmp, index) => {
      const other = second[index];
      return (
        bmp === other || (bmp.id === other?.id && bmp.downstreamBmpId === other.downstreamBmpId)
      );
    })
  );
}

let lastGrouping = createGrouping([]);

/** Most writes change neither the order of the BMPs nor a link, and so keep the last grouping. */
const getGrouping = memoizeByReference((bmps: readonly InventoryBmp[]) => {
  lastGrouping = haveSameLinks(bmps, lastGrouping.bmps)
    ? { ...lastGrouping, bmps }
    : createGrouping(bmps);
  return lastGrouping;
});

function listPartitions(inventory: BmpInventory): Partition[] {
  const factors = getInventoryFactors(inventory);
  const { keys, partitionIndexes } = getGrouping(inventory.bmps);
  const groups = keys.map((key) => ({ key, bmps: [] as InventoryBmp[] }));
  inventory.bmps.forEach((bmp, index) => groups[partitionIndexes[index] ?? -1]?.bmps.push(bmp));
  return groups.map(({ key, bmps }) => {
    const memo = getPartitionMemo(factors, key);
    return memo(() => ({ bmps, factors, network: createDrainageNetwork(bmps, factors) }), bmps);
  });
}

/**
 * Returns a function that gives the result of `calculate` for each partition of an inventory. It
 * keeps each partition's last result, so `options` must be JSON and results must not be modified.
 */
export function createPartitionMapper<Options, Result>(
  calculate: (partition: Partition, options: Options) => Result,
): (inventory: BmpInventory, options: Options) => Result[] {
  const getMemo = memoizeByReference(() => createMemo<Result>());
  return (inventory, options) => {
    const dependencies = [JSON.stringify(options)];
    return listPartitions(inventory).map((partition) =>
      getMemo(partition)(() => calculate(partition, options), dependencies),
    );
  };
}

/** `valueLists` has one list for each result of a partition mapper. */
export function mergeInInventoryOrder<Value>(
  inventory: BmpInventory,
  valueLists: readonly BmpValues<Value>[],
): Value[] {
  const iterators = valueLists.map((values) => values.values());
  return getGrouping(inventory.bmps)
    .partitionIndexes.map((partitionIndex) => iterators[partitionIndex]?.next().value)
    .filter((value) => value !== undefined);
}
