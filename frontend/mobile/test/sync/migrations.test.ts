import { createDeviceStorage } from '../../src/sync/storage/device-storage';
import { createFieldMigration } from '../../src/sync/storage/field-migration';
import { FORMAT_VERSION, MIGRATIONS, migrateStorage } from '../../src/sync/storage/migrations';
import { createAgencyWithPhone } from './agency';

const VERSION_KEY = 'siltline/format-version';

/** An offline phone with one cached contact and one unsent contact. */
async function createPhoneWithContacts() {
  const { phone } = await createAgencyWithPhone();
  await phone.account.createRecord('contacts', { name: 'Cached' });
  await phone.account.syncNow();
  await phone.setOnline(false);
  await phone.account.createRecord('contacts', { name: 'Unsent' });
  return phone;
}

function addFaxField(phone) {
  const migrations = [...MIGRATIONS, createFieldMigration('contacts', { fax: '' })];
  return migrateStorage(phone.storage, createDeviceStorage(phone), migrations);
}

/** Sets the version back, because this build refuses the data of a later one. */
async function readMigratedContacts(phone) {
  expect(phone.storage.values.get(VERSION_KEY)).toBe(String(FORMAT_VERSION + 1));
  phone.storage.values.set(VERSION_KEY, String(FORMAT_VERSION));
  await phone.restartApp();
  return phone.account.repository.listRecords('contacts');
}

describe('a migration that adds a field', () => {
  it('gives cached and unsent records its default, wherever it is interrupted', async () => {
    let outcome = 'killed';
    for (let writeCount = 0; outcome === 'killed'; writeCount += 1) {
      const phone = await createPhoneWithContacts();
      outcome = await Promise.race([phone.killAfterWrites(writeCount), addFaxField(phone)]);
      phone.storage.beforeWrite = undefined;

      await addFaxField(phone);

      expect(await readMigratedContacts(phone)).toMatchObject([
        { name: 'Cached', fax: '' },
        { name: 'Unsent', fax: '' },
      ]);
    }
  });

  it('drops a damaged cache and keeps unsent work', async () => {
    const phone = await createPhoneWithContacts();
    const shardKey = [...phone.storage.values.keys()].find((key) => key.endsWith('contacts/0'));
    phone.storage.values.set(shardKey, '{"rec');

    await addFaxField(phone);

    expect(await readMigratedContacts(phone)).toMatchObject([{ name: 'Unsent', fax: '' }]);
  });
});
