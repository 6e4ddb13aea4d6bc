import type { PageDefinition } from '../../routing/page-definition';

export const USER_PAGES: PageDefinition[] = [];
