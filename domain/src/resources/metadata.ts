/** Pages that only show records load this file without zod, so it imports no schema or rule. */
import type { RecordOf, ResourceName, Role, ViewOf } from '../schemas';
import { formatAmount, formatEnumValue, truncateText } from '../text';
import type { Operation, ResourceMetadata } from './definition';
import { ADMINISTRATORS, ALL_STAFF, OFFICE_STAFF } from './roles';

function allowRoles(roles: readonly Role[]): Record<Operation, readonly Role[]> {
  return { create: roles, update: roles, delete: roles };
}

const METADATA: { [Name in ResourceName]: ResourceMetadata<Name> } = {
  settings: {
    label: 'organization profile',
    roles: { create: [], update: ADMINISTRATORS, delete: [] },
    getDisplayName: (record) => record.organizationName,
  },
  users: {
    label: 'user',
    roles: { create: [], update: ADMINISTRATORS, delete: [] },
    getDisplayName: (user) => user.displayName,
  },
  'bmp-types': {
    label: 'BMP type',
    roles: allowRoles(ADMINISTRATORS),
    getDisplayName: (bmpType) => bmpType.name,
  },
  'loading-rates': {
    label: 'loading rate',
    roles: allowRoles(ADMINISTRATORS),
    getDisplayName: (rate) => rate.landUse,
  },
  watersheds: {
    label: 'watershed',
    roles: allowRoles(ADMINISTRATORS),
    getDisplayName: (watershed) => watershed.name,
  },
  'fee-types': {
    label: 'fee type',
    roles: allowRoles(ADMINISTRATORS),
    getDisplayName: (feeType) => feeType.name,
  },
  'bond-types': {
    label: 'bond type',
    roles: allowRoles(ADMINISTRATORS),
    getDisplayName: (bondType) => bondType.name,
  },
  templates: {
    label: 'checklist',
    roles: allowRoles(ADMINISTRATORS),
    getDisplayName: (template) => template.name,
  },
  'template-versions': {
    label: 'checklist version',
    roles: allowRoles([]),
    getDisplayName: ({ name, version }) => `${name}, version ${version}`,
  },
  contacts: {
    label: 'contact',
    roles: allowRoles(ALL_STAFF),
    getDisplayName: (contact) => contact.name,
  },
  projects: {
    label: 'project',
    roles: { create: OFFICE_STAFF, update: ALL_STAFF, delete: OFFICE_STAFF },
    getDisplayName: (project) => project.name,
  },
  submittals: {
    label: 'plan submittal',
    roles: allowRoles(OFFICE_STAFF),
    getDisplayName: (submittal) => `Plan revision ${submittal.revision}`,
  },
  fees: {
    label: 'fee',
    roles: allowRoles(OFFICE_STAFF),
    getDisplayName: (fee) => `${fee.type}, ${formatAmount(fee.amount)}`,
  },
  bonds: {
    label: 'bond',
    roles: allowRoles(OFFICE_STAFF),
    getDisplayName: (bond) => `${bond.type}, ${formatAmount(bond.amount)}`,
  },
  bmps: {
    label: 'BMP',
    derivedFields: ['recordedStatus', 'maintenanceReasons', 'loadSedimentLb', 'loadNLb', 'loadPLb'],
    roles: allowRoles(ALL_STAFF),
    getDisplayName: (bmp) => bmp.name,
    getRecordedValues: (view) => ({ status: view.recordedStatus }),
  },
  inspections: {
    label: 'inspection',
    roles: allowRoles(ALL_STAFF),
    getDisplayName: (inspection) => `${formatEnumValue(inspection.visitType)} inspection`,
  },
  'work-items': {
    label: 'work item',
    roles: allowRoles(ALL_STAFF),
    getDisplayName: (workItem) => truncateText(workItem.description),
  },
  complaints: {
    label: 'complaint',
    roles: allowRoles(ALL_STAFF),
    getDisplayName: (complaint) => truncateText(complaint.description),
  },
  comments: {
    label: 'comment',
    roles: allowRoles(ALL_STAFF),
    getDisplayName: (comment) => truncateText(comment.text),
  },
  'photo-records': {
    label: 'photo',
    roles: allowRoles(ALL_STAFF),
    getDisplayName: (photo) => photo.fileName || 'Photo',
  },
  'activity-entries': {
    label: 'activity entry',
    roles: allowRoles([]),
    getDisplayName: (entry) => entry.text,
  },
};

export function getMetadata<Name extends ResourceName>(resource: Name): ResourceMetadata<Name> {
  return METADATA[resource];
}

/** Whether `role` may ever perform `operation`. A rule may still refuse a particular record. */
export function canWrite(role: Role, resource: ResourceName, operation: Operation): boolean {
  return getMetadata(resource).roles[operation].includes(role);
}

/** Removes the derived values from a record that the API returned. */
export function toStoredRecord<Name extends ResourceName>(
  resource: Name,
  view: ViewOf<Name>,
): RecordOf<Name> {
  const metadata = getMetadata(resource);
  const entries = Object.entries({ ...view, ...metadata.getRecordedValues?.(view) });
  const storedEntries = entries.filter(([field]) => !metadata.derivedFields?.includes(field));
  return Object.fromEntries(storedEntries) as unknown as RecordOf<Name>;
}
