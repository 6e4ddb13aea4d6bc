import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';

export type ProjectParams = {
  ProjectDetail: { id: string };
  ProjectForm: FormParams;
  CommentForm: FormParams;
};

export const PROJECT_ROUTES: FeatureRoutes<ProjectParams> = {
  screens: {},
  menuEntries: [],
};
