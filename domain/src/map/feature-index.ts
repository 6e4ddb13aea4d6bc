import Supercluster from 'supercluster';
import type { ClusterProperties, PointFeature } from 'supercluster';
import { getGeometryBounds, hasBoundsOverlap } from '../geometry';
import type { Bounds, Position } from '../geometry';
import { isAreaFeature } from './features';
import type { AreaFeature, MapFeature } from './features';
import { createFeatureMarker, summarizeFeature } from './markers';
import type { MapMarker } from './markers';
import { TILE_SIZE } from './projection';

/** react-native-maps becomes slow past about this many markers. */
export const MAX_MARKER_COUNT = 200;
export const MAX_AREA_COUNT = 150;

/** Records that still overlap at this zoom, within about 10 m, are listed in one callout. */
const MAX_CLUSTER_ZOOM = 19;
const CLUSTER_RADIUS_PIXELS = 44;
/** A smaller area would be hidden by its own marker. */
const MIN_AREA_PIXELS = 14;

export interface ViewportFeatures {
  markers: MapMarker[];
  /** Largest first, so that drawing them in order leaves small areas on top. */
  areas: AreaFeature[];
}

export interface FeatureIndex {
  selectFeatures(bounds: Bounds, zoom: number): ViewportFeatures;
}

interface AreaEntry {
  feature: AreaFeature;
  bounds: Bounds;
  spanDegrees: number;
}

type ClusterIndex = Supercluster<MapFeature, Record<never, never>>;

function createAreaEntry(feature: AreaFeature): AreaEntry {
  const bounds = getGeometryBounds(feature.geometry);
  return { feature, bounds, spanDegrees: Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]) };
}

function selectAreas(entries: AreaEntry[], bounds: Bounds, zoom: number): AreaFeature[] {
  const minSpanDegrees = (MIN_AREA_PIXELS * 360) / (TILE_SIZE * 2 ** zoom);
  return entries
    .filter(
      (entry) => entry.spanDegrees >= minSpanDegrees && hasBoundsOverlap(entry.bounds, bounds),
    )
    .slice(0, MAX_AREA_COUNT)
    .map((entry) => entry.feature);
}

function createMarker(
  clusterIndex: ClusterIndex,
  { properties, geometry }: PointFeature<MapFeature | ClusterProperties>,
  zoomLevel: number,
): MapMarker {
  if (!('cluster' in properties)) return createFeatureMarker(properties);
  const { cluster_id: clusterId, point_count: recordCount } = properties;
  const position = geometry.coordinates as Position;
  const cluster = { key: `cluster:${position.join()}:${recordCount}`, position, recordCount };
  const expansionZoom = Math.max(clusterIndex.getClusterExpansionZoom(clusterId), zoomLevel + 1);
  if (expansionZoom <= MAX_CLUSTER_ZOOM) return { ...cluster, expansionZoom, features: [] };

  const leaves = clusterIndex.getLeaves(clusterId, Infinity);
  const features = leaves.map((leaf) => summarizeFeature(leaf.properties));
  return { ...cluster, expansionZoom: null, features };
}

function selectMarkers(clusterIndex: ClusterIndex, bounds: Bounds, zoom: number): MapMarker[] {
  const zoomLevel = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM);
  let clusterZoom = zoomLevel;
  let clusters = clusterIndex.getClusters(bounds, clusterZoom);
  while (clusters.length > MAX_MARKER_COUNT && clusterZoom > 0) {
    clusterZoom -= 1;
    clusters = clusterIndex.getClusters(bounds, clusterZoom);
  }
  return clusters.map((cluster) => createMarker(clusterIndex, cluster, zoomLevel));
}

/** All layers are clustered together, so that no marker hides one of another layer. */
export function createFeatureIndex(features: readonly MapFeature[]): FeatureIndex {
  const clusterIndex: ClusterIndex = new Supercluster({
    maxZoom: MAX_CLUSTER_ZOOM,
    radius: CLUSTER_RADIUS_PIXELS,
    extent: TILE_SIZE,
  });
  clusterIndex.load(
    features.map((feature) => ({
      type: 'Feature',
      properties: feature,
      geometry: { type: 'Point', coordinates: feature.position },
    })),
  );
  const areaEntries = features
    .filter(isAreaFeature)
    .map(createAreaEntry)
    .sort((first, second) => second.spanDegrees - first.spanDegrees);

  return {
    selectFeatures: (bounds, zoom) => ({
      markers: selectMarkers(clusterIndex, bounds, zoom),
      areas: selectAreas(areaEntries, bounds, zoom),
    }),
  };
}
