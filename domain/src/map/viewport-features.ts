import type { Cluster, ViewportSelection } from './cluster-index';
import { createMapFeatures, isAreaFeature } from './features';
import type { AreaFeature, MapFeature, MapRecords } from './features';
import type { MapMarker } from './markers';

export interface ViewportFeatures {
  markers: MapMarker[];
  /** In drawing order. */
  areas: AreaFeature[];
}

/** The records that `createViewportFeatures` needs. */
export function getSelectedIds({ clusters, areaIds }: ViewportSelection): Set<string> {
  return new Set([...clusters.flatMap((cluster) => cluster.ids), ...areaIds]);
}

function createMarker(
  { position, recordCount, expansionZoom }: Cluster,
  features: MapFeature[],
): MapMarker {
  const symbolKey =
    recordCount === 1 ? `${features[0]?.layer}:${features[0]?.status}` : recordCount;
  return {
    key: `${position.join()}:${symbolKey}`,
    position,
    recordCount,
    expansionZoom,
    features: features.map(({ geometry, ...summary }) => summary),
  };
}

/** Adds names, statuses and outlines to `selection`. */
export function createViewportFeatures(
  selection: ViewportSelection,
  records: MapRecords,
): ViewportFeatures {
  const featuresById = new Map(
    createMapFeatures(records, getSelectedIds(selection)).map((feature) => [feature.id, feature]),
  );
  const getFeatures = (ids: string[]): MapFeature[] =>
    ids.flatMap((id) => featuresById.get(id) ?? []);
  return {
    markers: selection.clusters.map((cluster) => createMarker(cluster, getFeatures(cluster.ids))),
    areas: getFeatures(selection.areaIds).filter(isAreaFeature),
  };
}
