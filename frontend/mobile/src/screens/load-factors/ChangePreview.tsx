import { formatLoadChange, listChangeNotes } from '@siltline/domain/load-factors';
import type { FactorChangePreview } from '@siltline/domain/load-factors';
import { formatLoad } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { AppText } from '../../components';
import { FigureRow } from './FigureRow';

export function ChangePreview({ preview }: { preview: FactorChangePreview }): ReactElement {
  return (
    <>
      <AppText variant="label" color="secondary">
        Total credit today, lb/yr
      </AppText>
      {preview.totals.map(({ label, beforeLb, afterLb, changeLb }) => (
        <FigureRow
          key={label}
          label={label}
          figure={formatLoadChange(changeLb)}
          detail={`${formatLoad(beforeLb)} → ${formatLoad(afterLb)}`}
        />
      ))}
      <AppText variant="detail" color="secondary">
        {listChangeNotes(preview).join(' ')}
      </AppText>
    </>
  );
}
