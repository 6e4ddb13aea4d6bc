import { z } from 'zod';
import type { RecordOf, ResourceName, Role, ViewOf } from '../schemas';
import { bmps } from './bmps';
import { complaints } from './complaints';
import { contacts } from './contacts';
import type { Operation, ResourceDefinition } from './definition';
import { bondTypes, bonds, feeTypes, fees } from './finance';
import { inspections } from './inspections';
import { bmpTypes, loadingRates, watersheds } from './load-factors';
import { settings, users } from './organization';
import { photoRecords } from './photo-records';
import { comments, projects } from './projects';
import { allowRoles } from './shared-rules';
import { submittals } from './submittals';
import { templateVersions, templates } from './templates';
import { workItems } from './work-items';

const DEFINITIONS: { [Name in ResourceName]: ResourceDefinition<Name> } = {
  settings,
  users,
  'bmp-types': bmpTypes,
  'loading-rates': loadingRates,
  watersheds,
  'fee-types': feeTypes,
  'bond-types': bondTypes,
  templates,
  'template-versions': templateVersions,
  contacts,
  projects,
  submittals,
  fees,
  bonds,
  bmps,
  inspections,
  'work-items': workItems,
  complaints,
  comments,
  'photo-records': photoRecords,
  'activity-entries': {
    label: 'activity entry',
    schema: z.object({}),
    roles: allowRoles([]),
    getDisplayName: (entry) => entry.text,
  },
};

export const RESOURCE_NAMES = Object.keys(DEFINITIONS) as ResourceName[];

export function isResourceName(name: string): name is ResourceName {
  return (RESOURCE_NAMES as string[]).includes(name);
}

export function getDefinition<Name extends ResourceName>(resource: Name): ResourceDefinition<Name> {
  return DEFINITIONS[resource];
}

/** The fields of `resource` that hold ids, each with the resource that it points to. */
export function listReferences(resource: ResourceName): [field: string, target: ResourceName][] {
  return Object.entries(getDefinition(resource).references ?? {});
}

/** Whether `role` may ever perform `operation`. A rule may still refuse a particular record. */
export function canWrite(role: Role, resource: ResourceName, operation: Operation): boolean {
  return getDefinition(resource).roles[operation].includes(role);
}

/** Removes the derived values from a record that the API returned. */
export function toStoredRecord<Name extends ResourceName>(
  resource: Name,
  view: ViewOf<Name>,
): RecordOf<Name> {
  const definition = getDefinition(resource);
  const entries = Object.entries({ ...view, ...definition.getRecordedValues?.(view) });
  const storedEntries = entries.filter(([field]) => !definition.derivedFields?.includes(field));
  return Object.fromEntries(storedEntries) as unknown as RecordOf<Name>;
}
