import { randomBytes } from 'node:crypto';
import { withConnection } from '../../testing/postgres';
import { getSharedServer } from '../../testing/shared-server';
import { createServerBackend } from '../simulation/backends';
import { connectOffice, createSite } from '../simulation/office';
import { createRandom } from '../simulation/random';
import {
  createProxiedPhone,
  listDamagedFiles,
  submitInspection,
  waitUntilSynced,
} from './field-work';

const OFFLINE_DURATION_MS = 30 * 86_400_000;
const VISIT_COUNT = 100;
const FAULTS = ['timeout', 'lost_response', 'server_error', 'captive_portal'];

/** Ten mutations and five photos. */
async function recordVisit(phone, { project, draftValues }) {
  const photoContents = Array.from({ length: 5 }, () => randomBytes(20_000));
  const { id: inspectionId, files } = await submitInspection(phone, draftValues, photoContents);
  const values = { projectId: project.id, inspectionId, dueDate: phone.getState().today };
  for (let index = 0; index < 7; index += 1)
    await phone.account.createRecord('work-items', { ...values, description: `Repair ${index}` });
  return files;
}

/** The server's clock cannot be advanced, so its tokens are made 30 days older. */
async function ageSession(phone, { databaseUrl }) {
  await withConnection(databaseUrl, (client) =>
    client.query(
      "UPDATE refresh_tokens SET expires_at = expires_at - interval '30 days' WHERE user_id = $1",
      [phone.getState().user.id],
    ),
  );
  const { refreshToken } = await phone.tokenStorage.getTokens();
  await phone.tokenStorage.setTokens({ accessToken: 'expired', refreshToken });
}

it('drains 1,000 mutations and 500 photos from 30 days offline while 30% of requests fail', async () => {
  const backend = await createServerBackend(getSharedServer());
  const office = await connectOffice(backend);
  const site = await createSite(office);
  const phone = createProxiedPhone(getSharedServer);
  phone.clock.setNow(new Date(Date.now() - OFFLINE_DURATION_MS));
  await phone.signIn(backend.logins.inspector);
  await phone.setOnline(false);
  const files = [];
  for (let index = 0; index < VISIT_COUNT; index += 1) {
    files.push(...(await recordVisit(phone, site)));
    await phone.advanceTime(OFFLINE_DURATION_MS / VISIT_COUNT);
  }
  const listVisits = (inspections) =>
    inspections.map(({ id, date, status, responses }) => ({ id, date, status, responses }));
  const expectedVisits = listVisits(phone.account.repository.listRecords('inspections'));
  await ageSession(phone, getSharedServer());
  await phone.restartApp();
  const queueKeys = [...phone.storage.values.keys()].filter((key) => key.includes('/mutations/'));
  const random = createRandom('backlog');
  phone.setFault(() => (random.getBoolean(0.3) ? random.pickItem(FAULTS) : null));

  await phone.setOnline(true);
  await waitUntilSynced(phone, 2000);

  expect([queueKeys.length - files.length, files.length]).toEqual([1000, 500]);
  expect(phone.getState().unsyncedItems).toEqual([]);
  expect(listVisits(await office.listRecords('inspections'))).toEqual(expectedVisits);
  expect(await office.listRecords('work-items')).toHaveLength(700);
  expect(await listDamagedFiles(office, files)).toEqual([]);
}, 600_000);
