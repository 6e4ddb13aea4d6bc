import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';

export type ContactParams = {
  ContactDetail: { id: string };
  ContactForm: FormParams;
};

export const CONTACT_ROUTES: FeatureRoutes<ContactParams> = {
  screens: {},
  menuEntries: [],
};
