import { IoBarChartOutline } from 'react-icons/io5';
import { generatePath } from 'react-router';
import { parsePageNumber } from '../../components/table/use-table-parameters';
import type { PageDefinition } from '../../routing/page-definition';
import { getPageRange } from './page-range';

function getPageQuery(searchParams: URLSearchParams): object {
  const { page, ...query } = Object.fromEntries(searchParams);
  return { ...query, ...getPageRange(parsePageNumber(page)) };
}

export const REPORT_PAGES: PageDefinition[] = [
  {
    path: '/reports',
    loadComponent: async () => (await import('./ReportsPage')).ReportsPage,
    link: { group: 'Data', label: 'Reports', icon: IoBarChartOutline },
  },
  {
    path: '/reports/filed/:id',
    loadComponent: async () => (await import('./FiledReportPage')).FiledReportPage,
    getRequest: ({ id = '' }, searchParams) => ({
      path: generatePath('/report-snapshots/:id', { id }),
      query: getPageQuery(searchParams),
    }),
  },
  {
    path: '/reports/:reportType',
    loadComponent: async () => (await import('./ReportPage')).ReportPage,
    getRequest: ({ reportType = '' }, searchParams) => ({
      path: generatePath('/reports/:reportType', { reportType }),
      query: getPageQuery(searchParams),
    }),
  },
];
