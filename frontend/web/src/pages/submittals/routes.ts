import type { PageDefinition } from '../../routing/page-definition';

export const SUBMITTAL_PAGES: PageDefinition[] = [];
