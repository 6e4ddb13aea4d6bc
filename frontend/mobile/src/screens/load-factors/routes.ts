import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';

export type LoadFactorParams = {
  BmpTypeForm: FormParams;
  LoadingRateForm: FormParams;
  WatershedForm: FormParams;
  BmpTypes: undefined;
  LoadingRates: undefined;
  Watersheds: undefined;
  OrganizationSettings: undefined;
};

export const LOAD_FACTOR_ROUTES: FeatureRoutes<LoadFactorParams> = {
  screens: {},
  menuEntries: [],
};
