import { formatLoad } from '@siltline/domain/loads';
import type { LoadExplanation } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { FigureTable } from '../load-factors/FigureTable';

interface LoadsTableProps {
  explanation: LoadExplanation;
  /** In a form, a missing input is expected and not yet a warning. */
  isDraft?: boolean;
}

export function LoadsTable({
  explanation: { lines, missingInputs },
  isDraft,
}: LoadsTableProps): ReactElement {
  return (
    <>
      <FigureTable
        headers={['Pollutant', 'Load, lb/yr']}
        rows={lines.map(({ label, formula, loadLb }) => ({
          label,
          formula,
          figures: [formatLoad(loadLb)],
        }))}
      />
      {missingInputs.length > 0 && (
        <Notice tone={isDraft ? 'info' : 'warning'} className="mt-2 whitespace-pre-line">
          {missingInputs.join('\n')}
        </Notice>
      )}
    </>
  );
}
