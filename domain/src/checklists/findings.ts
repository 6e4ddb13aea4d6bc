import type { Timestamp } from '../dates';
import { isCompletedInspection } from '../schemas';
import type { Inspection, TemplateVersion } from '../schemas';
import { buildQuestionGroups, listQuestions } from './layout';
import type { Question } from './layout';

export interface Finding {
  date: Timestamp;
  /** As it was asked and judged in the checklist version of that visit. */
  question: Question;
}

export function sortNewestFirst(inspections: readonly Inspection[]): Inspection[] {
  return [...inspections].sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}

/** The latest earlier answer to each item at the site, in any version of the checklist, by response key. */
export function findPreviousFindings(
  { templateId, date }: Pick<Inspection, 'templateId' | 'date'>,
  projectInspections: readonly Inspection[],
  versions: readonly TemplateVersion[],
): Map<string, Finding> {
  const earlierInspections = projectInspections.filter(
    (other) =>
      isCompletedInspection(other) && other.templateId === templateId && other.date <= date,
  );
  const findings = new Map<string, Finding>();
  for (const inspection of sortNewestFirst(earlierInspections)) {
    const version = versions.find(({ id }) => id === inspection.templateVersionId);
    if (!version) continue;
    for (const question of listQuestions(buildQuestionGroups(version, inspection))) {
      if (question.isAnswered && !findings.has(question.responseKey)) {
        findings.set(question.responseKey, { date: inspection.date, question });
      }
    }
  }
  return findings;
}
