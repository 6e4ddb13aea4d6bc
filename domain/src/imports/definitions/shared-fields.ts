import type { ImportField, Lookup } from './types';

export const ID_FIELD: ImportField = { name: 'id', label: 'Siltline ID', kind: 'text' };

export const COORDINATE_FIELDS: ImportField[] = [
  {
    name: 'latitude',
    label: 'Latitude',
    kind: 'coordinate',
    synonyms: ['latitude', 'lat', 'y', 'point y', 'y coord'],
  },
  {
    name: 'longitude',
    label: 'Longitude',
    kind: 'coordinate',
    synonyms: ['longitude', 'lon', 'long', 'lng', 'x', 'point x', 'x coord'],
  },
];

export const PROJECT_LOOKUP: Lookup = { resource: 'projects', keyFields: ['permitNo', 'name'] };
export const CONTACT_LOOKUP: Lookup = { resource: 'contacts', keyFields: ['email', 'name'] };
