import type { Question } from '@siltline/domain/checklists';
import type { ChecklistResponse, Inspection, TemplateContent } from '@siltline/domain/schemas';
import { scheduleFee } from './finance';
import { FINDINGS_BY_ITEM_KEY } from './findings';
import { attachPhoto } from './photos';
import { drawAnsweredQuestions } from './responses';
import type { DayOffset, RecordWriter } from './timeline';
import { getRecordByName } from './town';
import type { Site, Town } from './town';
import { raiseWorkItem } from './work-items';

const DRY_WEATHER = ['Clear', 'Partly cloudy', 'Overcast', 'Clear and windy'];

export interface Visit {
  day: DayOffset;
  starter: TemplateContent;
  visitType: Inspection['visitType'];
  isInaccessible?: boolean;
}

function startInspection(
  town: Town,
  { projectId, random }: Site,
  writer: RecordWriter,
  { starter, visitType }: Visit,
): Promise<Inspection> {
  const coversBmps = starter.sections.some((section) => section.repeatsPerBmp);
  const bmps = town.repository
    .findRecords('bmps', 'projectId', projectId)
    .filter((bmp) => coversBmps && bmp.status === 'installed' && bmp.installDate);
  const isAfterRain = visitType === 'after_rain';
  return writer.createRecord('inspections', {
    projectId,
    templateId: getRecordByName(town, 'templates', starter.name).id,
    visitType,
    bmpIds: bmps.map((bmp) => bmp.id),
    weather: isAfterRain ? 'Light rain' : random.drawItem(DRY_WEATHER),
    rainfallInches: isAfterRain ? random.drawNumber(0.5, 2.4, 1) : null,
  });
}

async function attachFailurePhotos(
  town: Town,
  site: Site,
  writer: RecordWriter,
  parentId: string,
  questions: Question[],
): Promise<ChecklistResponse[]> {
  const responses: ChecklistResponse[] = [];
  for (const response of questions.flatMap((question) => question.response ?? [])) {
    const subject = response.answer === 'fail' && FINDINGS_BY_ITEM_KEY[response.key]?.photoSubject;
    const photoIds = subject
      ? [
          await attachPhoto(town, site, writer, {
            parentType: 'inspection',
            parentId,
            subject,
            showsDefect: true,
          }),
        ]
      : [];
    responses.push({ ...response, photoIds });
  }
  return responses;
}

async function performInspection(
  town: Town,
  site: Site,
  writer: RecordWriter,
  visit: Visit,
): Promise<void> {
  const { day, starter } = visit;
  const { id, inspectedBmps } = await startInspection(town, site, writer, visit);
  if (visit.isInaccessible) {
    const notes = 'The gate was locked and nobody answered the posted number.';
    await writer.updateRecord('inspections', id, {
      siteInaccessible: true,
      notes,
      status: 'submitted',
    });
    return;
  }

  const questions = drawAnsweredQuestions(
    getRecordByName(town, 'templates', starter.name),
    inspectedBmps,
    site,
  );
  const overviewPhotoIds =
    inspectedBmps.length > 0
      ? [
          await attachPhoto(town, site, writer, {
            parentType: 'inspection',
            parentId: id,
            subject: 'pond',
          }),
        ]
      : [];
  const { result } = await writer.updateRecord('inspections', id, {
    responses: await attachFailurePhotos(town, site, writer, id, questions),
    overviewPhotoIds,
    attendees: day < site.startDays.post_construction ? site.contractorName : '',
    certification: {
      name: site.inspector.displayName,
      certificateNumber: `ESC-417${site.inspector.id.at(-1)}`,
    },
    status: 'submitted',
  });

  for (const question of questions.filter(({ answer }) => answer === 'fail')) {
    await raiseWorkItem(town, site, writer, { inspectionId: id, day, question });
  }
  if (result === 'non_compliant' && !site.isPublic) {
    scheduleFee(town, site, { type: 'Reinspection', amount: 175, day: day + 1 });
  }
}

export function scheduleVisit(town: Town, site: Site, visit: Visit): void {
  town.scheduleEvent(visit.day, site.inspector, (writer) =>
    performInspection(town, site, writer, visit),
  );
}
