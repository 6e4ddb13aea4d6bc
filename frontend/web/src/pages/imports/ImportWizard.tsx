import {
  IMPORT_SIZE_MESSAGE,
  MAX_IMPORT_BYTES,
  createFileError,
  describeUnsupportedFile,
  findFileFormat,
} from '@siltline/domain/imports';
import type { ImportOptions, ImportResult, SourceOptions } from '@siltline/domain/imports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  LazyBoundary,
  LoadingState,
  Notice,
  createLazyComponent,
  getErrorMessage,
  useApiClient,
  useUnsavedChangesGuard,
} from '../../components';
import { createDraft } from './draft';
import type { ImportDraft, PreviousDraft } from './draft';
import { FileStep } from './FileStep';
import { KeptChoicesNotice } from './KeptChoicesNotice';
import { analyzeFile } from './requests';
import { ResultStep } from './ResultStep';
import { StepList } from './StepList';
import type { Step } from './StepList';

const DraftSteps = createLazyComponent(() => import('./DraftSteps'), 'DraftSteps');

/** Returns a copy in memory, because a browser cannot upload a file again once it changes on disk. */
async function loadFile(file: File): Promise<File> {
  if (!findFileFormat(file.name)) throw createFileError(describeUnsupportedFile(file.name));
  if (file.size > MAX_IMPORT_BYTES) throw createFileError(IMPORT_SIZE_MESSAGE);
  return new File([await file.arrayBuffer()], file.name);
}

interface AnalysisRequest {
  file: File;
  source: SourceOptions;
  previousDraft?: PreviousDraft;
}

export function ImportWizard({ onRestart }: { onRestart: () => void }): ReactElement {
  const apiClient = useApiClient();
  const [step, setStep] = useState<Step>('File');
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  // Unlike `draft.reusedDraft`, this outlasts a sheet or header row whose columns do not match.
  const [previousDraft, setPreviousDraft] = useState<PreviousDraft>();
  const [result, setResult] = useState<ImportResult | null>(null);
  useUnsavedChangesGuard(draft !== null && result === null);

  const analysis = useMutation({
    async mutationFn(request: AnalysisRequest) {
      const file = await loadFile(request.file);
      const fileAnalysis = await analyzeFile(apiClient, file, request.source);
      setDraft(createDraft(file, request.source, fileAnalysis, request.previousDraft));
      setPreviousDraft(request.previousDraft);
      setStep('Columns');
    },
  });

  function showStep(nextStep: Step): void {
    analysis.reset();
    setStep(nextStep);
    window.scrollTo(0, 0);
  }

  function changeOptions(changes: Partial<ImportOptions>): void {
    setDraft((current) => current && { ...current, options: { ...current.options, ...changes } });
  }

  function chooseFile(file: File, source: SourceOptions): void {
    analysis.mutate({
      file,
      source,
      previousDraft: draft
        ? { fileName: draft.file.name, analysis: draft.analysis, options: draft.options }
        : undefined,
    });
  }

  function showResult(importResult: ImportResult): void {
    setDraft((current) => current && { ...current, isImported: true });
    setResult(importResult);
  }

  function startCorrection({ conventions }: ImportResult): void {
    // The corrected file's preview compares its conventions with these, including inferred ones.
    changeOptions(conventions);
    setResult(null);
    showStep('File');
  }

  if (draft && result) {
    return (
      <ResultStep draft={draft} result={result} onCorrect={startCorrection} onRestart={onRestart} />
    );
  }

  return (
    <div className="space-y-4">
      <StepList currentStep={step} />
      {analysis.isError && <Notice tone="error">{getErrorMessage(analysis.error)}</Notice>}
      {draft?.reusedDraft && (step === 'Columns' || step === 'Values') && (
        <KeptChoicesNotice reusedDraft={draft.reusedDraft} options={draft.options} />
      )}
      {step === 'File' && (
        <FileStep
          draft={draft}
          isReading={analysis.isPending}
          onFile={chooseFile}
          onNext={() => showStep('Columns')}
        />
      )}
      {draft && step !== 'File' && (
        <LazyBoundary fallback={<LoadingState />}>
          <DraftSteps
            step={step}
            draft={draft}
            isReading={analysis.isPending}
            onStepChange={showStep}
            onSourceChange={(source) =>
              analysis.mutate({ file: draft.file, source, previousDraft })
            }
            onOptionsChange={changeOptions}
            onCorrect={startCorrection}
            onImported={showResult}
          />
        </LazyBoundary>
      )}
    </div>
  );
}
