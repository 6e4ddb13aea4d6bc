import { addCalendarDays } from '@siltline/domain/dates';
import {
  API_KINDS,
  chooseOption,
  enterText,
  enterTexts,
  press,
  pressInOrder,
  screen,
  startPhone,
} from '../support';
import { createOfficeWithFactors } from './load-fixtures';

async function fillNewBmp() {
  await pressInOrder('Oak Ridge', 'BMPs', 'Add BMP', /^Type/, 'Bioretention');
  await chooseOption('Land use', 'Residential');
  await enterTexts({ Name: 'Cell 1', 'Drainage area': '2' });
}

function expectTexts(...texts: string[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeVisible();
}

describe.each(API_KINDS)('with the %s', (apiKind) => {
  it('acceptance: a 2-acre bioretention BMP shows loads of 1,360.0, 9.6 and 1.9', async () => {
    const office = await createOfficeWithFactors(apiKind);
    await startPhone(office, 'inspector');

    await fillNewBmp();
    expectTexts('1,360.0', '9.6', '1.9');
    await press('Save');

    expectTexts('Cell 1', '1,360.0', '9.6', '1.9');
    expect(await office.listRecords('bmps')).toMatchObject([
      { name: 'Cell 1', loadSedimentLb: 1360, loadNLb: 9.6, loadPLb: 1.9 },
    ]);
  });
});

it('saves a mixed drainage area', async () => {
  const office = await createOfficeWithFactors();
  await office.createRecord('loading-rates', { landUse: 'Turf', sedimentLbAcYr: 200 });
  await startPhone(office, 'inspector');
  await fillNewBmp();

  await press('Add another land use');
  await chooseOption('Land use 2', 'Turf');
  await enterText('Area of land use 2', '0.5');
  expectTexts('1,105.0', 'The land use "Turf" has no loading rate for nitrogen and phosphorus.');
  await press('Save');

  expect(await office.listRecords('bmps')).toMatchObject([
    { additionalLandUses: [{ landUse: 'Turf', acres: 0.5 }], loadSedimentLb: 1105 },
  ]);
});

it('keeps a land use without rates when another field is edited', async () => {
  const office = await createOfficeWithFactors();
  await office.createBmp('Cell 1', { landUse: 'Orchard' });
  await startPhone(office, 'inspector');

  await pressInOrder('Oak Ridge', 'BMPs', 'Cell 1', 'Edit');
  await enterText('Notes', 'Behind the barn');
  await press('Save');

  expectTexts('The land use "Orchard" has no loading rates.');
  expect(await office.listRecords('bmps')).toMatchObject([
    { landUse: 'Orchard', notes: 'Behind the barn' },
  ]);
});

it('shows flag reasons and series credit offline', async () => {
  const office = await createOfficeWithFactors();
  const basin = await office.createBmp('Basin', {
    drainageAcres: 10,
    installDate: addCalendarDays(office.today, -406),
  });
  await office.createBmp('Cell 1', { downstreamBmpId: basin.id });
  await office.createRecord('work-items', {
    projectId: office.project.id,
    bmpId: basin.id,
    description: 'Clear the inlet',
    dueDate: '2099-01-01',
  });
  const phone = await startPhone(office, 'inspector');
  await phone.setOnline(false);

  await pressInOrder('Oak Ridge', 'BMPs', 'Basin');

  expectTexts(
    'Needs maintenance',
    'Inspection 41 days overdue',
    '1 open work item',
    'Clear the inlet',
  );
  expectTexts(
    '(8,000.0 generated − 1,360.0 removed upstream) × 85%',
    '10 ac × 800 lb/ac/yr × 85%',
    'Upstream · 2 ac',
  );
});

it('refuses a drainage cycle and names its BMPs', async () => {
  const office = await createOfficeWithFactors();
  const basin = await office.createBmp('Basin');
  await office.createBmp('Cell 1', { downstreamBmpId: basin.id });
  await startPhone(office, 'inspector');

  await pressInOrder('Oak Ridge', 'BMPs', 'Basin', 'Edit', /^Drains into/, 'Cell 1', 'Save');

  expectTexts('These BMPs would drain in a circle: Basin → Cell 1 → Basin.');
});
