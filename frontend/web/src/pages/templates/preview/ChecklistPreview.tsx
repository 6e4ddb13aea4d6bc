import {
  applyResponseChanges,
  buildQuestionGroups,
  calculateProgress,
  describeGroupProgress,
  describeProgress,
  getGroupTitle,
  listQuestions,
  suggestResult,
} from '@siltline/domain/checklists';
import type { ResponseChange } from '@siltline/domain/checklists';
import type { ChecklistResponse, TemplateContent } from '@siltline/domain/schemas';
import { createExampleBmps } from '@siltline/domain/templates';
import { memo, useCallback, useState } from 'react';
import { StatusBadge } from '../../../components';
import { useBmpTypes } from '../BmpTypesProvider';
import { QuestionCard } from './QuestionCard';

/** The inspector's questions, with answers that are held in memory only. */
export const ChecklistPreview = memo(function ChecklistPreview({
  content,
}: {
  content: TemplateContent;
}) {
  const [responses, setResponses] = useState<ChecklistResponse[]>([]);
  const inspectedBmps = createExampleBmps(content, useBmpTypes());
  const groups = buildQuestionGroups(content, { responses, inspectedBmps });

  const changeResponse = useCallback(
    (change: ResponseChange) => setResponses((current) => applyResponseChanges(current, [change])),
    [],
  );

  return (
    <>
      <div className="flex flex-wrap justify-between gap-x-2 border-b bg-card px-4 pb-3 text-caption">
        <span className="font-semibold">
          {describeProgress(calculateProgress(listQuestions(groups)))}
        </span>
        <span className="text-secondary">Answers are not saved</span>
      </div>
      <div className="relative space-y-4 overflow-y-auto p-3">
        {groups.map((group) => (
          <div key={group.groupKey} className="space-y-2">
            <div className="px-1">
              <h3 className="text-base font-semibold">{getGroupTitle(group)}</h3>
              <p className="text-caption text-secondary">{describeGroupProgress(group)}</p>
            </div>
            {group.questions.map((question) => (
              <QuestionCard
                key={question.responseKey}
                question={question}
                onChange={changeResponse}
              />
            ))}
          </div>
        ))}
        <div className="space-y-2 rounded-xl border bg-card p-3">
          <h3 className="font-semibold">Suggested result</h3>
          <StatusBadge status={suggestResult(groups)} />
        </div>
        {content.certificationStatement && (
          <div className="space-y-2 rounded-xl border bg-card p-3">
            <h3 className="font-semibold">Certification</h3>
            <p className="whitespace-pre-line">{content.certificationStatement}</p>
          </div>
        )}
      </div>
    </>
  );
});
