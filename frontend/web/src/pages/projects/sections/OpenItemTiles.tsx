import { calculateBondTotals, calculateFeeTotals } from '@siltline/domain/projects';
import { OPEN_WORK_ITEM_STATUSES, isComplaintClosed } from '@siltline/domain/schemas';
import { formatAmount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { OptionalValue, getRecordPath, useAllRecords } from '../../../components';

export function OpenItemTiles({ projectId }: { projectId: string }): ReactElement {
  const submittals = useAllRecords('submittals', { projectId, decision: 'pending' }).data;
  const fees = useAllRecords('fees', { projectId }).data;
  const bonds = useAllRecords('bonds', { projectId }).data;
  const workItems = useAllRecords('work-items', {
    projectId,
    status: OPEN_WORK_ITEM_STATUSES.join(),
  }).data;
  const complaints = useAllRecords('complaints', { projectId }).data?.filter(
    (complaint) => !isComplaintClosed(complaint),
  );
  const tiles = [
    { label: 'Awaiting review', section: 'plans', value: submittals?.length },
    {
      label: 'Fees due',
      section: 'finance',
      value: fees && formatAmount(calculateFeeTotals(fees).due),
    },
    {
      label: 'Bonds held',
      section: 'finance',
      value: bonds && formatAmount(calculateBondTotals(bonds).held),
    },
    { label: 'Open work items', section: 'work-items', value: workItems?.length },
    { label: 'Open complaints', section: 'complaints', value: complaints?.length },
  ];
  return (
    <div className="flex flex-wrap gap-4">
      {tiles.map(({ label, section, value }) => (
        <Link
          key={label}
          to={`${getRecordPath('projects', projectId)}/${section}`}
          className="flex-1 whitespace-nowrap rounded-2xl border bg-card px-card py-3 shadow-soft hover:border-primary"
        >
          <span className="block text-caption text-secondary">{label}</span>
          <span className="text-lg font-semibold tabular-nums">
            <OptionalValue>{value}</OptionalValue>
          </span>
        </Link>
      ))}
    </div>
  );
}
