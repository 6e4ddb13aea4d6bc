import { joinDetails } from '@siltline/domain/text';
import { useMemo } from 'react';
import type { RecordChoices } from '../../components';
import { useAccount } from '../../sync';

/** The props of a record input that offers the project's BMPs, except removed ones. */
export function useProjectBmpChoices(
  projectId: string | null,
): Required<Omit<RecordChoices<'bmps'>, 'onCreate'>> {
  const { repository } = useAccount();
  return useMemo(
    () => ({
      resource: 'bmps',
      filter: (bmp) => bmp.projectId === projectId && bmp.status !== 'removed',
      getSubtitle: (bmp) =>
        joinDetails(repository.getRecord('bmp-types', bmp.bmpTypeId)?.name, bmp.externalId),
    }),
    [repository, projectId],
  );
}
