import type { ClusterProperties, PointFeature } from 'supercluster';
import { hasBoundsOverlap } from '../geometry';
import type { Bounds, Position } from '../geometry';
import type { MapMarker } from './markers';
import type { Placement } from './placements';
import { MAX_CLUSTER_ZOOM, createPointIndexCache } from './point-index';
import type { PointIndex } from './point-index';
import { TILE_SIZE } from './projection';

/** react-native-maps becomes slow past about this many markers. */
const MAX_MARKER_COUNT = 200;
const MAX_AREA_COUNT = 150;

const MIN_ZOOM_STEP = 2;
/** A smaller area would be hidden by its own marker. */
const MIN_AREA_PIXELS = 14;

/** A marker with the ids of its `features`. */
export interface Cluster extends Omit<MapMarker, 'key' | 'features'> {
  ids: string[];
}

export interface ViewportSelection {
  clusters: Cluster[];
  /** Largest first, so that drawing them in order leaves small areas on top. */
  areaIds: string[];
}

export interface ClusterIndex {
  selectViewport(bounds: Bounds, zoom: number): ViewportSelection;
}

interface AreaEntry {
  id: string;
  bounds: Bounds;
  spanDegrees: number;
}

/** Largest first. */
function listAreaEntries(placements: readonly Placement[]): AreaEntry[] {
  const entries: AreaEntry[] = [];
  for (const { id, areaBounds: bounds } of placements) {
    if (!bounds) continue;
    const spanDegrees = Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
    entries.push({ id, bounds, spanDegrees });
  }
  return entries.sort((first, second) => second.spanDegrees - first.spanDegrees);
}

function selectAreaIds(entries: AreaEntry[], bounds: Bounds, zoom: number): string[] {
  const minSpanDegrees = (MIN_AREA_PIXELS * 360) / (TILE_SIZE * 2 ** zoom);
  return entries
    .filter(
      (entry) => entry.spanDegrees >= minSpanDegrees && hasBoundsOverlap(entry.bounds, bounds),
    )
    .slice(0, MAX_AREA_COUNT)
    .map((entry) => entry.id);
}

function createCluster(
  pointIndex: PointIndex,
  { properties, geometry }: PointFeature<Placement | ClusterProperties>,
  zoomLevel: number,
): Cluster {
  if (!('cluster' in properties)) {
    return {
      position: properties.position,
      recordCount: 1,
      expansionZoom: null,
      ids: [properties.id],
    };
  }
  const { cluster_id: clusterId, point_count: recordCount } = properties;
  const position = geometry.coordinates as Position;
  const splitZoom = pointIndex.getClusterExpansionZoom(clusterId);
  if (zoomLevel < MAX_CLUSTER_ZOOM && splitZoom <= MAX_CLUSTER_ZOOM) {
    const expansionZoom = Math.min(
      MAX_CLUSTER_ZOOM,
      Math.max(splitZoom, zoomLevel + MIN_ZOOM_STEP),
    );
    return { position, recordCount, expansionZoom, ids: [] };
  }

  const ids = pointIndex.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.id);
  return { position, recordCount, expansionZoom: null, ids };
}

function selectClusters(pointIndex: PointIndex, bounds: Bounds, zoom: number): Cluster[] {
  const zoomLevel = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM);
  let clusterZoom = zoomLevel;
  let points = pointIndex.getClusters(bounds, clusterZoom);
  while (points.length > MAX_MARKER_COUNT && clusterZoom > 0) {
    clusterZoom -= 1;
    points = pointIndex.getClusters(bounds, clusterZoom);
  }
  return points.map((point) => createCluster(pointIndex, point, zoomLevel));
}

/** All layers are clustered together, so that no marker hides one of another layer. */
export function createClusterIndex(
  placements: readonly Placement[],
  regionMarginDegrees = Infinity,
): ClusterIndex {
  const getPointIndex = createPointIndexCache(placements, regionMarginDegrees);
  const areaEntries = listAreaEntries(placements);

  return {
    selectViewport: (bounds, zoom) => ({
      clusters: selectClusters(getPointIndex(bounds, zoom), bounds, zoom),
      areaIds: selectAreaIds(areaEntries, bounds, zoom),
    }),
  };
}
