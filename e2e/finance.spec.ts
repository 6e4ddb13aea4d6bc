import { expect, test } from './support/fixtures';
import { clickButton, fillFields, getDialog, saveForm } from './support/forms';

async function fillNewFee(page, project, values) {
  await page.goto(`/app/projects/${project.id}/finance`);
  await clickButton(page, 'New fee');
  await fillFields(getDialog(page), values);
}

test("fills in a new fee type's default amount", async ({ page, api }) => {
  await page.goto('/app/fee-types');
  await saveForm(page, 'New fee type', { Name: 'Reinspection', 'Default amount': '$75' });

  await fillNewFee(page, await api.createProject(), { Type: 'Reinspection' });

  await expect(page.getByLabel('Amount')).toHaveValue('75.00');
});

test('keeps a typed amount when the type is chosen afterward', async ({ page, api }) => {
  await api.createRecord('fee-types', { name: 'Reinspection', defaultAmount: '75.00' });

  await fillNewFee(page, await api.createProject(), { Amount: '120', Type: 'Reinspection' });

  await expect(page.getByLabel('Amount')).toHaveValue('120');
});

test('shows the balance of a partly released bond', async ({ page, api, today }) => {
  const project = await api.createProject();
  const bond = await api.createRecord('bonds', {
    projectId: project.id,
    type: 'Performance',
    amount: '10000.00',
    postedDate: today,
  });
  await page.goto(`/app/bonds/${bond.id}`);

  await saveForm(page, 'Release bond', {
    Status: 'Partially released',
    'Total released so far': '2,500.50',
  });

  await expect(page.getByRole('region', { name: 'Bond' })).toContainText('Balance held$7,499.50');
});
