import type { DateContext } from './cells/dates';
import { bindColumns, getAreaUnit, getImportField } from './columns';
import type { Column } from './columns';
import { inferConventions } from './conventions';
import type { CalendarDate } from '../dates';
import type { FieldValues } from '../mutations';
import { isBlank } from '../schemas';
import { getImportDefinition, getRecordField } from './definitions';
import type { ImportDefinition, ImportField } from './definitions';
import type { Conventions, ImportOptions } from './options';
import { createRowParser } from './parse-row';
import type { ParsedRow } from './parse-row';
import type { SourceRow, YieldControl } from './source-row';
import { findColumnIndex, findTable } from './table';
import type { Sheet, Table } from './table';

/** Everything about an import that follows from the file and the options alone. */
export interface ImportPlan {
  options: ImportOptions;
  definition: ImportDefinition;
  table: Table;
  columns: Column[];
  conventions: Conventions;
  /** Keyed by stored field. */
  defaultValues: FieldValues;
  creatableFields: ImportField[];
  /** The field that refers to another record of the imported resource. */
  linkField: ImportField | undefined;
  today: CalendarDate;
  parseRow: (row: SourceRow) => ParsedRow;
}

/** @throws DomainError when the options do not fit the file. */
export async function planImport(
  sheets: Sheet[],
  options: ImportOptions,
  { today, timeZone }: DateContext,
  yieldControl?: YieldControl,
): Promise<ImportPlan> {
  const { resource } = options;
  const definition = getImportDefinition(resource);
  const mappedHeaders = Object.entries(options.columnMappings)
    .filter(([name]) => getImportField(resource, name, 'columnMappings'))
    .map(([, header]) => header);
  const table = findTable(
    sheets,
    options,
    (headers) => mappedHeaders.filter((header) => findColumnIndex(headers, header) >= 0).length,
  );
  const columns = bindColumns(table, options);
  const areaUnit = getAreaUnit(columns, options);
  const conventions = await inferConventions(table.readRows(), columns, options, yieldControl);
  const defaultEntries = Object.entries(options.defaultValues)
    .map(([name, value]) => [
      getRecordField(getImportField(resource, name, 'defaultValues')),
      value,
    ])
    .filter(([, value]) => !isBlank(value));
  return {
    options,
    definition,
    table,
    columns,
    conventions,
    defaultValues: Object.fromEntries(defaultEntries),
    creatableFields: options.createMissing.map((name) =>
      getImportField(resource, name, 'createMissing'),
    ),
    linkField: definition.fields.find(({ lookup }) => lookup?.resource === resource),
    today,
    parseRow: createRowParser(table, columns, { ...conventions, areaUnit, today, timeZone }),
  };
}
