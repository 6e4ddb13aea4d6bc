import type { FeatureRoutes } from '../../navigation/feature-routes';

export type InspectionParams = {
  InspectionStart: { projectId?: string; bmpIds?: string[] } | undefined;
  InspectionForm: { id: string };
};

export const INSPECTION_ROUTES: FeatureRoutes<InspectionParams> = {
  screens: {},
  menuEntries: [],
};
