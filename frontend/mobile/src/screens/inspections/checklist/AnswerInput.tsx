import {
  createResponseChange,
  createValueChange,
  describeLimits,
  getDisplayedAnswer,
  measurementSchema,
} from '@siltline/domain/checklists';
import type { Question, ResponseChange } from '@siltline/domain/checklists';
import { ANSWERS } from '@siltline/domain/schemas';
import type { Answer, ChecklistItem } from '@siltline/domain/schemas';
import { getStatusAppearance } from '@siltline/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { StatusBadge, TextInput } from '../../../components';
import { OptionButton } from './OptionButton';
import { useTypedText } from './use-typed-text';

const ANSWER_ICONS = {
  pass: 'checkmark-circle',
  fail: 'close-circle',
  na: 'remove-circle',
} as const;

/** Matches what is typed before a number's first digit. */
const NUMBER_PREFIX_PATTERN = /^\s*-?\.?$/;

interface AnswerInputProps {
  question: Question;
  onChange: (change: ResponseChange) => void;
}

interface AnswerButtonProps {
  question: Question;
  answer: Answer;
  /** Defaults to the name of `answer`. */
  label?: string;
  isSelected?: boolean;
  onPress: () => void;
}

function AnswerButton({ question, answer, onPress, ...props }: AnswerButtonProps): ReactElement {
  const { item, bmp } = question;
  const appearance = getStatusAppearance(answer);
  const label = props.label ?? appearance.label;
  const selectAnswer = useLatestCallback(onPress);
  return (
    <OptionButton
      {...appearance}
      accessibilityLabel={`${label}: ${item.text}${bmp ? `, ${bmp.name}` : ''}`}
      isCompact={item.answerType !== 'choice'}
      selectedIcon={ANSWER_ICONS[answer]}
      isSelected={question.answer === answer}
      onPress={selectAnswer}
      {...props}
    />
  );
}

function PassFailInput({ question, onChange }: AnswerInputProps): ReactElement {
  const { allowsNotApplicable = true } = question.item;
  return (
    <View role="radiogroup" className="flex-row gap-2">
      {ANSWERS.filter((answer) => allowsNotApplicable || answer !== 'na').map((answer) => (
        <AnswerButton
          key={answer}
          question={question}
          answer={answer}
          onPress={() => onChange(createResponseChange(question, { answer }))}
        />
      ))}
    </View>
  );
}

function ChoiceInput({ question, onChange }: AnswerInputProps): ReactElement {
  const { options = [], allowsNotApplicable = true } = question.item;
  return (
    <View role="radiogroup" className="gap-2">
      {options.map(({ label, fails }) => (
        <AnswerButton
          key={label}
          question={question}
          answer={fails ? 'fail' : 'pass'}
          label={label}
          isSelected={question.answer !== 'na' && question.response?.value === label}
          onPress={() => onChange(createValueChange(question, label))}
        />
      ))}
      {allowsNotApplicable && (
        <AnswerButton
          question={question}
          answer="na"
          onPress={() => onChange(createResponseChange(question, { answer: 'na', value: null }))}
        />
      )}
    </View>
  );
}

/** The decimal keypad has no minus sign. With 0 as its only limit, an item can fail only below it. */
function needsMinusSign({ minimum, maximum }: ChecklistItem): boolean {
  return Math.min(minimum ?? 0, maximum ?? 0) < 0 || (minimum === 0 && maximum === undefined);
}

/** Holds the text as typed, such as "3.", while the response holds the parsed value. */
function TypedInput({ question, onChange }: AnswerInputProps): ReactElement {
  const { item, answer, response, responseKey } = question;
  const [text, setText] = useTypedText(`value/${responseKey}`, String(response?.value ?? ''));

  function changeText(newText: string): void {
    setText(newText);
    onChange(createValueChange(question, newText));
  }

  function toggleNotApplicable(): void {
    if (answer === 'na') changeText(text);
    else onChange(createResponseChange(question, { answer: 'na' }));
  }

  const displayedAnswer = getDisplayedAnswer(question);
  const isNumber = item.answerType === 'number';
  return (
    <View className={isNumber ? 'flex-row items-start gap-2' : 'gap-2'}>
      <View className={isNumber ? 'flex-[2] gap-2' : 'gap-2'}>
        {isNumber ? (
          <TextInput
            label="Measurement"
            keyboardType={needsMinusSign(item) ? 'numbers-and-punctuation' : 'decimal-pad'}
            unit={item.unit}
            hint={describeLimits(item) ?? undefined}
            error={
              NUMBER_PREFIX_PATTERN.test(text)
                ? undefined
                : measurementSchema.safeParse(text).error?.issues[0]?.message
            }
            value={text}
            onChange={changeText}
          />
        ) : (
          <TextInput label="Answer" multiline value={text} onChange={changeText} />
        )}
        {displayedAnswer !== null && displayedAnswer !== 'na' && (
          <StatusBadge status={displayedAnswer} />
        )}
      </View>
      {item.allowsNotApplicable !== false && (
        <View className={isNumber ? 'mt-6 flex-1 flex-row' : 'flex-row'}>
          <AnswerButton question={question} answer="na" onPress={toggleNotApplicable} />
        </View>
      )}
    </View>
  );
}

const INPUTS = {
  pass_fail: PassFailInput,
  choice: ChoiceInput,
  number: TypedInput,
  text: TypedInput,
};

export function AnswerInput(props: AnswerInputProps): ReactElement {
  const Input = INPUTS[props.question.item.answerType ?? 'pass_fail'];
  return <Input {...props} />;
}
