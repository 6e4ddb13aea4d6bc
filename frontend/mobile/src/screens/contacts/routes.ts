import type { FeatureRoutes } from '../../navigation/feature-routes';
import type { FormParams } from '../../navigation/form-params';
import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactFormScreen } from './ContactFormScreen';

export type ContactParams = {
  ContactDetail: { id: string };
  ContactForm: FormParams;
};

export const CONTACT_ROUTES: FeatureRoutes<ContactParams> = {
  screens: {
    ContactDetail: { component: ContactDetailScreen, title: 'Contact' },
    ContactForm: { component: ContactFormScreen, title: 'Contact' },
  },
  menuEntries: [],
};
