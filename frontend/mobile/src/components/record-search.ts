import { normalizePhone } from '@siltline/domain/contacts';
import { getDefinition } from '@siltline/domain/resources';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import { formatEnumValue, joinDetails, normalizeText } from '@siltline/domain/text';
import { useMemo } from 'react';
import { createTextSearch } from './text-search';

/** The texts that tell records of the same name apart. The first two are shown, and all are searched. */
const DETAIL_GETTERS: { [Name in ResourceName]?: (record: RecordOf<Name>) => (string | null)[] } = {
  projects: (project) => [project.permitNo, project.address],
  bmps: (bmp) => [bmp.externalId],
  contacts: ({ role, organization, email, phone }) => [
    role,
    organization,
    email,
    phone,
    normalizePhone(phone),
  ],
  users: (user) => [formatEnumValue(user.role), user.email],
  complaints: (complaint) => [null, null, complaint.description],
};

export function getRecordSubtitle<Name extends ResourceName>(
  resource: Name,
  record: RecordOf<Name>,
): string {
  return joinDetails(...(DETAIL_GETTERS[resource]?.(record).slice(0, 2) ?? []));
}

// Stored records are immutable, so a text stays valid for as long as its record exists.
const searchTexts = new WeakMap<object, string>();

/** Starts with the record's name, so it also serves as the sort key. */
function getSearchText<Name extends ResourceName>(resource: Name, record: RecordOf<Name>): string {
  let text = searchTexts.get(record);
  if (text === undefined) {
    const details = DETAIL_GETTERS[resource]?.(record) ?? [];
    text = normalizeText([getDefinition(resource).getDisplayName(record), ...details].join('\n'));
    searchTexts.set(record, text);
  }
  return text;
}

/** The `records` that contain every word of `query`, sorted by name. */
export function useRecordSearch<Name extends ResourceName, Item extends RecordOf<Name>>(
  resource: Name,
  records: readonly Item[],
  query: string,
): Item[] {
  const findMatches = useMemo(
    () => createTextSearch(records, (record) => getSearchText(resource, record)),
    [resource, records],
  );
  return useMemo(() => findMatches(query), [findMatches, query]);
}
