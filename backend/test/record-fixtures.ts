import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const FUTURE_DATE = '2099-03-01';
const UNSAVED_COMPLAINT_ID = randomUUID();

export function createProject(client, changes = {}) {
  return client.createRecord('projects', {
    name: 'Mill Creek',
    permitNo: randomUUID(),
    ...changes,
  });
}

export function createTemplate(client, changes = {}) {
  const items = [{ key: 'fence', text: 'Silt fence intact' }];
  return client.createRecord('templates', { name: 'Site visit', items, ...changes });
}

/** `changes` must name a project, and a template from `createTemplate`. */
export function submitInspection(client, changes) {
  const responses = [{ key: 'fence', answer: 'pass' }];
  return client.createRecord('inspections', { status: 'submitted', responses, ...changes });
}

export function createJpeg(width = 16, height = 12) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
}

/** The records that the values of `getValidChanges` refer to. */
export async function createParentRecords(admin) {
  const project = await createProject(admin);
  const template = await createTemplate(admin);
  const bmpType = await admin.createRecord('bmp-types', {
    name: 'Bioretention',
    removalSedimentPct: 85,
    removalNPct: 40,
    removalPPct: 60,
  });
  return { projectId: project.id, templateId: template.id, bmpTypeId: bmpType.id };
}

/** Valid values for a new record of `resource`, or `undefined` when clients cannot create one. */
export function getValidChanges(resource, { projectId, templateId, bmpTypeId }) {
  const name = randomUUID();
  return {
    'bmp-types': { name },
    'loading-rates': { landUse: name },
    watersheds: { name },
    'fee-types': { name },
    'bond-types': { name },
    templates: { name, items: [{ key: 'inlet', text: 'Inlet clear' }] },
    contacts: { name },
    projects: { name, permitNo: name },
    submittals: { projectId, revision: 1, receivedDate: '2026-03-01' },
    fees: { projectId, type: 'Review', amount: '100', dueDate: FUTURE_DATE },
    bonds: { projectId, type: 'Performance', amount: '100', postedDate: '2026-03-01' },
    bmps: { projectId, bmpTypeId, name },
    inspections: { projectId, templateId },
    'work-items': { projectId, description: name, dueDate: FUTURE_DATE },
    complaints: { description: name, receivedDate: '2026-03-01' },
    comments: { projectId, text: name },
    'photo-records': { parentType: 'complaint', parentId: UNSAVED_COMPLAINT_ID, fileName: name },
  }[resource];
}

export function getIds(records = []) {
  return records.map((record) => record.id);
}
