import type { FieldValues } from '../../mutations';
import { OWNERSHIPS, RECORDED_BMP_STATUSES } from '../../schemas';
import { CONTACT_LOOKUP, COORDINATE_FIELDS, ID_FIELD, PROJECT_LOOKUP } from './shared-fields';
import type { ImportDefinition, RowContext } from './types';

/** Returns `undefined` to keep the stored status. */
function deriveStatus(values: FieldValues, { existing, today, addWarning }: RowContext): unknown {
  const hasChanged = (field: string): boolean =>
    values[field] !== undefined && values[field] !== existing?.[field];
  if (existing && !['status', 'installDate', 'removedDate'].some(hasChanged)) return undefined;

  if (values.removedDate && String(values.removedDate) <= today) {
    if (values.status && values.status !== 'removed') {
      addWarning('status', 'The removal date has passed, so the status is Removed.');
    }
    return 'removed';
  }
  if (values.status) return values.status;
  if (existing?.status === 'removed' && !hasChanged('removedDate')) return undefined;
  return String(values.installDate ?? existing?.installDate ?? '') > today
    ? 'planned'
    : 'installed';
}

export const bmps: ImportDefinition = {
  pluralLabel: 'BMPs',
  keyField: 'externalId',
  secondaryKeyFields: ['name', 'projectId'],
  deriveValues: (values, context) => ({
    name: values.name ?? context.existing?.name ?? values.externalId,
    status: deriveStatus(values, context),
    ...(values.additionalLandUses === null && { additionalLandUses: [] }),
  }),
  fields: [
    {
      name: 'externalId',
      label: 'External ID',
      kind: 'text',
      synonyms: [
        'external id',
        'bmp id',
        'id number',
        'asset id',
        'alt id',
        'facility id',
        'structure id',
        'bmp number',
        'id',
        'global id',
      ],
    },
    {
      name: 'name',
      label: 'Name',
      kind: 'text',
      synonyms: ['bmp name', 'name', 'facility name', 'common name', 'practice name', 'bmp'],
    },
    {
      name: 'bmpTypeName',
      recordField: 'bmpTypeId',
      label: 'BMP type',
      kind: 'text',
      isRequired: true,
      synonyms: ['bmp type', 'facility type', 'practice type', 'bmp group', 'type', 'practice'],
      lookup: { resource: 'bmp-types', keyFields: ['name'], createValues: (name) => ({ name }) },
    },
    {
      name: 'permitNo',
      recordField: 'projectId',
      label: 'Project',
      kind: 'text',
      isRequired: true,
      synonyms: [
        'project permit number',
        'project permit no',
        'permit number',
        'permit no',
        'permit',
        'project name',
      ],
      lookup: {
        ...PROJECT_LOOKUP,
        createValues: (permitNo) => ({ name: permitNo, permitNo, status: 'post_construction' }),
      },
    },
    {
      name: 'status',
      label: 'Status',
      kind: 'choice',
      synonyms: ['recorded status', 'bmp status'],
      choices: RECORDED_BMP_STATUSES,
      emptyLabel: 'From the dates, or else Installed',
      choiceSynonyms: new Map([
        ['active', 'installed'],
        ['existing', 'installed'],
        ['inservice', 'installed'],
        ['operational', 'installed'],
        ['constructed', 'installed'],
        ['asbuilt', 'installed'],
        ['needsmaintenance', 'installed'],
        ['proposed', 'planned'],
        ['decommissioned', 'removed'],
        ['demolished', 'removed'],
      ]),
    },
    {
      name: 'drainageAcres',
      label: 'Drainage area',
      kind: 'area',
      synonyms: [
        'drainage acres',
        'drainage area',
        'contributing area',
        'treated area',
        'acres treated',
        'acres',
        'area',
        'area acres',
        'area sq ft',
      ],
    },
    {
      name: 'landUse',
      label: 'Land use',
      kind: 'text',
      synonyms: ['land use', 'land use type'],
      lookup: {
        resource: 'loading-rates',
        keyFields: ['landUse'],
        storesKey: true,
        createValues: (landUse) => ({ landUse }),
      },
    },
    {
      name: 'installDate',
      label: 'Install date',
      kind: 'date',
      synonyms: [
        'install date',
        'installation date',
        'date installed',
        'installed',
        'year built',
        'built',
      ],
    },
    {
      name: 'removedDate',
      label: 'Removal date',
      kind: 'date',
      synonyms: ['date removed', 'decommission date', 'retired date'],
    },
    {
      name: 'importedLastInspectionDate',
      label: 'Last inspection date',
      kind: 'date',
      synonyms: [
        'imported last inspection date',
        'last inspection',
        'last inspected',
        'most recent inspection',
        'inspection date',
      ],
    },
    ...COORDINATE_FIELDS,
    {
      name: 'location',
      label: 'Shape (GeoJSON)',
      kind: 'geometry',
      synonyms: ['geometry', 'location geojson'],
    },
    { name: 'maintenanceIntervalDays', label: 'Maintenance interval (days)', kind: 'number' },
    {
      name: 'downstreamBmpId',
      label: 'Downstream BMP',
      kind: 'text',
      synonyms: ['downstream bmp id', 'downstream id', 'downstream', 'drains to'],
      lookup: { resource: 'bmps', keyFields: ['externalId', 'name'] },
    },
    {
      name: 'watershedId',
      label: 'Watershed',
      kind: 'text',
      synonyms: ['watershed', 'watershed name', 'drainage basin'],
      lookup: { resource: 'watersheds', keyFields: ['name'], createValues: (name) => ({ name }) },
    },
    {
      name: 'responsibleContactId',
      label: 'Responsible contact',
      kind: 'text',
      synonyms: ['responsible contact id', 'responsible party'],
      lookup: CONTACT_LOOKUP,
    },
    { name: 'ownership', label: 'Ownership', kind: 'choice', choices: OWNERSHIPS },
    {
      name: 'notes',
      label: 'Notes',
      kind: 'multiline',
      synonyms: ['notes', 'comments', 'remarks'],
    },
    { name: 'additionalLandUses', label: 'Additional land uses', kind: 'json' },
    ID_FIELD,
  ],
};
