import { createKeyFilter, getRecordField } from '@siltline/domain/imports';
import type { ImportPlan, ImportResource, KeyFilter } from '@siltline/domain/imports';
import { createMemoryRepository } from '@siltline/domain/repository';
import type { MemoryRepository } from '@siltline/domain/repository';
import { getFieldValue } from '@siltline/domain/schemas';
import type { ResourceName } from '@siltline/domain/schemas';
import { splitIntoBatches } from '../database/batches';
import { readRecordPages } from '../database/record-pages';
import type { RecordSelection } from '../database/record-pages';
import type { RecordStore } from '../database/record-store';
import { getColumnName } from '../database/record-tables';
import { empty, join, sql } from '../database/sql';
import type { Sql } from '../database/sql';

const ID_BATCH_SIZE = 1000;
// The cost of a GIN index scan grows with the square of its key count.
const MAX_GIN_KEY_COUNT = 500;
/** ASCII words between single spaces, without a leading apostrophe. `toMatchKey` only lowercases these. */
const PLAIN_TEXT_PATTERN = /^([!-&(-~][!-~]*( [!-~]+)*)?$/;

/** What the write rules read when the records with `ids` change, beyond what the rows refer to. */
const RULE_INPUTS: Partial<Record<ImportResource, (ids: string[]) => RecordSelection[]>> = {
  bmps: (ids) => [
    {
      resource: 'inspections',
      fields: ['id', 'deletedAt', 'status', 'siteInaccessible', 'date', 'bmpIds'],
      condition: sql`record.id = ANY(ARRAY(
        SELECT DISTINCT ON (bmp_id) id FROM inspections, unnest(bmp_ids) bmp_id
        WHERE bmp_id = ANY(${ids}::uuid[]) AND status = 'submitted' AND NOT site_inaccessible
          ${ids.length <= MAX_GIN_KEY_COUNT ? sql`AND bmp_ids && ${ids}::uuid[]` : empty}
        ORDER BY bmp_id, date DESC))`,
    },
  ],
  projects: (ids) => [
    { resource: 'bonds', condition: sql`record.project_id = ANY(${ids}::uuid[])` },
    { resource: 'work-items', condition: sql`record.project_id = ANY(${ids}::uuid[])` },
  ],
  // BMPs follow a renamed land use.
  'loading-rates': () => [{ resource: 'bmps' }],
};

function listLookupTargets(plan: ImportPlan): RecordSelection[] {
  const { definition, columns, defaultValues, linkField } = plan;
  return definition.fields.flatMap((field) => {
    const isUsed =
      columns.some((column) => column.field === field) || getRecordField(field) in defaultValues;
    if (!field.lookup || !isUsed || field === linkField) return [];
    const { resource, keyFields } = field.lookup;
    return { resource, fields: ['id', 'deletedAt', ...keyFields] };
  });
}

/** Together these match every record that `isNamedInFile` accepts, and few others. */
function listKeyConditions({ keyFields, keys }: KeyFilter): Sql[] {
  // PostgreSQL text cannot hold a null character.
  const storableKeys = [...keys].filter((key) => !key.includes('\0'));
  return keyFields.map((field) => {
    const text = sql`${getColumnName(field)}::text COLLATE "C"`;
    return sql`lower(${text}) = ANY(${storableKeys}::text[]) OR ${text} !~ ${PLAIN_TEXT_PATTERN.source}`;
  });
}

/**
 * Returns the ids of the stored records that the file names. Adds the keys of each record that has
 * a link to `repository`, because a new link can close a cycle through any of them.
 */
async function scanRecordKeys(
  store: RecordStore,
  plan: ImportPlan,
  repository: MemoryRepository,
): Promise<string[]> {
  const resource = plan.options.resource as ResourceName;
  const { linkField } = plan;
  const filter = createKeyFilter(plan);
  const linkCondition = linkField ? sql`${getColumnName(linkField.name)} IS NOT NULL` : sql`FALSE`;
  const selection = {
    resource,
    fields: filter.keyFields.concat('deletedAt', linkField?.name ?? []),
    condition: join([linkCondition, ...listKeyConditions(filter)], ' OR '),
  };
  const ids: string[] = [];
  for await (const records of readRecordPages(store, selection)) {
    for (const record of records) {
      if (filter.isNamedInFile(record)) ids.push(record.id);
      if (linkField && getFieldValue(record, linkField.name))
        repository.putRecord(resource, record);
    }
  }
  return ids;
}

/** Copies what an import reads into memory, so that checking a row needs no query. */
export async function loadRepository(
  store: RecordStore,
  plan: ImportPlan,
): Promise<MemoryRepository> {
  const { resource } = plan.options;
  const repository = createMemoryRepository();
  const ids = await scanRecordKeys(store, plan, repository);
  const selections: RecordSelection[] = [
    ...Array.from(splitIntoBatches(ids, ID_BATCH_SIZE), (batch) => ({
      resource,
      condition: sql`record.id = ANY(${batch}::uuid[])`,
    })),
    ...listLookupTargets(plan),
    ...(ids.length > 0 ? (RULE_INPUTS[resource]?.(ids) ?? []) : []),
  ];
  for (const selection of selections) {
    for await (const records of readRecordPages(store, selection)) {
      for (const record of records) repository.putRecord(selection.resource, record);
    }
  }
  return repository;
}
