import type { PageDefinition } from '../../routing/page-definition';

export const INSPECTION_PAGES: PageDefinition[] = [];
