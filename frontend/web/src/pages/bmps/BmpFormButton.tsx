import type { BmpView } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { QueryState, RecordFormButton, createLazyComponent } from '../../components';
import { useLoadFactors } from '../load-factors/use-load-factors';

const BmpFields = createLazyComponent(() => import('./BmpFields'), 'BmpFields');

/** Edits `bmp`, or adds a BMP to `projectId` or to a project that the user chooses. */
export function BmpFormButton({
  bmp,
  projectId,
}: {
  bmp?: BmpView;
  projectId?: string;
}): ReactElement {
  const factorsQuery = useLoadFactors();
  return (
    <RecordFormButton
      resource="bmps"
      record={bmp}
      initialValues={projectId ? { projectId } : undefined}
      variant="primary"
      dialogSize="large"
      opensSavedRecord={!bmp && !projectId}
    >
      <QueryState query={factorsQuery}>
        {(factors) => <BmpFields factors={factors} hasProjectField={!bmp && !projectId} />}
      </QueryState>
    </RecordFormButton>
  );
}
