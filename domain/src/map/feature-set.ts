import type { Bounds } from '../geometry';
import { createFeatureIndex } from './feature-index';
import type { FeatureIndex } from './feature-index';
import { MAP_LAYERS } from './features';
import type { MapFeature, MapLayer } from './features';
import { getInitialBounds } from './initial-bounds';

/** Everything that an organization has mapped. */
export interface FeatureSet {
  features: MapFeature[];
  initialBounds: Bounds;
  /** Builds the index of a combination of layers on first use. */
  getIndex(layers: readonly MapLayer[]): FeatureIndex;
}

export function createFeatureSet(features: MapFeature[]): FeatureSet {
  const indexesByLayers = new Map<string, FeatureIndex>();
  return {
    features,
    initialBounds: getInitialBounds(features),
    getIndex(layers) {
      const key = MAP_LAYERS.filter((layer) => layers.includes(layer)).join();
      const index =
        indexesByLayers.get(key) ??
        createFeatureIndex(features.filter((feature) => layers.includes(feature.layer)));
      indexesByLayers.set(key, index);
      return index;
    },
  };
}
