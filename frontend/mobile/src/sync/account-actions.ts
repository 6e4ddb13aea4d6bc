import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import type { AccountActions } from './account';
import type { AccountContext } from './account-context';
import { discardUpload, retryUploads } from './photos/failed-uploads';
import { savePhoto } from './photos/photo-files';
import { moveBoundary, replaceReference, saveAsNewRecord } from './queue/deleted-records';
import { discardMutations, retryMutations } from './queue/rejections';
import { enqueueMutation, prepareCreation, saveDeletion, saveUpdate } from './queue/save-record';

export function createAccountActions(
  context: AccountContext,
  scheduleSync: () => void,
): AccountActions {
  const { repository, dependencies, runExclusive } = context;

  function runAndSync<Result>(task: () => Promise<Result>): Promise<Result> {
    return runExclusive(async () => {
      const result = await task();
      scheduleSync();
      return result;
    });
  }

  function getSavedRecord<Name extends ResourceName>(resource: Name, id: string): RecordOf<Name> {
    return repository.getRecord(resource, id)!;
  }

  function isDraftInspection(resource: ResourceName, id: string): boolean {
    return resource === 'inspections' && repository.getRecord(resource, id)?.status === 'draft';
  }

  return {
    createRecord: (resource, values, { id = dependencies.generateId() } = {}) =>
      runAndSync(async () => {
        await enqueueMutation(context, await prepareCreation(context, { resource, id }, values));
        return getSavedRecord(resource, id);
      }),

    updateRecord: (resource, id, changes, { baseValues } = {}) =>
      runExclusive(async () => {
        const wasDraft = isDraftInspection(resource, id);
        await saveUpdate(context, { resource, id }, { changes, baseValues });
        // A draft is saved on every tap, so its answers wait for the next sync and go together.
        if (!wasDraft || !isDraftInspection(resource, id)) scheduleSync();
        return getSavedRecord(resource, id);
      }),

    deleteRecord: (resource, id) => runAndSync(() => saveDeletion(context, { resource, id })),

    addPhoto: (photo) =>
      runAndSync(async () => {
        const id = dependencies.generateId();
        await savePhoto(context, id, photo);
        return getSavedRecord('photo-records', id);
      }),

    retryRecord: (id) =>
      runAndSync(async () => {
        await retryMutations(context, id);
        await retryUploads(context, id);
      }),

    discardRecord: (id) =>
      runAndSync(async () => {
        await discardMutations(context, id);
        await discardUpload(context, id);
      }),

    saveAsNewRecord: (resource, id) => runAndSync(() => saveAsNewRecord(context, { resource, id })),

    replaceReference: (deletedId, newId) =>
      runAndSync(() => replaceReference(context, deletedId, newId)),

    moveBoundary: (deletedId, newId) => runAndSync(() => moveBoundary(context, deletedId, newId)),
  };
}
