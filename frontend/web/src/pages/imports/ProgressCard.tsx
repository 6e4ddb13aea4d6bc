import type { ImportProgress } from '@siltline/domain/imports';
import { groupDigits } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Card } from '../../components';

/** Each phase fills half of the bar. */
function calculatePercent({ phase, completedCount, totalCount }: ImportProgress): number {
  return Math.round((phase === 'saving' ? 50 : 0) + (50 * completedCount) / totalCount);
}

function describeProgress({ phase, completedCount, totalCount }: ImportProgress): string {
  const counts = [completedCount, totalCount]
    .map((count) => groupDigits(String(count)))
    .join(' of ');
  return phase === 'saving' ? `Saving record ${counts}…` : `Checking row ${counts}…`;
}

export function ProgressCard({ progress }: { progress: ImportProgress | null }): ReactElement {
  const percent = progress ? calculatePercent(progress) : 0;
  return (
    <Card title="Importing" description="The rows appear together when the import ends.">
      <div
        role="progressbar"
        aria-label="Import progress"
        aria-valuenow={percent}
        className="h-2.5 overflow-hidden rounded-full bg-input"
      >
        <div className="h-full bg-primary transition-[width]" style={{ width: `${percent}%` }} />
      </div>
      <p className="mt-2 tabular-nums text-secondary">
        {progress ? describeProgress(progress) : 'Sending the file…'}
      </p>
    </Card>
  );
}
