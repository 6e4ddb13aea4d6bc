import type { Bmp } from '../schemas';

type BmpLink = Pick<Bmp, 'id' | 'downstreamBmpId'>;

/** Union-find. The id of a series is the lowest among the BMPs that the links in `bmps` connect. */
export function createSeriesIdLookup(bmps: readonly BmpLink[]): (bmpId: string) => string {
  const parentIds = new Map<string, string>();

  function getSeriesId(bmpId: string): string {
    let id = bmpId;
    for (let parentId = parentIds.get(id); parentId; parentId = parentIds.get(id)) {
      const grandparentId = parentIds.get(parentId);
      if (!grandparentId) return parentId;
      parentIds.set(id, grandparentId);
      id = grandparentId;
    }
    return id;
  }

  for (const { id, downstreamBmpId } of bmps) {
    if (!downstreamBmpId) continue;
    const seriesId = getSeriesId(id);
    const downstreamSeriesId = getSeriesId(downstreamBmpId);
    if (seriesId < downstreamSeriesId) parentIds.set(downstreamSeriesId, seriesId);
    if (seriesId > downstreamSeriesId) parentIds.set(seriesId, downstreamSeriesId);
  }
  return getSeriesId;
}

/** The BMPs of `bmpIds` and all that share a series with one of them. No other affects their credit. */
export function selectConnectedBmps<Item extends BmpLink>(
  bmps: readonly Item[],
  bmpIds: readonly string[],
): Item[] {
  const getSeriesId = createSeriesIdLookup(bmps);
  const seriesIds = new Set(bmpIds.map(getSeriesId));
  return bmps.filter(({ id }) => seriesIds.has(getSeriesId(id)));
}
