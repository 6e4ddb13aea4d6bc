import type { ActivityEntry } from './activity';
import type { Bmp, BmpType, BmpView, LoadingRate, Watershed } from './bmp';
import type { Complaint } from './complaint';
import type { Contact } from './contact';
import type { Bond, ChargeType, Fee } from './finance';
import type { Inspection } from './inspection';
import type { Settings, User } from './organization';
import type { PhotoRecord } from './photo';
import type { Comment, Project, Submittal } from './project';
import type { Template, TemplateVersion } from './template';
import type { WorkItem } from './work-item';

interface RecordsByResource {
  settings: Settings;
  users: User;
  'bmp-types': BmpType;
  'loading-rates': LoadingRate;
  watersheds: Watershed;
  'fee-types': ChargeType;
  'bond-types': ChargeType;
  templates: Template;
  'template-versions': TemplateVersion;
  contacts: Contact;
  projects: Project;
  submittals: Submittal;
  fees: Fee;
  bonds: Bond;
  bmps: Bmp;
  inspections: Inspection;
  'work-items': WorkItem;
  complaints: Complaint;
  comments: Comment;
  'photo-records': PhotoRecord;
  'activity-entries': ActivityEntry;
}

/** A resource's name is also its path in the API. */
export type ResourceName = keyof RecordsByResource;

/** A record as it is stored in the database and on the phone. */
export type RecordOf<Name extends ResourceName> = RecordsByResource[Name];

/** A record as `GET /:resource` returns it, with its derived values. */
export type ViewOf<Name extends ResourceName> = (Omit<RecordsByResource, 'bmps'> & {
  bmps: BmpView;
})[Name];

export type AnyRecord = RecordOf<ResourceName>;

export type FieldOf<Name extends ResourceName> = keyof RecordOf<Name> & string;

/** Enough to name a record and open it. */
export interface RecordLink {
  resource: ResourceName;
  id: string;
  name: string;
}

/** Reads a field whose name is only known at run time. */
export function getFieldValue(record: object, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}
