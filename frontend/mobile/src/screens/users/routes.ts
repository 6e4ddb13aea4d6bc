import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';

export type UserParams = {
  Users: undefined;
  UserForm: FormParams;
  InviteUser: undefined;
};

export const USER_ROUTES: FeatureRoutes<UserParams> = {
  screens: {},
  menuEntries: [],
};
