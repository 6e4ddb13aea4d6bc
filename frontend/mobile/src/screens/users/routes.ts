import { ADMINISTRATORS } from '@siltline/domain/resources';
import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';
import { InviteUserScreen } from './InviteUserScreen';
import { UserFormScreen } from './UserFormScreen';
import { UsersScreen } from './UsersScreen';

export type UserParams = {
  Users: undefined;
  UserForm: FormParams;
  InviteUser: undefined;
};

export const USER_ROUTES: FeatureRoutes<UserParams> = {
  screens: {
    Users: { component: UsersScreen, title: 'Users', roles: ADMINISTRATORS },
    UserForm: { component: UserFormScreen, title: 'User', roles: ADMINISTRATORS },
    InviteUser: { component: InviteUserScreen, title: 'Invite a user', roles: ADMINISTRATORS },
  },
  menuEntries: [
    {
      section: 'admin',
      label: 'Users',
      description: 'Invitations, roles and passwords',
      icon: 'people-outline',
      route: 'Users',
    },
  ],
};
