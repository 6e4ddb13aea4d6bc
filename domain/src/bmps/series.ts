import type { Bmp } from '../schemas';

/** The BMPs of `bmpIds` and all that share a series with one of them. No other affects their credit. */
export function selectConnectedBmps<Item extends Pick<Bmp, 'id' | 'downstreamBmpId'>>(
  bmps: readonly Item[],
  bmpIds: Iterable<string>,
): Item[] {
  const neighborIdsById = new Map<string, string[]>();
  function addNeighbor(id: string, neighborId: string): void {
    const neighborIds = neighborIdsById.get(id);
    if (neighborIds) neighborIds.push(neighborId);
    else neighborIdsById.set(id, [neighborId]);
  }
  for (const { id, downstreamBmpId } of bmps) {
    if (!downstreamBmpId) continue;
    addNeighbor(id, downstreamBmpId);
    addNeighbor(downstreamBmpId, id);
  }

  // Iterating a Set also visits the entries that are added meanwhile.
  const connectedIds = new Set(bmpIds);
  for (const id of connectedIds) {
    for (const neighborId of neighborIdsById.get(id) ?? []) connectedIds.add(neighborId);
  }
  return bmps.filter(({ id }) => connectedIds.has(id));
}
