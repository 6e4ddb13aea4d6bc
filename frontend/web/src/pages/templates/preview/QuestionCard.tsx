import { describeMissingEvidence } from '@siltline/domain/checklists';
import { memo, useRef } from 'react';
import type { ReactElement } from 'react';
import { IoCameraOutline, IoConstructOutline, IoCreateOutline } from 'react-icons/io5';
import { Badge, Button, Notice, useToast } from '../../../components';
import { useWasNearViewport } from '../use-was-near-viewport';
import { AnswerInput } from './AnswerInput';
import type { AnswerInputProps } from './AnswerInput';

/** Questions are built anew for each render. Their other fields follow from these and the `key`. */
function arePropsEqual(previous: AnswerInputProps, next: AnswerInputProps): boolean {
  return (
    previous.question.item === next.question.item &&
    previous.question.response === next.question.response &&
    previous.onChange === next.onChange
  );
}

function QuestionControls({ question, onChange }: AnswerInputProps): ReactElement {
  const missingEvidence = describeMissingEvidence(question);
  const showToast = useToast();
  const actionProps = {
    size: 'small',
    onClick: () => showToast('This is a preview. Inspectors do this on the phone.', 'info'),
  } as const;
  return (
    <>
      <AnswerInput question={question} onChange={onChange} />
      {missingEvidence && <Notice tone="warning">A Fail here needs {missingEvidence}.</Notice>}
      {question.answer === 'fail' && (
        <Button {...actionProps} icon={IoConstructOutline} className="w-full">
          Create work item
        </Button>
      )}
      <div className="flex justify-center gap-2">
        <Button {...actionProps} variant="ghost" icon={IoCreateOutline}>
          Note
        </Button>
        <Button {...actionProps} variant="ghost" icon={IoCameraOutline}>
          Photo
        </Button>
      </div>
    </>
  );
}

export const QuestionCard = memo(function QuestionCard({ question, onChange }: AnswerInputProps) {
  const { item } = question;
  const cardRef = useRef<HTMLDivElement>(null);
  const hasControls = useWasNearViewport(cardRef);
  return (
    <div
      ref={cardRef}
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
      {hasControls ? (
        <QuestionControls question={question} onChange={onChange} />
      ) : (
        <div className="h-20" />
      )}
      {item.guidance && (
        <details>
          <summary className="link w-fit cursor-pointer text-caption">Guidance</summary>
          <p className="mt-1 whitespace-pre-line">{item.guidance}</p>
        </details>
      )}
    </div>
  );
}, arePropsEqual);
