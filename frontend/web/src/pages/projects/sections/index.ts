import type { PageDefinition } from '../../../routing/page-definition';

export const PROJECT_SECTIONS: (PageDefinition & { label: string })[] = [
  {
    label: 'Overview',
    path: '',
    loadComponent: async () => (await import('./OverviewSection')).OverviewSection,
  },
  {
    label: 'Plans',
    path: 'plans',
    loadComponent: async () => (await import('./PlansSection')).PlansSection,
  },
  {
    label: 'Fees and bonds',
    path: 'finance',
    loadComponent: async () => (await import('./FinanceSection')).FinanceSection,
  },
  {
    label: 'BMPs',
    path: 'bmps',
    loadComponent: async () => (await import('../../bmps/ProjectBmpsSection')).ProjectBmpsSection,
  },
  {
    label: 'Inspections',
    path: 'inspections',
    loadComponent: async () =>
      (await import('../../inspections/ProjectInspectionsSection')).ProjectInspectionsSection,
  },
  {
    label: 'Work items',
    path: 'work-items',
    loadComponent: async () => (await import('./WorkItemsSection')).WorkItemsSection,
  },
  {
    label: 'Complaints',
    path: 'complaints',
    loadComponent: async () => (await import('./ComplaintsSection')).ComplaintsSection,
  },
  {
    label: 'Contacts',
    path: 'contacts',
    loadComponent: async () => (await import('./ContactsSection')).ContactsSection,
  },
  {
    label: 'Activity',
    path: 'activity',
    loadComponent: async () => (await import('./ActivitySection')).ActivitySection,
  },
];
