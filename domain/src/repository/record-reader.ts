import type { FieldOf, RecordOf, ResourceName } from '../schemas';

/**
 * The records of one organization, as write rules read them. The server implements it over its
 * transaction, and everything else uses `createMemoryReader`. Deleted records are left out unless a
 * method says otherwise.
 */
export interface RecordReader {
  getRecord<Name extends ResourceName>(resource: Name, id: string): Promise<RecordOf<Name> | null>;

  getRecordIncludingDeleted<Name extends ResourceName>(
    resource: Name,
    id: string,
  ): Promise<RecordOf<Name> | null>;

  listRecords<Name extends ResourceName>(resource: Name): Promise<readonly RecordOf<Name>[]>;

  /** Records whose `field` is `id`, or is a list of ids that includes `id`. */
  findByReference<Name extends ResourceName>(
    resource: Name,
    field: FieldOf<Name>,
    id: string,
  ): Promise<readonly RecordOf<Name>[]>;

  /** Records whose `field` equals `text`, ignoring letter case. */
  findByText<Name extends ResourceName>(
    resource: Name,
    field: FieldOf<Name>,
    text: string,
  ): Promise<readonly RecordOf<Name>[]>;

  /** Whether any record of `resource` has `id`, including deleted ones and other organizations'. */
  isIdTaken(resource: ResourceName, id: string): Promise<boolean>;

  /** The id of the user who last changed `field`, or `null` when it is unknown. */
  findLastEditorId(resource: ResourceName, id: string, field: string): Promise<string | null>;
}
