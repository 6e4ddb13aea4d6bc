import type { FeatureRoutes } from '../../navigation/feature-routes';

export type MapParams = {
  MapEditor: { resource: 'projects' | 'bmps' | 'complaints'; id: string };
};

export const MAP_ROUTES: FeatureRoutes<MapParams> = {
  screens: {},
  menuEntries: [],
};
