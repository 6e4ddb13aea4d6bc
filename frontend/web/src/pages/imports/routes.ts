import type { PageDefinition } from '../../routing/page-definition';

export const IMPORT_PAGES: PageDefinition[] = [];
