import type { ApiClient } from '@siltline/api-client';
import type { ListQuery } from '@siltline/domain/api';
import { toStoredRecord } from '@siltline/domain/resources';
import type { FieldOf, RecordOf, ResourceName } from '@siltline/domain/schemas';

/** Keeps a URL under the 8 kB that reverse proxies accept by default. */
const IDS_PER_REQUEST = 100;

/** Selects the records whose `field` is one of `ids`. */
export interface IdFilter<Name extends ResourceName> {
  field: FieldOf<Name>;
  ids: string[];
}

export async function fetchRecordsByIds<Name extends ResourceName>(
  api: ApiClient,
  resource: Name,
  { field, ids }: IdFilter<Name>,
  query: ListQuery = {},
): Promise<RecordOf<Name>[]> {
  const records: RecordOf<Name>[] = [];
  for (let index = 0; index < ids.length; index += IDS_PER_REQUEST) {
    const alternatives = ids.slice(index, index + IDS_PER_REQUEST).join(',');
    const views = await api.listAllRecords(resource, { ...query, [field]: alternatives });
    records.push(...views.map((view) => toStoredRecord(resource, view)));
  }
  return records;
}
