import { createValidationError } from '../errors';
import { formatList } from '../text';
import { findHeaderUnit } from './cells/areas';
import type { CellAreaUnit } from './cells/areas';
import { quoteCell, toMatchKey } from './cells/text';
import type { Cell } from './cells/text';
import { getImportDefinition } from './definitions';
import type { ImportField } from './definitions';
import type { ImportOptions, ImportResource } from './options';
import { findColumnIndex } from './table';
import type { Table } from './table';

/** A column of the file that is mapped to a field. */
export interface Column {
  field: ImportField;
  index: number;
  header: string;
  /** The field's `valueMappings`, keyed by `toMatchKey`. */
  mappedValues: Map<string, Cell>;
}

/** @throws DomainError at `optionName` when `resource` has no importable field `name`. */
export function getImportField(
  resource: ImportResource,
  name: string,
  optionName: keyof ImportOptions,
): ImportField {
  const { fields, pluralLabel } = getImportDefinition(resource);
  const field = fields.find((other) => other.name === name || other.recordField === name);
  if (field) return field;
  const names = fields.map((other) => other.name).join(', ');
  throw createValidationError({
    [`${optionName}.${name}`]: `${quoteCell(name)} is not a field of imported ${pluralLabel}. Use one of ${names}.`,
  });
}

function getMappedValues(
  field: ImportField,
  { resource, valueMappings }: ImportOptions,
): Map<string, Cell> {
  const entries = Object.entries(valueMappings)
    .filter(([name]) => getImportField(resource, name, 'valueMappings') === field)
    .flatMap(([, mappings]) => Object.entries(mappings));
  return new Map(entries.map(([text, value]) => [toMatchKey(text), value ?? '']));
}

export function bindColumns(
  { headers, headerRowNumber, sheet }: Table,
  options: ImportOptions,
): Column[] {
  const geometryField = getImportDefinition(options.resource).fields.find(
    ({ kind }) => kind === 'geometry',
  );
  const layerMappings =
    sheet.isLayer && geometryField ? { [geometryField.name]: headers.at(-1) ?? '' } : {};

  const columns: Column[] = [];
  for (const [name, header] of Object.entries({ ...layerMappings, ...options.columnMappings })) {
    const field = getImportField(options.resource, name, 'columnMappings');
    const index = findColumnIndex(headers, header);
    const path = `columnMappings.${name}`;
    if (index < 0) {
      const source = sheet.isLayer ? 'It' : `Row ${headerRowNumber}`;
      throw createValidationError({
        [path]: `This file has no column ${quoteCell(header)}. ${source} has ${formatList(headers.map(quoteCell), 30)}.`,
      });
    }
    if (columns.some((column) => column.field === field)) {
      throw createValidationError({
        [path]: `Map either ${field.name} or ${field.recordField}, not both.`,
      });
    }
    columns.push({ field, index, header, mappedValues: getMappedValues(field, options) });
  }
  return columns;
}

/** The unit that the options state, or else the header. It is never inferred from the values. */
export function getAreaUnit(columns: Column[], options: ImportOptions): CellAreaUnit {
  const column = columns.find(({ field }) => field.kind === 'area');
  if (!column) return 'acres';
  const unit = options.areaUnit ?? findHeaderUnit(column.header);
  if (unit) return unit;
  throw createValidationError({
    areaUnit: `Say whether ${quoteCell(column.header)} is in acres, square feet or hectares.`,
  });
}

/** The cell after `valueMappings` is applied. */
export function getCell(cells: Cell[], { index, mappedValues }: Column): Cell {
  const cell = cells[index] ?? '';
  return mappedValues.size > 0 ? (mappedValues.get(toMatchKey(cell)) ?? cell) : cell;
}
