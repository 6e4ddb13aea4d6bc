import type { TemplateContent } from '../../schemas';
import { BMP_MAINTENANCE_STARTER } from './bmp-maintenance';
import { COMPLAINT_INVESTIGATION_STARTER } from './complaint-investigation';
import { CONSTRUCTION_SITE_STARTER } from './construction-site';
import { FINAL_STABILIZATION_STARTER } from './final-stabilization';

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
