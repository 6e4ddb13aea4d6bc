import type { PageDefinition } from '../../routing/page-definition';

export const WORK_ITEM_PAGES: PageDefinition[] = [];
