import {
  createOffice,
  enterText,
  enterTexts,
  press,
  pressInOrder,
  screen,
  startPhone,
} from '../support';
import type { Office, Phone } from '../support';

let office: Office;
let phone: Phone;
let contactId: string;
let projectId: string;

beforeEach(async () => {
  office = await createOffice();
  const contact = { name: 'Maria Soto', email: 'maria@example.com', phone: '(540) 555-0142' };
  contactId = (await office.createRecord('contacts', contact)).id;
  projectId = (await office.createProject()).id;
  await office.createRecord('contacts', { name: 'Tom Reed' });
  phone = await startPhone(office, 'inspector');
});

it('finds a contact by the digits of their phone number', async () => {
  await press('Contacts');

  await enterText('Search contacts', '5550142');

  expect(screen.getByText('Maria Soto')).toBeOnTheScreen();
  expect(screen.queryByText('Tom Reed')).toBeNull();
});

it('calls and emails a contact', async () => {
  await pressInOrder('Contacts', 'Maria Soto', 'Call Maria Soto', 'Email Maria Soto');

  expect(phone.links.openedUrls).toEqual(['tel:5405550142', 'mailto:maria@example.com']);
});

it('asks before saving a duplicate, ignoring letter case and phone punctuation', async () => {
  await pressInOrder('Contacts', 'Add contact');
  await enterTexts({ Name: 'M. Soto', Email: 'MARIA@example.com', Phone: '540.555.0142' });
  expect(screen.getByText('Maria Soto already has this email and phone number.')).toBeVisible();

  await pressInOrder('Save', 'Cancel');
  expect(await office.listRecords('contacts')).toHaveLength(2);

  await pressInOrder('Save', 'Save anyway');
  expect(await office.listRecords('contacts')).toHaveLength(3);
});

it('links a contact from a project, and unlinks it from the contact', async () => {
  await pressInOrder('Oak Ridge', 'Contacts', 'Add contact', 'Maria Soto');
  expect((await office.getRecord('contacts', contactId)).projectIds).toEqual([projectId]);

  await pressInOrder('Maria Soto', 'Unlink Oak Ridge', 'Unlink');

  expect(screen.getByText('Not linked to any project.')).toBeVisible();
  expect((await office.getRecord('contacts', contactId)).projectIds).toEqual([]);
});

it('says so when an open contact is deleted by someone else', async () => {
  await pressInOrder('Contacts', 'Maria Soto');

  await office.deleteRecord('contacts', contactId);
  await phone.syncNow();

  expect(screen.getByText('This contact is not here')).toBeVisible();
});
