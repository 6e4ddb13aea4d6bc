import type { Geometry } from '../../geometry';
import { PROJECT_STATUSES } from '../../schemas';
import { CONTACT_LOOKUP, COORDINATE_FIELDS, ID_FIELD } from './shared-fields';
import type { ImportDefinition } from './types';

export const projects: ImportDefinition = {
  pluralLabel: 'projects',
  keyField: 'permitNo',

  deriveValues(values, { existing }) {
    // A layer has one geometry column, which holds a boundary or a pin.
    const isPin = (values.boundary as Geometry | null | undefined)?.type === 'Point';
    return {
      name: values.name ?? existing?.name ?? values.permitNo,
      status: values.status ?? undefined,
      ...(isPin && { location: values.boundary, boundary: undefined }),
    };
  },

  fields: [
    {
      name: 'permitNo',
      label: 'Permit number',
      kind: 'text',
      isRequired: true,
      synonyms: [
        'permit number',
        'permit no',
        'permit',
        'permit id',
        'tracking number',
        'plan number',
        'project number',
        'case number',
      ],
    },
    {
      name: 'name',
      label: 'Name',
      kind: 'text',
      synonyms: ['project name', 'name', 'site name', 'project'],
    },
    {
      name: 'address',
      label: 'Address',
      kind: 'multiline',
      synonyms: ['site address', 'street address'],
    },
    {
      name: 'status',
      label: 'Status',
      kind: 'choice',
      synonyms: ['status', 'project status', 'overall status'],
      choices: PROJECT_STATUSES,
      emptyLabel: 'None (starts as Submitted)',
      choiceSynonyms: new Map([
        ['underreview', 'in_review'],
        ['construction', 'active_construction'],
        ['underconstruction', 'active_construction'],
      ]),
    },
    {
      name: 'disturbedAcres',
      label: 'Disturbed area',
      kind: 'area',
      synonyms: ['disturbed acres', 'disturbed area', 'limit of disturbance', 'acres', 'area'],
    },
    { name: 'approvedDate', label: 'Approval date', kind: 'date', synonyms: ['date approved'] },
    ...COORDINATE_FIELDS,
    {
      name: 'boundary',
      label: 'Shape (GeoJSON)',
      kind: 'geometry',
      synonyms: ['geometry', 'boundary geojson'],
    },
    {
      name: 'ownerContactId',
      label: 'Owner',
      kind: 'text',
      synonyms: ['owner contact id', 'owner email', 'owner name'],
      lookup: CONTACT_LOOKUP,
    },
    {
      name: 'assignedInspectorId',
      label: 'Assigned inspector',
      kind: 'text',
      synonyms: ['assigned inspector id', 'inspector'],
      lookup: { resource: 'users', keyFields: ['email', 'displayName'] },
    },
    { name: 'inspectionIntervalDays', label: 'Inspection interval (days)', kind: 'number' },
    ID_FIELD,
  ],
};
