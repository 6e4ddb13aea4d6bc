import { describeMissingEvidence } from '@siltline/domain/checklists';
import type { ReactElement } from 'react';
import { Badge, Notice } from '../../../components';
import { AnswerInput } from './AnswerInput';
import type { AnswerInputProps } from './AnswerInput';

export function QuestionCard({ question, onChange }: AnswerInputProps): ReactElement {
  const { item } = question;
  const missingEvidence = describeMissingEvidence(question);
  return (
    <div
      role="group"
      aria-label={item.text}
      className="space-y-2 rounded-xl border bg-card p-3 [contain-intrinsic-size:auto_7rem] [content-visibility:auto]"
    >
      <p className="font-semibold">{item.text}</p>
      {(item.critical || item.regulationReference) && (
        <p className="flex items-center gap-2 text-caption text-secondary">
          {item.critical && <Badge tone="warning">Critical</Badge>}
          {item.regulationReference}
        </p>
      )}
      <AnswerInput question={question} onChange={onChange} />
      {missingEvidence && <Notice tone="warning">A Fail here needs {missingEvidence}.</Notice>}
      {item.guidance && (
        <details>
          <summary className="link w-fit cursor-pointer text-caption">Guidance</summary>
          <p className="mt-1 whitespace-pre-line">{item.guidance}</p>
        </details>
      )}
    </div>
  );
}
