import type { PageDefinition } from '../../routing/page-definition';

export const CHARGE_TYPE_PAGES: PageDefinition[] = [];
