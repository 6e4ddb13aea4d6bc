/** Keeps unsent work whose record, or whose project or BMP, was deleted. The caller holds the mutex. */
import { createNotFoundError } from '@siltline/domain/errors';
import { getDefinition } from '@siltline/domain/resources';
import type { AnyRecord, ResourceName } from '@siltline/domain/schemas';
import { v5 as deriveUuid } from 'uuid';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { findPendingCreation } from './ordering';
import { listAffectedRecords, listMentionedIds, replaceIds } from './queued-mutation';
import type { IdReplacements, QueuedMutation, RecordKey } from './queued-mutation';
import { discardMutations, listRejectedMutations } from './rejections';
import { enqueueMutation, saveUpdate } from './save-record';

/** Queues `mutations` again in their positions, with their ids replaced. */
async function rewriteMutations(
  context: AccountContext,
  mutations: QueuedMutation[],
  replacements: IdReplacements,
): Promise<void> {
  const { queue, dependencies } = context;
  try {
    for (const mutation of mutations) {
      // The server would answer a known `mutationId` with the deleted record.
      const mutationId = replacements.has(mutation.id)
        ? dependencies.generateId()
        : mutation.mutationId;
      await queue.saveMutation({
        ...replaceIds(mutation, replacements),
        mutationId,
        rejection: null,
      });
    }
  } finally {
    refreshRecords(context, listAffectedRecords([...mutations, ...queue.listMutations()]));
  }
}

/** Makes the unsent work that refers to `deletedId` refer to `newId`, and queues it again. */
export async function replaceReference(
  context: AccountContext,
  deletedId: string,
  newId: string,
): Promise<void> {
  const mutations = context.queue
    .listPendingMutations()
    .filter(
      (mutation) => mutation.id !== deletedId && listMentionedIds(mutation).includes(deletedId),
    );
  await rewriteMutations(context, mutations, new Map([[deletedId, newId]]));
}

/** Saves the boundary that was refused for the project with `deletedId` in the one with `newId`. */
export async function moveBoundary(
  context: AccountContext,
  deletedId: string,
  newId: string,
): Promise<void> {
  const boundary = listRejectedMutations(context.queue, deletedId)
    .filter(({ changes }) => 'boundary' in changes)
    .at(-1)?.changes.boundary;
  if (!boundary) throw createNotFoundError('boundary');
  // The boundary is saved first, so a kill in between loses nothing.
  await saveUpdate(context, { resource: 'projects', id: newId }, { changes: { boundary } });
  await discardMutations(context, deletedId);
}

/** Skips the local rules, because the record's project may have been deleted too. The server decides. */
function buildCreation(
  { queue }: AccountContext,
  resource: ResourceName,
  record: AnyRecord,
): QueuedMutation {
  const { schema, getDisplayName } = getDefinition(resource);
  const entries = Object.entries({ ...record, deletedAt: null });
  return {
    resource,
    id: record.id,
    operation: 'create',
    changes: Object.fromEntries(entries.filter(([field]) => field in schema.shape)),
    ruleValues: Object.fromEntries(entries.filter(([field]) => !(field in schema.shape))),
    baseValues: {},
    clientTimestamp: record.createdAt,
    sequence: queue.getFrontSequence(),
    // The user's other phone makes the same copy, and the server then sees a replay.
    mutationId: record.id,
    name: getDisplayName(record),
    changesStatus: false,
    dependencyIds: [],
    sideEffects: [],
    rejection: null,
    replacedMutationIds: [],
  };
}

/** Queues the creation of a copy of a deleted record, ahead of the unsent changes to it. */
async function prependCopy(
  context: AccountContext,
  resource: ResourceName,
  record: AnyRecord,
  replacements: IdReplacements,
): Promise<void> {
  const { queue, repository } = context;
  const copy = replaceIds(record, replacements);
  if (repository.getRecord(resource, copy.id) || findPendingCreation(queue, record.id)) return;
  const creation = buildCreation(context, resource, copy);
  // Coalescing with a later edit would replace its `mutationId`.
  queue.sealMutation(creation);
  await enqueueMutation(context, creation);
}

export function deriveCopyId(userId: string, deletedId: string): string {
  return deriveUuid(`${userId}/${deletedId}`, deriveUuid.URL);
}

/**
 * Copies a deleted record, with those of its photos whose files are on this phone, and moves the
 * unsent work to the copy. The new ids are derived from the old ones, so repeating an interrupted
 * call completes the same copy.
 */
export async function saveAsNewRecord(context: AccountContext, key: RecordKey): Promise<void> {
  const { cache, queue, uploads, store } = context;
  const record = cache.getRecord(key.resource, key.id);
  if (!record?.deletedAt) throw createNotFoundError(getDefinition(key.resource).label);
  const deriveId = (id: string): string => deriveCopyId(store.getState().user.id, id);
  const photos = cache
    .listStoredRecords('photo-records')
    .filter(({ parentId, deletedAt }) => parentId === key.id && deletedAt === record.deletedAt);
  const replacements = new Map<string, string | null>([[key.id, deriveId(key.id)]]);
  for (const { id } of photos) replacements.set(id, uploads.getUpload(id) ? deriveId(id) : null);

  await prependCopy(context, key.resource, record, replacements);
  for (const photo of photos) {
    if (replacements.get(photo.id))
      await prependCopy(context, 'photo-records', photo, replacements);
  }
  for (const upload of uploads.listUploads()) {
    if (upload.parent.id !== key.id) continue;
    const copy = replaceIds(upload, replacements);
    await uploads.addUpload({
      ...copy,
      localPath: upload.localPath,
      uploadedAt: null,
      failureCount: 0,
      error: null,
    });
  }
  // After an interruption, the server may have refused the incomplete copy.
  const ids = new Set([...replacements].filter(([, newId]) => newId).flat());
  const mutations = queue
    .listPendingMutations()
    .filter((mutation) => [mutation.id, ...listMentionedIds(mutation)].some((id) => ids.has(id)));
  await rewriteMutations(context, mutations, replacements);
}
