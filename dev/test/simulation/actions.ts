/** What staff do on their phones. Records are few, so that their edits collide. */
import { ITEM_KEYS } from './office';
import { expandWeights } from './random';

const TEXT_FIELDS = {
  projects: ['address'],
  bmps: ['name', 'notes'],
  contacts: ['name', 'organization'],
  'work-items': ['description'],
  submittals: ['comments'],
  templates: ['name'],
  inspections: ['weather'],
};

function pickDraft(user) {
  const { id, role } = user.getProfile();
  return user.pickRecord(
    'inspections',
    ({ status, inspectorId }) => status === 'draft' && (inspectorId === id || role === 'admin'),
  );
}

function createResponse(user, random, key, photoIds = []) {
  return { key, answer: random.pickItem(['pass', 'fail']), note: user.createText(), photoIds };
}

function editText(user, random, resource, record = user.pickRecord(resource)) {
  const field = random.pickItem(TEXT_FIELDS[resource]);
  return user.updateRecord(resource, record, { [field]: user.createText() });
}

function editAnyRecord(user, random) {
  return editText(user, random, random.pickItem(['bmps', 'bmps', ...Object.keys(TEXT_FIELDS)]));
}

function deleteAnyRecord(user, random) {
  const resource = random.pickItem(['projects', 'bmps', 'contacts', 'work-items', 'inspections']);
  return user.deleteRecord(resource, user.pickRecord(resource).id);
}

/** Two phones may use one permit number. The owner refers back to the project. */
async function createProject(user, random) {
  const values = { name: user.createText(), permitNo: `SW-${2 + random.getIndex(2)}` };
  const project = await user.createRecord('projects', values);
  const contactValues = { name: user.createText(), projectIds: [project.id] };
  const owner = await user.createRecord('contacts', contactValues);
  await user.updateRecord('projects', project, { ownerContactId: owner.id });
}

function createBmp(user) {
  const projectId = user.pickRecord('projects').id;
  const bmpTypeId = user.pickRecord('bmp-types').id;
  return user.createRecord('bmps', { projectId, bmpTypeId, name: user.createText() });
}

async function linkContact(user, random) {
  const contact = random.getBoolean()
    ? await user.createRecord('contacts', { name: user.createText() })
    : user.pickRecord('contacts');
  const { id } = user.pickRecord('projects', (project) => !contact.projectIds.includes(project.id));
  await user.updateRecord('contacts', contact, { projectIds: [...contact.projectIds, id] });
}

function startInspection(user, random) {
  const bmp = user.pickRecord('bmps');
  const { templateId, version } = user.pickRecord('template-versions');
  return user.createRecord('inspections', {
    projectId: bmp.projectId,
    bmpIds: [bmp.id],
    templateId,
    templateVersion: version,
    status: 'draft',
    responses: ITEM_KEYS.map((key) => createResponse(user, random, key)),
  });
}

/** Replaces an answer, and deletes the photos that it listed. */
async function answerItem(user, random, draft = pickDraft(user)) {
  const previous = random.pickItem(draft.responses);
  const photoIds = random.getBoolean() ? [await user.addPhoto('inspection', draft.id)] : [];
  const responses = [createResponse(user, random, previous.key, photoIds)];
  await user.updateRecord('inspections', draft, { responses });
  for (const id of previous.photoIds) await user.deleteRecord('photo-records', id);
}

function submitInspection(user, _random, draft = pickDraft(user)) {
  return user.updateRecord('inspections', draft, { status: 'submitted' });
}

async function inspectSite(user, random) {
  const draft = await startInspection(user, random);
  await answerItem(user, random, draft);
  await submitInspection(user, random, draft);
}

function reopenInspection(user) {
  const inspection = user.pickRecord('inspections', ({ status }) => status === 'submitted');
  const changes = { status: 'draft', reopenReason: user.createText() };
  return user.updateRecord('inspections', inspection, changes);
}

/** The photo is saved before the work item that needs it. */
async function createVerifiedWorkItem(user, random) {
  const { id: inspectionId, projectId } = user.pickRecord('inspections');
  const id = random.generateId();
  await user.addPhoto('work_item', id);
  const values = { description: user.createText(), dueDate: '2199-01-01', status: 'verified' };
  await user.createRecord('work-items', { ...values, projectId, inspectionId }, id);
}

async function submitPlan(user, random) {
  const projectId = user.pickRecord('projects').id;
  const id = random.generateId();
  const file = { contentType: 'application/pdf', fileName: 'Grading plan.pdf' };
  const attachmentUrls = [`/photos/${await user.addPhoto('plan', id, file)}`];
  const values = { projectId, revision: 1, receivedDate: '2026-01-05', attachmentUrls };
  await user.createRecord('submittals', values, id);
}

/** The screen shows its own error when this fails. */
function openProject(user) {
  user.account.loadProjectHistory(user.pickRecord('projects').id).catch(() => {});
}

export async function resolveAttentionItem(user, random) {
  const item = random.pickItem(user.listAttentionItems());
  const record = user.account.repository.getRecord(item.resource, item.id);
  if (random.getBoolean(0.2)) return user.discardItem(item);
  if (random.getBoolean() || !record || !TEXT_FIELDS[item.resource]) return user.retryItem(item);
  return item.error.fieldErrors?.permitNo
    ? user.updateRecord('projects', record, { permitNo: user.createText() })
    : editText(user, random, item.resource, record);
}

export const ACTIONS = expandWeights([
  [editAnyRecord, 12],
  [deleteAnyRecord, 2],
  [createProject, 2],
  [createBmp, 1],
  [linkContact, 2],
  [startInspection, 2],
  [answerItem, 6],
  [submitInspection, 2],
  [inspectSite, 1],
  [reopenInspection, 2],
  [createVerifiedWorkItem, 1],
  [submitPlan, 1],
  [openProject, 1],
]);
