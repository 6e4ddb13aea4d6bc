import type { FeatureRoutes } from '../../navigation/feature-routes';

export type DueParams = {
  DueList: undefined;
};

export const DUE_ROUTES: FeatureRoutes<DueParams> = {
  screens: {},
  menuEntries: [],
};
