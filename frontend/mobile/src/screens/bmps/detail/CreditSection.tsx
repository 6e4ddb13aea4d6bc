import { CREDIT_AT_RISK_DEFINITION, explainCredit } from '@siltline/domain/bmps';
import type { SeriesNeighbor } from '@siltline/domain/bmps';
import { formatDrainageAcres, formatLoad } from '@siltline/domain/loads';
import { joinDetails } from '@siltline/domain/text';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { AppText, Card, ListRow, Notice, RowGroup } from '../../../components';
import { useOpenRecord } from '../../../navigation/use-open-record';
import { useRecords, useToday } from '../../../sync';
import { FigureRow } from '../../load-factors/FigureRow';
import { PollutantFigures } from '../../load-factors/PollutantFigures';
import { useLoadFactors } from '../../load-factors/use-load-factors';

function NeighborRow({
  bmp,
  isUpstream,
}: {
  bmp: SeriesNeighbor;
  isUpstream?: boolean;
}): ReactElement {
  const openRecord = useOpenRecord();
  return (
    <ListRow
      icon={isUpstream ? 'arrow-up-outline' : 'arrow-down-outline'}
      title={bmp.name}
      subtitle={joinDetails(
        isUpstream ? 'Upstream' : 'Downstream',
        formatDrainageAcres(bmp.drainageAcres),
      )}
      onPress={() => openRecord('bmps', bmp.id)}
    />
  );
}

export function CreditSection({ bmpId }: { bmpId: string }): ReactElement | null {
  const bmps = useRecords('bmps');
  const factors = useLoadFactors();
  const today = useToday();
  const credit = useMemo(
    () => explainCredit(bmpId, bmps, factors, today),
    [bmpId, bmps, factors, today],
  );
  if (!credit) return null;

  const { lines, summary, warning, upstreamBmps, downstreamBmp } = credit;
  return (
    <>
      <Card title="Credit, lb/yr">
        <AppText variant="detail" color="secondary">
          {summary}
        </AppText>
        {lines.map(({ label, creditLb, formula }) => (
          <FigureRow key={label} label={label} figure={formatLoad(creditLb)} detail={formula} />
        ))}
        {warning !== null && <Notice tone="warning" message={warning} />}
        {lines.length > 0 && (
          <>
            <PollutantFigures
              caption="Credit at risk, lb/yr"
              formatValue={({ label }) =>
                formatLoad(lines.find((line) => line.label === label)?.creditAtRiskLb ?? null)
              }
            />
            <AppText variant="caption" color="secondary">
              {CREDIT_AT_RISK_DEFINITION}
            </AppText>
          </>
        )}
      </Card>
      {(upstreamBmps.length > 0 || downstreamBmp !== null) && (
        <RowGroup title="In series with">
          {upstreamBmps.map((bmp) => (
            <NeighborRow key={bmp.id} bmp={bmp} isUpstream />
          ))}
          {downstreamBmp && <NeighborRow bmp={downstreamBmp} />}
        </RowGroup>
      )}
    </>
  );
}
