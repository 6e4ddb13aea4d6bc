import type { ListResponse } from '@siltline/domain/api';
import { createLoadFactors } from '@siltline/domain/loads';
import { createBmpView } from '@siltline/domain/maintenance';
import { getFieldValue, isWorkItemOpen } from '@siltline/domain/schemas';
import type { AnyRecord, Bmp, ResourceName, ViewOf } from '@siltline/domain/schemas';
import { compareByUpdate } from '../organization';
import type { FakeActor, FakeRequest } from '../types';

export function createView(
  { organization, today }: FakeActor,
  resource: ResourceName,
  record: AnyRecord,
): ViewOf<ResourceName> {
  if (resource !== 'bmps') return record as ViewOf<ResourceName>;
  const { repository } = organization;
  return createBmpView(record as Bmp, {
    today,
    factors: createLoadFactors(
      repository.listRecords('bmp-types'),
      repository.listRecords('loading-rates'),
    ),
    openWorkItemCount: repository
      .findRecords('work-items', 'bmpId', record.id)
      .filter(isWorkItemOpen).length,
  });
}

function matchesFilters(view: object, filters: FakeRequest['query']): boolean {
  return Object.entries(filters).every(([field, alternatives]) =>
    [getFieldValue(view, field)]
      .flat()
      .some((value) => alternatives.split(',').includes(String(value))),
  );
}

/** Pages and filters as the phone needs. It has no search, and `sort` only adds `totalCount`. */
export function listRecords(
  actor: FakeActor,
  resource: ResourceName,
  query: FakeRequest['query'],
): ListResponse {
  const { log, repository } = actor.organization;
  const { updatedSince, afterId, sort, limit = '100', ...filters } = query;

  function isInRange({ id, updatedAt, deletedAt }: AnyRecord): boolean {
    if (!updatedSince) return !deletedAt;
    return afterId ? updatedAt + id > updatedSince + afterId : updatedAt > updatedSince;
  }

  const items = log
    .map(({ record }) => record)
    .filter((record) => repository.getRecord(resource, record.id) === record && isInRange(record))
    .sort(compareByUpdate)
    .map((record) => createView(actor, resource, record))
    .filter((view) => matchesFilters(view, filters));
  return {
    items: items.slice(0, Number(limit)),
    hasMore: items.length > Number(limit),
    ...(sort && { totalCount: items.length }),
  };
}
