import { IoAlarmOutline } from 'react-icons/io5';
import { parsePageNumber } from '../../components/table/use-table-parameters';
import type { PageDefinition } from '../../routing/page-definition';
import { getDuePageQuery } from './due-query';

export const DUE_PAGES: PageDefinition[] = [
  {
    path: '/due',
    loadComponent: async () => (await import('./DueListPage')).DueListPage,
    getRequest: (_params, searchParams) => ({
      path: '/due-list',
      query: getDuePageQuery(
        Object.fromEntries(searchParams),
        parsePageNumber(searchParams.get('page')),
      ),
    }),
    link: { group: 'Field', label: 'Due list', icon: IoAlarmOutline },
  },
];
