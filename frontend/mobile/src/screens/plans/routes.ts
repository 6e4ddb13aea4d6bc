import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';
import { SubmittalFormScreen } from './SubmittalFormScreen';

export type PlanParams = {
  SubmittalForm: FormParams;
};

export const PLAN_ROUTES: FeatureRoutes<PlanParams> = {
  screens: { SubmittalForm: { component: SubmittalFormScreen, title: 'Plan submittal' } },
  menuEntries: [],
};
