import type { FeatureRoutes } from '../../navigation/feature-routes';

export type TemplateParams = {
  Templates: undefined;
  TemplateEditor: { id?: string };
};

export const TEMPLATE_ROUTES: FeatureRoutes<TemplateParams> = {
  screens: {},
  menuEntries: [],
};
