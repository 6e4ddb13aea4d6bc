import type { FeatureRoutes } from '../../navigation/feature-routes';
import { DueListScreen } from './DueListScreen';

export type DueParams = {
  DueList: undefined;
};

export const DUE_ROUTES: FeatureRoutes<DueParams> = {
  screens: { DueList: { component: DueListScreen, title: 'Due list' } },
  menuEntries: [
    {
      section: 'work',
      label: 'Due list',
      description: 'Sites and BMPs that need a visit',
      icon: 'alarm-outline',
      route: 'DueList',
    },
  ],
};
