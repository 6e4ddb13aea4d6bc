import { DomainError } from '../errors';
import type { FieldErrors } from '../errors';
import { evaluateMutation } from '../mutations';
import type { FieldValues } from '../mutations';
import { createMemoryReader } from '../repository';
import type { MemoryRepository } from '../repository';
import type { RecordWrite, WriteEnvironment } from '../resources';
import type { AnyRecord, ResourceName } from '../schemas';
import { compactShape } from './compact-shape';

export type ImportEnvironment = Omit<WriteEnvironment, 'reader'>;

/** `previous` is the record before the import, or `null` for a new one. */
export type ImportWrite = RecordWrite & { previous: AnyRecord | null };

export type SaveResult =
  { record: AnyRecord; errors?: never } | { record?: never; errors: FieldErrors };

/** Applies mutations to a repository, and keeps one write for each record that they change. */
export interface ChangeSet {
  repository: MemoryRepository;
  listWrites(): ImportWrite[];
  /** Creates a record when `id` is `undefined`. */
  saveRecord(
    resource: ResourceName,
    id: string | undefined,
    changes: FieldValues,
  ): Promise<SaveResult>;
}

export function createChangeSet(
  repository: MemoryRepository,
  environment: ImportEnvironment,
): ChangeSet {
  const writeEnvironment = { ...environment, reader: createMemoryReader(repository) };
  const writesByResource = new Map<ResourceName, Map<string, ImportWrite>>();

  function addWrite(resource: ResourceName, record: AnyRecord): void {
    const writesById = writesByResource.get(resource) ?? new Map<string, ImportWrite>();
    writesByResource.set(resource, writesById);
    const earlierWrite = writesById.get(record.id);
    const previous = earlierWrite
      ? earlierWrite.previous
      : repository.getRecord(resource, record.id);
    writesById.set(record.id, { resource, record, previous } as ImportWrite);
    repository.putRecord(resource, record);
  }

  return {
    repository,
    listWrites: () => [...writesByResource.values()].flatMap((writes) => [...writes.values()]),
    async saveRecord(resource, id, changes) {
      try {
        const result = await evaluateMutation(
          id ? repository.getRecord(resource, id) : null,
          {
            resource,
            operation: id ? 'update' : 'create',
            id: id ?? environment.generateId(),
            changes,
          },
          writeEnvironment,
        );
        const record = result.isChanged ? compactShape(result.record) : result.record;
        if (result.isChanged) addWrite(resource, record);
        for (const sideEffect of result.sideEffects)
          addWrite(sideEffect.resource, sideEffect.record);
        return { record };
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        return { errors: error.body.fieldErrors ?? { row: error.message } };
      }
    },
  };
}
