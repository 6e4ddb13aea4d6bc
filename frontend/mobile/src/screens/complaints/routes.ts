import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';

export type ComplaintParams = {
  Complaints: undefined;
  ComplaintForm: FormParams;
};

export const COMPLAINT_ROUTES: FeatureRoutes<ComplaintParams> = {
  screens: {},
  menuEntries: [],
};
