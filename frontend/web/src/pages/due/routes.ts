import type { PageDefinition } from '../../routing/page-definition';

export const DUE_PAGES: PageDefinition[] = [];
