import type { FeatureRoutes } from '../../navigation/feature-routes';

export type MoreParams = {
  SyncStatus: undefined;
  ChangePassword: undefined;
};

export const MORE_ROUTES: FeatureRoutes<MoreParams> = {
  screens: {},
  menuEntries: [],
};
