import { createMemoryReader } from '../repository';
import type { MemoryRepository } from '../repository';
import type { WriteEnvironment } from '../resources';
import type { ResourceName } from '../schemas';
import { evaluateMutation } from './evaluate-mutation';
import type { MutationResult } from './evaluate-mutation';
import type { Mutation } from './mutation';

/** Evaluates `mutation` against `repository` and saves the record and its side effects there. */
export async function applyMutation<Name extends ResourceName>(
  repository: MemoryRepository,
  mutation: Mutation<Name>,
  environment: Omit<WriteEnvironment, 'reader'> & Partial<Pick<WriteEnvironment, 'reader'>>,
): Promise<MutationResult<Name>> {
  const currentRecord = repository.getRecord(mutation.resource, mutation.id);
  const reader = environment.reader ?? createMemoryReader(repository);
  const result = await evaluateMutation(currentRecord, mutation, { ...environment, reader });
  if (result.isChanged) repository.putRecord(mutation.resource, result.record);
  for (const { resource, record } of result.sideEffects) repository.putRecord(resource, record);
  return result;
}
