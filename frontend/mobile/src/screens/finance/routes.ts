import { ADMINISTRATORS } from '@siltline/domain/resources';
import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';
import { BondFormScreen } from './BondFormScreen';
import { ChargeTypeFormScreen } from './ChargeTypeFormScreen';
import { ChargeTypesScreen } from './ChargeTypesScreen';
import { FeeFormScreen } from './FeeFormScreen';

export type FinanceParams = {
  FeeForm: FormParams;
  BondForm: FormParams;
  FeeTypes: undefined;
  FeeTypeForm: FormParams;
  BondTypes: undefined;
  BondTypeForm: FormParams;
};

export const FINANCE_ROUTES: FeatureRoutes<FinanceParams> = {
  screens: {
    FeeForm: { component: FeeFormScreen, title: 'Fee' },
    BondForm: { component: BondFormScreen, title: 'Bond' },
    FeeTypes: { component: ChargeTypesScreen, title: 'Fee types', roles: ADMINISTRATORS },
    FeeTypeForm: { component: ChargeTypeFormScreen, title: 'Fee type', roles: ADMINISTRATORS },
    BondTypes: { component: ChargeTypesScreen, title: 'Bond types', roles: ADMINISTRATORS },
    BondTypeForm: { component: ChargeTypeFormScreen, title: 'Bond type', roles: ADMINISTRATORS },
  },
  menuEntries: [
    {
      section: 'admin',
      label: 'Fee types',
      description: 'Names and usual amounts',
      icon: 'cash-outline',
      route: 'FeeTypes',
    },
    {
      section: 'admin',
      label: 'Bond types',
      description: 'Names and usual amounts',
      icon: 'shield-checkmark-outline',
      route: 'BondTypes',
    },
  ],
};
