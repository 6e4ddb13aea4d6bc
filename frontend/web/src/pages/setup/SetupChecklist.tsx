import { OPTIONAL_SETUP_STEPS, SETUP_RESOURCES, listSetupSteps } from '@siltline/domain/projects';
import type { SetupStep } from '@siltline/domain/projects';
import { useQuery } from '@tanstack/react-query';
import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { IoCheckmarkOutline, IoChevronForwardOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { API_QUERY_KEY, Card, TONE_CLASSES, useApiClient, useSession } from '../../components';

/** No step needs more records than this. */
const COUNT_LIMIT = 2;

function useSetupSteps(): SetupStep[] {
  const apiClient = useApiClient();
  const { data: steps = [] } = useQuery({
    queryKey: [API_QUERY_KEY, 'setup-steps'],
    enabled: useSession().user.role === 'admin',
    async queryFn() {
      const pages = await Promise.all(
        SETUP_RESOURCES.map((resource) => apiClient.listRecords(resource, { limit: COUNT_LIMIT })),
      );
      return listSetupSteps(
        (resource) => pages[SETUP_RESOURCES.indexOf(resource)]?.items.length ?? 0,
      );
    },
  });
  return steps;
}

function SetupStepLink({
  step,
  stepNumber,
}: {
  step: SetupStep;
  stepNumber: number;
}): ReactElement {
  return (
    <Link
      to={`/${step.resource}`}
      className="flex items-center gap-3 px-card py-3 hover:bg-page focus-visible:-outline-offset-2"
    >
      <span
        className={clsx(
          'flex size-7 shrink-0 items-center justify-center rounded-full border text-caption font-semibold',
          TONE_CLASSES[step.isComplete ? 'success' : 'neutral'],
        )}
      >
        {step.isComplete ? (
          <IoCheckmarkOutline role="img" aria-label="Done" size={16} />
        ) : (
          stepNumber
        )}
      </span>
      <span className="flex-1">
        <span className={clsx('block font-semibold', step.isComplete && 'text-secondary')}>
          {step.title}
        </span>
        {!step.isComplete && (
          <span className="text-caption text-secondary">{step.description}</span>
        )}
      </span>
      <IoChevronForwardOutline aria-hidden className="text-secondary" />
    </Link>
  );
}

/** Shown to administrators until every step is complete. */
export function SetupChecklist(): ReactNode {
  const steps = useSetupSteps();
  const completeCount = steps.filter((step) => step.isComplete).length;
  if (completeCount === steps.length) return null;
  return (
    <Card
      isFlush
      title="Set up Siltline"
      description={`${completeCount} of ${steps.length} steps done`}
      className="mb-4"
    >
      <ol className="divide-y border-t">
        {steps.map((step, index) => (
          <li key={step.resource}>
            <SetupStepLink step={step} stepNumber={index + 1} />
          </li>
        ))}
      </ol>
      <ul aria-label="Optional steps" className="space-y-1 border-t px-card py-3 text-secondary">
        {OPTIONAL_SETUP_STEPS.map(({ resource, title, description }) => (
          <li key={resource}>
            <Link to={`/${resource}`} className="link">
              {title}
            </Link>
            . {description}
          </li>
        ))}
      </ul>
    </Card>
  );
}
