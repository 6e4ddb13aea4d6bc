import type { MutationResponse } from '@siltline/domain/api';
import { createNotFoundError } from '@siltline/domain/errors';
import type { Mutation } from '@siltline/domain/mutations';
import { getDefinition, isResourceName } from '@siltline/domain/resources';
import type { Operation } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import type { FakeActor, FakeRequest, FakeRoute } from '../types';
import { parseCursor } from './changes';
import { createView, listRecords } from './record-lists';

function getResource({ params: { resource = '' } }: FakeRequest): ResourceName {
  if (!isResourceName(resource)) throw createNotFoundError('address');
  return resource;
}

async function saveMutation(
  request: FakeRequest & FakeActor,
  operation: Operation,
): Promise<MutationResponse> {
  const { organization, user, params, query, body } = request;
  parseCursor(request, query.cursor);
  const resource = getResource(request);
  const mutation = {
    id: params.id,
    mutationId: query.mutationId,
    changes: {},
    ...(body as object),
    resource,
    operation,
  } as Mutation;
  const { record, conflictNotes } = await organization.saveMutation(user, mutation);
  return { record: createView(request, resource, record), conflictNotes };
}

export const RECORD_ROUTES: FakeRoute[] = [
  {
    method: 'GET',
    path: '/:resource',
    handleRequest: (request) => listRecords(request, getResource(request), request.query),
  },
  {
    method: 'GET',
    path: '/:resource/:id',
    handleRequest(request) {
      const resource = getResource(request);
      const record = request.organization.repository.getRecord(resource, request.params.id ?? '');
      if (!record || record.deletedAt) throw createNotFoundError(getDefinition(resource).label);
      return createView(request, resource, record);
    },
  },
  {
    method: 'POST',
    path: '/:resource',
    handleRequest: (request) => saveMutation(request, 'create'),
  },
  {
    method: 'PATCH',
    path: '/:resource/:id',
    handleRequest: (request) => saveMutation(request, 'update'),
  },
  {
    method: 'DELETE',
    path: '/:resource/:id',
    handleRequest: (request) => saveMutation(request, 'delete'),
  },
];
