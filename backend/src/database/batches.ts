export function* splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Generator<Item[]> {
  for (let index = 0; index < items.length; index += batchSize) {
    yield items.slice(index, index + batchSize);
  }
}
