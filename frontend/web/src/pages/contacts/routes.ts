import type { PageDefinition } from '../../routing/page-definition';

export const CONTACT_PAGES: PageDefinition[] = [];
