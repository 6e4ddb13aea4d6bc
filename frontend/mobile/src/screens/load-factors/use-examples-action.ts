import { EXAMPLES_BY_RESOURCE } from '@siltline/domain/load-factors';
import type { FactorResource } from '@siltline/domain/load-factors';
import { formatCount } from '@siltline/domain/text';
import { showErrorToast, showToast } from '../../components';
import type { Action } from '../../components';
import { useAccount } from '../../sync';

export function useExamplesAction(resource: FactorResource): Action {
  const account = useAccount();
  const examples = EXAMPLES_BY_RESOURCE[resource];

  async function addExamples(): Promise<void> {
    for (const values of examples) await account.createRecord(resource, values);
    showToast('Examples added');
  }

  return {
    label: `Add ${formatCount(examples.length, 'example')}`,
    onPress: () => addExamples().catch(showErrorToast),
  };
}
