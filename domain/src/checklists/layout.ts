import { getResponseKey, isBlank } from '../schemas';
import type {
  Answer,
  ChecklistItem,
  ChecklistResponse,
  ChecklistSection,
  InspectedBmp,
  InspectionContent,
  TemplateContent,
} from '../schemas';

/** One visible item of an inspection. An item in a repeated section has one for each BMP. */
export interface Question {
  responseKey: string;
  item: ChecklistItem;
  bmp: InspectedBmp | null;
  response: ChecklistResponse | undefined;
  /** `null` while unanswered, and for a text item that is not N/A. */
  answer: Answer | null;
  isAnswered: boolean;
}

/** A section as the inspector sees it. A repeated section has one group for each BMP. */
export interface QuestionGroup {
  groupKey: string;
  section: ChecklistSection | null;
  bmp: InspectedBmp | null;
  questions: Question[];
}

/** The answer that `response` amounts to. For a number or a choice, `response.value` decides. */
export function evaluateAnswer(
  item: ChecklistItem,
  response: Pick<ChecklistResponse, 'answer' | 'value'> | undefined,
): Answer | null {
  if (!response) return null;
  if (response.answer === 'na') return item.allowsNotApplicable === false ? null : 'na';
  const { value } = response;
  switch (item.answerType ?? 'pass_fail') {
    case 'pass_fail':
      return response.answer;
    case 'number':
      if (typeof value !== 'number') return null;
      return value < (item.minimum ?? -Infinity) || value > (item.maximum ?? Infinity)
        ? 'fail'
        : 'pass';
    case 'choice': {
      const option = item.options?.find(({ label }) => label === value);
      if (!option) return null;
      return option.fails ? 'fail' : 'pass';
    }
    case 'text':
      return null;
  }
}

function getSectionBmps(
  section: ChecklistSection | null,
  inspectedBmps: InspectedBmp[],
): (InspectedBmp | null)[] {
  if (!section?.repeatsPerBmp) return [null];
  const { bmpTypeIds = [] } = section;
  return inspectedBmps.filter(
    (bmp) => bmpTypeIds.length === 0 || bmpTypeIds.includes(bmp.bmpTypeId),
  );
}

/** Lists the visible questions in order. Every screen, rule and PDF reads an inspection through it. */
export function buildQuestionGroups(
  template: Pick<TemplateContent, 'sections' | 'items'>,
  inspection: Pick<InspectionContent, 'responses' | 'inspectedBmps'>,
): QuestionGroup[] {
  const responsesByKey = new Map(
    inspection.responses.map((response) => [getResponseKey(response), response]),
  );
  const visibleQuestions = new Map<string, Question>();

  function isVisible({ condition }: ChecklistItem, bmp: InspectedBmp | null): boolean {
    if (!condition) return true;
    const source =
      visibleQuestions.get(getResponseKey({ key: condition.itemKey, bmpId: bmp?.id })) ??
      visibleQuestions.get(condition.itemKey);
    if (!source) return false;
    const isOptionChosen = source.answer !== 'na' && source.response?.value === condition.equals;
    return source.answer === condition.equals || isOptionChosen;
  }

  const groups: QuestionGroup[] = [];
  for (const section of [null, ...template.sections]) {
    const items = template.items.filter((item) => item.sectionKey === section?.key);
    for (const bmp of getSectionBmps(section, inspection.inspectedBmps)) {
      const questions: Question[] = [];
      for (const item of items) {
        if (!isVisible(item, bmp)) continue;
        const responseKey = getResponseKey({ key: item.key, bmpId: bmp?.id });
        const response = responsesByKey.get(responseKey);
        const answer = evaluateAnswer(item, response);
        const isAnswered =
          answer !== null || (item.answerType === 'text' && !isBlank(response?.value));
        const question = { responseKey, item, bmp, response, answer, isAnswered };
        visibleQuestions.set(responseKey, question);
        questions.push(question);
      }
      const groupKey = getResponseKey({ key: section?.key ?? '', bmpId: bmp?.id });
      if (questions.length > 0) groups.push({ groupKey, section, bmp, questions });
    }
  }
  return groups;
}

export function listQuestions(groups: readonly QuestionGroup[]): Question[] {
  return groups.flatMap((group) => group.questions);
}
