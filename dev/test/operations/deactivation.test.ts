import { getSharedServer } from '../../testing/shared-server';
import { createServerBackend } from '../simulation/backends';
import { connectOffice, createSite } from '../simulation/office';
import { createProxiedPhone, listDamagedFiles, submitInspection } from './field-work';

async function deactivateWithUnsentInspection() {
  const backend = await createServerBackend(getSharedServer());
  const { inspector } = backend.logins;
  const office = await connectOffice(backend);
  const { draftValues } = await createSite(office);
  await office.createRecord('contacts', { name: 'Maria Soto' });
  const phone = createProxiedPhone(getSharedServer);
  await phone.signIn(inspector);
  const inspection = await submitInspection(phone, draftValues);
  await office.updateRecord('users', inspector.user.id, { active: false });
  return { office, phone, inspector, inspection };
}

describe("a deactivated user's phone", () => {
  it('signs out and drops its cached records at the next sync', async () => {
    const { phone } = await deactivateWithUnsentInspection();
    const readStoredText = () => [...phone.storage.values.values()].join();
    expect(readStoredText()).toContain('Maria Soto');

    await phone.account.syncNow();

    expect(phone.engine.store.getState().signOutReason).toBe('account_deactivated');
    expect(readStoredText()).not.toContain('Maria Soto');
  });

  it('sends its unsent inspection and photo only after a reactivation', async () => {
    const { office, phone, inspector, inspection } = await deactivateWithUnsentInspection();
    await phone.account.syncNow();
    expect(await office.listRecords('inspections')).toEqual([]);

    await office.updateRecord('users', inspector.user.id, { active: true });
    await phone.signIn(inspector);

    expect((await office.api.getRecord('inspections', inspection.id)).status).toBe('submitted');
    expect(await listDamagedFiles(office, inspection.files)).toEqual([]);
  });
});
