import clsx from 'clsx';
import type { ReactElement } from 'react';
import { IoCheckmarkOutline } from 'react-icons/io5';

const STEPS = ['File', 'Columns', 'Values', 'Preview'] as const;
export type Step = (typeof STEPS)[number];

export function StepList({ currentStep }: { currentStep: Step }): ReactElement {
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <ol aria-label="Import steps" className="flex flex-wrap items-center gap-3">
      {STEPS.map((step, index) => (
        <li
          key={step}
          aria-current={step === currentStep ? 'step' : undefined}
          className={clsx(
            'flex items-center gap-2 font-medium',
            step !== currentStep && 'text-secondary',
          )}
        >
          {index > 0 && <span className="mr-1 w-8 border-t" />}
          <span
            className={clsx(
              'flex size-6 items-center justify-center rounded-full text-xs font-semibold',
              index <= currentIndex ? 'bg-primary text-on-primary' : 'border bg-card',
            )}
          >
            {index < currentIndex ? <IoCheckmarkOutline role="img" aria-label="Done" /> : index + 1}
          </span>
          {step}
        </li>
      ))}
    </ol>
  );
}
