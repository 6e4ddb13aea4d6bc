import type { PageDefinition } from '../../routing/page-definition';

export const MAP_PAGES: PageDefinition[] = [];
