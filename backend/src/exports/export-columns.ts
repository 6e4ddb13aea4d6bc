import type { Geometry } from '@siltline/domain/geometry';
import { getReferencedIds } from '@siltline/domain/mutations';
import { getDefinition } from '@siltline/domain/resources';
import { getFieldValue } from '@siltline/domain/schemas';
import type { ResourceName } from '@siltline/domain/schemas';
import type { CsvCell } from '../csv/format-csv';
import type { RecordColumn } from '../database/record-tables';
import { TARGETS_BY_FIELD } from '../records/display-names';
import { LIST_SEPARATOR, formatHeader, formatValue, selectTextFormatter } from './cell-formats';
import type { ReferenceLabel } from './reference-labels';

export interface ExportBatch {
  items: object[];
  labelsById: ReadonlyMap<string, ReferenceLabel>;
}

export interface ExportColumn {
  /** The property name in GeoJSON. */
  key: string;
  header: string;
  /** Whether GeoJSON holds this value as the feature's geometry instead. */
  isShape?: boolean;
  getValue: (record: object, batch: ExportBatch) => CsvCell;
}

/** Other nested values, such as checklist answers, fit no cell. The archive holds them. */
const EXPORTED_JSON_FIELDS = ['location', 'boundary', 'additionalLandUses'];

export function isExported({ field, type }: Pick<RecordColumn, 'field' | 'type'>): boolean {
  return type !== 'jsonb' || EXPORTED_JSON_FIELDS.includes(field);
}

function getLocation(record: object): Geometry | null {
  return getFieldValue(record, 'location') as Geometry | null;
}

function createLocationColumns(allowsPolygon: boolean): ExportColumn[] {
  const createCoordinateColumn = (key: string, index: 0 | 1): ExportColumn => ({
    key,
    header: formatHeader(key),
    getValue(record) {
      const location = getLocation(record);
      return location?.type === 'Point' ? location.coordinates[index] : null;
    },
  });
  const polygonColumn: ExportColumn = {
    key: 'location',
    header: formatHeader('location'),
    isShape: true,
    getValue: (record) =>
      getLocation(record)?.type === 'Point' ? null : formatValue(getLocation(record)),
  };
  return [
    createCoordinateColumn('latitude', 1),
    createCoordinateColumn('longitude', 0),
    ...(allowsPolygon ? [polygonColumn] : []),
  ];
}

/** The names that `field` refers to, a project's permit number, and then the ids themselves. */
function createReferenceColumns(field: string): ExportColumn[] {
  const key = field.replace(/Id(s?)$/, '$1');
  const header = formatHeader(field);
  const target = TARGETS_BY_FIELD.get(field);
  const joinValues =
    (getText: (id: string, batch: ExportBatch) => string | undefined): ExportColumn['getValue'] =>
    (record, batch) =>
      getReferencedIds(record, field)
        .map((id) => getText(id, batch))
        .join(LIST_SEPARATOR) || null;

  const columns: ExportColumn[] = [];
  if (target)
    columns.push({
      key: `${key}Name`,
      header,
      getValue: joinValues((id, { labelsById }) => labelsById.get(id)?.name),
    });
  if (target === 'projects') {
    columns.push({
      key: `${key}PermitNo`,
      header: `${header} permit number`,
      getValue: joinValues((id, { labelsById }) => labelsById.get(id)?.permitNo),
    });
  }
  return [...columns, { key: field, header: `${header} ID`, getValue: joinValues((id) => id) }];
}

/** The fields that staff enter come first, then computed ones, then those of every record. */
export function listExportColumns(
  resource: ResourceName,
  storedColumns: RecordColumn[],
  timeZone: string,
): ExportColumn[] {
  const { schema, derivedFields = [] } = getDefinition(resource);
  const typesByField = new Map(storedColumns.map(({ field, type }) => [field, type]));
  const trailingFields = ['createdAt', 'createdBy', 'updatedAt', 'id'];
  const ownFields = [
    ...new Set([...Object.keys(schema.shape), ...derivedFields, ...typesByField.keys()]),
  ].filter((field) => field !== 'deletedAt' && !trailingFields.includes(field));

  return [...ownFields, ...trailingFields].flatMap((field) => {
    const type = typesByField.get(field) ?? '';
    if (!isExported({ field, type })) return [];
    if (field === 'location') return createLocationColumns(resource === 'bmps');
    if (type.startsWith('uuid') && field !== 'id') return createReferenceColumns(field);

    const key = field === 'id' ? 'siltlineId' : field;
    const formatText = selectTextFormatter(resource, field, type, timeZone);
    return {
      key,
      header: formatHeader(key),
      isShape: field === 'boundary',
      getValue(record) {
        const value = getFieldValue(record, field);
        return typeof value === 'string' ? formatText(value) : formatValue(value);
      },
    };
  });
}
