import type { FeatureRoutes } from '../../navigation/feature-routes';
import { MapEditorScreen } from './MapEditorScreen';

export type MapParams = {
  MapEditor: { projectId: string };
};

export const MAP_ROUTES: FeatureRoutes<MapParams> = {
  screens: { MapEditor: { component: MapEditorScreen, title: 'Project boundary' } },
  menuEntries: [],
};
