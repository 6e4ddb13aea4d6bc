import type { PageDefinition } from '../../routing/page-definition';

export const DASHBOARD_PAGES: PageDefinition[] = [];
