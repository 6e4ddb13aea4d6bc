import seedrandom from 'seedrandom';
import { v4 as generateUuid } from 'uuid';

export function createRandom(seed) {
  const getFraction = seedrandom.alea(String(seed));
  /** From 0 to `count` - 1. */
  const getIndex = (count) => Math.floor(getFraction() * count);
  const getBytes = (length) => Uint8Array.from({ length }, () => getIndex(256));
  return {
    getIndex,
    getBytes,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: (items) => items[getIndex(items.length)],
    generateId: () => generateUuid({ random: getBytes(16) }),
  };
}

/** Repeats each item by its weight, for `pickItem`. */
export function expandWeights(entries: [item: unknown, weight: number][]) {
  return entries.flatMap(([item, weight]) => Array(weight).fill(item));
}
