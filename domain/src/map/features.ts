import type { CalendarDate } from '../dates';
import { calculateAreaAcres, getRepresentativePosition } from '../geometry';
import type { AreaGeometry, Geometry } from '../geometry';
import { createLoadFactors } from '../loads';
import { countOpenWorkItemsByBmpId, getMaintenanceFlag } from '../maintenance';
import type { Bmp, BmpType, Complaint, Project, WorkItem } from '../schemas';
import { groupDigits, truncateText } from '../text';
import { LAYER_DEFINITIONS } from './layers';
import type { MapLayer } from './layers';
import { getRecordGeometry } from './placements';
import type { LocatedRecord, Placement } from './placements';

export interface MapFeature extends Omit<Placement, 'areaBounds'> {
  geometry: Geometry;
  name: string;
  status: string;
  /** `null` for a point. */
  acres: number | null;
}

export interface AreaFeature extends MapFeature {
  geometry: AreaGeometry;
}

/** What a marker and its callout show. */
export type FeatureSummary = Omit<MapFeature, 'geometry'>;

/** The records of each layer, and what a BMP's status is derived from. */
export interface MapRecords {
  projects: readonly Project[];
  bmps: readonly Bmp[];
  complaints: readonly Complaint[];
  bmpTypes: readonly BmpType[];
  workItems: readonly Pick<WorkItem, 'bmpId' | 'status'>[];
  today: CalendarDate;
}

function createFeature(
  layer: MapLayer,
  record: LocatedRecord,
  name: string,
  status: string,
): MapFeature | null {
  const geometry = getRecordGeometry(record);
  if (!geometry) return null;
  const position = getRepresentativePosition(geometry);
  const acres = geometry.type === 'Point' ? null : calculateAreaAcres(geometry);
  return { layer, id: record.id, geometry, position, name, status, acres };
}

/** The features of those `records` that are in `ids` and have a location. */
export function createMapFeatures(records: MapRecords, ids: ReadonlySet<string>): MapFeature[] {
  const { projects, bmps, complaints, today } = records;
  const factors = createLoadFactors(records.bmpTypes, []);
  const openWorkItemCounts = countOpenWorkItemsByBmpId(records.workItems);
  const isRequested = (record: LocatedRecord): boolean => ids.has(record.id);

  function getBmpStatus(bmp: Bmp): string {
    const openWorkItemCount = openWorkItemCounts.get(bmp.id) ?? 0;
    return getMaintenanceFlag(bmp, { factors, today, openWorkItemCount }).status;
  }

  return [
    ...projects
      .filter(isRequested)
      .map((project) => createFeature('projects', project, project.name, project.status)),
    ...bmps
      .filter(isRequested)
      .map((bmp) => createFeature('bmps', bmp, bmp.name, getBmpStatus(bmp))),
    ...complaints
      .filter(isRequested)
      .map((complaint) =>
        createFeature(
          'complaints',
          complaint,
          truncateText(complaint.description),
          complaint.status,
        ),
      ),
  ].filter((feature) => feature !== null);
}

export function isAreaFeature(feature: MapFeature): feature is AreaFeature {
  return feature.geometry.type !== 'Point';
}

/** Two decimals, or three for an area as small as a rain garden. */
function formatAcreage(acres: number): string {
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
