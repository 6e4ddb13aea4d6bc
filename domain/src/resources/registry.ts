import { z } from 'zod';
import type { ResourceName } from '../schemas';
import { bmps } from './bmps';
import { complaints } from './complaints';
import { contacts } from './contacts';
import type { ResourceDefinition, ResourceRules } from './definition';
import { bondTypes, bonds, feeTypes, fees } from './finance';
import { inspections } from './inspections';
import { bmpTypes, loadingRates, watersheds } from './load-factors';
import { getMetadata } from './metadata';
import { settings, users } from './organization';
import { photoRecords } from './photo-records';
import { comments, projects } from './projects';
import { submittals } from './submittals';
import { templateVersions, templates } from './templates';
import { workItems } from './work-items';

const RULES: { [Name in ResourceName]: ResourceRules<Name> } = {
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
  'activity-entries': { schema: z.object({}) },
};

export const RESOURCE_NAMES = Object.keys(RULES) as ResourceName[];

const DEFINITIONS = Object.fromEntries(
  RESOURCE_NAMES.map((resource) => [resource, { ...getMetadata(resource), ...RULES[resource] }]),
) as { [Name in ResourceName]: ResourceDefinition<Name> };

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
