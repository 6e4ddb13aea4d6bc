import type { MemoryRepository } from '@siltline/domain/repository';
import type { FieldOf, ProjectStatus, RecordOf, ResourceName } from '@siltline/domain/schemas';
import type { Parcel } from './geography';
import type { ProjectKind } from './project-catalog';
import type { Random } from './random';
import type { StaffMember } from './staff';
import type { DayOffset, Timeline } from './timeline';

/** The state that every part of the generator shares. */
export interface Town extends Timeline {
  repository: MemoryRepository;
  photoSvgsById: Map<string, string>;
}

/** All that is decided about a project before its records are written. */
export interface Site {
  index: number;
  projectId: string;
  name: string;
  kind: ProjectKind;
  street: string;
  acres: number;
  parcel: Parcel;
  inspector: StaffMember;
  ownerName: string;
  engineerName: string;
  contractorName: string;
  currentStatus: ProjectStatus;
  /** The first day of each status. A status that is not reached yet starts after today. */
  startDays: Record<ProjectStatus, DayOffset>;
  isPublic: boolean;
  /** Built before the timeline starts, so it has no review or construction records. */
  isImported: boolean;
  /** Each site has its own generator, so that a change to one site leaves the others as they are. */
  random: Random;
}

export function getRecordByField<Name extends ResourceName>(
  { repository }: Pick<Town, 'repository'>,
  resource: Name,
  field: FieldOf<Name>,
  value: string,
): RecordOf<Name> {
  const [record] = repository.findRecords(resource, field, value);
  if (!record) throw new Error(`No ${resource} record has ${field} "${value}".`);
  return record;
}

export function getRecordByName<Name extends 'bmp-types' | 'contacts' | 'templates' | 'watersheds'>(
  town: Town,
  resource: Name,
  name: string,
): RecordOf<Name> {
  return getRecordByField(town, resource, 'name', name);
}
