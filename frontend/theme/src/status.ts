import type { TemplateChange } from '@siltline/domain/templates';
import { formatEnumValue } from '@siltline/domain/text';
import type { Tone } from './colors';

const STATUSES_BY_TONE: Record<Exclude<Tone, 'neutral'>, string[]> = {
  warning: [
    'in_review',
    'pending',
    'due',
    'minor_issues',
    'open',
    'investigating',
    'revisions_required',
    'draft',
    'missed_interval',
    'due_soon',
  ],
  info: ['submitted', 'planned', 'held', 'done', 'approved', 'on_track'],
  active: ['active_construction', 'in_progress', 'partially_released', 'needs_repair'],
  success: [
    'stabilized',
    'post_construction',
    'installed',
    'paid',
    'released',
    'compliant',
    'verified',
    'resolved',
    'pass',
    'met',
    'on_schedule',
  ],
  error: [
    'denied',
    'called',
    'needs_maintenance',
    'non_compliant',
    'new',
    'fail',
    'shortfall',
    'overdue',
  ],
};

const TONES_BY_STATUS = new Map(
  Object.entries(STATUSES_BY_TONE).flatMap(([tone, statuses]) =>
    statuses.map((status) => [status, tone as Tone] as const),
  ),
);

/** The label and badge tone of any status, decision, result or answer. */
export function getStatusAppearance(status: string): { label: string; tone: Tone } {
  return { label: formatEnumValue(status), tone: TONES_BY_STATUS.get(status) ?? 'neutral' };
}

const TONES_BY_CHANGE: Record<TemplateChange['kind'], Tone> = {
  added: 'success',
  removed: 'error',
  changed: 'warning',
  moved: 'info',
};

/** The label and badge tone of a difference between two checklist versions. */
export function getChangeAppearance(kind: TemplateChange['kind']): { label: string; tone: Tone } {
  return { label: formatEnumValue(kind), tone: TONES_BY_CHANGE[kind] };
}
