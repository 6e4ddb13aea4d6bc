import { RESOURCE_NAMES } from '@siltline/domain/resources';
import seedrandom from 'seedrandom';
import { createAgencyWithPhone } from './agency';

function expectEqualRecords(phone, server) {
  const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  for (const resource of RESOURCE_NAMES.filter((name) => name !== 'activity-entries')) {
    expect(indexById(phone.account.repository.listRecords(resource))).toEqual(
      indexById(server.listRecords(resource)),
    );
  }
}

/** Adds to `checks` what must hold on the server once each save has been confirmed. */
async function runInspection({ phone, server, organization, draftValues, bmp }, checks) {
  const { id } = await phone.account.createRecord('inspections', {
    ...draftValues,
    bmpIds: [bmp.id],
  });
  const getInspection = () => server.getRecord('inspections', id);
  checks.push(() => expect(server.listRecords('inspections')).toHaveLength(1));
  await phone.saveAnswer(id, 'item-0', 'pass');
  checks.push(() => expect(getInspection().responses[0].answer).toBe('pass'));
  await phone.account.syncNow();

  const photo = await phone.addPhoto('inspection', id);
  checks.push(() => expect(organization.photoFiles.has(photo.id)).toBe(true));
  await phone.saveAnswer(id, 'item-1', 'fail', { photoIds: [photo.id] });
  checks.push(() => expect(getInspection().responses[1].photoIds).toEqual([photo.id]));
  await phone.account.updateRecord('inspections', id, { status: 'submitted' });
  checks.push(() =>
    expect(server.listRecords('activity-entries')).toMatchObject([{ kind: 'status_change' }]),
  );
  await server.createRecord('contacts', { name: 'From the office' });
  await phone.account.syncNow();
  return 'finished';
}

it('loses no confirmed save when the app is killed between any two storage writes', async () => {
  let outcome = 'killed';
  for (let writeCount = 0; outcome === 'killed'; writeCount += 1) {
    const agency = await createAgencyWithPhone();
    const { phone, server } = agency;
    const checks = [];
    outcome = await Promise.race([
      phone.killAfterWrites(writeCount),
      runInspection(agency, checks),
    ]);

    await phone.restartApp();
    await phone.waitUntilIdle();

    for (const runCheck of checks) runCheck();
    expect(phone.getState().unsyncedItems).toEqual([]);
    expectEqualRecords(phone, server);
  }
});

it('drains a backlog unaided over a connection that fails 30% of requests', async () => {
  const { phone, server } = await createAgencyWithPhone();
  for (let index = 0; index < 250; index += 1)
    await phone.account.createRecord('contacts', { name: `Contact ${index}` });
  const getRandom = seedrandom('backlog');
  phone.setFault(
    () => ['lost_response', 'server_error', 'captive_portal'][Math.floor(getRandom() * 10)] ?? null,
  );

  for (let second = 0; second < 900; second += 1) await phone.advanceTime(1000);

  expect(server.listRecords('contacts')).toHaveLength(250);
  expectEqualRecords(phone, server);
});
