import type { PageDefinition } from '../../routing/page-definition';

export const FINANCE_PAGES: PageDefinition[] = [];
