import type { Position } from '../geometry';
import { formatCount, formatEnumValue } from '../text';
import type { FeatureSummary } from './features';
import { LAYER_DEFINITIONS } from './layers';

/** One record, or a cluster of several. */
export interface MapMarker {
  key: string;
  position: Position;
  recordCount: number;
  /** A zoom at which the cluster is split, or `null` when zooming in would separate nothing. */
  expansionZoom: number | null;
  /** The records for the callout. Empty unless `expansionZoom` is `null`. */
  features: FeatureSummary[];
}

/** The marker's only record, or `undefined` for a cluster. */
export function getSingleFeature(marker: MapMarker): FeatureSummary | undefined {
  return marker.recordCount === 1 ? marker.features[0] : undefined;
}

/** The marker's name for a screen reader. */
export function describeMarker(marker: MapMarker): string {
  const feature = getSingleFeature(marker);
  if (!feature) return formatCount(marker.recordCount, 'record');
  const { recordLabel } = LAYER_DEFINITIONS[feature.layer];
  return `${recordLabel}: ${feature.name}, ${formatEnumValue(feature.status)}`;
}

/** At most four characters, to fit inside a cluster marker. */
export function formatClusterCount(recordCount: number): string {
  if (recordCount < 1000) return String(recordCount);
  return `${(recordCount / 1000).toFixed(recordCount < 9950 ? 1 : 0)}k`;
}
