import type { ApiClient } from '@siltline/api-client';
import type { FieldValues } from '@siltline/domain/mutations';
import type { MemoryRepository, RecordReader } from '@siltline/domain/repository';
import type { PhotoRecord, RecordOf, ResourceName } from '@siltline/domain/schemas';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountState } from './account-context';
import type { NewPhoto } from './photos/photo-files';
import type { StoredValues } from './storage/stored-values';

/**
 * Each write runs the same rules as the server and throws their `DomainError`. It resolves once the
 * change is on disk, and never waits for the network.
 */
export interface AccountActions {
  createRecord<Name extends ResourceName>(
    resource: Name,
    values: FieldValues,
    options?: { id?: string },
  ): Promise<RecordOf<Name>>;
  /**
   * Also sends a rejected record again, even when `changes` is empty.
   *
   * @param options.baseValues What the user saw when they began to edit. Defaults to the current values.
   */
  updateRecord<Name extends ResourceName>(
    resource: Name,
    id: string,
    changes: FieldValues,
    options?: { baseValues?: FieldValues },
  ): Promise<RecordOf<Name>>;
  deleteRecord(resource: ResourceName, id: string): Promise<void>;
  /** Queues the photo's record. Its file is uploaded once the server has the record. */
  addPhoto(photo: NewPhoto): Promise<PhotoRecord>;
  /** Queues again the rejected changes and failed files of a record, and of those that refer to it. */
  retryRecord(id: string): Promise<void>;
  /** Drops a record's rejected changes, or a photo's failed file. */
  discardRecord(id: string): Promise<void>;
  /** Moves the unsent work on a record that someone deleted to a copy of that record. */
  saveAsNewRecord(resource: ResourceName, id: string): Promise<void>;
  /** Moves all unsent work that refers to a deleted record, such as a project, to another one. */
  replaceReference(deletedId: string, newId: string): Promise<void>;
  /** Gives another project the boundary that was drawn for a deleted one, and drops the refused change. */
  moveBoundary(deletedId: string, newId: string): Promise<void>;
}

/** The signed-in user's data. The object is the same until sign-out. */
export interface Account extends AccountActions, StoredValues {
  serverUrl: string;
  store: StoreApi<AccountState>;
  /** For calls that only work online. */
  api: ApiClient;
  repository: Pick<MemoryRepository, 'getRecord' | 'listRecords' | 'findRecords'>;
  reader: RecordReader;
  generateId(): string;
  /** Resolves when the phone is idle again. A failure is reported in the sync status. */
  syncNow(): Promise<void>;
  /** The URI of a photo's file, when it was added on this phone and is still on it. */
  findLocalPhotoFile(photoId: string): string | null;
  /** The URI of a local copy of any photo or plan file, which is downloaded when needed. */
  getPhotoFile(photoId: string): Promise<string>;
  /** Adds the project's older inspections, their photo records and its activity until the app ends. */
  loadProjectHistory(projectId: string): Promise<void>;
}
