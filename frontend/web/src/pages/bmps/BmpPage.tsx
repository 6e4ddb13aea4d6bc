import type { CreditExplanation } from '@siltline/domain/bmps';
import { explainLoads } from '@siltline/domain/loads';
import { toStoredRecord } from '@siltline/domain/resources';
import type { BmpView } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Card, Notice, QueryState, RecordHeader, RecordPage, useApiQuery } from '../../components';
import { useLoadFactors } from '../load-factors/use-load-factors';
import { RecordMap } from '../map/RecordMap';
import { BmpFormButton } from './BmpFormButton';
import { BmpHistory } from './BmpHistory';
import { CreditCard } from './CreditCard';
import { DetailsCard } from './DetailsCard';
import { LoadsTable } from './LoadsTable';
import { SeriesCard } from './SeriesCard';

function BmpDetail({ bmp }: { bmp: BmpView }): ReactElement {
  const factorsQuery = useLoadFactors();
  const creditQuery = useApiQuery<CreditExplanation>(`/bmps/${bmp.id}/credit`);
  return (
    <>
      <RecordHeader
        resource="bmps"
        record={bmp}
        title={bmp.name}
        status={bmp.status}
        projectSection="bmps"
      >
        <BmpFormButton bmp={bmp} />
      </RecordHeader>
      <div className="grid gap-4 lg:grid-cols-2">
        {bmp.maintenanceReasons.length > 0 && (
          <Notice tone="warning" className="col-span-full font-medium">
            {bmp.maintenanceReasons.join(' · ')}
          </Notice>
        )}
        <Card title="Estimated loads">
          <QueryState query={factorsQuery}>
            {(factors) => <LoadsTable explanation={explainLoads(bmp, factors)} />}
          </QueryState>
        </Card>
        <CreditCard query={creditQuery} />
        {creditQuery.data && <SeriesCard bmp={bmp} credit={creditQuery.data} />}
        <QueryState query={factorsQuery}>
          {(factors) => <DetailsCard bmp={toStoredRecord('bmps', bmp)} factors={factors} />}
        </QueryState>
        <Card title="Location">
          {bmp.location ? (
            <RecordMap resource="bmps" record={bmp} />
          ) : (
            <p className="text-secondary">Not on the map yet. Choose Edit to draw it.</p>
          )}
        </Card>
        <BmpHistory bmp={bmp} />
      </div>
    </>
  );
}

export function BmpPage(): ReactElement {
  return <RecordPage resource="bmps">{(bmp) => <BmpDetail bmp={bmp} />}</RecordPage>;
}
