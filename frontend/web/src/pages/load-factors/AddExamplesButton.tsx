import { EXAMPLES_BY_RESOURCE } from '@siltline/domain/load-factors';
import type { FactorResource } from '@siltline/domain/load-factors';
import { formatCount } from '@siltline/domain/text';
import type { ReactNode } from 'react';
import { Button, useAction, useCanWrite, useRecordMutations } from '../../components';

export function AddExamplesButton({ resource }: { resource: FactorResource }): ReactNode {
  const examples = EXAMPLES_BY_RESOURCE[resource];
  const { createRecord } = useRecordMutations(resource);
  const addition = useAction(async () => {
    for (const values of examples) await createRecord(values);
  }, 'Examples added.');
  if (!useCanWrite(resource, 'create')) return null;

  return (
    <Button isLoading={addition.isPending} onClick={() => addition.mutate()}>
      Add {formatCount(examples.length, 'example')}
    </Button>
  );
}
