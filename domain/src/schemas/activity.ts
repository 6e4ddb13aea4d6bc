import type { BaseRecord } from './base';
import type { ResourceName } from './resource-names';

/** A value that a later write replaced without its author having seen it. */
export interface ConflictNote {
  field: string;
  overwrittenValue: unknown;
  overwrittenUserId: string | null;
  newValue: unknown;
  userId: string;
  message: string;
}

/** `createdBy` is the user whose write caused the entry. */
export interface ActivityEntry extends BaseRecord {
  projectId: string | null;
  resource: ResourceName;
  recordId: string;
  kind: 'status_change' | 'conflict';
  text: string;
  details: ConflictNote | { field: string; previousValue: string; newValue: string };
}
