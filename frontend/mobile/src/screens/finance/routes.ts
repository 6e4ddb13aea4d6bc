import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';

export type FinanceParams = {
  FeeForm: FormParams;
  BondForm: FormParams;
  FeeTypes: undefined;
  FeeTypeForm: FormParams;
  BondTypes: undefined;
  BondTypeForm: FormParams;
};

export const FINANCE_ROUTES: FeatureRoutes<FinanceParams> = {
  screens: {},
  menuEntries: [],
};
