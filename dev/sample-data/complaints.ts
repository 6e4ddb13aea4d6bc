import { COMPLAINT_INVESTIGATION_STARTER } from '@siltline/domain/templates';
import { CONTACT_ROWS_BY_ROLE } from './contacts';
import type { PhotoSubject } from './drawings';
import { getPointInParcel } from './geography';
import { scheduleVisit } from './inspections';
import { attachPhoto } from './photos';
import { getCyclicItem } from './random';
import type { DayOffset } from './timeline';
import { getRecordByName } from './town';
import type { Site, Town } from './town';

interface ComplaintCase {
  description: string;
  status: 'resolved' | 'unfounded';
  resolution: string;
  photoSubject?: PhotoSubject;
}

const SITE_CASES: ComplaintCase[] = [
  {
    description: 'Trucks are tracking mud onto the road every morning.',
    status: 'resolved',
    resolution: 'The contractor swept the road and rebuilt the entrance.',
    photoSubject: 'entrance',
  },
  {
    description: 'Muddy water ran from the site into my back yard during the storm.',
    status: 'resolved',
    resolution: 'The silt fence was replaced and the yard was cleaned.',
    photoSubject: 'siltFence',
  },
  {
    description: 'The creek below the site has turned orange.',
    status: 'unfounded',
    resolution: 'The color is from natural iron bacteria upstream of the site.',
  },
  {
    description: 'The storm drain at the corner is buried and the street floods.',
    status: 'resolved',
    resolution: 'The inlet was cleaned and its protection replaced.',
    photoSubject: 'inlet',
  },
];

const UNLINKED_CASE: ComplaintCase = {
  description: 'Someone is dumping yard waste into the storm drain.',
  status: 'resolved',
  resolution: 'Public Works cleared the drain and left notices on the street.',
  photoSubject: 'inlet',
};

const DAYS_SINCE_RECENT_COMPLAINT = [1, 22, 4, 15, 2];

function scheduleComplaint(
  town: Town,
  site: Site,
  day: DayOffset,
  complaintCase: ComplaintCase,
): void {
  const { random, inspector } = site;
  const { description, status, resolution, photoSubject: subject } = complaintCase;
  const isLinked = complaintCase !== UNLINKED_CASE;
  const id = random.drawId();
  town.scheduleEvent(day, inspector, async (writer) => {
    const [reporterName] = random.drawItem(CONTACT_ROWS_BY_ROLE.Resident);
    const values = {
      projectId: isLinked ? site.projectId : null,
      receivedDate: town.getDate(day),
      description,
      reporterContactId: getRecordByName(town, 'contacts', reporterName).id,
      location: getPointInParcel(site.parcel, 0.9),
    };
    await writer.createRecord('complaints', values, id);
    if (subject)
      await attachPhoto(town, site, writer, {
        parentType: 'complaint',
        parentId: id,
        subject,
        showsDefect: true,
      });
  });
  town.scheduleEvent(day + 2, inspector, (writer) =>
    writer.updateRecord('complaints', id, { status: 'investigating' }),
  );
  if (isLinked && status === 'resolved') {
    scheduleVisit(town, site, {
      day: day + 2,
      starter: COMPLAINT_INVESTIGATION_STARTER,
      visitType: 'complaint',
    });
  }
  town.scheduleEvent(day + random.drawNumber(4, 18), inspector, (writer) =>
    writer.updateRecord('complaints', id, { status, resolution }),
  );
}

export function scheduleComplaints(town: Town, site: Site): void {
  const { index, random, startDays } = site;
  if (site.isImported) {
    if (index % 4 === 0) scheduleComplaint(town, site, -3 - index * 60, UNLINKED_CASE);
    return;
  }
  if (random.drawBoolean(0.8)) {
    const day = startDays.active_construction + random.drawNumber(30, 140);
    scheduleComplaint(town, site, day, random.drawItem(SITE_CASES));
  }
  if (site.currentStatus === 'active_construction' && index % 2 === 1) {
    const day = -getCyclicItem(DAYS_SINCE_RECENT_COMPLAINT, index);
    scheduleComplaint(town, site, day, random.drawItem(SITE_CASES));
  }
}
