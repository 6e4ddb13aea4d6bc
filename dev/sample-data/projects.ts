import { PROJECT_STATUSES } from '@siltline/domain/schemas';
import type { ProjectStatus } from '@siltline/domain/schemas';
import { TEST_LOGINS } from './test-logins';
import { FIRST_DAY } from './timeline';
import type { RecordWriter } from './timeline';
import { getRecordByName } from './town';
import type { Site, Town } from './town';
import { finishOpenWorkItems } from './work-items';

const COMMENTS_BY_STATUS: Partial<Record<ProjectStatus, string[]>> = {
  in_review: [
    'The engineer called about the outfall. They will send the downstream channel survey.',
    'Soil borings show a high water table at the east end. Check the BMP inverts against them.',
  ],
  approved: [
    'Preconstruction meeting is set. Perimeter controls go in before any clearing.',
    'Reminded the owner that the bond must be posted before work starts.',
  ],
  active_construction: [
    'Sign in at the trailer by the main gate. Hard hat and vest are required.',
    'Walked the site with the superintendent. Mass grading should finish this month.',
    'The haul road is soft after rain. Park on the street and walk in.',
  ],
  post_construction: [
    'The maintenance agreement is recorded, and the owner has the inspection schedule.',
    'As-built drawings match the approved plan.',
  ],
};

async function createProject(town: Town, site: Site, writer: RecordWriter): Promise<void> {
  const { random } = site;
  const permitYear = town.getDate(site.startDays.submitted).slice(2, 4);
  const values = {
    name: site.name,
    permitNo: `SW-${permitYear}-${101 + site.index}`,
    address: `${random.drawNumber(100, 2400)} ${site.street}, Alder Falls`,
    status: site.isImported ? site.currentStatus : 'submitted',
    disturbedAcres: random.drawNumber(site.acres * 0.7, site.acres * 0.9, 1),
    boundary: site.parcel.boundary,
    approvedDate: site.isImported ? town.getDate(site.startDays.approved) : null,
    ownerContactId: getRecordByName(town, 'contacts', site.ownerName).id,
    assignedInspectorId: site.inspector.id,
  };
  await writer.createRecord('projects', values, site.projectId);
  for (const name of [site.engineerName, site.contractorName]) {
    const contact = getRecordByName(town, 'contacts', name);
    await writer.updateRecord('contacts', contact.id, {
      projectIds: [...contact.projectIds, site.projectId],
    });
  }
}

function scheduleStatus(town: Town, site: Site, status: ProjectStatus): void {
  const { projectId, random, startDays } = site;
  town.scheduleEvent(startDays[status], TEST_LOGINS.reviewer, async (writer) => {
    if (status === 'stabilized' || status === 'closed')
      await finishOpenWorkItems(town, site, writer);
    await writer.updateRecord('projects', projectId, { status });
  });

  const comments = COMMENTS_BY_STATUS[status];
  if (!comments) return;
  const author = status === 'active_construction' ? site.inspector : TEST_LOGINS.reviewer;
  town.scheduleEvent(startDays[status] + random.drawNumber(2, 14), author, (writer) =>
    writer.createRecord('comments', { projectId, text: random.drawItem(comments) }),
  );
}

export function scheduleProject(town: Town, site: Site): void {
  const creationDay = site.isImported ? FIRST_DAY : site.startDays.submitted;
  town.scheduleEvent(creationDay, TEST_LOGINS.reviewer, (writer) =>
    createProject(town, site, writer),
  );
  if (site.isImported) return;
  for (const status of PROJECT_STATUSES.slice(1)) scheduleStatus(town, site, status);
}
