import type { ResourceName } from '../schemas';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const IMPORT_SIZE_MESSAGE =
  'An import can be at most 50 MB. Split this file into smaller ones.';

export type FileFormat = 'csv' | 'xlsx' | 'geojson';

const FORMATS_BY_EXTENSION = new Map<string, FileFormat>([
  ['.csv', 'csv'],
  ['.tsv', 'csv'],
  ['.txt', 'csv'],
  ['.xlsx', 'xlsx'],
  ['.xlsm', 'xlsx'],
  ['.geojson', 'geojson'],
  ['.json', 'geojson'],
]);

/** The resources that can be exported as a map layer. */
export const GEOJSON_RESOURCES: readonly ResourceName[] = ['projects', 'bmps', 'complaints'];

/** A name without an extension is read as CSV. */
export function findFileFormat(fileName: string): FileFormat | undefined {
  return FORMATS_BY_EXTENSION.get(/\.\w+$/.exec(fileName.toLowerCase())?.[0] ?? '.csv');
}

export function describeUnsupportedFile(fileName: string): string {
  return `"${fileName}" cannot be imported. Save a spreadsheet as CSV or XLSX, or a map layer as GeoJSON.`;
}
