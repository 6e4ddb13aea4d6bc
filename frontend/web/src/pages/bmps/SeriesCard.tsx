import type { CreditExplanation, SeriesNeighbor } from '@siltline/domain/bmps';
import { formatDrainageAcres } from '@siltline/domain/loads';
import type { ReactElement, ReactNode } from 'react';
import { IoArrowForwardOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Card, getRecordPath } from '../../components';
import { NameCell } from '../load-factors/NameCell';

const NODE_CLASSES = 'block max-w-64 rounded-xl border px-3.5 py-2';

function NeighborLink({ bmp }: { bmp: SeriesNeighbor }): ReactElement {
  return (
    <Link
      to={getRecordPath('bmps', bmp.id)}
      className={`${NODE_CLASSES} text-primary hover:bg-input`}
    >
      <NameCell name={bmp.name} detail={formatDrainageAcres(bmp.drainageAcres)} />
    </Link>
  );
}

function FlowArrow(): ReactElement {
  return (
    <IoArrowForwardOutline
      role="img"
      aria-label="drains into"
      size={20}
      className="shrink-0 text-secondary"
    />
  );
}

export function SeriesCard({
  bmp,
  credit: { upstreamBmps, downstreamBmp },
}: {
  bmp: SeriesNeighbor;
  credit: CreditExplanation;
}): ReactNode {
  if (upstreamBmps.length === 0 && !downstreamBmp) return null;
  return (
    <Card title="In series" className="col-span-full">
      <div className="flex flex-wrap items-center gap-3">
        {upstreamBmps.length > 0 && (
          <>
            <div className="-m-1 max-h-80 space-y-2 overflow-y-auto p-1">
              {upstreamBmps.map((upstreamBmp) => (
                <NeighborLink key={upstreamBmp.id} bmp={upstreamBmp} />
              ))}
            </div>
            <FlowArrow />
          </>
        )}
        <div aria-current="true" className={`${NODE_CLASSES} border-primary bg-primary-tint`}>
          <NameCell name={bmp.name} detail={formatDrainageAcres(bmp.drainageAcres)} />
        </div>
        {downstreamBmp && (
          <>
            <FlowArrow />
            <NeighborLink bmp={downstreamBmp} />
          </>
        )}
      </div>
    </Card>
  );
}
