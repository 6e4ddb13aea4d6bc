import { canWrite } from '@siltline/domain/resources';
import type { Operation } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { useCurrentUser } from '../sync';

export function useCanWrite(resource: ResourceName, operation: Operation): boolean {
  return canWrite(useCurrentUser().role, resource, operation);
}
