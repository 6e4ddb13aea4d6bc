const MAX_AHEAD_COUNT = 2;

export function* splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Generator<Item[]> {
  for (let index = 0; index < items.length; index += batchSize) {
    yield items.slice(index, index + batchSize);
  }
}

/**
 * Yields the result of `runBatch` for each of `batches`, in order. It starts the next ones early,
 * so that PostgreSQL works on those while this process works on the current one.
 */
export async function* mapAhead<Batch, Result>(
  batches: Iterable<Batch>,
  runBatch: (batch: Batch) => Promise<Result>,
): AsyncGenerator<Result> {
  const pendingResults: Promise<Result>[] = [];
  for (const batch of batches) {
    const result = runBatch(batch);
    // An error is thrown when its result is yielded. Until then it must not count as unhandled.
    result.catch(() => undefined);
    pendingResults.push(result);
    if (pendingResults.length > MAX_AHEAD_COUNT) yield* pendingResults.splice(0, 1);
  }
  yield* pendingResults;
}
