import { createNotFoundError } from '../errors';
import type { RecordReader } from '../repository';
import { getDefinition } from '../resources';
import type { ResourceName } from '../schemas';
import { FILTER_RESOURCES, UNASSIGNED } from './types';
import type { ReportFilter, ReportFilters } from './types';

async function readRecordName(
  reader: RecordReader,
  resource: ResourceName,
  id: string,
  includesDeleted: boolean,
): Promise<string> {
  if (id === UNASSIGNED) return 'None';
  const definition = getDefinition(resource);
  const record = includesDeleted
    ? await reader.getRecordIncludingDeleted(resource, id)
    : await reader.getRecord(resource, id);
  if (!record) throw createNotFoundError(definition.label);
  return definition.getDisplayName(record);
}

/** Returns the item's wording in the newest version that has it. */
async function readItemText(
  reader: RecordReader,
  { templateId, itemKey }: ReportFilters,
): Promise<string> {
  const item = (await reader.listRecords('template-versions'))
    .filter((version) => !templateId || version.templateId === templateId)
    .sort((first, second) => second.version - first.version)
    .flatMap(({ items }) => items)
    .find(({ key }) => key === itemKey);
  if (!item) throw createNotFoundError('checklist item');
  return item.text;
}

/** Names every filter but `snapshotId`. Throws a 404 `DomainError` for an unknown record. */
export async function readRecordFilterNames(
  reader: RecordReader,
  filters: ReportFilters,
  { includesDeleted = false }: { includesDeleted?: boolean } = {},
): Promise<ReportFilters> {
  const names: ReportFilters = {};
  for (const [filter, resource] of Object.entries(FILTER_RESOURCES) as [
    ReportFilter,
    ResourceName,
  ][]) {
    const id = filters[filter];
    if (id) names[filter] = await readRecordName(reader, resource, id, includesDeleted);
  }
  if (filters.itemKey) names.itemKey = await readItemText(reader, filters);
  return names;
}
