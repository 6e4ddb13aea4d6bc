import {
  chooseOption,
  createOffice,
  enterText,
  enterTexts,
  press,
  pressInOrder,
  screen,
  startPhone,
} from '../support';
import { createOfficeWithFactors } from './load-fixtures';

async function startWithOneBmp() {
  const office = await createOfficeWithFactors();
  await office.createBmp('Cell 1');
  await startPhone(office);
  return office;
}

it('offers a new organization the example types, with their source', async () => {
  const office = await createOffice();
  await startPhone(office);

  await pressInOrder('More', 'BMP types', 'Add 8 examples');

  const bmpTypes = await office.listRecords('bmp-types');
  expect(bmpTypes).toHaveLength(8);
  expect(bmpTypes.find(({ name }) => name === 'Dry pond')).toMatchObject({
    removalSedimentPct: 10,
    removalNPct: 5,
    removalPPct: 10,
    source: expect.stringContaining('Model My Watershed'),
  });
});

it('shows the effect of a changed efficiency and saves nothing until it is confirmed', async () => {
  const office = await startWithOneBmp();
  await pressInOrder('More', 'BMP types', 'Bioretention');

  await enterText('Sediment removal', '50');
  await press('Save');

  expect(screen.getByText('This change affects 1 BMP')).toBeOnTheScreen();
  expect(screen.getByText('1,360.0 → 800.0')).toBeOnTheScreen();
  await press('Keep editing');
  expect(screen.getByLabelText('Sediment removal')).toHaveDisplayValue('50');
  expect(await office.listRecords('bmps')).toMatchObject([{ loadSedimentLb: 1360 }]);
});

it('keeps the BMPs of a renamed land use', async () => {
  const office = await startWithOneBmp();
  await pressInOrder('More', 'Loading rates', 'Residential');

  await enterText('Land use', 'Housing');
  await pressInOrder('Save', 'Save change');

  expect(await office.listRecords('bmps')).toMatchObject([
    { landUse: 'Housing', loadSedimentLb: 1360 },
  ]);
});

it('lists the BMPs that prevent deleting a type', async () => {
  await startWithOneBmp();

  await pressInOrder('More', 'BMP types', 'Bioretention', 'Delete BMP type', 'Delete');

  expect(screen.getByText('This BMP type cannot be deleted')).toBeOnTheScreen();
  expect(screen.getByText('Cell 1')).toBeOnTheScreen();
});

it('adds a watershed with a target', async () => {
  const office = await createOffice();
  await startPhone(office);

  await pressInOrder('More', 'Watersheds', 'Add watershed');
  await enterTexts({ Name: 'Mill Run', 'Sediment target': '12,500' });
  await press('Save');

  expect(screen.getByText('12,500')).toBeVisible();
  expect(await office.listRecords('watersheds')).toMatchObject([
    { targetSedimentLb: 12_500, targetNLb: null },
  ]);
});

it('saves the organization settings', async () => {
  const office = await createOffice();
  await startPhone(office);

  await pressInOrder('More', 'Organization settings');
  await chooseOption('Time zone', 'Central');
  await chooseOption('Reporting year starts in', 'July');
  await enterText('Due soon within', '30');
  await press('Save');

  expect(await office.listRecords('settings')).toMatchObject([
    { timeZone: 'America/Chicago', reportingYearStartMonth: 7, dueSoonDays: 30 },
  ]);
});
