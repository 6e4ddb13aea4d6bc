import { buildQuestionGroups } from '@siltline/domain/checklists';
import type { Question } from '@siltline/domain/checklists';
import type {
  ChecklistItem,
  ChecklistResponse,
  InspectedBmp,
  TemplateContent,
} from '@siltline/domain/schemas';
import { FINDINGS_BY_ITEM_KEY, RECURRING_ITEM_KEYS, TEXT_ANSWERS_BY_ITEM_KEY } from './findings';
import { getCyclicItem } from './random';
import type { Random } from './random';
import type { Site } from './town';

const RECURRING_FAILURE_PROBABILITY = 0.5;

function drawValue(
  item: ChecklistItem,
  isFailure: boolean,
  random: Random,
): ChecklistResponse['value'] {
  const { minimum = 0, maximum = 100, options = [] } = item;
  switch (item.answerType) {
    case 'number':
      return isFailure
        ? random.drawNumber(maximum * 1.25, maximum * 1.8)
        : random.drawNumber(minimum, maximum);
    case 'choice':
      return random.drawItem(options.filter((option) => option.fails === isFailure)).label;
    case 'text':
      return TEXT_ANSWERS_BY_ITEM_KEY[item.key] ?? 'Nothing to add.';
    default:
      return null;
  }
}

function drawResponse({ item, bmp }: Question, { index, random }: Site): ChecklistResponse {
  const finding = FINDINGS_BY_ITEM_KEY[item.key];
  const isRecurring = item.key === getCyclicItem(RECURRING_ITEM_KEYS, index);
  const isFailure =
    finding !== undefined &&
    random.drawBoolean(isRecurring ? RECURRING_FAILURE_PROBABILITY : finding.failureProbability);
  return {
    key: item.key,
    bmpId: bmp?.id ?? null,
    answer: item.answerType === 'text' ? null : isFailure ? 'fail' : 'pass',
    value: drawValue(item, isFailure, random),
    note: isFailure ? finding.note : '',
    photoIds: [],
  };
}

/** Answers every question, including those that an earlier answer reveals. */
export function drawAnsweredQuestions(
  template: TemplateContent,
  inspectedBmps: InspectedBmp[],
  site: Site,
): Question[] {
  const responses: ChecklistResponse[] = [];
  for (;;) {
    const questions = buildQuestionGroups(template, { responses, inspectedBmps }).flatMap(
      (group) => group.questions,
    );
    const openQuestions = questions.filter((question) => !question.response);
    if (openQuestions.length === 0) return questions;
    responses.push(...openQuestions.map((question) => drawResponse(question, site)));
  }
}
