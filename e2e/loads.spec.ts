import { addCalendarDays } from '@siltline/domain/dates';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, fillFields, getDialog, saveForm } from './support/forms';

async function createFactors(api) {
  const project = await api.createProject();
  const bmpType = await api.createRecord('bmp-types', {
    name: 'Bioretention',
    removalSedimentPct: 85,
    removalNPct: 40,
    removalPPct: 60,
    defaultMaintenanceIntervalDays: 365,
  });
  await api.createRecord('loading-rates', {
    landUse: 'Residential',
    sedimentLbAcYr: 800,
    nLbAcYr: 12,
    pLbAcYr: 1.6,
  });
  const createBmp = (name, values = {}) =>
    api.createRecord('bmps', {
      name,
      projectId: project.id,
      bmpTypeId: bmpType.id,
      status: 'installed',
      drainageAcres: 2,
      landUse: 'Residential',
      ...values,
    });
  return { project, createBmp };
}

test('estimates loads while a BMP is being entered', async ({ page, api }) => {
  const { project } = await createFactors(api);
  await page.goto(`/app/projects/${project.id}/bmps`);

  await clickButton(page, 'New BMP');
  await fillFields(getDialog(page), {
    Name: 'Cell 1',
    Type: 'Bioretention',
    'Land use': 'Residential',
    'Drainage area': '2',
  });

  await expect(page.getByRole('region', { name: 'Estimated loads' }).getByRole('cell')).toHaveText([
    '1,360.0',
    '9.6',
    '1.9',
  ]);
  await expectAccessible(page);
  await clickButton(getDialog(page), 'Save');
  await expect(page.getByRole('row', { name: /Cell 1/ })).toContainText('1,360.09.61.9');
});

test('refuses land uses that exceed the drainage area, and keeps the input', async ({
  page,
  api,
}) => {
  const bmp = await (await createFactors(api)).createBmp('Cell 1');
  await page.goto(`/app/bmps/${bmp.id}`);

  await clickButton(page, 'Edit');
  await clickButton(page, 'Add another land use');
  await fillFields(getDialog(page), { 'Land use 2': 'Residential', 'Area of land use 2': '3' });
  await clickButton(getDialog(page), 'Save');

  await expect(
    page.getByText('The additional land uses add up to more than the drainage area.'),
  ).toBeInViewport();
  await expect(page.getByLabel('Area of land use 2')).toHaveValue('3');
});

test('keeps the recorded status when a flagged BMP is edited', async ({ page, api, today }) => {
  const bmp = await (
    await createFactors(api)
  ).createBmp('Cell 1', { installDate: addCalendarDays(today, -406) });
  await page.goto(`/app/bmps/${bmp.id}`);
  await expect(page.getByText('Inspection 41 days overdue')).toBeVisible();

  await saveForm(page, 'Edit', { 'Maintenance interval': '730' });

  await expect(page.getByText('Installed', { exact: true })).toBeVisible();
});

test('lowers the credit at risk of a BMP that is routed into a pond', async ({ page, api }) => {
  const { createBmp } = await createFactors(api);
  const pondType = await api.createRecord('bmp-types', { name: 'Pond', removalSedimentPct: 60 });
  await createBmp('Main pond', { bmpTypeId: pondType.id, drainageAcres: 10 });
  await page.goto(`/app/bmps/${(await createBmp('Cell 1')).id}`);
  const sedimentCredit = page
    .getByRole('region', { name: 'Credit' })
    .getByRole('row', { name: /Sediment/ });

  await saveForm(page, 'Edit', { 'Drains into': 'Main pond' });

  await expect(sedimentCredit.getByRole('cell')).toHaveText(['1,360.0', '544.0']);
  await page.getByRole('link', { name: /Main pond/ }).click();
  await expect(sedimentCredit).toContainText(
    '(8,000.0 generated − 1,360.0 removed upstream) × 60%',
  );
  await expectAccessible(page);
});

test('shows the effect of a changed rate before saving it', async ({ page, api }) => {
  const bmp = await (await createFactors(api)).createBmp('Cell 1');
  await page.goto('/app/loading-rates');

  await clickButton(page, 'Edit');
  await fillFields(getDialog(page), { 'Sediment rate': '400' });
  await clickButton(getDialog(page), 'Save');

  const preview = page.getByRole('dialog', { name: 'This change affects 1 BMP' });
  await expect(preview.getByRole('row', { name: /Sediment/ }).getByRole('cell')).toHaveText([
    '1,360.0',
    '680.0',
    '−680.0',
  ]);
  expect((await api.getRecord('bmps', bmp.id)).loadSedimentLb).toBe(1360);
  await clickButton(preview, 'Save change');
  await expect(getDialog(page)).toBeHidden();
  expect((await api.getRecord('bmps', bmp.id)).loadSedimentLb).toBe(680);
});

test('offers a new organization the example rates', async ({ page }) => {
  await page.goto('/app/loading-rates');

  await clickButton(page, 'Add 3 examples');

  await expect(page.getByRole('row', { name: /Model My Watershed/ })).toHaveCount(3);
  await expect(page.getByRole('row', { name: /High-density/ })).toContainText('2,953.494.060.86');
});

test('orders the due list by urgency or by credit at risk', async ({ page, api, today }) => {
  const { createBmp } = await createFactors(api);
  await createBmp('Small cell', { installDate: addCalendarDays(today, -406), drainageAcres: 1 });
  await createBmp('Large cell', { installDate: addCalendarDays(today, -365) });
  await page.goto('/app/due');
  const entryLinks = page.getByRole('table', { name: 'Due list' }).getByRole('link');
  await expect(entryLinks).toContainText(['Small cell', 'Large cell']);

  await page.getByLabel('Order').selectOption('By credit at risk');

  await expect(entryLinks).toContainText(['Large cell', 'Small cell']);
  await expectAccessible(page);
});

test('extends the due list when the due soon setting grows', async ({ page, api, today }) => {
  await (
    await createFactors(api)
  ).createBmp('Cell 1', { installDate: addCalendarDays(today, -345) });
  await page.goto('/app/settings');

  await page.getByLabel('Due soon within').fill('30');
  await clickButton(page, 'Save settings');
  await expect(page.getByText(/saved\.$/)).toBeVisible();
  await page.getByRole('link', { name: 'Due list' }).click();

  await expect(page.getByText('Inspection due in 20 days')).toBeVisible();
});
