import { createMemoryRepository } from '@siltline/domain/repository';
import type { MemoryRepository } from '@siltline/domain/repository';
import type { ResourceName } from '@siltline/domain/schemas';

/** Calls `loadResource` once, before the first access to each resource. It may use the repository. */
export function createLazyRepository(
  loadResource: (resource: ResourceName) => void,
): MemoryRepository {
  const repository = createMemoryRepository();
  const loadedResources = new Set<ResourceName>();

  function ensureLoaded(resource: ResourceName): MemoryRepository {
    if (!loadedResources.has(resource)) {
      loadedResources.add(resource);
      loadResource(resource);
    }
    return repository;
  }

  return {
    getRecord: (resource, id) => ensureLoaded(resource).getRecord(resource, id),
    listRecords: (resource) => ensureLoaded(resource).listRecords(resource),
    findRecords: (resource, field, value) =>
      ensureLoaded(resource).findRecords(resource, field, value),
    putRecord: (resource, record) => ensureLoaded(resource).putRecord(resource, record),
    removeRecord: (resource, id) => ensureLoaded(resource).removeRecord(resource, id),
  };
}
