/**
 * A BMP's credit depends only on its own series. Reports therefore split the inventory into
 * partitions of whole series, and after a write calculate only the partitions that it changed.
 */
import { createDrainageNetwork } from '../../credits';
import type { DrainageNetwork } from '../../credits';
import type { LoadFactors } from '../../loads';
import { getInventoryFactors } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createMemo, memoizeByReference } from './memoize';
import type { Memo } from './memoize';

export interface Partition {
  /** In the inventory's order. */
  bmps: readonly InventoryBmp[];
  network: DrainageNetwork<InventoryBmp>;
  factors: LoadFactors;
}

/** Two hexadecimal digits of an id give up to 256 partitions. */
const PARTITION_KEY_LENGTH = 2;

/** Union-find. The BMPs that the links in `bmps` connect get the key of the lowest id among them. */
export function createKeyLookup(bmps: readonly InventoryBmp[]): (bmp: InventoryBmp) => string {
  const parentIds = new Map<string, string>();

  function findRootId(bmpId: string): string {
    let id = bmpId;
    for (let parentId = parentIds.get(id); parentId; parentId = parentIds.get(id)) {
      parentIds.set(id, parentIds.get(parentId) ?? parentId);
      id = parentId;
    }
    return id;
  }

  for (const { id, downstreamBmpId } of bmps) {
    if (!downstreamBmpId) continue;
    const rootId = findRootId(id);
    const downstreamRootId = findRootId(downstreamBmpId);
    if (rootId < downstreamRootId) parentIds.set(downstreamRootId, rootId);
    if (rootId > downstreamRootId) parentIds.set(rootId, downstreamRootId);
  }
  return ({ id }) => findRootId(id).slice(-PARTITION_KEY_LENGTH);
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

const splitInventory = memoizeByReference((inventory: BmpInventory) => {
  const factors = getInventoryFactors(inventory);
  const getKey = createKeyLookup(inventory.bmps);
  const groupsByKey = new Map<string, { index: number; bmps: InventoryBmp[] }>();
  const partitionIndexes = inventory.bmps.map((bmp) => {
    const key = getKey(bmp);
    const group = groupsByKey.get(key) ?? { index: groupsByKey.size, bmps: [] };
    groupsByKey.set(key, group);
    group.bmps.push(bmp);
    return group.index;
  });
  const partitions = Array.from(groupsByKey, ([key, { bmps }]) => {
    const memo = getPartitionMemo(factors, key);
    return memo(() => ({ bmps, factors, network: createDrainageNetwork(bmps, factors) }), bmps);
  });
  return { partitions, partitionIndexes };
});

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
    return splitInventory(inventory).partitions.map((partition) =>
      getMemo(partition)(() => calculate(partition, options), dependencies),
    );
  };
}

/** `valueMaps` has one map for each result of a partition mapper. */
export function mergeInInventoryOrder<Value>(
  inventory: BmpInventory,
  valueMaps: readonly ReadonlyMap<InventoryBmp, Value>[],
): Value[] {
  const { partitionIndexes } = splitInventory(inventory);
  return inventory.bmps
    .map((bmp, index) => valueMaps[partitionIndexes[index] ?? -1]?.get(bmp))
    .filter((value) => value !== undefined);
}
