import { getImportDefinition } from '@siltline/domain/imports';
import type { ImportResult } from '@siltline/domain/imports';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Button, ButtonLink, Notice } from '../../components';
import { CorrectedFileButton } from './CorrectedFileButton';
import type { ImportDraft } from './draft';
import { ImportSummary } from './ImportSummary';
import { ProblemCards } from './ProblemCards';
import { StepActions } from './StepActions';

interface ResultStepProps {
  draft: ImportDraft;
  result: ImportResult;
  onCorrect: (result: ImportResult) => void;
  onRestart: () => void;
}

export function ResultStep({ draft, result, onCorrect, onRestart }: ResultStepProps): ReactElement {
  const { resource } = draft.options;
  return (
    <div className="space-y-4">
      <Notice tone="success">
        Imported {formatCount(result.createdCount + result.updatedCount, 'row')} from{' '}
        {draft.file.name}.
      </Notice>
      <ImportSummary title="Result" resource={resource} result={result} />
      <ProblemCards draft={draft} result={result} />
      <StepActions>
        <CorrectedFileButton result={result} onCorrect={onCorrect} />
        <Button onClick={onRestart}>Import another file</Button>
        <ButtonLink variant="primary" to={`/${resource}`}>
          View {getImportDefinition(resource).pluralLabel}
        </ButtonLink>
      </StepActions>
    </div>
  );
}
