import { formatLoad } from '../loads';
import { formatCount } from '../text';
import type { FactorChangePreview } from './change-preview';

/** Formats a change in lb/yr as "+1,360.0" or "−9.6". */
export function formatLoadChange(changeLb: number): string {
  const magnitude = formatLoad(Math.abs(changeLb));
  if (magnitude === formatLoad(0)) return magnitude;
  return `${changeLb < 0 ? '−' : '+'}${magnitude}`;
}

export function describeAffectedBmps({ affectedBmpCount }: FactorChangePreview): string {
  return `This change affects ${formatCount(affectedBmpCount, 'BMP')}`;
}

function describeCountChange(countChange: number, predicate: string): string[] {
  if (countChange === 0) return [];
  return [
    `${formatCount(Math.abs(countChange), countChange > 0 ? 'more BMP' : 'fewer BMP')} ${predicate}.`,
  ];
}

/** What a change does besides moving the totals. */
export function listChangeNotes(preview: FactorChangePreview): string[] {
  return [
    ...describeCountChange(preview.unknownCountChange, 'will have an unknown credit'),
    ...describeCountChange(preview.overdueCountChange, 'will be overdue for inspection'),
    'Reports saved as filed keep their figures.',
  ];
}
