import type { TemplateContent } from '../../schemas';
import { BMP_MAINTENANCE_STARTER } from './bmp-maintenance';
import { COMPLAINT_INVESTIGATION_STARTER } from './complaint-investigation';
import { CONSTRUCTION_SITE_STARTER } from './construction-site';
import { FINAL_STABILIZATION_STARTER } from './final-stabilization';

export { STANDARD_CERTIFICATION } from './starter';
export {
  BMP_MAINTENANCE_STARTER,
  COMPLAINT_INVESTIGATION_STARTER,
  CONSTRUCTION_SITE_STARTER,
  FINAL_STABILIZATION_STARTER,
};

/** Offered to a new organization. Their limits are examples, for an agency to fit to its permit. */
export const STARTER_TEMPLATES: readonly TemplateContent[] = [
  CONSTRUCTION_SITE_STARTER,
  BMP_MAINTENANCE_STARTER,
  FINAL_STABILIZATION_STARTER,
  COMPLAINT_INVESTIGATION_STARTER,
];

/** The starters that no checklist was made from. Item keys outlast a change of name. */
export function listUnusedStarters(templates: readonly TemplateContent[]): TemplateContent[] {
  const usedKeys = new Set(templates.flatMap(({ items }) => items.map(({ key }) => key)));
  return STARTER_TEMPLATES.filter(({ items }) => !items.some(({ key }) => usedKeys.has(key)));
}
