import { getDefinition, toStoredRecord } from '@siltline/domain/resources';
import { getFieldValue } from '@siltline/domain/schemas';
import type { FieldOf, ResourceName, ViewOf } from '@siltline/domain/schemas';

const NAME_FIELDS = ['name', 'displayName', 'landUse'];

/** The field that tells two records of the same name apart. */
const SUBTITLE_FIELDS: { [Name in ResourceName]?: FieldOf<Name> } = {
  projects: 'permitNo',
  contacts: 'organization',
  bmps: 'externalId',
  users: 'email',
};

/** The router path of a record's page. The router adds the `/app` prefix. */
export function getRecordPath(resource: ResourceName, id: string): string {
  return `/${resource}/${id}`;
}

export function getRecordName<Name extends ResourceName>(
  resource: Name,
  record: ViewOf<Name>,
): string {
  return getDefinition(resource).getDisplayName(toStoredRecord(resource, record));
}

export function getRecordSubtitle(resource: ResourceName, record: object): string {
  const field = SUBTITLE_FIELDS[resource];
  return field ? String(getFieldValue(record, field) ?? '') : '';
}

/** The field that sorts a list of `resource` by name, or by age when its records have none. */
export function getNameField(resource: ResourceName): string {
  return NAME_FIELDS.find((field) => field in getDefinition(resource).schema.shape) ?? 'createdAt';
}
