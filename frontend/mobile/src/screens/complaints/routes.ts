import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';
import { ComplaintFormScreen } from './ComplaintFormScreen';
import { ComplaintsScreen } from './ComplaintsScreen';

export type ComplaintParams = {
  Complaints: undefined;
  ComplaintForm: FormParams;
};

export const COMPLAINT_ROUTES: FeatureRoutes<ComplaintParams> = {
  screens: {
    Complaints: { component: ComplaintsScreen, title: 'Complaints' },
    ComplaintForm: { component: ComplaintFormScreen, title: 'Complaint' },
  },
  menuEntries: [
    {
      section: 'work',
      label: 'Complaints',
      description: 'With or without a project',
      icon: 'megaphone-outline',
      route: 'Complaints',
    },
  ],
};
