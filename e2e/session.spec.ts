import {
  createEmptyOrganization,
  createTestOrganization,
} from '@siltline/dev/testing/organization';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, fillFields, getDialog } from './support/forms';
import { SIGNED_OUT_STATE } from './support/session';

async function signIn(page, { email, password }, otherFields = {}) {
  await fillFields(page.getByRole('main'), { Email: email, Password: password, ...otherFields });
  await clickButton(page, 'Sign in');
}

function overwriteTokens(page, changes) {
  return page.evaluate((changes) => {
    const tokens = JSON.parse(localStorage.getItem('siltline.tokens')!);
    localStorage.setItem('siltline.tokens', JSON.stringify({ ...tokens, ...changes }));
  }, changes);
}

test.describe('signed out', () => {
  test.use({ storageState: SIGNED_OUT_STATE });

  test('shows the first user of an organization what to set up', async ({ page }) => {
    const { id, invitationCode } = await createEmptyOrganization(getSharedServer());
    await page.goto('/');
    await clickButton(page, 'I have an invitation code');
    await expectAccessible(page);

    await signIn(
      page,
      { email: `${id}@example.com`, password: 'a long password' },
      { 'Invitation code': invitationCode, 'Your name': 'Noor Haddad' },
    );

    await expect(page.getByRole('link', { name: 'Noor Haddad Administrator' })).toBeVisible();
    await expect(page.getByRole('region', { name: 'Set up Siltline' })).toContainText('0 of 5');
    await page.getByRole('link', { name: 'Check your settings' }).click();
    await expect(page.getByLabel('Reporting year starts in')).toBeVisible();
  });

  test('keeps the email after a wrong password', async ({ page, organization }) => {
    await page.goto('/app/');

    await signIn(page, { ...organization.admin, password: 'wrong password' });

    await expect(page.getByRole('alert')).toContainText('password');
    await expect(page.getByLabel('Email')).toHaveValue(organization.admin.email);
  });

  test('opens the requested record after sign-in and reload', async ({
    page,
    api,
    organization,
  }) => {
    await page.goto(`/app/projects/${(await api.createProject()).id}`);
    await signIn(page, organization.inspector);
    await expect(page.getByRole('heading', { name: 'Mill Creek' })).toBeVisible();

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Mill Creek' })).toBeVisible();
  });
});

test('keeps two tabs signed in when both refresh an expired token', async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  await page.goto('/app/account');

  for (let round = 0; round < 2; round++) {
    await overwriteTokens(page, { accessToken: 'expired' });
    await Promise.all(tabs.map((tab) => tab.goto('/app/projects')));

    for (const tab of tabs) await expect(tab.getByText('No projects yet')).toBeVisible();
  }
});

test('signs out every tab', async ({ page, context }) => {
  const otherTab = await context.newPage();
  await otherTab.goto('/app/projects');
  await page.goto('/app/projects');

  await clickButton(page, 'Sign out');

  await expect(otherTab.getByRole('heading', { name: 'Sign in to Siltline' })).toBeVisible();
});

test('restores a form after the session ends during its save', async ({ page, organization }) => {
  await page.goto('/app/contacts');
  await clickButton(page, 'New contact');
  await fillFields(getDialog(page), { Name: 'Dana Ruiz' });
  await overwriteTokens(page, { accessToken: 'expired', refreshToken: 'expired' });
  await clickButton(page, 'Save');
  await expect(page.getByText('Your session has ended.')).toBeVisible();

  await signIn(page, organization.admin);
  await clickButton(page, 'New contact');

  await expect(page.getByLabel('Name')).toHaveValue('Dana Ruiz');
});

test('signs out a deactivated user', async ({ page, api, organization }) => {
  await api.updateRecord('users', organization.reviewer.user.id, { role: 'admin' });
  await api.updateRecord('users', organization.admin.user.id, { active: false });

  await page.goto('/app/projects');

  await expect(page.getByText('Your account was deactivated.')).toBeVisible();
});

test("shows the next user nothing of the previous user's", async ({ page, api }) => {
  const otherOrganization = await createTestOrganization(getSharedServer());
  await api.createProject({ name: 'Mill Creek' });
  await page.goto('/app/projects');
  await expect(page.getByRole('link', { name: 'Mill Creek' })).toBeVisible();
  await clickButton(page, 'Sign out');
  // While this request stays unanswered, only a cache could fill the table.
  await page.route('**/projects?*', () => undefined);

  await signIn(page, otherOrganization.admin);

  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('Mill Creek');
});
