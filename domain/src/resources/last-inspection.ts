import { getLocalDate, getTimestamp } from '../dates';
import type { Timestamp } from '../dates';
import { isCompletedInspection } from '../schemas';
import type { Bmp, Inspection } from '../schemas';
import type { RecordWrite, WriteEnvironment } from './definition';

function findLatestTime(
  inspections: readonly Inspection[],
  knownTime: Timestamp | null = null,
): Timestamp | null {
  const times = inspections.filter(isCompletedInspection).map((inspection) => inspection.date);
  if (knownTime) times.push(knownTime);
  return times.sort().at(-1) ?? null;
}

function setLastInspection(bmp: Bmp, lastInspectedAt: Timestamp | null, timeZone: string): Bmp {
  const lastInspectedDate = lastInspectedAt && getLocalDate(lastInspectedAt, timeZone);
  return { ...bmp, lastInspectedAt, lastInspectedDate };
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
  return setLastInspection(bmp, findLatestTime(inspections, importedTime), timeZone);
}

/**
 * The updates to the project and BMPs of an inspection that was just submitted or reopened.
 * A submission can only advance their stored values, so it reads no other inspection.
 */
export async function getLastInspectionWrites(
  inspection: Inspection,
  { reader, now, timeZone }: WriteEnvironment,
): Promise<RecordWrite[]> {
  const isSubmission = inspection.status === 'submitted';

  // The reader still holds the inspection as it was before this write.
  async function findOthers(field: 'projectId' | 'bmpIds', id: string): Promise<Inspection[]> {
    const storedInspections = await reader.findByReference('inspections', field, id);
    return storedInspections.filter((other) => other.id !== inspection.id);
  }

  const writes: RecordWrite[] = [];
  for (const bmpId of inspection.bmpIds) {
    const bmp = await reader.getRecord('bmps', bmpId);
    if (!bmp) continue;
    const updatedBmp = isSubmission
      ? setLastInspection(bmp, findLatestTime([inspection], bmp.lastInspectedAt), timeZone)
      : applyLastInspection(bmp, await findOthers('bmpIds', bmpId), timeZone);
    if (updatedBmp.lastInspectedAt !== bmp.lastInspectedAt) {
      writes.push({ resource: 'bmps', record: { ...updatedBmp, updatedAt: now } });
    }
  }

  const project = await reader.getRecord('projects', inspection.projectId);
  if (!project) return writes;
  const latestTime = findLatestTime(
    isSubmission ? [inspection] : await findOthers('projectId', project.id),
  );
  const lastInspectedDate = latestTime && getLocalDate(latestTime, timeZone);
  const isChanged = isSubmission
    ? (lastInspectedDate ?? '') > (project.lastInspectedDate ?? '')
    : lastInspectedDate !== project.lastInspectedDate;
  if (isChanged) {
    writes.push({
      resource: 'projects',
      record: { ...project, lastInspectedDate, updatedAt: now },
    });
  }
  return writes;
}
