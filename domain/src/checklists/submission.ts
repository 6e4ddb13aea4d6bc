import type { FieldErrors } from '../errors';
import { isBlank } from '../schemas';
import type { InspectionContent, InspectionResult, TemplateContent } from '../schemas';
import { buildQuestionGroups, listQuestions } from './layout';
import type { Question, QuestionGroup } from './layout';

export const NO_QUESTIONS_MESSAGE = 'Choose at least one BMP of a type that this checklist covers.';

/** The key of a question's message in `FieldErrors`. */
export function getResponseField(responseKey: string): string {
  return `responses.${responseKey}`;
}

/** What a failed question still needs, such as "a photo and a note". Empty when it needs nothing. */
export function describeMissingEvidence({ item, response, answer }: Question): string {
  if (answer !== 'fail') return '';
  const missingParts = [
    item.requiresPhotoOnFail && !response?.photoIds.length && 'a photo',
    item.requiresNoteOnFail && isBlank(response?.note) && 'a note',
  ];
  return missingParts.filter(Boolean).join(' and ');
}

/** Returns what `question` still needs before submission, or `null` when it is complete. */
export function findQuestionError(question: Question): string | null {
  const { item, bmp, isAnswered } = question;
  const name = bmp ? `"${item.text}" for ${bmp.name}` : `"${item.text}"`;
  if (!isAnswered) return `Answer ${name}.`;
  const missingEvidence = describeMissingEvidence(question);
  return missingEvidence ? `Add ${missingEvidence} to ${name}.` : null;
}

/** Lists all that blocks submission, in form order. */
export function findSubmissionErrors(
  template: TemplateContent,
  inspection: InspectionContent,
): FieldErrors {
  if (inspection.siteInaccessible) return {};
  const questions = listQuestions(buildQuestionGroups(template, inspection));
  const fieldErrors: FieldErrors = questions.length === 0 ? { bmpIds: NO_QUESTIONS_MESSAGE } : {};
  for (const question of questions) {
    const message = findQuestionError(question);
    if (message) fieldErrors[getResponseField(question.responseKey)] = message;
  }
  if (template.certificationStatement && !inspection.certification) {
    fieldErrors.certification = 'Confirm the certification with your name and certificate number.';
  }
  return fieldErrors;
}

export function listFailures(groups: QuestionGroup[]): Question[] {
  return listQuestions(groups).filter(({ answer }) => answer === 'fail');
}

/** A failed critical item suggests non-compliant, and any other failure suggests minor issues. */
export function suggestResult(groups: QuestionGroup[]): InspectionResult {
  const failures = listFailures(groups);
  if (failures.some(({ item }) => item.critical)) return 'non_compliant';
  return failures.length > 0 ? 'minor_issues' : 'compliant';
}
