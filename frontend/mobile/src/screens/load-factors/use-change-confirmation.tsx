import {
  describeAffectedBmps,
  factorChangeSchema,
  previewFactorChange,
} from '@siltline/domain/load-factors';
import type { FactorResource } from '@siltline/domain/load-factors';
import type { FieldValues } from '@siltline/domain/mutations';
import { useConfirm } from '../../components';
import { useAccount, useToday } from '../../sync';
import { ChangePreview } from './ChangePreview';

/** Returns a form's `confirmSave`, which shows the effect of a change that affects any BMP. */
export function useChangeConfirmation(
  resource: FactorResource,
  id: string,
): (values: FieldValues) => Promise<boolean> {
  const { repository } = useAccount();
  const today = useToday();
  const confirm = useConfirm();

  return async (values) => {
    const inputs = {
      bmps: repository.listRecords('bmps'),
      bmpTypes: repository.listRecords('bmp-types'),
      loadingRates: repository.listRecords('loading-rates'),
      today,
    };
    const preview = previewFactorChange(inputs, factorChangeSchema.parse({ resource, id, values }));
    if (preview.affectedBmpCount === 0) return true;
    return confirm({
      title: describeAffectedBmps(preview),
      content: <ChangePreview preview={preview} />,
      confirmLabel: 'Save change',
      cancelLabel: 'Keep editing',
    });
  };
}
