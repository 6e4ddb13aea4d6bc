import { ADMINISTRATORS } from '@siltline/domain/resources';
import type { FeatureRoutes } from '../../navigation/feature-routes';
import { TemplateEditorScreen } from './editor/TemplateEditorScreen';
import { TemplateVersionScreen } from './history/TemplateVersionScreen';
import { TemplateDetailScreen } from './TemplateDetailScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type TemplateParams = {
  Templates: undefined;
  TemplateDetail: { id: string };
  TemplateEditor: { id?: string };
  TemplateVersion: { id: string };
};

export const TEMPLATE_ROUTES: FeatureRoutes<TemplateParams> = {
  screens: {
    Templates: { component: TemplatesScreen, title: 'Checklists', roles: ADMINISTRATORS },
    TemplateDetail: { component: TemplateDetailScreen, title: 'Checklist', roles: ADMINISTRATORS },
    TemplateEditor: {
      component: TemplateEditorScreen,
      title: 'Edit checklist',
      roles: ADMINISTRATORS,
    },
    TemplateVersion: { component: TemplateVersionScreen, title: 'Version', roles: ADMINISTRATORS },
  },
  menuEntries: [
    {
      section: 'admin',
      label: 'Checklists',
      description: 'Inspection forms and their versions',
      icon: 'list-outline',
      route: 'Templates',
    },
  ],
};
