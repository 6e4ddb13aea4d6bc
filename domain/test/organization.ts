import { randomUUID } from 'node:crypto';
import { DomainError } from '../src/errors';
import { applyMutation } from '../src/mutations';
import { createMemoryRepository } from '../src/repository';

export const NOW = '2026-06-15T16:00:00.000Z';
export const TODAY = '2026-06-15';

/** An in-memory organization whose every write goes through the real rules. */
export function createTestOrganization() {
  const repository = createMemoryRepository();

  function addUser(displayName, role) {
    const user: any = { id: randomUUID(), displayName, role, active: true, deletedAt: null };
    repository.putRecord('users', user);
    return user;
  }

  const admin = addUser('Ada Admin', 'admin');
  const reviewer = addUser('Rui Reviewer', 'reviewer');
  const inspector = addUser('Ines Inspector', 'inspector');

  /** `options` may hold `user` and `now`, and any other field of the mutation. */
  function saveMutation(
    mutation,
    { user = admin, now = NOW, ...mutationFields }: any = {},
  ): Promise<any> {
    const environment = { user, now, timeZone: 'America/New_York', generateId: randomUUID };
    return applyMutation(repository, { ...mutation, ...mutationFields }, environment);
  }

  async function createRecord(resource, changes, options?) {
    return (
      await saveMutation({ resource, operation: 'create', id: randomUUID(), changes }, options)
    ).record;
  }

  return {
    repository,
    admin,
    reviewer,
    inspector,
    addUser,
    createRecord,
    updateRecord: (resource, id, changes, options?) =>
      saveMutation({ resource, operation: 'update', id, changes }, options),
    deleteRecord: (resource, id, options?) =>
      saveMutation({ resource, operation: 'delete', id, changes: {} }, options),
    getRecord: (resource, id): any => repository.getRecord(resource, id),
    createProject: (changes = {}) =>
      createRecord('projects', { name: 'Mill Creek', permitNo: randomUUID(), ...changes }),
  };
}

/** Resolves to the `DomainError` that `promise` rejects with, flattened to its status and body. */
export async function getRejection(promise): Promise<any> {
  const error = await promise.then(
    () => null,
    (reason) => reason,
  );
  expect(error).toBeInstanceOf(DomainError);
  return { status: error.status, ...error.body };
}
