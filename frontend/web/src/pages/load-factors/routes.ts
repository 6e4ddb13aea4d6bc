import type { PageDefinition } from '../../routing/page-definition';

export const LOAD_FACTOR_PAGES: PageDefinition[] = [];
