import { formatDate } from '@siltline/domain/dates';
import { PROJECT_STATUSES } from '@siltline/domain/schemas';
import type { Project } from '@siltline/domain/schemas';
import { formatEnumValue } from '@siltline/domain/text';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Card } from '../../../components';

export function StatusTimeline({ project }: { project: Project }): ReactElement {
  const currentIndex = PROJECT_STATUSES.indexOf(project.status);
  return (
    <Card>
      <ol aria-label="Project stages" className="grid grid-cols-3 gap-x-1.5 gap-y-3 md:grid-cols-7">
        {PROJECT_STATUSES.map((status, index) => {
          const isReached = index <= currentIndex;
          const date = project.statusHistory.findLast((entry) => entry.status === status)?.date;
          return (
            <li
              key={status}
              aria-current={index === currentIndex ? 'step' : undefined}
              className={clsx(
                'text-caption aria-[current]:font-semibold aria-[current]:text-primary',
                !isReached && 'text-secondary',
              )}
            >
              <div
                className={clsx('mb-2 h-1.5 rounded-full', isReached ? 'bg-primary' : 'bg-border')}
              />
              {formatEnumValue(status)}
              {isReached && date && (
                <div className="text-xs font-normal text-secondary">{formatDate(date)}</div>
              )}
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
