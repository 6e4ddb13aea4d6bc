/** The fewest keys whose moves turn the order of `previousKeys` into that of `keys`. */
export function findMovedKeys(previousKeys: readonly string[], keys: readonly string[]): string[] {
  const previousIndexes = new Map(previousKeys.map((key, index) => [key, index]));
  const indexes = keys.flatMap((key) => previousIndexes.get(key) ?? []);

  // `subsequences[n]` is the increasing subsequence of length n + 1 with the smallest last index.
  const subsequences: number[][] = [];
  for (const index of indexes) {
    const extendable = subsequences.filter((subsequence) => subsequence.at(-1)! < index);
    subsequences[extendable.length] = [...(extendable.at(-1) ?? []), index];
  }
  const unmovedIndexes = new Set(subsequences.at(-1));
  return indexes.filter((index) => !unmovedIndexes.has(index)).map((index) => previousKeys[index]!);
}
