import { formatLoad } from '@siltline/domain/loads';
import type { LoadExplanation } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { Card, Notice } from '../../components';
import { FigureRow } from '../load-factors/FigureRow';

interface LoadsCardProps {
  explanation: LoadExplanation;
  /** In a form, a missing input is expected and not yet a warning. */
  isDraft?: boolean;
}

export function LoadsCard({
  explanation: { lines, missingInputs },
  isDraft,
}: LoadsCardProps): ReactElement {
  return (
    <Card title="Estimated loads, lb/yr">
      {lines.map(({ label, loadLb, formula }) => (
        <FigureRow key={label} label={label} figure={formatLoad(loadLb)} detail={formula} />
      ))}
      {missingInputs.length > 0 && (
        <Notice tone={isDraft ? 'neutral' : 'warning'} message={missingInputs.join('\n')} />
      )}
    </Card>
  );
}
