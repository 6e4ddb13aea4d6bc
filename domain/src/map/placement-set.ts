import { dequal } from 'dequal';
import type { Bounds } from '../geometry';
import { createClusterIndex } from './cluster-index';
import type { ClusterIndex } from './cluster-index';
import { getInitialBounds } from './initial-bounds';
import { MAP_LAYERS } from './layers';
import type { MapLayer } from './layers';
import type { Placement } from './placements';

/** Everything that an organization has mapped. */
export interface PlacementSet {
  placements: Placement[];
  initialBounds: Bounds;
  /** Builds the index of a combination of layers on first use. */
  getIndex(layers: readonly MapLayer[]): ClusterIndex;
}

export function createPlacementSet(
  placements: Placement[],
  regionMarginDegrees?: number,
): PlacementSet {
  const indexesByLayers = new Map<string, ClusterIndex>();
  return {
    placements,
    initialBounds: getInitialBounds(placements),
    getIndex(layers) {
      const key = MAP_LAYERS.filter((layer) => layers.includes(layer)).join();
      const index =
        indexesByLayers.get(key) ??
        createClusterIndex(
          placements.filter(({ layer }) => layers.includes(layer)),
          regionMarginDegrees,
        );
      indexesByLayers.set(key, index);
      return index;
    },
  };
}

export function hasSamePlacements(placementSet: PlacementSet, placements: Placement[]): boolean {
  return dequal(placementSet.placements, placements);
}
