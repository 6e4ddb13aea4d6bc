import { signIn } from '@siltline/dev/testing/organization';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, fillFields, getDialog, saveForm } from './support/forms';

const NEW_PASSWORD = 'another long password';

async function createInvitationCode(page) {
  await clickButton(page, 'Create code');
  return page.getByRole('code').innerText();
}

test('invites a user who starts as an inspector', async ({ page, api, organization }) => {
  const email = `${organization.id}@example.com`;
  await page.goto('/app/users');
  await clickButton(page, 'Invite a user');
  await fillFields(getDialog(page), { Email: email });

  const invitationCode = await createInvitationCode(page);

  const user = await api.signIn({
    email,
    invitationCode,
    password: NEW_PASSWORD,
    displayName: 'Noor',
  });
  expect(user.role).toBe('inspector');
});

test('resets a password', async ({ page, api, organization }) => {
  const { id, email } = organization.reviewer.user;
  await page.goto(`/app/users/${id}`);
  await clickButton(page, 'Reset password');

  const invitationCode = await createInvitationCode(page);

  expect(await api.signIn({ email, invitationCode, password: NEW_PASSWORD })).toMatchObject({ id });
});

test('changes a role', async ({ page }) => {
  await page.goto('/app/users');
  await page.getByRole('link', { name: 'Ines Inspector' }).click();

  await saveForm(page, 'Edit', { Role: 'Plan reviewer' });

  await expect(page.getByRole('region', { name: 'Details' })).toContainText('Plan reviewer');
  await expectAccessible(page);
});

for (const [role, expectedText] of [
  ['inspector', 'Deactivated'],
  ['admin', 'This is the only active administrator.'],
]) {
  test(`answers "${expectedText}" to deactivating the only ${role}`, async ({
    page,
    organization,
  }) => {
    await page.goto(`/app/users/${organization[role].user.id}`);

    await clickButton(page, 'Deactivate');
    await clickButton(getDialog(page), 'Deactivate');

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

test("changes one's own password", async ({ page, organization }) => {
  const { email, password, user } = organization.admin;
  await page.goto('/app/account');

  await fillFields(page.getByRole('main'), {
    'Current password': password,
    'New password': NEW_PASSWORD,
    'Repeat the new password': NEW_PASSWORD,
  });
  await clickButton(page, 'Change password');

  await expect(page.getByText('Password changed.')).toBeVisible();
  expect((await signIn(getSharedServer(), { email, password: NEW_PASSWORD })).user.id).toBe(
    user.id,
  );
});
