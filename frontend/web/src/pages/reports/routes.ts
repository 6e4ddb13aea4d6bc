import { IoBarChartOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../routing/page-definition';

export const REPORT_PAGES: PageDefinition[] = [
  {
    path: '/reports',
    loadComponent: async () => (await import('./ReportsPage')).ReportsPage,
    link: { group: 'Data', label: 'Reports', icon: IoBarChartOutline },
  },
  {
    path: '/reports/filed/:id',
    loadComponent: async () => (await import('./FiledReportPage')).FiledReportPage,
  },
  {
    path: '/reports/:reportType',
    loadComponent: async () => (await import('./ReportPage')).ReportPage,
  },
];
