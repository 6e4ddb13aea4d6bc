import { createTestApi, expect, test } from './support/fixtures';
import { clickButton, fillFields, getDialog } from './support/forms';

async function fillNewProject(page, values = {}) {
  await page.goto('/app/projects');
  await clickButton(page, 'New project');
  await fillFields(getDialog(page), {
    'Project name': 'Oak Run',
    'Permit number': 'SW-1',
    ...values,
  });
}

async function openProjectForm(page, project, values) {
  await page.goto(`/app/projects/${project.id}/activity`);
  await clickButton(page, 'Edit');
  await fillFields(getDialog(page), values);
}

test('shows a validation message at its field and keeps the input', async ({ page }) => {
  await fillNewProject(page, { 'Disturbed area': '3..2' });

  await clickButton(page, 'Save');

  const field = page.getByLabel('Disturbed area');
  await expect(field).toHaveAccessibleDescription('Enter a number, such as 3.2.');
  await expect(field).toHaveValue('3..2');
  await expect(field).toBeFocused();
});

test('shows a duplicate permit number at its field', async ({ page, api }) => {
  await api.createProject({ permitNo: 'SW-1' });
  await fillNewProject(page, { 'Permit number': ' sw-1 ' });

  await clickButton(page, 'Save');

  await expect(page.getByLabel('Permit number')).toHaveAccessibleDescription(
    'This permit number is already used by the project "Mill Creek".',
  );
});

test('saves one record with the latest input after a lost response', async ({ page, api }) => {
  await fillNewProject(page);
  await page.route(
    ({ pathname, search }) => pathname === '/projects' && !search,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached.');

  await page.getByLabel('Project name').fill('Oak Run East');
  await clickButton(page, 'Save');

  await expect(getDialog(page)).toBeHidden();
  expect(await api.listAllRecords('projects')).toMatchObject([{ name: 'Oak Run East' }]);
});

test('saves input typed offline after reconnecting', async ({ page, context }) => {
  await fillNewProject(page);
  await context.setOffline(true);
  await clickButton(page, 'Save');
  await expect(page.getByText('You are offline.')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached.');

  await context.setOffline(false);
  await clickButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Oak Run' })).toBeVisible();
});

test("keeps another user's change to a different field", async ({ page, api }) => {
  const project = await api.createProject();
  await openProjectForm(page, project, { 'Project name': 'Oak Run' });
  await api.updateRecord('projects', project.id, { address: '12 Elm St' });

  await clickButton(page, 'Save');

  await expect(page.getByRole('main')).toContainText(/Oak Run.*12 Elm St/);
});

test('reports a conflict, also for a draft restored after a reload', async ({
  page,
  api,
  organization,
}) => {
  const project = await api.createProject();
  await openProjectForm(page, project, { Address: '9 Oak St' });
  await createTestApi(organization.reviewer).updateRecord('projects', project.id, {
    address: '12 Elm St',
  });
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();

  await clickButton(page, 'Edit');
  await expect(page.getByText('Your unsaved changes were restored.')).toBeVisible();
  await clickButton(page, 'Save');

  const note = 'to "9 Oak St", replacing "12 Elm St" from Rey Reviewer';
  await expect(page.getByRole('status').getByText(note)).toBeVisible();
  await expect(page.getByRole('main').getByRole('listitem')).toContainText(note);
});

test('keeps the input through the error page', async ({ page }) => {
  await fillNewProject(page);
  page.on('dialog', (dialog) => dialog.accept());
  await page.route('**/ProjectsPage-*.js', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('This page could not be shown')).toBeVisible();

  await page.unrouteAll();
  await clickButton(page, 'Reload');
  await clickButton(page, 'New project');

  await expect(page.getByLabel('Project name')).toHaveValue('Oak Run');
});

test('keeps the input when the discard question is declined', async ({ page }) => {
  await fillNewProject(page);

  for (let count = 0; count < 3; count++) await page.keyboard.press('Escape');
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Project name')).toHaveValue('Oak Run');
});

test('opens an empty form after a discard', async ({ page }) => {
  await fillNewProject(page);

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Discard');
  await clickButton(page, 'New project');

  await expect(page.getByLabel('Project name')).toHaveValue('');
});

test('asks before leaving an unposted comment', async ({ page, api }) => {
  await page.goto(`/app/projects/${(await api.createProject()).id}/activity`);
  await page.getByLabel('Comment').fill('Call the engineer');

  await page.getByRole('link', { name: 'Plans', exact: true }).click();
  await clickButton(page, 'Discard');

  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('posts consecutive comments as separate records', async ({ page, api }) => {
  await page.goto(`/app/projects/${(await api.createProject()).id}/activity`);
  const commentField = page.getByLabel('Comment', { exact: true });

  for (const text of ['First note', '<b>Second</b> note']) {
    await commentField.fill(text);
    await clickButton(page, 'Post comment');
    await expect(commentField).toHaveValue('');
  }

  await expect(page.getByRole('main').getByRole('listitem')).toContainText([
    '<b>Second</b> note',
    'First note',
  ]);
});

test('keeps a date on its day', async ({ page, api }) => {
  await fillNewProject(page, { 'Approved date': '2026-03-01' });

  await clickButton(page, 'Save');

  await expect(page.getByRole('region', { name: 'Details' })).toContainText('Mar 1, 2026');
  expect(await api.listAllRecords('projects')).toMatchObject([{ approvedDate: '2026-03-01' }]);
});

test('chooses a record with the keyboard', async ({ page }) => {
  await fillNewProject(page);
  const field = page.getByLabel('Assigned inspector');

  await field.pressSequentially('ines');
  await expect(getDialog(page).getByRole('listbox').getByRole('option')).toHaveCount(1);
  await field.press('Enter');

  await expect(field).toHaveValue('Ines Inspector');
});

test('does not choose the highlighted record on Tab', async ({ page }) => {
  await fillNewProject(page);
  const field = page.getByLabel('Assigned inspector');
  await field.click();
  await expect(page.getByRole('option', { name: 'Ada Admin' })).toBeVisible();

  await field.press('Tab');

  await expect(field).toHaveValue('');
});

test('deletes a record after a confirmation', async ({ page, api }) => {
  await page.goto(`/app/projects/${(await api.createProject()).id}/plans`);

  await clickButton(page, 'Delete');
  await clickButton(getDialog(page), 'Delete');

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('opens the form that the address asks for', async ({ page, api }) => {
  const { id } = await api.createProject();

  await page.goto(`/app/projects/${id}?edit=${id}`);

  await expect(page.getByLabel('Project name')).toHaveValue('Mill Creek');
  await expect(page).toHaveURL(`/app/projects/${id}`);
});
