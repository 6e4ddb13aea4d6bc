import { expect, test } from './support/fixtures';
import { clickButton, getDialog } from './support/forms';

const FORM_SCRIPT_PATTERN = '**/FormDialog-*.js';

/** Delays the form's code until the returned function is called. */
async function delayFormScript(page) {
  let sendFormScript;
  const delay = new Promise((resolve) => (sendFormScript = resolve));
  await page.route(FORM_SCRIPT_PATTERN, (route) => delay.then(() => route.continue()));
  return sendFormScript;
}

test.beforeEach(async ({ page, api }) => {
  await page.goto(`/app/projects/${(await api.createProject()).id}/activity`);
});

test("shows progress until a form's code arrives", async ({ page }) => {
  const sendFormScript = await delayFormScript(page);

  await clickButton(page, 'Edit');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeInViewport();
  sendFormScript();

  await expect(getDialog(page)).toBeVisible();
  await expect(page.getByRole('progressbar', { includeHidden: true })).toHaveCount(0);
});

test('moves the focus into a form whose code is delayed, and back to its button', async ({
  page,
}) => {
  const sendFormScript = await delayFormScript(page);

  await Promise.all([page.waitForRequest(FORM_SCRIPT_PATTERN), clickButton(page, 'Edit')]);
  sendFormScript();
  await expect(getDialog(page).getByRole('textbox').first()).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeFocused();
});

test("keeps a typed comment when a form's code fails to load", async ({ page }) => {
  const commentField = page.getByRole('main').getByRole('textbox');
  await commentField.fill('Call the owner');
  await page.route(FORM_SCRIPT_PATTERN, (route) => route.fulfill({ status: 404 }));

  await clickButton(page, 'Edit');
  await clickButton(page, 'Reload');

  await expect(commentField).toHaveValue('Call the owner');
});
