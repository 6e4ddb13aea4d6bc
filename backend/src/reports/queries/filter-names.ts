import { createNotFoundError } from '@siltline/domain/errors';
import { REPORT_FILTERS, UNASSIGNED } from '@siltline/domain/reports';
import type { ReportFilter, ReportFilters } from '@siltline/domain/reports';
import { getDefinition } from '@siltline/domain/resources';
import { sql } from '../../database/sql';
import { buildIdCondition } from './scope';
import type { ReportScope } from './scope';
import { getSnapshot } from './snapshots';

const FILTER_RESOURCES = {
  projectId: 'projects',
  watershedId: 'watersheds',
  inspectorId: 'users',
  bmpId: 'bmps',
  bmpTypeId: 'bmp-types',
  templateId: 'templates',
} as const;

async function readItemText({ store, parameters }: ReportScope, itemKey: string): Promise<string> {
  const versions = await store.listFields(
    'template-versions',
    ['version', 'items'],
    buildIdCondition(sql`record.template_id`, parameters.templateId),
  );
  const item = versions
    .sort((first, second) => second.version - first.version)
    .flatMap(({ items }) => items)
    .find(({ key }) => key === itemKey);
  if (!item) throw createNotFoundError('checklist item');
  return item.text;
}

async function readFilterName(
  scope: ReportScope,
  filter: ReportFilter,
  value: string,
): Promise<string> {
  if (filter === 'itemKey') return readItemText(scope, value);
  if (filter === 'snapshotId') return (await getSnapshot(scope.store, value)).name;
  if (value === UNASSIGNED) return 'None';
  const definition = getDefinition(FILTER_RESOURCES[filter]);
  const record = await scope.store.getRecordIncludingDeleted(FILTER_RESOURCES[filter], value);
  if (!record) throw createNotFoundError(definition.label);
  return definition.getDisplayName(record);
}

/** Throws a 404 `DomainError` for a filter value that is not a record of the organization. */
export async function readFilterNames(scope: ReportScope): Promise<ReportFilters> {
  const names: ReportFilters = {};
  for (const filter of REPORT_FILTERS) {
    const value = scope.parameters[filter];
    if (value) names[filter] = await readFilterName(scope, filter, value);
  }
  return names;
}
