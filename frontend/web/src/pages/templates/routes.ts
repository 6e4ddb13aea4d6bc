import type { PageDefinition } from '../../routing/page-definition';

export const TEMPLATE_PAGES: PageDefinition[] = [];
