import type { FeatureRoutes } from '../../navigation/feature-routes';

export type ReportParams = {
  Reports: undefined;
};

export const REPORT_ROUTES: FeatureRoutes<ReportParams> = {
  screens: {},
  menuEntries: [],
};
