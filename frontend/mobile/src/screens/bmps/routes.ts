import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';

export type BmpParams = {
  BmpDetail: { id: string };
  BmpForm: FormParams;
};

export const BMP_ROUTES: FeatureRoutes<BmpParams> = {
  screens: {},
  menuEntries: [],
};
