import { ADMINISTRATORS } from '@siltline/domain/resources';
import type { FeatureRoutes } from '../../navigation/feature-routes';
import { InspectionFormScreen } from './InspectionFormScreen';
import { InspectionReopenScreen } from './record/InspectionReopenScreen';
import { InspectionStartScreen } from './start/InspectionStartScreen';

export type InspectionParams = {
  InspectionStart: { projectId?: string; bmpIds?: string[] } | undefined;
  InspectionForm: {
    id: string;
    /** Shows an earlier submission, numbered from 1. */
    submissionNumber?: number;
    /** The field whose camera was open when the app was killed. */
    interruptedCaptureKey?: string;
  };
  InspectionReopen: { id: string };
};

export const INSPECTION_ROUTES: FeatureRoutes<InspectionParams> = {
  screens: {
    InspectionStart: { component: InspectionStartScreen, title: 'Start inspection' },
    InspectionForm: { component: InspectionFormScreen, title: 'Inspection' },
    InspectionReopen: {
      component: InspectionReopenScreen,
      title: 'Reopen inspection',
      roles: ADMINISTRATORS,
    },
  },
  menuEntries: [],
};
