/** Starts the first requests of a page while its code loads. Its hooks then share these requests. */
import type { LoaderFunctionArgs } from 'react-router';
import {
  createAllRecordsQuery,
  createApiQuery,
  createRecordQuery,
} from '../components/data/queries';
import type { Authentication } from '../session/authentication';
import type { PageDefinition } from './page-definition';

export function prefetchSession({ store, apiClient }: Authentication): void {
  const { userId, queryClient } = store.getState();
  if (!userId) return;
  void queryClient.prefetchQuery(createRecordQuery(apiClient, 'users', userId));
  void queryClient.prefetchQuery(createAllRecordsQuery(apiClient, 'settings'));
}

export function prefetchPageData(
  { store, apiClient }: Authentication,
  { resource, getRequest }: PageDefinition,
  { params, request }: LoaderFunctionArgs,
): void {
  const { userId, queryClient } = store.getState();
  if (!userId) return;
  if (resource) void queryClient.prefetchQuery(createRecordQuery(apiClient, resource, params.id));
  if (getRequest) {
    const { path, query } = getRequest(params, new URL(request.url).searchParams);
    void queryClient.prefetchQuery(createApiQuery(apiClient, path, query));
  }
}
