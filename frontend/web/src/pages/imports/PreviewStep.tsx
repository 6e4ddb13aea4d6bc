import { ConnectionError } from '@siltline/api-client';
import type { ImportProgress, ImportResult } from '@siltline/domain/imports';
import { formatCount } from '@siltline/domain/text';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  Button,
  Notice,
  QueryState,
  getErrorMessage,
  useApiClient,
  useInvalidateQueries,
} from '../../components';
import { ConventionsCard } from './ConventionsCard';
import { CorrectedFileButton } from './CorrectedFileButton';
import { listUndecidedConventions } from './draft';
import type { DraftProps } from './draft';
import { ImportSummary } from './ImportSummary';
import { ProblemCards } from './ProblemCards';
import { ProgressCard } from './ProgressCard';
import { previewImport, runImport } from './requests';
import { StepActions } from './StepActions';

const INTERRUPTED_MESSAGE =
  'The import was interrupted, so either all of it or none of it was saved. Check your connection and import again: nothing is added twice.';

interface PreviewStepProps extends DraftProps {
  onBack: () => void;
  onCorrect: (result: ImportResult) => void;
  onImported: (result: ImportResult) => void;
}

export function PreviewStep({
  draft,
  onOptionsChange,
  onBack,
  onCorrect,
  onImported,
}: PreviewStepProps): ReactElement {
  const apiClient = useApiClient();
  const invalidateQueries = useInvalidateQueries();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  // Each fetch uploads the file, so nothing but a change of the options repeats it.
  const preview = useQuery({
    queryKey: ['import-preview', draft.options],
    queryFn: ({ signal }) => previewImport(apiClient, draft, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
  const save = useMutation({
    mutationFn: () => runImport(apiClient, draft, setProgress),
    onMutate: () => setProgress(null),
    onSuccess: onImported,
    onSettled: () => void invalidateQueries(),
  });

  if (save.isPending) return <ProgressCard progress={progress} />;

  const changeCount = preview.data ? preview.data.createdCount + preview.data.updatedCount : 0;
  const isUndecided = listUndecidedConventions(draft, preview.data?.conventions ?? {}).length > 0;
  return (
    <>
      {save.isError && (
        <Notice tone="error">
          {save.error instanceof ConnectionError
            ? INTERRUPTED_MESSAGE
            : getErrorMessage(save.error)}
        </Notice>
      )}
      <QueryState query={preview}>
        {(result) => (
          <>
            <ImportSummary
              title={`Preview of ${draft.file.name}`}
              resource={draft.options.resource}
              result={result}
            />
            <ConventionsCard
              conventions={result.conventions}
              draft={draft}
              onChange={onOptionsChange}
            />
            <ProblemCards draft={draft} result={result} isPreview />
          </>
        )}
      </QueryState>
      <StepActions onBack={onBack}>
        {isUndecided && <span className="text-secondary">Choose how the file is read.</span>}
        {preview.data && changeCount === 0 && !isUndecided && (
          <span className="text-secondary">This import would change nothing.</span>
        )}
        {preview.data && <CorrectedFileButton result={preview.data} onCorrect={onCorrect} />}
        <Button
          variant="primary"
          disabled={changeCount === 0 || isUndecided}
          onClick={() => save.mutate()}
        >
          Import {changeCount > 0 && formatCount(changeCount, 'row')}
        </Button>
      </StepActions>
    </>
  );
}
