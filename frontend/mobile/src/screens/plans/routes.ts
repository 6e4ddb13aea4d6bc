import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';

export type PlanParams = {
  SubmittalForm: FormParams;
};

export const PLAN_ROUTES: FeatureRoutes<PlanParams> = {
  screens: {},
  menuEntries: [],
};
