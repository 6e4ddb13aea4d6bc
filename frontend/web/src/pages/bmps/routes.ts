import type { PageDefinition } from '../../routing/page-definition';

export const BMP_PAGES: PageDefinition[] = [];
