import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support/fixtures';

/** An overdue rain garden (credit 1,360 lb/yr) that drains into a pond (3,984), and a planned swale. */
async function createBmps(api) {
  const project = await api.createProject();
  const watershed = await api.createRecord('watersheds', {
    name: 'North Fork',
    targetSedimentLb: 10_000,
  });
  const createType = (name, removalSedimentPct) =>
    api.createRecord('bmp-types', { name, removalSedimentPct, removalNPct: 40, removalPPct: 60 });
  await api.createRecord('loading-rates', {
    landUse: 'Residential',
    sedimentLbAcYr: 800,
    nLbAcYr: 12,
    pLbAcYr: 1.6,
  });
  const values = {
    projectId: project.id,
    watershedId: watershed.id,
    bmpTypeId: (await createType('Bioretention', 85)).id,
    status: 'installed',
    landUse: 'Residential',
    drainageAcres: 2,
  };
  const pondType = await createType('Wet pond', 60);
  const pond = await api.createRecord('bmps', {
    ...values,
    name: 'Lower pond',
    bmpTypeId: pondType.id,
    drainageAcres: 10,
  });
  await api.createRecord('bmps', {
    ...values,
    name: 'Rain garden',
    downstreamBmpId: pond.id,
    installDate: '2020-01-01',
    maintenanceIntervalDays: 365,
  });
  await api.createRecord('bmps', { ...values, name: 'Swale', status: 'planned' });
  return { pond };
}

async function downloadFile(page, buttonName) {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

const getRows = (page) => page.getByRole('table', { name: 'Report rows' }).locator('tbody tr');

test.use({ role: 'reviewer' });

test('the dashboard gives each chart as a table, and its figures open their records', async ({
  page,
  api,
}) => {
  await createBmps(api);
  await page.goto('/app/');
  const targets = page.getByRole('region', { name: 'Progress to targets' });
  await expect(page.getByRole('link', { name: 'Sediment credit 5,344.0 lb/yr' })).toBeVisible();

  await targets.getByRole('button', { name: 'Show as a table' }).click();
  await expect(targets.locator('tbody td')).toHaveText(['48%', '5.4%', '13.6%']);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'BMPs need maintenance 1' }).click();
  await expect(getRows(page)).toHaveText([/Rain garden.*days overdue.*544\.0/]);
});

test('a bar of the repairs chart opens its BMP', async ({ page, api }) => {
  await createBmps(api);
  await page.goto('/app/');

  const chart = page.getByRole('region', { name: 'Repairs that matter most' }).locator('canvas');
  await chart.click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Rain garden');
});

test('a report sorts, narrows to a count and exports what it shows', async ({
  page,
  api,
  today,
}) => {
  await createBmps(api);
  await page.goto('/app/reports');
  await page.getByRole('link', { name: /^BMP loads/ }).click();

  await page.getByRole('button', { name: 'Sediment (lb/yr)' }).click();
  await expect(getRows(page)).toHaveText([/Rain garden/, /Swale/, /Lower pond/]);
  await expect(page.getByRole('row', { name: /Total in service/ })).toContainText('6,160.0');
  await expectAccessible(page);

  await page.getByRole('link', { name: 'BMPs planned 1' }).click();
  await expect(getRows(page)).toHaveText([/Swale/]);
  const file = await downloadFile(page, 'Export CSV');
  expect(file.name).toContain(`bmp-loads-${today.slice(0, 4)}-01-01`);
  expect(file.text).toMatch(/^\uFEFFBMP ID,.*\r\n.*,Swale,.*,1360\.0,9\.6,1\.9\r\n$/);
});

test('a start after the end is refused at its field, and both dates stay', async ({ page }) => {
  await page.goto('/app/reports/complaints?startDate=2025-03-01&endDate=2025-03-31');
  await expect(
    page.getByText('No complaints were received or closed in this range.'),
  ).toBeVisible();

  await page.getByLabel('From').fill('2025-04-01');

  await expect(page.getByLabel('From')).toHaveAccessibleDescription(
    'The start date cannot be after the end date.',
  );
  await expect(page.getByLabel('To', { exact: true })).toHaveValue('2025-03-31');
});

test('a filed annual summary exports as a PDF and explains a later change', async ({
  page,
  api,
}) => {
  const { pond } = await createBmps(api);
  await page.goto('/app/reports/annual-summary');

  await page.getByRole('button', { name: 'Save as filed' }).click();
  await page.getByLabel('Name').fill('Sent to the state');
  await page.getByRole('button', { name: 'File report' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sent to the state');
  expect((await downloadFile(page, 'Export PDF')).text).toMatch(/^%PDF-/);

  await api.updateRecord('bmps', pond.id, { drainageAcres: 11 });
  await page.getByRole('link', { name: 'Compare with today' }).click();
  await page.getByRole('link', { name: 'BMPs resized' }).click();
  await expect(getRows(page)).toHaveText([/Lower pond.*480\.0/]);
});

test("a bar of the target chart leads to the BMPs behind its watershed's credit at risk", async ({
  page,
  api,
}) => {
  await createBmps(api);
  await page.goto('/app/');

  await page.getByRole('region', { name: 'Progress to targets' }).locator('canvas').click();
  await page.getByRole('link', { name: '544.0' }).click();

  await expect(getRows(page)).toHaveText([/Lower pond.*-816\.0/, /Rain garden.*1,360\.0/]);
  await expect(page.getByRole('row', { name: /^Total/ })).toContainText('544.0');
});

test('a filed credit at risk opens a list with that total after a change', async ({
  page,
  api,
}) => {
  const { pond } = await createBmps(api);
  await page.goto('/app/reports/target-progress');
  await page.getByRole('button', { name: 'Save as filed' }).click();
  await page.getByRole('button', { name: 'File report' }).click();
  await expect(page.getByRole('link', { name: 'Compare with today' })).toBeVisible();
  await api.updateRecord('bmps', pond.id, { status: 'planned' });

  await page.getByRole('link', { name: '544.0' }).click();

  await expect(page.getByRole('row', { name: /^Total/ })).toContainText('544.0');
});

test('a row of missing data opens the form that completes it', async ({ page, api }) => {
  await createBmps(api);
  await page.goto('/app/reports/missing-data');

  await page.getByRole('link', { name: 'Lower pond' }).click();

  await expect(page.getByRole('dialog').getByLabel('Install date')).toBeVisible();
});
