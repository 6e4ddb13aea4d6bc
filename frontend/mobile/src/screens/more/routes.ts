import type { FeatureRoutes } from '../../navigation/feature-routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

export type MoreParams = {
  SyncStatus: undefined;
  ChangePassword: undefined;
};

export const MORE_ROUTES: FeatureRoutes<MoreParams> = {
  screens: {
    SyncStatus: { component: SyncStatusScreen, title: 'Sync' },
    ChangePassword: { component: ChangePasswordScreen, title: 'Change password' },
  },
  menuEntries: [
    { section: 'account', label: 'Change password', icon: 'key-outline', route: 'ChangePassword' },
  ],
};
