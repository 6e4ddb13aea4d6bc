import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/forms';

const getRowLinks = (page) => page.getByRole('table').getByRole('link');

test('keeps the sort and page in the address', async ({ page, api }) => {
  for (let acres = 1; acres <= 27; acres++)
    await api.createProject({ name: `Site ${acres}`, disturbedAcres: acres });
  await page.goto('/app/projects');

  await clickButton(page, 'Acres');
  await clickButton(page, 'Next page');
  await expect(page.getByText('26–27 of 27')).toBeVisible();
  await page.reload();

  await expect(getRowLinks(page)).toHaveText(['Site 26', 'Site 27']);
});

test.describe('with a search and a filter', () => {
  test.beforeEach(async ({ page, api }) => {
    await api.createProject({ name: 'Oak Run', status: 'approved' });
    await api.createProject({ name: 'Oak Hill' });
    await api.createProject({ name: 'Elm Court', status: 'approved' });
    await page.goto('/app/projects');
    await page.getByLabel('Search projects').pressSequentially('oak');
    await page.getByLabel('Status filter').selectOption('Approved');
    await expect(getRowLinks(page)).toHaveText(['Oak Run']);
  });

  test('exports only the matching rows', async ({ page }) => {
    const download = page.waitForEvent('download');
    await clickButton(page, 'Export CSV');

    const [, ...rows] = (await readFile(await (await download).path(), 'utf8')).trim().split('\n');
    expect(rows).toEqual([expect.stringContaining('Oak Run')]);
  });

  test('offers a reset when nothing matches', async ({ page }) => {
    await page.getByLabel('Search projects').fill('birch');

    await clickButton(page, 'Reset search and filters');

    await expect(getRowLinks(page)).toHaveCount(3);
    await expect(page.getByLabel('Search projects')).toHaveValue('');
  });
});

test('recovers from a failed load', async ({ page, api }) => {
  await api.createProject();
  await page.route(
    ({ pathname }) => pathname === '/projects',
    (route) => route.abort(),
  );
  await page.goto('/app/projects');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached.');

  await page.unrouteAll();
  await clickButton(page, 'Try again');

  await expect(getRowLinks(page)).toHaveText(['Mill Creek']);
});
