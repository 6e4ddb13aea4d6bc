import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';
import { BmpDetailScreen } from './detail/BmpDetailScreen';
import { BmpFormScreen } from './form/BmpFormScreen';

export type BmpParams = {
  BmpDetail: { id: string };
  BmpForm: FormParams;
};

export const BMP_ROUTES: FeatureRoutes<BmpParams> = {
  screens: {
    BmpDetail: { component: BmpDetailScreen, title: 'BMP' },
    BmpForm: { component: BmpFormScreen, title: 'BMP' },
  },
  menuEntries: [],
};
