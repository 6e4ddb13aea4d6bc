import { SETTINGS_URL } from '@siltline/dev/fake-devices/links';
import { createOffice, press, pressBack, pressInOrder, screen, startPhone } from '../support';
import type { Office } from '../support';
import { SITE_PIN } from './map-actions';

async function createBmps(office: Office, ...bmps: object[]) {
  const project = await office.createProject();
  const bmpType = await office.createRecord('bmp-types', { name: 'Bioretention' });
  for (const values of bmps) {
    await office.createRecord('bmps', {
      projectId: project.id,
      bmpTypeId: bmpType.id,
      location: SITE_PIN,
      ...values,
    });
  }
}

it('says how to fill an empty map, and moves to the first record that arrives', async () => {
  const office = await createOffice();
  const phone = await startPhone(office);
  await press('Map');
  expect(screen.getByText('Nothing on the map yet')).toBeVisible();

  await office.createProject({ location: { type: 'Point', coordinates: [-157.85, 21.3] } });
  await phone.syncNow();

  expect(screen.getByRole('button', { name: 'Project: Oak Ridge, Submitted' })).toBeVisible();
});

it('shows an overdue BMP as needing maintenance, until its layer is switched off', async () => {
  const office = await createOffice();
  await createBmps(office, {
    name: 'Pond',
    status: 'installed',
    installDate: '2020-01-01',
    maintenanceIntervalDays: 365,
  });
  await startPhone(office);

  await press('Map');
  expect(screen.getByRole('button', { name: 'BMP: Pond, Needs maintenance' })).toBeVisible();

  await press('BMPs');
  expect(screen.queryByRole('button', { name: /Pond/ })).toBeNull();
});

it('lists BMPs at one spot in one callout', async () => {
  const office = await createOffice();
  await createBmps(office, { name: 'Cell 1' }, { name: 'Cell 2' });
  await startPhone(office);

  await pressInOrder('Map', '2 records');

  expect(screen.getAllByRole('button', { name: /^Cell/ })).toHaveLength(2);
});

it('zooms into a cluster, opens a record, and returns to the same view', async () => {
  const office = await createOffice();
  await office.createProject({ location: SITE_PIN });
  await office.createProject({
    name: 'Elm Court',
    location: { type: 'Point', coordinates: [-77.911, 38.56] },
  });
  await office.createProject({
    name: 'Far Field',
    location: { type: 'Point', coordinates: [-77.8, 38.6] },
  });
  await startPhone(office);

  await pressInOrder('Map', '2 records', 'Project: Elm Court, Submitted', 'Elm Court');
  expect(screen.getByRole('button', { name: 'Draw boundary' })).toBeVisible();
  await pressBack();

  expect(screen.getByRole('button', { name: 'Project: Oak Ridge, Submitted' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Far Field/ })).toBeNull();
});

it('asks for location only when "My location" is pressed', async () => {
  const phone = await startPhone(await createOffice());
  phone.location.permission = 'undetermined';
  await press('Map');
  expect(phone.location.permission).toBe('undetermined');

  await press('My location');

  expect(screen.getByLabelText('You are here')).toBeVisible();
});

it('disables "My location" with a link to Settings when location is denied', async () => {
  const phone = await startPhone(await createOffice());
  phone.location.permission = 'denied';

  await pressInOrder('Map', 'Open Settings');

  expect(screen.getByRole('button', { name: 'My location' })).toBeDisabled();
  expect(phone.links.openedUrls).toEqual([SETTINGS_URL]);
});

it('switches to the bundled tiles offline', async () => {
  const phone = await startPhone(await createOffice());
  await press('Map');
  expect(screen.queryAllByTestId('bundle-tile')).toEqual([]);

  await phone.setOnline(false);

  expect(screen.getAllByTestId('bundle-tile')[0]).toBeVisible();
});
