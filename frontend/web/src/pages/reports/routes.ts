import type { PageDefinition } from '../../routing/page-definition';

export const REPORT_PAGES: PageDefinition[] = [];
