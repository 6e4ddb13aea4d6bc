import type { Timestamp } from '@siltline/domain/dates';
import { applyMutation, getChangedValues } from '@siltline/domain/mutations';
import type { Mutation, MutationResult } from '@siltline/domain/mutations';
import { createMemoryReader } from '@siltline/domain/repository';
import type { MemoryRepository } from '@siltline/domain/repository';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { AnyRecord, ResourceName, Settings, User } from '@siltline/domain/schemas';
import { createMutex } from '@siltline/mobile/src/sync/mutex';
import { v4 as generateId } from 'uuid';

export interface FakePhotoFile {
  bytes: Uint8Array;
  contentType: string;
}

export interface LogEntry {
  resource: ResourceName;
  record: AnyRecord;
  userId?: string;
  changedFields?: string[];
}

export interface FakeOrganization {
  id: string;
  /** For reading. Phones see only the writes of `saveMutation` and `saveRecord`. */
  repository: MemoryRepository;
  photoFiles: Map<string, FakePhotoFile>;
  /** Every version of every record, in the order of `updatedAt`. */
  log: readonly LogEntry[];
  restoreCount: number;
  /** The log entries that one page of `GET /changes` covers. */
  changesPageSize: number;
  hasMutation(mutationId: string): boolean;
  getSettings(): Settings;
  /** Saves without the write rules, under the next `updatedAt`. */
  saveRecord(resource: ResourceName, record: AnyRecord): void;
  saveMutation(user: User, mutation: Mutation & { mutationId?: string }): Promise<MutationResult>;
  /** Returns a function that restores the records and files as they are now, and expires all cursors. */
  createBackup(): () => void;
}

export function createFakeOrganization(
  repository: MemoryRepository,
  getNow: () => Date,
): FakeOrganization {
  const log: LogEntry[] = RESOURCE_NAMES.flatMap((resource) =>
    repository.listRecords(resource).map((record) => ({ resource, record })),
  ).sort((first, second) => compareByUpdate(first.record, second.record));
  const getSettings = (): Settings => repository.listRecords('settings')[0]!;
  const runExclusive = createMutex();
  let mutationIds = new Set<string>();
  let lastWriteMs = Date.parse(log.at(-1)!.record.updatedAt);

  function takeTimestamp(): Timestamp {
    lastWriteMs = Math.max(lastWriteMs + 1, getNow().getTime());
    return new Date(lastWriteMs).toISOString();
  }

  async function findLastEditorId(
    _resource: string,
    id: string,
    field: string,
  ): Promise<string | null> {
    const edits = log.filter(
      (entry) => entry.record.id === id && entry.changedFields?.includes(field),
    );
    return edits.at(-1)?.userId ?? null;
  }

  const saveMutation: FakeOrganization['saveMutation'] = async (
    user,
    { mutationId, ...mutation },
  ) => {
    const { resource } = mutation;
    const previous = repository.getRecord(resource, mutation.id);
    if (previous && mutationId && mutationIds.has(mutationId)) {
      return { record: previous, isChanged: false, sideEffects: [], conflictNotes: [] };
    }
    const result = await applyMutation(repository, mutation, {
      user,
      reader: { ...createMemoryReader(repository), findLastEditorId },
      now: takeTimestamp(),
      timeZone: getSettings().timeZone,
      generateId,
    });
    const changedFields = Object.keys(
      getChangedValues(previous ?? {}, { ...result.record }).changes,
    );
    if (result.isChanged)
      log.push({ resource, record: result.record, userId: user.id, changedFields });
    log.push(...result.sideEffects);
    if (mutationId) mutationIds.add(mutationId);
    return result;
  };

  const organization: FakeOrganization = {
    id: getSettings().id,
    repository,
    photoFiles: new Map(),
    log,
    restoreCount: 0,
    changesPageSize: 2000,
    hasMutation: (mutationId) => mutationIds.has(mutationId),
    getSettings,
    saveRecord(resource, values) {
      const record = { ...values, updatedAt: takeTimestamp() };
      repository.putRecord(resource, record);
      log.push({ resource, record });
    },
    saveMutation: (user, mutation) => runExclusive(() => saveMutation(user, mutation)),
    createBackup() {
      const backup = {
        log: [...log],
        mutationIds: [...mutationIds],
        photoFiles: [...organization.photoFiles],
      };
      return () => {
        for (const { resource, record } of log.splice(0))
          repository.removeRecord(resource, record.id);
        for (const entry of backup.log) {
          repository.putRecord(entry.resource, entry.record);
          log.push(entry);
        }
        mutationIds = new Set(backup.mutationIds);
        organization.photoFiles = new Map(backup.photoFiles);
        organization.restoreCount += 1;
      };
    },
  };
  return organization;
}

export function compareByUpdate(first: AnyRecord, second: AnyRecord): number {
  return first.updatedAt + first.id < second.updatedAt + second.id ? -1 : 1;
}
