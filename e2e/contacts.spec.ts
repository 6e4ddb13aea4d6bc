import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, fillFields, getDialog } from './support/forms';

async function openNewOwnerForm(page, project, name) {
  await page.goto(`/app/projects/${project.id}/contacts`);
  await clickButton(page, 'Edit');
  await page.getByLabel('Owner').fill(name);
  await page.getByRole('option', { name: `New contact ${name}` }).click();
  await expect(getDialog(page)).toHaveAccessibleName('New contact');
}

test('creates a contact from a contact field', async ({ page, api }) => {
  await openNewOwnerForm(page, await api.createProject(), 'Dana Ruiz');

  await clickButton(getDialog(page), 'Save');
  await expect(page.getByLabel('Owner')).toHaveValue('Dana Ruiz');
  await clickButton(page, 'Save');

  await expect(page.getByRole('row', { name: 'Dana Ruiz' })).toContainText('Project owner');
});

test('offers the existing contact with the same phone number', async ({ page, api }) => {
  await api.createRecord('contacts', { name: 'Dana Ruiz', phone: '(540) 555-0142' });
  await openNewOwnerForm(page, await api.createProject(), 'D. Ruiz');

  await page.getByLabel('Phone').fill('540.555.0142');
  await expect(page.getByText('Dana Ruiz already has this phone number.')).toBeVisible();
  await clickButton(page, 'Use that contact');

  await expect(page.getByLabel('Owner')).toHaveValue('Dana Ruiz');
});

test('links and unlinks a project', async ({ page, api }) => {
  await api.createProject();
  const contact = await api.createRecord('contacts', { name: 'Dana Ruiz' });
  await page.goto(`/app/contacts/${contact.id}`);

  await clickButton(page, 'Link to a project');
  await fillFields(getDialog(page), { Project: 'Mill Creek' });
  await clickButton(page, 'Link');
  await clickButton(page.getByRole('row', { name: 'Mill Creek' }), 'Unlink');

  await expect(page.getByText('No linked projects')).toBeVisible();
});

test("exports a project's owner and linked contacts", async ({ page, api }) => {
  const owner = await api.createRecord('contacts', { name: 'Dana Ruiz' });
  const project = await api.createProject({ ownerContactId: owner.id });
  await api.createRecord('contacts', { name: 'Amir Ruiz', projectIds: [project.id] });
  await api.createRecord('contacts', { name: 'Unlinked Ruiz' });
  await page.goto(`/app/projects/${project.id}/contacts`);

  const download = page.waitForEvent('download');
  await clickButton(page, 'Export CSV');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/\w+ Ruiz/g)).toEqual(['Amir Ruiz', 'Dana Ruiz']);
});

test('refuses to delete a linked contact and lists its projects', async ({ page, api }) => {
  const project = await api.createProject({ name: 'Oak Run' });
  const contact = await api.createRecord('contacts', {
    name: 'Dana Ruiz',
    projectIds: [project.id],
  });
  await api.createProject({ name: 'Elm Court', ownerContactId: contact.id });
  await page.goto(`/app/contacts/${contact.id}`);

  await clickButton(page, 'Delete');
  await clickButton(getDialog(page), 'Delete');

  await expect(getDialog(page).getByRole('link')).toContainText(['Oak Run', 'Elm Court']);
  await expectAccessible(page);
});
