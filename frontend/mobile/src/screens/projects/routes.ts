import { ADMINISTRATORS } from '@siltline/domain/resources';
import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';
import { CommentFormScreen } from './activity/CommentFormScreen';
import { ProjectDetailScreen } from './ProjectDetailScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { SetupScreen } from './SetupScreen';

export type ProjectParams = {
  ProjectDetail: { id: string };
  ProjectForm: FormParams;
  CommentForm: FormParams;
  Setup: undefined;
};

export const PROJECT_ROUTES: FeatureRoutes<ProjectParams> = {
  screens: {
    ProjectDetail: { component: ProjectDetailScreen, title: 'Project' },
    ProjectForm: { component: ProjectFormScreen, title: 'Project' },
    CommentForm: { component: CommentFormScreen, title: 'Comment' },
    Setup: { component: SetupScreen, title: 'Set up Siltline', roles: ADMINISTRATORS },
  },
  menuEntries: [],
};
