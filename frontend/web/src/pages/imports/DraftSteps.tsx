import type { ImportResult, SourceOptions } from '@siltline/domain/imports';
import type { ReactElement } from 'react';
import { ColumnsStep } from './ColumnsStep';
import type { DraftProps } from './draft';
import { PreviewStep } from './PreviewStep';
import type { Step } from './StepList';
import { ValuesStep } from './ValuesStep';

interface DraftStepsProps extends DraftProps {
  step: Exclude<Step, 'File'>;
  isReading: boolean;
  onStepChange: (step: Step) => void;
  onSourceChange: (source: SourceOptions) => void;
  onCorrect: (result: ImportResult) => void;
  onImported: (result: ImportResult) => void;
}

/** The steps that follow the choice of a file. They load together, before there is input to lose. */
export function DraftSteps({
  step,
  isReading,
  onStepChange,
  onSourceChange,
  onCorrect,
  onImported,
  ...draftProps
}: DraftStepsProps): ReactElement {
  switch (step) {
    case 'Columns':
      return (
        <ColumnsStep
          {...draftProps}
          isReading={isReading}
          onSourceChange={onSourceChange}
          onBack={() => onStepChange('File')}
          onNext={() => onStepChange('Values')}
        />
      );
    case 'Values':
      return (
        <ValuesStep
          {...draftProps}
          onBack={() => onStepChange('Columns')}
          onNext={() => onStepChange('Preview')}
        />
      );
    case 'Preview':
      return (
        <PreviewStep
          {...draftProps}
          onBack={() => onStepChange('Values')}
          onCorrect={onCorrect}
          onImported={onImported}
        />
      );
  }
}
