import { ADMINISTRATORS } from '@siltline/domain/resources';
import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';
import { BmpTypeFormScreen } from './BmpTypeFormScreen';
import { BmpTypesScreen } from './BmpTypesScreen';
import { LoadingRateFormScreen } from './LoadingRateFormScreen';
import { LoadingRatesScreen } from './LoadingRatesScreen';
import { OrganizationSettingsScreen } from './OrganizationSettingsScreen';
import { WatershedFormScreen } from './WatershedFormScreen';
import { WatershedsScreen } from './WatershedsScreen';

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
  screens: {
    BmpTypes: { component: BmpTypesScreen, title: 'BMP types', roles: ADMINISTRATORS },
    LoadingRates: { component: LoadingRatesScreen, title: 'Loading rates', roles: ADMINISTRATORS },
    Watersheds: { component: WatershedsScreen, title: 'Watersheds', roles: ADMINISTRATORS },
    OrganizationSettings: {
      component: OrganizationSettingsScreen,
      title: 'Organization settings',
      roles: ADMINISTRATORS,
    },
    // Report rows open these for every role. They are read-only for all but administrators.
    BmpTypeForm: { component: BmpTypeFormScreen, title: 'BMP type' },
    LoadingRateForm: { component: LoadingRateFormScreen, title: 'Loading rate' },
    WatershedForm: { component: WatershedFormScreen, title: 'Watershed' },
  },
  menuEntries: [
    {
      section: 'admin',
      label: 'BMP types',
      description: 'Removal efficiencies and intervals',
      icon: 'funnel-outline',
      route: 'BmpTypes',
    },
    {
      section: 'admin',
      label: 'Loading rates',
      description: 'Pounds per acre for each land use',
      icon: 'rainy-outline',
      route: 'LoadingRates',
    },
    {
      section: 'admin',
      label: 'Watersheds',
      description: 'Reduction targets and dates',
      icon: 'git-merge-outline',
      route: 'Watersheds',
    },
    {
      section: 'admin',
      label: 'Organization settings',
      description: 'Time zone, reporting year and map',
      icon: 'settings-outline',
      route: 'OrganizationSettings',
    },
  ],
};
