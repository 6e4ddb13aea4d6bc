import Supercluster from 'supercluster';
import type { Bounds, Position } from '../geometry';
import type { Placement } from './placements';
import { TILE_SIZE } from './projection';

/** Records that still overlap at this zoom, within about 10 m, are listed in one callout. */
export const MAX_CLUSTER_ZOOM = 19;
const MAX_OVERVIEW_ZOOM = 13;
const MIN_OVERVIEW_RECORD_COUNT = 2000;
const CLUSTER_RADIUS_PIXELS = 44;

/** About 3 km, which is several cluster radii and leaves one user room to pan. */
export const PHONE_REGION_MARGIN_DEGREES = 0.03;

export type PointIndex = Supercluster<Placement, Record<never, never>>;

function createPointIndex(placements: readonly Placement[], maxZoom: number): PointIndex {
  const pointIndex: PointIndex = new Supercluster({
    maxZoom,
    radius: CLUSTER_RADIUS_PIXELS,
    extent: TILE_SIZE,
  });
  return pointIndex.load(
    placements.map((placement) => ({
      type: 'Feature',
      properties: placement,
      geometry: { type: 'Point', coordinates: placement.position },
    })),
  );
}

function addRegionMargin([west, south, east, north]: Bounds, margin: number): Bounds {
  return [west - margin, south - margin, east + margin, north + margin];
}

function containsPosition(
  [west, south, east, north]: Bounds,
  [longitude, latitude]: Position,
): boolean {
  return longitude >= west && longitude <= east && latitude >= south && latitude <= north;
}

function containsBounds(region: Bounds, [west, south, east, north]: Bounds): boolean {
  return containsPosition(region, [west, south]) && containsPosition(region, [east, north]);
}

/**
 * Indexing takes one pass for each zoom, and the deep zooms cost the most. So a large map indexes
 * everything down to the overview zoom only, and beyond it the records within
 * `regionMarginDegrees` of the viewport. The server shares one index, so its margin is infinite.
 */
export function createPointIndexCache(
  placements: readonly Placement[],
  regionMarginDegrees: number,
): (bounds: Bounds, zoom: number) => PointIndex {
  const isLarge = placements.length >= MIN_OVERVIEW_RECORD_COUNT;
  let wholeIndex: PointIndex | undefined;
  let region: { bounds: Bounds; index: PointIndex } | undefined;

  return (viewportBounds, zoom) => {
    if (!isLarge || zoom <= MAX_OVERVIEW_ZOOM) {
      return (wholeIndex ??= createPointIndex(
        placements,
        isLarge ? MAX_OVERVIEW_ZOOM : MAX_CLUSTER_ZOOM,
      ));
    }
    if (!region || !containsBounds(region.bounds, viewportBounds)) {
      const bounds = addRegionMargin(viewportBounds, regionMarginDegrees);
      const nearbyPlacements = placements.filter(({ position }) =>
        containsPosition(bounds, position),
      );
      region = { bounds, index: createPointIndex(nearbyPlacements, MAX_CLUSTER_ZOOM) };
    }
    return region.index;
  };
}
