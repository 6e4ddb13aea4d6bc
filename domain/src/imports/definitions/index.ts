import { OFFICE_STAFF, canWrite } from '../../resources';
import type { Role } from '../../schemas';
import type { ImportResource } from '../options';
import { bmps } from './bmps';
import { contacts } from './contacts';
import { bmpTypes, loadingRates } from './load-factors';
import { projects } from './projects';
import type { ImportDefinition } from './types';

export * from './types';

const DEFINITIONS: Record<ImportResource, ImportDefinition> = {
  bmps,
  projects,
  contacts,
  'bmp-types': bmpTypes,
  'loading-rates': loadingRates,
};

export function getImportDefinition(resource: ImportResource): ImportDefinition {
  return DEFINITIONS[resource];
}

export function canImport(role: Role, resource: ImportResource): boolean {
  return OFFICE_STAFF.includes(role) && canWrite(role, resource, 'create');
}

/** The label of the `field` of a row's problem, which may be a path within a list. */
export function getFieldLabel(resource: ImportResource, path: string): string {
  const [name] = path.split('.');
  return (
    DEFINITIONS[resource].fields.find((field) => field.name === name || field.recordField === name)
      ?.label ?? 'Row'
  );
}
