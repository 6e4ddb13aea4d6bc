import { getLocalDate, getTimestamp } from '../dates';
import type { Timestamp } from '../dates';
import { isCompletedInspection } from '../schemas';
import type { Bmp, Inspection } from '../schemas';
import type { RecordWrite, WriteEnvironment } from './definition';

function findLatestTime(
  inspections: readonly Inspection[],
  importedTime: Timestamp | null = null,
): Timestamp | null {
  const times = inspections.filter(isCompletedInspection).map((inspection) => inspection.date);
  if (importedTime) times.push(importedTime);
  return times.sort().at(-1) ?? null;
}

/** Returns `bmp` with its last inspection taken from `inspections` and its imported date. */
export function applyLastInspection(
  bmp: Bmp,
  inspections: readonly Inspection[],
  timeZone: string,
): Bmp {
  // Noon keeps an imported date on its day in neighboring time zones.
  const importedTime =
    bmp.importedLastInspectionDate &&
    getTimestamp(bmp.importedLastInspectionDate, '12:00', timeZone);
  const lastInspectedAt = findLatestTime(inspections, importedTime);
  return {
    ...bmp,
    lastInspectedAt,
    lastInspectedDate: lastInspectedAt && getLocalDate(lastInspectedAt, timeZone),
  };
}

/** The updates to the project and BMPs of an inspection that was just submitted or reopened. */
export async function getLastInspectionWrites(
  inspection: Inspection,
  { reader, now, timeZone }: WriteEnvironment,
): Promise<RecordWrite[]> {
  // The reader still holds the inspection as it was before this write.
  async function findInspections(field: 'projectId' | 'bmpIds', id: string): Promise<Inspection[]> {
    const storedInspections = await reader.findByReference('inspections', field, id);
    return [...storedInspections.filter((other) => other.id !== inspection.id), inspection];
  }

  const writes: RecordWrite[] = [];
  for (const bmpId of inspection.bmpIds) {
    const bmp = await reader.getRecord('bmps', bmpId);
    if (!bmp) continue;
    const updatedBmp = applyLastInspection(bmp, await findInspections('bmpIds', bmpId), timeZone);
    if (updatedBmp.lastInspectedAt !== bmp.lastInspectedAt) {
      writes.push({ resource: 'bmps', record: { ...updatedBmp, updatedAt: now } });
    }
  }

  const project = await reader.getRecord('projects', inspection.projectId);
  const latestTime = findLatestTime(await findInspections('projectId', inspection.projectId));
  const lastInspectedDate = latestTime && getLocalDate(latestTime, timeZone);
  if (project && project.lastInspectedDate !== lastInspectedDate) {
    writes.push({
      resource: 'projects',
      record: { ...project, lastInspectedDate, updatedAt: now },
    });
  }
  return writes;
}
