import type { ApiClient } from '@siltline/api-client';
import type { ListQuery, ListResponse } from '@siltline/domain/api';
import { isBlank } from '@siltline/domain/schemas';
import type { ResourceName, ViewOf } from '@siltline/domain/schemas';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../../session/authentication';

/** Every save invalidates all queries whose key starts with this. */
export const API_QUERY_KEY = 'api';

/** Long enough that a page does not repeat a request that was prefetched while its code loaded. */
const STALE_TIME_MS = 1000;

interface QueryOptions {
  enabled?: boolean;
  /** Shows the last result while the result for changed parameters loads. */
  keepsPreviousData?: boolean;
}

export function omitBlankValues(params: object = {}): object {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => !isBlank(value)));
}

export function getRecordQueryKey(resource: ResourceName, id?: string | null): unknown[] {
  return [API_QUERY_KEY, 'record', resource, id];
}

export function createApiQuery<Body>(
  apiClient: ApiClient,
  path: string,
  params?: object,
): UseQueryOptions<Body> {
  const query = omitBlankValues(params);
  return {
    queryKey: [API_QUERY_KEY, path, query],
    queryFn: ({ signal }) => apiClient.requestJson<Body>({ path, query, signal }),
    staleTime: STALE_TIME_MS,
  };
}

export function createRecordQuery<Name extends ResourceName>(
  apiClient: ApiClient,
  resource: Name,
  id: string | null | undefined,
): UseQueryOptions<ViewOf<Name>> {
  return {
    queryKey: getRecordQueryKey(resource, id),
    queryFn: id ? () => apiClient.getRecord(resource, id) : skipToken,
    staleTime: STALE_TIME_MS,
  };
}

export function createAllRecordsQuery<Name extends ResourceName>(
  apiClient: ApiClient,
  resource: Name,
  filters: ListQuery = {},
): UseQueryOptions<ViewOf<Name>[]> {
  return {
    queryKey: [API_QUERY_KEY, 'all', resource, filters],
    queryFn: () => apiClient.listAllRecords(resource, filters),
  };
}

/** Reads any JSON endpoint. Blank `params` are not sent. */
export function useApiQuery<Body>(
  path: string,
  params?: object,
  { enabled, keepsPreviousData }: QueryOptions = {},
): UseQueryResult<Body> {
  return useQuery({
    ...createApiQuery<Body>(useApiClient(), path, params),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Stays idle while `id` is blank. */
export function useRecord<Name extends ResourceName>(
  resource: Name,
  id: string | null | undefined,
): UseQueryResult<ViewOf<Name>> {
  return useQuery(createRecordQuery(useApiClient(), resource, id));
}

/** One page of records. */
export function useRecordList<Name extends ResourceName>(
  resource: Name,
  query?: ListQuery,
  options?: QueryOptions,
): UseQueryResult<ListResponse<Name>> {
  return useApiQuery(`/${resource}`, query, options);
}

/** Every match, for sets that stay small, such as a project's fees or the BMP types. */
export function useAllRecords<Name extends ResourceName>(
  resource: Name,
  filters: ListQuery = {},
): UseQueryResult<ViewOf<Name>[]> {
  return useQuery(createAllRecordsQuery(useApiClient(), resource, filters));
}
