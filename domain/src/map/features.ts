import { calculateAreaAcres, getRepresentativePosition } from '../geometry';
import type { AreaGeometry, Geometry, Position } from '../geometry';
import { truncateText } from '../resources/shared-rules';
import { BMP_STATUSES, COMPLAINT_STATUSES, PROJECT_STATUSES } from '../schemas';
import type { BmpView, Complaint, Project } from '../schemas';
import { groupDigits } from '../text';

/** A layer is named after the resource that it shows. */
export const MAP_LAYERS = ['projects', 'bmps', 'complaints'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

interface LayerDefinition {
  label: string;
  recordLabel: string;
  statuses: readonly string[];
}

export const LAYER_DEFINITIONS: Record<MapLayer, LayerDefinition> = {
  projects: { label: 'Projects', recordLabel: 'Project', statuses: PROJECT_STATUSES },
  bmps: { label: 'BMPs', recordLabel: 'BMP', statuses: BMP_STATUSES },
  complaints: { label: 'Complaints', recordLabel: 'Complaint', statuses: COMPLAINT_STATUSES },
};

/** What a marker and its callout show. */
export interface FeatureSummary {
  layer: MapLayer;
  id: string;
  name: string;
  status: string;
  position: Position;
  /** `null` for a point. */
  acres: number | null;
}

export interface MapFeature extends FeatureSummary {
  geometry: Geometry;
}

export interface AreaFeature extends MapFeature {
  geometry: AreaGeometry;
}

export interface MapRecords {
  projects?: readonly Pick<Project, 'id' | 'name' | 'status' | 'boundary' | 'location'>[];
  bmps?: readonly Pick<BmpView, 'id' | 'name' | 'status' | 'location'>[];
  complaints?: readonly Pick<Complaint, 'id' | 'description' | 'status' | 'location'>[];
}

/** Records without a location are left out. */
export function createMapFeatures({
  projects = [],
  bmps = [],
  complaints = [],
}: MapRecords): MapFeature[] {
  const features: MapFeature[] = [];
  function addFeature(
    layer: MapLayer,
    { id, status }: { id: string; status: string },
    name: string,
    geometry: Geometry | null,
  ): void {
    if (!geometry) return;
    const position = getRepresentativePosition(geometry);
    const acres = geometry.type === 'Point' ? null : calculateAreaAcres(geometry);
    features.push({ layer, id, name, status, position, acres, geometry });
  }

  for (const project of projects) {
    addFeature('projects', project, project.name, project.boundary ?? project.location);
  }
  for (const bmp of bmps) addFeature('bmps', bmp, bmp.name, bmp.location);
  for (const complaint of complaints) {
    addFeature('complaints', complaint, truncateText(complaint.description), complaint.location);
  }
  return features;
}

export function isAreaFeature(feature: MapFeature): feature is AreaFeature {
  return feature.geometry.type !== 'Point';
}

/** Two decimals, or three for an area as small as a rain garden. */
export function formatAcreage(acres: number): string {
  return `${groupDigits(acres.toFixed(acres < 0.1 ? 3 : 2))} acres`;
}

/** A point's latitude and longitude to about a meter, or an area's acreage. */
export function describeGeometry(geometry: Geometry): string {
  if (geometry.type !== 'Point') return formatAcreage(calculateAreaAcres(geometry));
  const [longitude, latitude] = geometry.coordinates;
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** For example "Project · 3.20 acres". */
export function describeFeature({ layer, acres }: FeatureSummary): string {
  const { recordLabel } = LAYER_DEFINITIONS[layer];
  return acres === null ? recordLabel : `${recordLabel} · ${formatAcreage(acres)}`;
}

export function toggleLayer(layers: readonly MapLayer[], toggledLayer: MapLayer): MapLayer[] {
  return MAP_LAYERS.filter((layer) => layers.includes(layer) !== (layer === toggledLayer));
}
