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
import type { ImportDraft } from './draft';
import { FileStep } from './FileStep';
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

export function ImportWizard({ onRestart }: { onRestart: () => void }): ReactElement {
  const apiClient = useApiClient();
  const [step, setStep] = useState<Step>('File');
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  useUnsavedChangesGuard(draft !== null && result === null);

  const analysis = useMutation({
    async mutationFn({ file, source }: { file: File; source: SourceOptions }) {
      const loadedFile = await loadFile(file);
      setDraft(createDraft(loadedFile, source, await analyzeFile(apiClient, loadedFile, source)));
      setStep('Columns');
    },
  });

  if (draft && result) return <ResultStep draft={draft} result={result} onRestart={onRestart} />;

  function showStep(nextStep: Step): void {
    analysis.reset();
    setStep(nextStep);
    window.scrollTo(0, 0);
  }

  function changeOptions(changes: Partial<ImportOptions>): void {
    setDraft((current) => current && { ...current, options: { ...current.options, ...changes } });
  }

  return (
    <div className="space-y-4">
      <StepList currentStep={step} />
      {analysis.isError && <Notice tone="error">{getErrorMessage(analysis.error)}</Notice>}
      {step === 'File' && (
        <FileStep
          draft={draft}
          isReading={analysis.isPending}
          onFile={(file, source) => analysis.mutate({ file, source })}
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
            onSourceChange={(source) => analysis.mutate({ file: draft.file, source })}
            onOptionsChange={changeOptions}
            onImported={setResult}
          />
        </LazyBoundary>
      )}
    </div>
  );
}
