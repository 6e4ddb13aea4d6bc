import type { FieldOf, ResourceName } from '@siltline/domain/schemas';
import { normalizeText } from '@siltline/domain/text';
import { buildLowercaseSql } from '../database/letter-case';
import { getColumnName, getTableName } from '../database/record-tables';
import { join, sql } from '../database/sql';
import type { Sql } from '../database/sql';
import { NAME_FIELDS, TARGETS_BY_FIELD } from './display-names';

const MAX_SEARCH_WORD_COUNT = 10;

/** An id field matches through the `NAME_FIELDS` of its target. */
const SEARCH_FIELDS: { [Name in ResourceName]: FieldOf<Name>[] } = {
  settings: ['organizationName'],
  users: ['displayName', 'email'],
  'bmp-types': ['name'],
  'loading-rates': ['landUse'],
  watersheds: ['name'],
  'fee-types': ['name'],
  'bond-types': ['name'],
  templates: ['name'],
  'template-versions': ['name', 'note'],
  contacts: ['name', 'organization', 'role', 'email', 'phone'],
  projects: ['name', 'permitNo', 'address'],
  submittals: ['comments', 'projectId'],
  fees: ['type', 'projectId'],
  bonds: ['type', 'projectId'],
  bmps: ['name', 'externalId', 'projectId'],
  inspections: ['projectId', 'templateId', 'inspectorId'],
  'work-items': ['description', 'projectId'],
  complaints: ['description', 'projectId'],
  comments: ['text'],
  'photo-records': ['fileName'],
  'activity-entries': ['text'],
};

function buildTextMatch(fields: string[], alias: string, word: string): Sql {
  if (fields.length === 0) return sql`FALSE`;
  const columns = join(fields.map((field) => getColumnName(field, alias)));
  const text = buildLowercaseSql(sql`concat_ws(' ', ${columns})`, word);
  return sql`strpos(${text}, ${word}) > 0`;
}

function buildWordMatch(organizationId: string, resource: ResourceName, word: string): Sql {
  const fields: string[] = SEARCH_FIELDS[resource];
  const referenceMatches = fields.flatMap((field) => {
    const target = TARGETS_BY_FIELD.get(field);
    if (!target) return [];
    return sql`${getColumnName(field)} IN (
      SELECT id FROM ${getTableName(target)} target WHERE organization_id = ${organizationId}::uuid
        AND ${buildTextMatch(NAME_FIELDS[target] ?? [], 'target', word)})`;
  });
  const textFields = fields.filter((field) => !TARGETS_BY_FIELD.has(field));
  return sql`(${join([...referenceMatches, buildTextMatch(textFields, 'record', word)], ' OR ')})`;
}

/** Matches a `record` that contains every word of `searchText`, in any letter case. */
export function buildSearchCondition(
  organizationId: string,
  resource: ResourceName,
  searchText: string,
): Sql {
  const words = normalizeText(searchText).split(/\s+/, MAX_SEARCH_WORD_COUNT);
  return join(
    words.map((word) => buildWordMatch(organizationId, resource, word)),
    ' AND ',
  );
}
