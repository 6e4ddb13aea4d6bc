import { BMP_STATUSES, COMPLAINT_STATUSES, PROJECT_STATUSES } from '../schemas';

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

export function toggleLayer(layers: readonly MapLayer[], toggledLayer: MapLayer): MapLayer[] {
  return MAP_LAYERS.filter((layer) => layers.includes(layer) !== (layer === toggledLayer));
}
