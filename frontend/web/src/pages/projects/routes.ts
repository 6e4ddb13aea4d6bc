import type { PageDefinition } from '../../routing/page-definition';

export const PROJECT_PAGES: PageDefinition[] = [];
