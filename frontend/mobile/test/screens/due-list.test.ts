import { addCalendarDays } from '@siltline/domain/dates';
import { press, pressInOrder, screen, startPhone } from '../support';
import { createOfficeWithFactors } from './load-fixtures';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** Opens the due list offline. Only the BMPs' project is assigned to the inspector. */
async function openDueList() {
  const office = await createOfficeWithFactors();
  const getInstallDate = (daysUntilDue: number) =>
    addCalendarDays(office.today, daysUntilDue - 365);
  await office.updateRecord('projects', office.project.id, {
    assignedInspectorId: office.logins.inspector.user.id,
  });
  await office.createBmp('Small cell', { installDate: getInstallDate(-41), drainageAcres: 1 });
  await office.createBmp('Large cell', {
    installDate: getInstallDate(0),
    location: { type: 'Point', coordinates: [-78, 38.1] },
  });
  await office.createBmp('Near cell', {
    installDate: getInstallDate(5),
    drainageAcres: 0.5,
    location: { type: 'Point', coordinates: [-78, 38.01] },
  });
  await office.createProject({
    name: 'Elm Court',
    status: 'active_construction',
    inspectionIntervalDays: 3,
  });
  await office.createRecord('templates', {
    name: 'Visit',
    items: [{ key: 'inlet', text: 'Inlet clear' }],
  });
  const phone = await startPhone(office, 'inspector');
  await phone.setOnline(false);
  await press('Inspections');
  return { office, phone };
}

function listEntryNames() {
  return screen.getAllByText(/ cell$|^Elm Court$/).map((element) => element.props.children);
}

it("starts with the inspector's own work, most urgent first", async () => {
  await openDueList();

  expect(listEntryNames()).toEqual(['Small cell', 'Large cell', 'Near cell']);
  expect(screen.getByText('Inspection 41 days overdue')).toBeVisible();
});

it('includes other projects when Mine is turned off', async () => {
  await openDueList();

  await press('Mine');

  expect(screen.getByText('Construction site · Unassigned')).toBeVisible();
});

it('orders by credit at risk', async () => {
  await openDueList();

  await press('Credit at risk');

  expect(listEntryNames()).toEqual(['Large cell', 'Small cell', 'Near cell']);
  expect(screen.getByText('1,360.0')).toBeVisible();
});

it('orders by distance from the phone', async () => {
  const { phone } = await openDueList();
  phone.location.position = { latitude: 38, longitude: -78, accuracyMeters: 5 };

  await press('Distance');

  expect(listEntryNames()).toEqual(['Near cell', 'Large cell', 'Small cell']);
  expect(screen.getByText('0.7 mi · Oak Ridge')).toBeVisible();
});

it('keeps the order of urgency when location access is denied', async () => {
  const { phone } = await openDueList();
  phone.location.permission = 'denied';

  await press('Distance');

  expect(screen.getByText(/^Location access is off/)).toBeVisible();
  expect(listEntryNames()).toEqual(['Small cell', 'Large cell', 'Near cell']);
});

it.each([
  ['Inspect Large cell', ['Large cell']],
  ['Inspect 3 BMPs at Oak Ridge', ['Small cell', 'Large cell', 'Near cell']],
])('starts an inspection with "%s"', async (buttonName, expectedNames) => {
  const { office, phone } = await openDueList();

  await pressInOrder(buttonName, 'Start');
  await phone.setOnline(true);

  const [inspection] = await office.listRecords('inspections');
  expect(inspection.inspectedBmps.map(({ name }) => name)).toEqual(expectedNames);
});

it('flags a BMP the day after it is due, with no write in between', async () => {
  const { phone } = await openDueList();
  expect(screen.getByText('Overdue 1')).toBeVisible();

  await phone.advanceTime(25 * MILLISECONDS_PER_HOUR);

  expect(screen.getByText('Overdue 2')).toBeVisible();
});
