import type { FieldErrors } from '../errors';
import type { InspectionContent, InspectionResult, TemplateContent } from '../schemas';
import { buildQuestionGroups } from './layout';
import type { Question, QuestionGroup } from './layout';

/** Returns what `question` still needs before submission, or `null` when it is complete. */
export function findQuestionError({
  item,
  bmp,
  response,
  answer,
  isAnswered,
}: Question): string | null {
  const name = bmp ? `"${item.text}" for ${bmp.name}` : `"${item.text}"`;
  if (!isAnswered) return `Answer ${name}.`;
  if (answer !== 'fail') return null;
  const missingParts = [
    item.requiresPhotoOnFail && !response?.photoIds.length && 'a photo',
    item.requiresNoteOnFail && !response?.note && 'a note',
  ].filter(Boolean);
  return missingParts.length > 0 ? `Add ${missingParts.join(' and ')} to ${name}.` : null;
}

/** Lists all that blocks submission, in form order. An item's field is `responses.<responseKey>`. */
export function findSubmissionErrors(
  template: TemplateContent,
  inspection: InspectionContent,
): FieldErrors {
  if (inspection.siteInaccessible) return {};
  const fieldErrors: FieldErrors = {};
  for (const question of buildQuestionGroups(template, inspection).flatMap(
    (group) => group.questions,
  )) {
    const message = findQuestionError(question);
    if (message) fieldErrors[`responses.${question.responseKey}`] = message;
  }
  if (template.certificationStatement && !inspection.certification) {
    fieldErrors.certification = 'Confirm the certification with your name and certificate number.';
  }
  return fieldErrors;
}

export function listFailures(groups: QuestionGroup[]): Question[] {
  return groups.flatMap((group) => group.questions).filter(({ answer }) => answer === 'fail');
}

/** A failed critical item suggests non-compliant, and any other failure suggests minor issues. */
export function suggestResult(groups: QuestionGroup[]): InspectionResult {
  const failures = listFailures(groups);
  if (failures.some(({ item }) => item.critical)) return 'non_compliant';
  return failures.length > 0 ? 'minor_issues' : 'compliant';
}
