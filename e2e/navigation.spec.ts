import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/forms';

test('finds projects, BMPs and contacts with the keyboard', async ({ page, api }) => {
  const project = await api.createProject({ name: 'Willow Court' });
  const bmpType = await api.createRecord('bmp-types', { name: 'Dry pond' });
  await api.createRecord('bmps', {
    name: 'Willow pond',
    projectId: project.id,
    bmpTypeId: bmpType.id,
  });
  await api.createRecord('contacts', { name: 'Willow Chen' });
  await page.goto('/app/account');
  await expect(page.getByRole('heading', { name: 'Your account' })).toBeVisible();

  await page.keyboard.type('/willow');
  await expect(page.getByRole('option')).toContainText([
    'Willow Court',
    'Willow pond',
    'Willow Chen',
  ]);
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Willow Chen' })).toBeVisible();
});

test('explains an unknown address', async ({ page }) => {
  await page.goto('/app/no-such-page');

  await expect(page.getByRole('main')).toContainText('Page not found');
});

test('explains an unknown record', async ({ page }) => {
  await page.goto(`/app/bonds/${randomUUID()}`);

  await expect(page.getByText('This bond does not exist, or it was deleted.')).toBeVisible();
});

test('recovers from a page whose code failed to load', async ({ page }) => {
  await page.goto('/app/account');
  await page.route('**/ContactsPage-*.js', (route) => route.abort());
  await page.getByRole('link', { name: 'Contacts' }).click();
  await expect(page.getByRole('main')).toContainText('This page could not be shown');

  await page.unrouteAll();
  await clickButton(page, 'Reload');

  await expect(page.getByText('No contacts yet')).toBeVisible();
});

test.describe('as an inspector', () => {
  test.use({ role: 'inspector' });

  test('hides the admin pages', async ({ page }) => {
    await page.goto('/app/users');

    await expect(page.getByRole('main')).toContainText('Your role cannot open this page');
    await expect(page.getByRole('navigation', { name: 'Main' })).not.toContainText('Admin');
  });

  test('offers no office actions on a project', async ({ page, api }) => {
    await page.goto(`/app/projects/${(await api.createProject()).id}/finance`);

    await expect(page.getByRole('main').getByRole('button')).toHaveText([
      'Export CSV',
      'Export CSV',
    ]);
  });
});
