import { ADMINISTRATORS } from '@siltline/domain/resources';
import { IoListOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const TEMPLATE_PAGES: PageDefinition[] = [
  {
    path: '/templates',
    loadComponent: async () => (await import('./TemplatesPage')).TemplatesPage,
    roles: ADMINISTRATORS,
    link: { group: 'Admin', label: 'Checklists', icon: IoListOutline },
  },
  {
    path: '/templates/new',
    loadComponent: async () => (await import('./editor/TemplateEditorPage')).NewTemplatePage,
    roles: ADMINISTRATORS,
  },
  {
    path: '/templates/:id',
    loadComponent: async () => (await import('./TemplatePage')).TemplatePage,
    resource: 'templates',
  },
  {
    path: '/templates/:id/edit',
    loadComponent: async () => (await import('./editor/TemplateEditorPage')).EditTemplatePage,
    resource: 'templates',
    roles: ADMINISTRATORS,
  },
];
