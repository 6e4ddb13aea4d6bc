import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, fillFields, getDialog } from './support/forms';

const INVENTORY_CSV = [
  'BMP inventory,,,,,',
  'ID_Number,BMP_Name,BMP_Group,BMP_installation_date,Total_contributing_drainage_area,Remarks',
  '#1,North pond,Ponds,3/4/2011,"87,120",',
  '#2,,10,5/6/2012,43560,',
  '#3,Street tree,10,,0,',
  '#4,Swale,Ponds,someday,100,',
].join('\r\n');

async function chooseFile(page: Page, name: string, content: string | Buffer) {
  await page
    .getByLabel('File to import')
    .setInputFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

async function chooseCorrectedFile(page: Page, content: string) {
  await clickButton(page, 'Choose a corrected file');
  await chooseFile(page, 'corrected.csv', content);
  await expect(page.getByRole('heading', { name: 'corrected.csv' })).toBeVisible();
}

async function previewProjects(page: Page, content: string) {
  await page.goto('/app/imports');
  await page.getByRole('radio', { name: /^Projects/ }).check();
  await chooseFile(page, 'projects.csv', content);
  await page.getByLabel('Area unit').selectOption('Acres');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Preview');
}

async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

function getFigure(page: Page, label: string) {
  return page.locator(`dt:text-is("${label}") + dd`);
}

test('imports an old inventory through every step', async ({ page, api }) => {
  const wetPond = await api.createRecord('bmp-types', { name: 'Wet pond' });
  await page.goto('/app/imports');
  await chooseFile(page, 'inventory.csv', INVENTORY_CSV);

  await test.step('the area unit must be stated', async () => {
    await expect(page.getByLabel('Row with the column names')).toHaveValue('2');
    await clickButton(page, 'Continue');
    await expect(page.getByRole('alert')).toHaveText('Choose the unit of this column.');
    await page.getByLabel('Area unit').selectOption('Square feet');
    await expectAccessible(page);
    await clickButton(page, 'Continue');
  });

  await test.step('a project is created and the types are matched', async () => {
    await page.getByRole('combobox', { name: 'Project', exact: true }).fill('Old inventory');
    await page.getByRole('option', { name: 'New project' }).click();
    await clickButton(getDialog(page), 'Save');
    await page.getByLabel('Add a BMP type for each value').check();
    await fillFields(page.getByRole('main'), {
      'BMP type for Ponds': 'Wet pond',
      'New name for 10': 'Media filter',
    });
    await expectAccessible(page);
    await clickButton(page, 'Preview');
  });

  await test.step('the preview saves nothing, and the date order can be changed', async () => {
    await expect(page.getByLabel('Date order')).toHaveValue('month_first');
    await page.getByLabel('Date order').selectOption('day_first');
    await expect(getFigure(page, 'Total acres')).toHaveText('3');
    await expectAccessible(page);
    expect(await api.listAllRecords('bmps')).toEqual([]);
  });

  await clickButton(page, 'Import 3 rows');
  await expect(page.getByText('Imported 3 rows from inventory.csv.')).toBeVisible();

  expect(String(await downloadFile(page, 'Download rejected rows'))).toMatch(
    /^6,.*is not a date.*,#4,Swale/m,
  );
  const { items, names } = await api.listRecords('bmps', { sort: 'externalId' });
  expect(items).toMatchObject([
    { bmpTypeId: wetPond.id, drainageAcres: 2, installDate: '2011-04-03' },
    { name: '#2' },
    { drainageAcres: null },
  ]);
  expect(names[items[1].bmpTypeId]).toBe('Media filter');
});

test('refuses a file of the wrong kind by name', async ({ page }) => {
  await page.goto('/app/imports');

  await chooseFile(page, 'facilities.shp', 'binary');

  await expect(page.getByRole('alert')).toContainText('"facilities.shp" cannot be imported');
});

test('imports an exported layer again without changes', async ({ page, api }) => {
  await api.createProject({ name: '=Mill Creek', disturbedAcres: 3.2 });
  await page.goto('/app/exports');
  const layer = await downloadFile(page, 'Projects as GeoJSON');

  await page.getByRole('link', { name: 'Import', exact: true }).click();
  await page.getByRole('radio', { name: /^Projects/ }).check();
  await chooseFile(page, 'projects.geojson', layer);
  await page.getByLabel('Area unit').selectOption('Acres');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Preview');

  await expect(getFigure(page, 'Unchanged')).toHaveText('1');
  await expect(page.getByText('This import would change nothing.')).toBeVisible();
});

test('downloads the archive', async ({ page }) => {
  await page.goto('/app/exports');

  const archive = await downloadFile(page, 'Download archive');

  expect(archive.includes('records/projects.jsonl')).toBe(true);
  await expectAccessible(page);
});

test('keeps the matched columns when the connection drops', async ({ page, context }) => {
  await page.goto('/app/imports');
  await chooseFile(page, 'inventory.csv', INVENTORY_CSV);
  await page.getByLabel('Area unit').selectOption('Square feet');
  await context.setOffline(true);

  await clickButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Preview' })).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByLabel('Area unit').locator('option:checked')).toHaveText('Square feet');
});

test('rounds total acres to two decimals, without trailing zeros', async ({ page }) => {
  await previewProjects(page, 'Permit number,Disturbed acres\nA,1200\nB,18.302');

  await expect(getFigure(page, 'Total acres')).toHaveText('1,218.3');
});

test('names the row of an outlying position', async ({ page }) => {
  await previewProjects(page, 'Permit,Acres,Lat,Long\nA,1,41,-73\nB,1,41,-73\nC,1,41,73');

  await expect(page.getByText('Check the position in row 4. It is over 100 miles')).toBeVisible();
});

test.describe('a corrected file', () => {
  const CORRECTED_CSV = INVENTORY_CSV.replace('someday', '7/8/2013');

  test.beforeEach(async ({ page, api }) => {
    await api.createRecord('bmp-types', { name: 'Wet pond' });
    await api.createProject({ name: 'Old inventory' });
    await page.goto('/app/imports');
    await chooseFile(page, 'inventory.csv', INVENTORY_CSV);
    await page.getByLabel('Area unit').selectOption('Square feet');
    await clickButton(page, 'Continue');
    await fillFields(page.getByRole('main'), {
      Project: 'Old inventory',
      'BMP type for Ponds': 'Wet pond',
      'BMP type for 10': 'Wet pond',
    });
  });

  test('keeps the choices after the preview', async ({ page }) => {
    await clickButton(page, 'Preview');

    await chooseCorrectedFile(page, CORRECTED_CSV);

    await expect(page.getByText('Your choices for inventory.csv are kept.')).toBeVisible();
    await expect(page.getByLabel('Area unit')).toHaveValue('square_feet');
    await clickButton(page, 'Continue');
    await expect(page.getByLabel('Project', { exact: true })).toHaveValue(/Old inventory/);
    await expect(page.getByLabel('BMP type for Ponds')).toHaveValue('Wet pond');
    await expectAccessible(page);
  });

  test('may be the downloaded rejected rows of the result', async ({ page }) => {
    await clickButton(page, 'Preview');
    await clickButton(page, 'Import 3 rows');
    await expect(page.getByText('Imported 3 rows from inventory.csv.')).toBeVisible();
    const rejectedRows = String(await downloadFile(page, 'Download rejected rows'));

    await chooseCorrectedFile(page, rejectedRows.replaceAll('someday', '7/8/2013'));
    await clickButton(page, 'Continue');
    await clickButton(page, 'Preview');
    await clickButton(page, 'Import 1 row');

    await expect(page.getByText('Imported 1 row from corrected.csv.')).toBeVisible();
  });

  test('must be the whole file while nothing is imported', async ({ page }) => {
    await clickButton(page, 'Preview');

    await clickButton(page, 'Choose a corrected file');

    await expect(page.getByText('None of its rows is imported yet')).toBeVisible();
  });

  test('need not be the whole file after the import', async ({ page }) => {
    await clickButton(page, 'Preview');
    await clickButton(page, 'Import 3 rows');
    await expect(page.getByText('Imported 3 rows from inventory.csv.')).toBeVisible();

    await clickButton(page, 'Choose a corrected file');

    await expect(page.getByText(/keeps your choices for inventory\.csv\.$/)).toBeVisible();
  });

  test('does not keep the choice to erase values', async ({ page }) => {
    await page.getByLabel('Let an empty cell erase').check();
    await clickButton(page, 'Preview');

    await chooseCorrectedFile(page, CORRECTED_CSV);
    await clickButton(page, 'Continue');

    await expect(page.getByLabel('Let an empty cell erase')).not.toBeChecked();
    await expect(page.getByText('Erasing with empty cells is off again.')).toBeVisible();
  });

  test('asks for the date order when its dates suggest another', async ({ page }) => {
    await clickButton(page, 'Preview');
    await page.getByLabel('Date order').selectOption('day_first');

    await chooseCorrectedFile(page, CORRECTED_CSV);
    await clickButton(page, 'Continue');
    await clickButton(page, 'Preview');

    await expect(page.getByLabel('Date order')).toHaveValue('');
    await expect(page.getByText(/inventory.csv was read as “Day first/)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Import \d/ })).toBeDisabled();
  });

  test('keeps nothing for another kind of record', async ({ page }) => {
    await clickButton(page, 'Preview');
    await clickButton(page, 'Choose a corrected file');

    await page.getByRole('radio', { name: /^Contacts/ }).check();
    await chooseFile(page, 'corrected.csv', CORRECTED_CSV);

    await expect(page.getByLabel('Column for Email')).toBeVisible();
    await expect(page.getByText('are kept')).toBeHidden();
  });
});

test.describe('a corrected file of BMP types', () => {
  async function previewFile(page: Page) {
    await clickButton(page, 'Continue');
    await clickButton(page, 'Preview');
  }

  for (const { scale, firstRows, correctedRows, expectedPercent } of [
    {
      scale: 'fraction',
      firstRows: 'Pond,0.8\nSwale,TBD',
      correctedRows: 'Swale,0.6\nFilter,70',
      expectedPercent: 60,
    },
    {
      scale: 'percent',
      firstRows: 'Pond,80\nSwale,TBD',
      correctedRows: 'Swale,0.6',
      expectedPercent: 0.6,
    },
  ]) {
    test(`imports only after the earlier ${scale} scale is confirmed`, async ({ page, api }) => {
      await page.goto('/app/imports');
      await page.getByRole('radio', { name: /^BMP types/ }).check();
      await chooseFile(page, 'types.csv', `Name,TSS\n${firstRows}`);
      await previewFile(page);
      await clickButton(page, 'Import 1 row');
      await expect(page.getByText('Imported 1 row from types.csv.')).toBeVisible();

      await chooseCorrectedFile(page, `Name,TSS\n${correctedRows}`);
      await previewFile(page);
      await expect(page.getByRole('button', { name: /^Import \d/ })).toBeDisabled();
      await page.getByLabel('Percentages').selectOption(scale);
      await clickButton(page, 'Import 1 row');
      await expect(page.getByText('Imported 1 row from corrected.csv.')).toBeVisible();

      expect(await api.listAllRecords('bmp-types')).toContainEqual(
        expect.objectContaining({ name: 'Swale', removalSedimentPct: expectedPercent }),
      );
    });
  }
});
