import { getMetadata, toStoredRecord } from '@siltline/domain/resources';
import { getFieldValue } from '@siltline/domain/schemas';
import type { FieldOf, ResourceName, ViewOf } from '@siltline/domain/schemas';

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
  return getMetadata(resource).getDisplayName(toStoredRecord(resource, record));
}

export function getRecordSubtitle(resource: ResourceName, record: object): string {
  const field = SUBTITLE_FIELDS[resource];
  return field ? String(getFieldValue(record, field) ?? '') : '';
}
