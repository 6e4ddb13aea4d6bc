import type { Mutation } from '@siltline/domain/mutations';
import { createMemoryReader } from '@siltline/domain/repository';
import type { RecordReader } from '@siltline/domain/repository';
import { listPhotoIds } from '@siltline/domain/resources';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';

/**
 * Reads the local records for the rules of `mutation`. The phone holds no history, so it assumes
 * that an older inspection and a reopened inspection's photos exist. The server checks them.
 */
export function createLocalReader(
  { repository }: AccountContext,
  mutation: Mutation,
): RecordReader {
  const reader = createMemoryReader(repository);

  function assumeInspection(id: string): object | null {
    if (id !== mutation.changes.inspectionId || repository.getRecord('inspections', id))
      return null;
    const projectId =
      mutation.changes.projectId ?? repository.getRecord('work-items', mutation.id)?.projectId;
    return { id, projectId };
  }

  function assumePhotos(inspectionId: string): object[] {
    const inspection = repository.getRecord('inspections', inspectionId);
    if (!inspection) return [];
    return inspection.previousSubmissions
      .flatMap(listPhotoIds)
      .filter((id) => !repository.getRecord('photo-records', id))
      .map((id) => ({ id }));
  }

  return {
    ...reader,
    async getRecord<Name extends ResourceName>(resource: Name, id: string) {
      const assumedRecord = resource === 'inspections' ? assumeInspection(id) : null;
      return (assumedRecord as RecordOf<Name> | null) ?? reader.getRecord(resource, id);
    },
    async findByReference(resource, field, id) {
      const records = await reader.findByReference(resource, field, id);
      if (resource !== 'photo-records') return records;
      return [...records, ...assumePhotos(id)] as unknown as typeof records;
    },
  };
}
