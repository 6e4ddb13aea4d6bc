import { randomUUID } from 'node:crypto';
import { createApiClient, createMemoryTokenStorage } from '@siltline/api-client';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import type { SessionResponse } from '@siltline/domain/api';

export type TestApi = ReturnType<typeof createTestApi>;

/** The API client of one user, with shortcuts for seeding records. */
export function createTestApi(session: SessionResponse) {
  const client = createApiClient({
    baseUrl: getSharedServer().url,
    tokenStorage: createMemoryTokenStorage(session),
  });

  async function sendMutation(mutation): Promise<any> {
    return (await client.sendMutation({ mutationId: randomUUID(), ...mutation })).record;
  }

  function createRecord(resource, changes, id: string = randomUUID()) {
    return sendMutation({ resource, operation: 'create', id, changes });
  }

  return {
    ...client,
    createRecord,
    updateRecord: (resource, id, changes) =>
      sendMutation({ resource, operation: 'update', id, changes }),
    createProject: (changes = {}) =>
      createRecord('projects', {
        name: 'Mill Creek',
        permitNo: `SW-${randomUUID().slice(0, 8)}`,
        ...changes,
      }),
  };
}
