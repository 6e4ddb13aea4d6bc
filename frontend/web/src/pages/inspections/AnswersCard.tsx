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

function AnswerRow({
  inspectionId,
  question,
}: {
  inspectionId: string;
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
        <InspectionPhotos inspectionId={inspectionId} photoIds={response?.photoIds ?? []} />
      </div>
      {status && <StatusBadge status={status} />}
    </li>
  );
}

interface AnswersCardProps {
  inspectionId: string;
  groups: QuestionGroup[];
}

export function AnswersCard({ inspectionId, groups }: AnswersCardProps): ReactElement {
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
        <div key={group.groupKey}>
          <h3 className="border-t bg-input px-card py-2 font-semibold">{getGroupTitle(group)}</h3>
          <ul>
            {group.questions.map((question) => (
              <AnswerRow
                key={question.responseKey}
                inspectionId={inspectionId}
                question={question}
              />
            ))}
          </ul>
        </div>
      ))}
    </Card>
  );
}
