import {
  calculateProgress,
  describeCriteria,
  describeProgress,
  describeValue,
  getAnswerStatus,
  getGroupTitle,
  listFailures,
  listQuestions,
} from '@siltline/domain/checklists';
import type { Question, QuestionGroup } from '@siltline/domain/checklists';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button, Card, StatusBadge } from '../../components';
import { InspectionPhotos } from './InspectionPhotos';
import type { PhotosQuery } from './InspectionPhotos';

/** The browser lays out only the groups near the viewport, and gives each other row this height. */
const ESTIMATED_ROW_HEIGHT_PIXELS = 64;

function AnswerRow({
  photosQuery,
  question,
}: {
  photosQuery: PhotosQuery;
  question: Question;
}): ReactElement {
  const { item, response } = question;
  const status = getAnswerStatus(question);
  const value = describeValue(question);
  return (
    <li className="flex items-start justify-between gap-6 border-t px-card py-3">
      <div className="min-w-0 max-w-3xl whitespace-pre-wrap">
        <p>{item.text}</p>
        <p className="text-caption text-secondary">
          {[describeCriteria(item), item.guidance].filter(Boolean).join('\n')}
        </p>
        {value && <p className="mt-1 font-semibold">{value}</p>}
        {response?.note && (
          <p className="mt-2 border-l-2 border-neutral-border pl-3">{response.note}</p>
        )}
        <InspectionPhotos query={photosQuery} photoIds={response?.photoIds ?? []} />
      </div>
      {status && <StatusBadge status={status} />}
    </li>
  );
}

interface AnswersCardProps {
  photosQuery: PhotosQuery;
  groups: QuestionGroup[];
}

export function AnswersCard({ photosQuery, groups }: AnswersCardProps): ReactElement {
  const [showsOnlyFailures, setShowsOnlyFailures] = useState(false);
  const progress = calculateProgress(listQuestions(groups));
  const isFiltered = showsOnlyFailures && progress.failedCount > 0;
  const visibleGroups = groups
    .map((group) => (isFiltered ? { ...group, questions: listFailures([group]) } : group))
    .filter(({ questions }) => questions.length > 0);
  return (
    <Card
      isFlush
      title="Answers"
      description={describeProgress(progress)}
      actions={
        progress.failedCount > 0 && (
          <Button onClick={() => setShowsOnlyFailures(!isFiltered)}>
            {isFiltered ? 'Show all items' : 'Show failed items only'}
          </Button>
        )
      }
    >
      {visibleGroups.map((group) => (
        <div
          key={group.groupKey}
          className="[content-visibility:auto]"
          style={{
            containIntrinsicHeight: `auto ${group.questions.length * ESTIMATED_ROW_HEIGHT_PIXELS}px`,
          }}
        >
          <h3 className="border-t bg-input px-card py-2 font-semibold">{getGroupTitle(group)}</h3>
          <ul>
            {group.questions.map((question) => (
              <AnswerRow key={question.responseKey} photosQuery={photosQuery} question={question} />
            ))}
          </ul>
        </div>
      ))}
    </Card>
  );
}
