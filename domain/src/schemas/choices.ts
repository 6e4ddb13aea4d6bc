/** The values of enumerated fields. Pages that only show records load these without zod. */

export const ROLES = ['admin', 'reviewer', 'inspector'] as const;
export type Role = (typeof ROLES)[number];

export const PROJECT_STATUSES = [
  'submitted',
  'in_review',
  'approved',
  'active_construction',
  'stabilized',
  'post_construction',
  'closed',
] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export const SUBMITTAL_DECISIONS = ['pending', 'approved', 'revisions_required', 'denied'] as const;

export const FEE_STATUSES = ['due', 'paid', 'waived'] as const;
export const BOND_STATUSES = ['held', 'partially_released', 'released', 'called'] as const;

export const RECORDED_BMP_STATUSES = ['planned', 'installed', 'removed'] as const;
export type RecordedBmpStatus = (typeof RECORDED_BMP_STATUSES)[number];
export const BMP_STATUSES = ['planned', 'installed', 'needs_maintenance', 'removed'] as const;
export type BmpStatus = (typeof BMP_STATUSES)[number];
export const OWNERSHIPS = ['public', 'private'] as const;

export const ANSWERS = ['pass', 'fail', 'na'] as const;
export type Answer = (typeof ANSWERS)[number];
export const INSPECTION_RESULTS = ['compliant', 'minor_issues', 'non_compliant'] as const;
export type InspectionResult = (typeof INSPECTION_RESULTS)[number];
export const INSPECTION_STATUSES = ['draft', 'submitted'] as const;
export const VISIT_TYPES = ['routine', 'after_rain', 'follow_up', 'complaint', 'final'] as const;

export const WORK_ITEM_STATUSES = ['open', 'in_progress', 'done', 'verified'] as const;
export type WorkItemStatus = (typeof WORK_ITEM_STATUSES)[number];
export const OPEN_WORK_ITEM_STATUSES: readonly WorkItemStatus[] = ['open', 'in_progress'];

export const COMPLAINT_STATUSES = ['new', 'investigating', 'resolved', 'unfounded'] as const;
