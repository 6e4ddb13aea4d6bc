import { IoDocumentTextOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const SUBMITTAL_PAGES: PageDefinition[] = [
  {
    path: '/submittals',
    loadComponent: async () => (await import('./PlanReviewPage')).PlanReviewPage,
    link: { group: 'Office', label: 'Plan review', icon: IoDocumentTextOutline },
  },
  {
    path: '/submittals/:id',
    loadComponent: async () => (await import('./SubmittalPage')).SubmittalPage,
    resource: 'submittals',
  },
];
