import type { Timestamp } from '../dates';
import { isCompletedInspection } from '../schemas';
import type { Inspection, TemplateVersion } from '../schemas';
import { buildQuestionGroups, listQuestions } from './layout';
import type { Question } from './layout';
import { doSubjectsOverlap } from './subject';

export interface Finding {
  date: Timestamp;
  /** As it was asked and judged in the checklist version of that visit. */
  question: Question;
}

interface Visit extends Pick<Inspection, 'templateId' | 'date'> {
  subjectBmpIds: readonly string[];
}

export function sortNewestFirst(inspections: readonly Inspection[]): Inspection[] {
  return [...inspections].sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}

/** The latest earlier answer to each item at the site, in any version of the checklist, by response key. */
export function findPreviousFindings(
  { templateId, date, subjectBmpIds }: Visit,
  projectInspections: readonly Inspection[],
  versions: readonly TemplateVersion[],
): Map<string, Finding> {
  const earlierInspections = projectInspections.filter(
    (other) =>
      isCompletedInspection(other) &&
      other.templateId === templateId &&
      other.date <= date &&
      doSubjectsOverlap(subjectBmpIds, other.bmpIds),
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
