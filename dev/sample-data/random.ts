import seedrandom from 'seedrandom';
import { v4 as createUuid } from 'uuid';

export interface Random {
  drawNumber(minimum: number, maximum: number, decimalPlaces?: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  drawId(): string;
}

export function createRandom(seed: string): Random {
  const generator = seedrandom(seed);
  return {
    drawNumber: (minimum, maximum, decimalPlaces = 0) =>
      Number((minimum + generator() * (maximum - minimum)).toFixed(decimalPlaces)),
    drawBoolean: (probability) => generator() < probability,
    drawItem: (items) => getCyclicItem(items, Math.floor(generator() * items.length)),
    drawId: () => createUuid({ random: Uint8Array.from({ length: 16 }, () => generator.int32()) }),
  };
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items has no element for index ${index}.`);
  return item;
}
