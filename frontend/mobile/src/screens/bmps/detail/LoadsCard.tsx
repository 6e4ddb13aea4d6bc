import { explainLoads, formatLoad } from '@siltline/domain/loads';
import type { Bmp } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Card, Notice } from '../../../components';
import { FigureRow } from '../../load-factors/FigureRow';
import { useLoadFactors } from '../../load-factors/use-load-factors';

export function LoadsCard({ bmp }: { bmp: Bmp }): ReactElement {
  const { lines, missingInputs } = explainLoads(bmp, useLoadFactors());
  return (
    <Card title="Estimated loads, lb/yr">
      {lines.map(({ label, loadLb, formula }) => (
        <FigureRow key={label} label={label} figure={formatLoad(loadLb)} detail={formula} />
      ))}
      {missingInputs.length > 0 && <Notice tone="warning" message={missingInputs.join('\n')} />}
    </Card>
  );
}
