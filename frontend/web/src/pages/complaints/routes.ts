import type { PageDefinition } from '../../routing/page-definition';

export const COMPLAINT_PAGES: PageDefinition[] = [];
