import { isCompletedInspection } from '@siltline/domain/schemas';
import type { Inspection } from '@siltline/domain/schemas';

function listSubjects({ projectId, templateId, bmpIds }: Inspection): string[] {
  return [`${projectId}/${templateId}`, ...bmpIds];
}

/** The completed inspections with the latest date for a project and template, or for a BMP. */
export function findLatestInspections(inspections: Inspection[]): Set<Inspection> {
  const completedInspections = inspections.filter(isCompletedInspection);
  const latestDates = new Map<string, string>();
  for (const inspection of completedInspections) {
    for (const subject of listSubjects(inspection)) {
      if (inspection.date > (latestDates.get(subject) ?? ''))
        latestDates.set(subject, inspection.date);
    }
  }
  return new Set(
    completedInspections.filter((inspection) =>
      listSubjects(inspection).some((subject) => latestDates.get(subject) === inspection.date),
    ),
  );
}
