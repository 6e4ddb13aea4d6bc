import type { Mutation } from '@siltline/domain/mutations';
import { createMemoryReader } from '@siltline/domain/repository';
import type { RecordReader } from '@siltline/domain/repository';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';

/**
 * Reads the local records for the rules of `mutation`. The phone holds no history, so it assumes
 * that the older inspection of a work item exists in the same project. The server checks it.
 */
export function createLocalReader(
  { repository }: AccountContext,
  mutation: Mutation,
): RecordReader {
  const reader = createMemoryReader(repository);
  return {
    ...reader,
    async getRecord<Name extends ResourceName>(resource: Name, id: string) {
      const isLinkedInspection = resource === 'inspections' && id === mutation.changes.inspectionId;
      if (!isLinkedInspection || repository.getRecord(resource, id))
        return reader.getRecord(resource, id);
      const { projectId } = {
        ...repository.getRecord('work-items', mutation.id),
        ...mutation.changes,
      };
      return { id, projectId } as RecordOf<Name>;
    },
  };
}
