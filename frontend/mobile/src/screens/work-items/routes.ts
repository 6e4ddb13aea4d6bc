import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';
import { WorkItemFormScreen } from './WorkItemFormScreen';

export type WorkItemParams = {
  WorkItemForm: FormParams;
};

export const WORK_ITEM_ROUTES: FeatureRoutes<WorkItemParams> = {
  screens: {
    WorkItemForm: { component: WorkItemFormScreen, title: 'Work item' },
  },
  menuEntries: [],
};
