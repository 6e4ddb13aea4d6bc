import type { z } from 'zod';
import type { CalendarDate, Timestamp } from '../dates';
import type { RecordReader } from '../repository';
import type { FieldOf, RecordOf, ResourceName, Role, User, ViewOf } from '../schemas';

export type Operation = 'create' | 'update' | 'delete';

/** A whole record to be saved. */
export type RecordWrite = {
  [Name in ResourceName]: { resource: Name; record: RecordOf<Name> };
}[ResourceName];

/** What a write needs from its caller. */
export interface WriteEnvironment {
  user: Pick<User, 'id' | 'role' | 'displayName'>;
  reader: RecordReader;
  /** Becomes `updatedAt` of every record that the write touches. */
  now: Timestamp;
  timeZone: string;
  generateId: () => string;
}

export interface RuleContext<Name extends ResourceName> extends WriteEnvironment {
  /** `null` on creation. */
  previous: RecordOf<Name> | null;
  /** When the user made the change, which is days before `now` for work done offline. */
  eventTime: Timestamp;
  /** The day of `eventTime` in the organization's time zone. */
  getEventDate: () => CalendarDate;
  /** Always `true` on creation. */
  hasChanged: (field: FieldOf<Name>) => boolean;
  /** Whether the mutation holds `field`, even with an unchanged value. */
  isSent: (field: FieldOf<Name>) => boolean;
}

/** A list field whose entries merge one by one instead of the whole list being replaced. */
export interface ListMergeRule {
  getKey: (entry: never) => string;
  /** Whether leaving an entry out of the new list removes it. */
  removesOmittedEntries: boolean;
}

/** What showing a resource's records needs. */
export interface ResourceMetadata<Name extends ResourceName> {
  /** The singular noun for users, as it is written inside a sentence. */
  label: string;
  roles: Record<Operation, readonly Role[]>;
  /** The fields that are computed on read and never stored. */
  derivedFields?: readonly string[];
  getDisplayName(record: RecordOf<Name>): string;
  /** Restores stored fields that a derived value replaces in the view. */
  getRecordedValues?(view: ViewOf<Name>): Partial<RecordOf<Name>>;
}

/** What writing a resource's records needs. */
export interface ResourceRules<Name extends ResourceName> {
  /** The fields that clients may write. */
  schema: z.ZodObject<Record<string, z.ZodType>>;
  /** The stored fields that only rules and the server set, with their initial values. */
  serverFields?: Partial<RecordOf<Name>>;
  /** Maps each field that holds an id or a list of ids to its target resource. */
  references?: Partial<Record<FieldOf<Name>, ResourceName>>;
  /** When set, a new reference to a deleted record is not refused, but undeletes it with these values. */
  undeleteValues?: Partial<RecordOf<Name>>;
  /** A text field that is unique within the organization, ignoring letter case. */
  uniqueField?: FieldOf<Name>;
  listMergeRules?: Partial<Record<FieldOf<Name>, ListMergeRule>>;
  /** A change of this field writes an activity entry. */
  statusField?: FieldOf<Name>;
  /** The project whose activity lists this record's changes. Defaults to `record.projectId`. */
  getProjectId?(record: RecordOf<Name>): string;
  /** Describes a value of `field` in a conflict note. `null` selects the generic description. */
  describeValue?(
    field: string,
    value: unknown,
    record: RecordOf<Name>,
    reader: RecordReader,
  ): Promise<string | null>;
  /** Throws when the user may not write this particular record. Runs before the other rules. */
  checkAccess?(record: RecordOf<Name>, context: RuleContext<Name>): Promise<void> | void;
  /** Throws on a broken rule. Otherwise returns `record` with its server-owned fields filled in. */
  applyRules?(
    record: RecordOf<Name>,
    context: RuleContext<Name>,
  ): Promise<RecordOf<Name>> | RecordOf<Name>;
  /** Other records to save with `record`. Also runs on deletion, with `record.deletedAt` set. */
  getSideEffects?(
    record: RecordOf<Name>,
    context: RuleContext<Name>,
  ): Promise<RecordWrite[]> | RecordWrite[];
  /** Throws when `record` cannot be deleted. `references` to it are checked separately. */
  checkDeletion?(record: RecordOf<Name>, context: RuleContext<Name>): Promise<void> | void;
}

export interface ResourceDefinition<Name extends ResourceName>
  extends ResourceMetadata<Name>, ResourceRules<Name> {}
