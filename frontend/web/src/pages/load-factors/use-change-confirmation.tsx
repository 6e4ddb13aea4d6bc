import {
  describeAffectedBmps,
  formatLoadChange,
  listChangeNotes,
} from '@siltline/domain/load-factors';
import type { FactorChangePreview, FactorResource } from '@siltline/domain/load-factors';
import { formatLoad } from '@siltline/domain/loads';
import type { FieldValues } from '@siltline/domain/mutations';
import type { ReactElement } from 'react';
import { useApiClient, useConfirm } from '../../components';
import { FigureTable } from './FigureTable';

function ChangePreview({ preview }: { preview: FactorChangePreview }): ReactElement {
  return (
    <>
      <FigureTable
        headers={['Total credit, lb/yr', 'Now', 'After', 'Change']}
        rows={preview.totals.map(({ label, beforeLb, afterLb, changeLb }) => ({
          label,
          figures: [formatLoad(beforeLb), formatLoad(afterLb), formatLoadChange(changeLb)],
        }))}
      />
      <p className="mt-3 text-secondary">{listChangeNotes(preview).join(' ')}</p>
    </>
  );
}

/** Returns a form's `confirmSave`, which shows the effect of a change that affects any BMP. */
export function useChangeConfirmation(
  resource: FactorResource,
  id?: string,
): (values: FieldValues) => Promise<boolean> {
  const apiClient = useApiClient();
  const confirm = useConfirm();

  return async (values) => {
    const preview = await apiClient.requestJson<FactorChangePreview>({
      method: 'POST',
      path: '/factor-change-previews',
      body: { resource, id, values },
    });
    if (preview.affectedBmpCount === 0) return true;
    return confirm({
      title: describeAffectedBmps(preview),
      message: <ChangePreview preview={preview} />,
      confirmLabel: 'Save change',
      cancelLabel: 'Keep editing',
    });
  };
}
