/**
 * Saves a backup and a phone's storage in the current formats, for every later version to open:
 * `node --require @swc-node/register test/formats/save-fixture.ts NAME`, in dev/.
 */
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import { createJpeg } from '../../../backend/test/record-fixtures';
import { startTestServer } from '../../testing/server';
import { backUpServer } from '../operations/backups';
import { createProxiedPhone, submitInspection, submitPlan } from '../operations/field-work';
import { createServerBackend } from '../simulation/backends';
import { connectOffice, createSite } from '../simulation/office';

const RING = [
  [-77.9, 38.55],
  [-77.899, 38.55],
  [-77.899, 38.551],
  [-77.9, 38.55],
];

const encodeFiles = (files) =>
  Object.fromEntries(
    [...files].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
  );

/** With `createSite` and the phone's work, every resource has a record. */
async function addOfficeRecords(office, { project: { id: projectId }, bmp }) {
  const location = { type: 'Point', coordinates: RING[0] };
  const valuesByResource = {
    'loading-rates': { landUse: 'Residential', sedimentLbAcYr: 800, nLbAcYr: 12, pLbAcYr: 1.6 },
    watersheds: { name: 'Mill Run', targetSedimentLb: 5000, targetDate: '2030-06-30' },
    'fee-types': { name: 'Review', defaultAmount: '250.00' },
    'bond-types': { name: 'Performance' },
    contacts: { name: 'José Núñez', email: 'jose@example.com', projectIds: [projectId] },
    fees: { projectId, type: 'Review', amount: '1250.10', dueDate: '2199-01-01' },
    bonds: { projectId, type: 'Performance', amount: '20000.00', postedDate: '2026-03-01' },
    complaints: { projectId, description: 'Mud on the road', receivedDate: '2026-03-02', location },
    comments: { projectId, text: 'Line one\n"Line two" 🌧' },
    'work-items': { projectId, bmpId: bmp.id, description: 'Clear inlet', dueDate: '2199-01-01' },
  };
  for (const [resource, values] of Object.entries(valuesByResource))
    await office.createRecord(resource, values);
  await office.updateRecord('bmps', bmp.id, { drainageAcres: 2, landUse: 'Residential', location });
  await office.updateRecord('projects', projectId, {
    boundary: { type: 'Polygon', coordinates: [RING] },
  });
}

function fileReport({ api }) {
  const parameters = { startDate: '2026-01-01', endDate: '2026-12-31' };
  const body = { id: randomUUID(), name: 'Loads 2026', reportType: 'bmp-loads', parameters };
  return api.requestJson({ method: 'POST', path: '/report-snapshots', body });
}

/** Leaves one of each kind of stored value on the phone. */
async function addUnsentWork(phone, office, { bmp, draftValues }) {
  const rejected = await phone.account.createRecord('projects', { name: 'Elm', permitNo: 'SW-2' });
  await office.createRecord('projects', { name: 'Oak', permitNo: 'SW-2' });
  await phone.account.syncNow();
  const inspection = await submitInspection(phone, draftValues, [await createJpeg(12, 16)]);
  await phone.account.updateRecord('bmps', bmp.id, { notes: 'Inlet is clogged' });
  await phone.account.saveDraft('comment', { text: 'Unfinished' });
  await phone.account.saveCachedResult('report', { title: 'Loads' });
  return {
    rejectedId: rejected.id,
    inspectionId: inspection.id,
    files: encodeFiles(inspection.files),
  };
}

async function readAllRecords(listRecords) {
  const records = {};
  for (const resource of RESOURCE_NAMES) records[resource] = await listRecords(resource);
  return records;
}

async function saveFixture(server, directory) {
  const writeJson = (name, value) =>
    writeFile(path.join(directory, name), `${JSON.stringify(value, null, 1)}\n`);
  const backend = await createServerBackend(server);
  const office = await connectOffice(backend);
  const site = await createSite(office);
  await addOfficeRecords(office, site);
  const phone = createProxiedPhone(() => server);
  const { email, password } = backend.logins.admin;
  await phone.signIn({ email, password });
  const inspection = await submitInspection(phone, site.draftValues, [await createJpeg()]);
  const plan = await submitPlan(phone, site.project.id);
  const unsent = await addUnsentWork(phone, office, site);
  const report = await fileReport(office);

  // A released fixture is never replaced, so this fails when the directory exists.
  await mkdir(directory);
  await backUpServer(server, directory);
  await writeJson('server.json', {
    login: { email, password },
    reportId: report.id,
    files: encodeFiles([...inspection.files, ...plan.files]),
    records: await readAllRecords(office.listRecords),
  });
  const { files, storage, clock, account } = phone;
  const readDocument = (name) => [name, files.readFile(files.getDocumentUri(name)).bytes];
  await writeJson('phone.json', {
    savedAt: clock.getNow(),
    storage: Object.fromEntries(storage.values),
    documents: encodeFiles(files.listDocumentPaths().map(readDocument)),
    unsent,
    records: await readAllRecords(account.repository.listRecords),
  });
}

void startTestServer().then((server) =>
  saveFixture(server, path.join(__dirname, 'fixtures', process.argv[2])).finally(server.stop),
);
