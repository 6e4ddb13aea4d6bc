import type { Role } from '@siltline/domain/schemas';
import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import type { RootParamList, RouteName, ScreenProps } from './param-list';

export interface ScreenDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** A screen can replace it with `useHeader`. */
  title: string;
  /** The roles for which the route exists. Defaults to all. */
  roles?: readonly Role[];
}

type RouteNameWithoutParams = {
  [Name in RouteName]: undefined extends RootParamList[Name] ? Name : never;
}[RouteName];

/** A row of the More tab. It is hidden from roles for which `route` does not exist. */
export interface MenuEntry {
  section: 'work' | 'admin' | 'account';
  label: string;
  description?: string;
  icon: IconName;
  route: RouteNameWithoutParams;
}

/** What each `screens/<feature>/routes.ts` exports. */
export interface FeatureRoutes<Params> {
  screens: { [Name in keyof Params & RouteName]: ScreenDefinition<Name> };
  menuEntries: MenuEntry[];
}
