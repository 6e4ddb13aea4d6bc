import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';

export type WorkItemParams = {
  WorkItemForm: FormParams;
};

export const WORK_ITEM_ROUTES: FeatureRoutes<WorkItemParams> = {
  screens: {},
  menuEntries: [],
};
