import { IRREGULAR_TEXT_PATTERN, getRecordField } from '@siltline/domain/imports';
import type { ImportPlan, ImportResource, KeyFilter } from '@siltline/domain/imports';
import type { RecordSelection } from '../database/record-pages';
import { getColumnName } from '../database/record-tables';
import { empty, join, sql } from '../database/sql';
import type { Sql } from '../database/sql';

// The cost of a GIN index scan grows with the square of its key count.
const MAX_GIN_KEY_COUNT = 500;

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
    const match = sql`lower(${text}) = ANY(${storableKeys}::text[])`;
    return field === 'id' ? match : sql`${match} OR ${text} ~ ${IRREGULAR_TEXT_PATTERN.source}`;
  });
}

/**
 * The keys of the records that the file may name, and of each record that has a link, because a new
 * link can close a cycle through any of them.
 */
export function selectRecordKeys(
  { options, linkField }: ImportPlan,
  filter: KeyFilter,
): RecordSelection {
  const linkCondition = linkField ? sql`${getColumnName(linkField.name)} IS NOT NULL` : sql`FALSE`;
  return {
    resource: options.resource,
    fields: filter.keyFields.concat('deletedAt', linkField?.name ?? []),
    condition: join([linkCondition, ...listKeyConditions(filter)], ' OR '),
  };
}

/** The stored records with `namedIds`, and what else the rows and their write rules read. */
export function listInputSelections(plan: ImportPlan, namedIds: string[]): RecordSelection[] {
  const { resource } = plan.options;
  if (namedIds.length === 0) return listLookupTargets(plan);
  return [
    { resource, condition: sql`record.id = ANY(${namedIds}::uuid[])` },
    ...listLookupTargets(plan),
    ...(RULE_INPUTS[resource]?.(namedIds) ?? []),
  ];
}
