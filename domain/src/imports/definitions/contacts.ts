import { getReferencedIds } from '../../mutations';
import { ID_FIELD, PROJECT_LOOKUP } from './shared-fields';
import type { ImportDefinition } from './types';

export const contacts: ImportDefinition = {
  pluralLabel: 'contacts',
  keyField: 'email',
  secondaryKeyFields: ['name', 'organization'],

  // A file adds a contact to projects, and removes it from none.
  deriveValues: (values, { existing }) => ({
    projectIds: [existing, values].flatMap((record) => getReferencedIds(record, 'projectIds')),
  }),

  fields: [
    {
      name: 'name',
      label: 'Name',
      kind: 'text',
      isRequired: true,
      synonyms: ['contact name', 'full name', 'name', 'contact'],
    },
    {
      name: 'organization',
      label: 'Organization',
      kind: 'text',
      synonyms: ['company', 'company name', 'firm', 'agency'],
    },
    { name: 'role', label: 'Role', kind: 'text', synonyms: ['role', 'title', 'job title'] },
    { name: 'email', label: 'Email', kind: 'text', synonyms: ['email address'] },
    {
      name: 'phone',
      label: 'Phone',
      kind: 'text',
      synonyms: ['phone', 'phone number', 'telephone', 'mobile'],
    },
    {
      name: 'projectIds',
      label: 'Projects',
      kind: 'text',
      synonyms: ['projects permit number', 'permit numbers', 'permit number'],
      lookup: { ...PROJECT_LOOKUP, isList: true },
    },
    ID_FIELD,
  ],
};
