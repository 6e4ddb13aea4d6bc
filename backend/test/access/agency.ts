import { randomUUID } from 'node:crypto';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import { createOrganization } from '../harness';
import { FUTURE_DATE, createJpeg } from '../record-fixtures';

/** Valid values that fill every reference field of `resource` from `ids`, and its text with `name`. */
export function getFullChanges(resource, ids, name) {
  const today = new Date().toISOString().slice(0, 10);
  const location = { type: 'Point', coordinates: [-77.9, 38.55] };
  const { projects: projectId, contacts: contactId, bmps: bmpId, users: userId } = ids;
  return {
    settings: { organizationName: name },
    users: { displayName: name },
    'bmp-types': { name, removalSedimentPct: 85, removalNPct: 40, removalPPct: 60 },
    'loading-rates': { landUse: name, sedimentLbAcYr: 800, nLbAcYr: 12, pLbAcYr: 1.6 },
    watersheds: { name, targetNLb: 100 },
    'fee-types': { name },
    'bond-types': { name },
    templates: {
      name,
      sections: [{ key: 'bmp', title: name, repeatsPerBmp: true, bmpTypeIds: [ids['bmp-types']] }],
      items: [{ key: 'inlet', text: name, sectionKey: 'bmp' }],
    },
    contacts: { name, email: 'owner@example.com', projectIds: projectId ? [projectId] : [] },
    projects: {
      name,
      permitNo: name,
      status: 'active_construction',
      location,
      ownerContactId: contactId,
      assignedInspectorId: userId,
    },
    submittals: { projectId, revision: 1, receivedDate: today, reviewerId: userId, comments: name },
    fees: { projectId, type: name, amount: '100', dueDate: FUTURE_DATE },
    bonds: { projectId, type: name, amount: '100', postedDate: '2020-03-01' },
    bmps: {
      projectId,
      name,
      location,
      bmpTypeId: ids['bmp-types'],
      status: 'installed',
      installDate: '2020-03-01',
      drainageAcres: 2,
      landUse: name,
      maintenanceIntervalDays: 1,
      downstreamBmpId: bmpId,
      watershedId: ids.watersheds,
      responsibleContactId: contactId,
    },
    inspections: {
      projectId,
      templateId: ids.templates,
      bmpIds: [bmpId],
      status: 'submitted',
      responses: [{ key: 'inlet', bmpId, answer: 'fail', note: name }],
    },
    'work-items': {
      projectId,
      bmpId,
      inspectionId: ids.inspections,
      assigneeContactId: contactId,
      description: name,
      dueDate: FUTURE_DATE,
    },
    complaints: {
      projectId,
      location,
      reporterContactId: contactId,
      description: name,
      receivedDate: today,
    },
    comments: { projectId, text: name },
    'photo-records': { parentType: 'complaint', parentId: ids.complaints, fileName: name },
  }[resource];
}

/** An organization with a linked record of each resource, a photo file and a filed report. */
export async function createAgency(name) {
  const organization = await createOrganization({ name, timeZone: 'UTC' });
  const { admin, inspector } = organization;
  const ids = {
    settings: organization.id,
    users: inspector.user.id,
    'report-snapshots': randomUUID(),
  };
  await admin.updateRecord('users', ids.users, { displayName: name });
  for (const resource of RESOURCE_NAMES.filter((resource) => !ids[resource])) {
    const changes = getFullChanges(resource, ids, name);
    if (changes) ids[resource] = (await admin.createRecord(resource, changes)).id;
  }
  await admin.updateRecord('complaints', ids.complaints, { status: 'investigating' });
  for (const resource of ['template-versions', 'activity-entries']) {
    ids[resource] = (await admin.listRecords(resource))[0].id;
  }
  await admin.uploadFile(ids['photo-records'], await createJpeg()).expect(201);
  const snapshot = { id: ids['report-snapshots'], name, reportType: 'bmp-loads', parameters: {} };
  await admin.post('/report-snapshots', snapshot).expect(201);
  return { ...organization, name, ids };
}
