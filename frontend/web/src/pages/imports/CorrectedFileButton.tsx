import type { ImportResult } from '@siltline/domain/imports';
import type { ReactElement } from 'react';
import { Button } from '../../components';

interface CorrectedFileButtonProps {
  result: ImportResult;
  onCorrect: (result: ImportResult) => void;
}

export function CorrectedFileButton({
  result,
  onCorrect,
}: CorrectedFileButtonProps): ReactElement | null {
  const problemCount =
    result.rejectedCount + result.rowWarnings.length + result.outlierRowNumbers.length;
  if (problemCount === 0) return null;
  return <Button onClick={() => onCorrect(result)}>Choose a corrected file</Button>;
}
