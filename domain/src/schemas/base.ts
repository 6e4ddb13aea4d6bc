import type { Timestamp } from '../dates';

/** Server-owned fields of every record. */
export interface BaseRecord {
  id: string;
  createdAt: Timestamp;
  /** `null` for records that no user created: the settings and user accounts. */
  createdBy: string | null;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}
