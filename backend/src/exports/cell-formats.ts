import { getLocalDateTime } from '@siltline/domain/dates';
import { getDefinition } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { capitalizeText, formatEnumValue, formatFieldName } from '@siltline/domain/text';
import type { CsvCell } from '../csv/format-csv';
import { toOpenApiSchema } from '../http/openapi-decorators';

const HEADERS_BY_KEY: Record<string, string> = {
  siltlineId: 'Siltline ID',
  externalId: 'External ID',
  location: 'Location (GeoJSON)',
  boundary: 'Boundary (GeoJSON)',
  loadSedimentLb: 'Sediment load (lb/yr)',
  loadNLb: 'Nitrogen load (lb/yr)',
  loadPLb: 'Phosphorus load (lb/yr)',
  targetSedimentLb: 'Sediment target (lb/yr)',
  targetNLb: 'Nitrogen target (lb/yr)',
  targetPLb: 'Phosphorus target (lb/yr)',
  removalSedimentPct: 'Sediment removal (%)',
  removalNPct: 'Nitrogen removal (%)',
  removalPPct: 'Phosphorus removal (%)',
  sedimentLbAcYr: 'Sediment (lb/ac/yr)',
  nLbAcYr: 'Nitrogen (lb/ac/yr)',
  pLbAcYr: 'Phosphorus (lb/ac/yr)',
};

export const LIST_SEPARATOR = '; ';

export function formatHeader(key: string): string {
  return HEADERS_BY_KEY[key] ?? capitalizeText(formatFieldName(key));
}

export function formatValue(value: unknown): CsvCell {
  if (value === null || typeof value !== 'object') return value as CsvCell;
  const isTextList = Array.isArray(value) && value.every((entry) => typeof entry === 'string');
  return isTextList ? value.join(LIST_SEPARATOR) : JSON.stringify(value);
}

function isEnumField(resource: ResourceName, field: string): boolean {
  const fieldSchema =
    getDefinition(resource).schema.shape[field === 'recordedStatus' ? 'status' : field];
  return fieldSchema !== undefined && toOpenApiSchema(fieldSchema).enum !== undefined;
}

/** Writes an enum value as its label, and a timestamp as a local time that spreadsheets recognize. */
export function selectTextFormatter(
  resource: ResourceName,
  field: string,
  columnType: string,
  timeZone: string,
): (text: string) => string {
  if (columnType.startsWith('timestamp'))
    return (timestamp) => getLocalDateTime(timestamp, timeZone).replace('T', ' ');
  return isEnumField(resource, field) ? formatEnumValue : String;
}
