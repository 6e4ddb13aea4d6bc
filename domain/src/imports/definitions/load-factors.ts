import { ID_FIELD } from './shared-fields';
import type { ImportDefinition, ImportField } from './types';

const SOURCE_FIELD: ImportField = {
  name: 'source',
  label: 'Source',
  kind: 'multiline',
  synonyms: ['source', 'reference', 'citation'],
};

const SEDIMENT_NAMES = ['sediment', 'tss'];
const NITROGEN_NAMES = ['nitrogen', 'tn', 'n'];
const PHOSPHORUS_NAMES = ['phosphorus', 'tp', 'p'];

function listHeaders(pollutantNames: string[]): string[] {
  const suffixes = ['removal', 'efficiency', 'rate', 'lb/ac/yr', ''];
  return pollutantNames.flatMap((name) => suffixes.map((suffix) => `${name} ${suffix}`));
}

export const bmpTypes: ImportDefinition = {
  pluralLabel: 'BMP types',
  keyField: 'name',
  fields: [
    {
      name: 'name',
      label: 'Name',
      kind: 'text',
      isRequired: true,
      synonyms: ['name', 'bmp type', 'type', 'practice', 'bmp'],
    },
    {
      name: 'removalSedimentPct',
      label: 'Sediment removal (%)',
      kind: 'percent',
      synonyms: listHeaders(SEDIMENT_NAMES),
    },
    {
      name: 'removalNPct',
      label: 'Nitrogen removal (%)',
      kind: 'percent',
      synonyms: listHeaders(NITROGEN_NAMES),
    },
    {
      name: 'removalPPct',
      label: 'Phosphorus removal (%)',
      kind: 'percent',
      synonyms: listHeaders(PHOSPHORUS_NAMES),
    },
    {
      name: 'defaultMaintenanceIntervalDays',
      label: 'Maintenance interval (days)',
      kind: 'number',
    },
    SOURCE_FIELD,
    ID_FIELD,
  ],
};

export const loadingRates: ImportDefinition = {
  pluralLabel: 'loading rates',
  keyField: 'landUse',
  fields: [
    {
      name: 'landUse',
      label: 'Land use',
      kind: 'text',
      isRequired: true,
      synonyms: ['land use', 'land cover', 'name'],
    },
    {
      name: 'sedimentLbAcYr',
      label: 'Sediment (lb/ac/yr)',
      kind: 'number',
      synonyms: listHeaders(SEDIMENT_NAMES),
    },
    {
      name: 'nLbAcYr',
      label: 'Nitrogen (lb/ac/yr)',
      kind: 'number',
      synonyms: listHeaders(NITROGEN_NAMES),
    },
    {
      name: 'pLbAcYr',
      label: 'Phosphorus (lb/ac/yr)',
      kind: 'number',
      synonyms: listHeaders(PHOSPHORUS_NAMES),
    },
    SOURCE_FIELD,
    ID_FIELD,
  ],
};
