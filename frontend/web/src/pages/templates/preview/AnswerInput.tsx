import {
  createResponseChange,
  createValueChange,
  describeLimits,
  getDisplayedAnswer,
} from '@siltline/domain/checklists';
import type { Question, ResponseChange } from '@siltline/domain/checklists';
import type { Answer } from '@siltline/domain/schemas';
import { getStatusAppearance } from '@siltline/theme';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { FieldFrame, StatusBadge, TONE_CLASSES } from '../../../components';

export interface AnswerInputProps {
  question: Question;
  onChange: (change: ResponseChange) => void;
}

interface AnswerButtonProps extends AnswerInputProps {
  answer: Answer;
  /** Set for an option of a choice. */
  optionLabel?: string;
}

function AnswerButton({
  question,
  answer,
  optionLabel,
  onChange,
}: AnswerButtonProps): ReactElement {
  const { label, tone } = getStatusAppearance(answer);
  const isSelected = question.answer === answer && question.response?.value === optionLabel;
  return (
    <button
      type="button"
      aria-pressed={isSelected}
      className={clsx(
        'min-h-10 min-w-0 flex-1 rounded-xl border px-3 py-2 font-semibold',
        isSelected ? TONE_CLASSES[tone] : 'bg-card hover:bg-input',
        isSelected && 'ring-1 ring-current',
      )}
      onClick={() => onChange(createResponseChange(question, { answer, value: optionLabel }))}
    >
      {optionLabel ?? label}
    </button>
  );
}

function ValueInput({ question, onChange }: AnswerInputProps): ReactElement {
  const { item, response, responseKey } = question;
  const displayedAnswer = getDisplayedAnswer(question);
  return (
    <div className="min-w-0 flex-[3] space-y-2">
      <FieldFrame
        name={responseKey}
        label={item.answerType === 'number' ? 'Measurement' : 'Answer'}
        hint={describeLimits(item)}
      >
        {(controlProps) => (
          <div className="flex items-center gap-2">
            <input
              {...controlProps}
              autoComplete="off"
              className="control"
              defaultValue={response?.value ?? ''}
              onChange={(event) => onChange(createValueChange(question, event.target.value))}
            />
            {item.unit && <span className="shrink-0 text-secondary">{item.unit}</span>}
          </div>
        )}
      </FieldFrame>
      {displayedAnswer !== null && displayedAnswer !== 'na' && (
        <StatusBadge status={displayedAnswer} />
      )}
    </div>
  );
}

export function AnswerInput(props: AnswerInputProps): ReactElement {
  const {
    answerType = 'pass_fail',
    options = [],
    allowsNotApplicable = true,
  } = props.question.item;
  const notApplicableButton = allowsNotApplicable && <AnswerButton {...props} answer="na" />;
  switch (answerType) {
    case 'pass_fail':
      return (
        <div className="flex gap-2">
          <AnswerButton {...props} answer="pass" />
          <AnswerButton {...props} answer="fail" />
          {notApplicableButton}
        </div>
      );
    case 'choice':
      return (
        <div className="grid gap-2">
          {options.map(({ label, fails }) => (
            <AnswerButton
              key={label}
              {...props}
              answer={fails ? 'fail' : 'pass'}
              optionLabel={label}
            />
          ))}
          {notApplicableButton}
        </div>
      );
    default:
      return (
        <div className="flex items-start gap-2">
          <ValueInput {...props} />
          {notApplicableButton && (
            <div className="mt-[22px] flex flex-1">{notApplicableButton}</div>
          )}
        </div>
      );
  }
}
