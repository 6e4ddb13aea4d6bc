import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, fillFields, getDialog, saveForm } from './support/forms';

const PLAN_FILE = {
  name: 'Grading plan.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

test.use({ role: 'reviewer' });

test('takes a project from submittal to closed', async ({ page, api, today }) => {
  test.slow();
  await api.createRecord('fee-types', { name: 'Plan review', defaultAmount: '400.00' });
  await api.createRecord('bond-types', { name: 'Performance' });
  const main = page.getByRole('main');
  const openLink = (name) => main.getByRole('link', { name, exact: true }).first().click();

  await test.step('create the project', async () => {
    await page.goto('/app/projects');
    await expect(page.getByText('No projects yet')).toBeVisible();
    await expectAccessible(page);
    await clickButton(page, 'New project');
    await fillFields(getDialog(page), {
      'Project name': 'Mill Creek',
      'Permit number': 'SW-24-001',
      'Disturbed area': ' 3.2 ',
      'Assigned inspector': 'Ines',
    });
    await expectAccessible(page);
    await clickButton(page, 'Save');
    await expect(page.getByRole('region', { name: 'Details' })).toContainText(
      /3\.2 ac.*Ines Inspector/,
    );
    await expectAccessible(page);
  });

  await test.step('log the first plan and reopen its file', async () => {
    await openLink('Plans');
    await saveForm(page, 'New plan submittal');
    await page.getByLabel('Attach files').setInputFiles(PLAN_FILE);
    const download = page.waitForEvent('download');
    await clickButton(page, 'Download Grading plan.pdf');
    expect(await readFile(await (await download).path())).toEqual(PLAN_FILE.buffer);
    await expectAccessible(page);
  });

  await test.step('ask for revisions from the review list', async () => {
    await page.getByRole('link', { name: 'Plan review', exact: true }).click();
    await page.getByRole('cell', { name: 'Revision 1' }).click();
    await saveForm(page, 'Record decision', {
      Decision: 'Revisions required',
      Comments: 'Size the basin.',
    });
  });

  await test.step('approve the next revision', async () => {
    await openLink('Mill Creek');
    await saveForm(page, 'New plan submittal', { Decision: 'Approved' });
    await expect(page.getByRole('heading', { name: 'Plan revision 2' })).toBeVisible();
  });

  await test.step('record a fee and a bond', async () => {
    await openLink('Mill Creek');
    await openLink('Fees and bonds');
    await saveForm(page, 'New fee', { Type: 'Plan review', 'Due date': today });
    await saveForm(page, 'New bond', { Type: 'Performance', Amount: '$1,250.00' });
    await openLink('Plan review');
    await saveForm(page, 'Record payment');
    await openLink('Mill Creek');
    await expect(main).toContainText('$0.00 due · $400.00 paid');
    await expect(main).toContainText('$1,250.00 held');
    await expectAccessible(page);
  });

  await test.step('log and resolve a complaint', async () => {
    await openLink('Complaints');
    await saveForm(page, 'New complaint', { Description: 'Mud on the road' });
    await saveForm(page, 'Resolve complaint', { Resolution: 'Road swept.' });
    await expect(main).toContainText('Road swept.');
    await expectAccessible(page);
  });

  await test.step('release the bond that blocks closing', async () => {
    await openLink('Mill Creek');
    await clickButton(page, 'Close project');
    await clickButton(getDialog(page), 'Close project');
    await expect(getDialog(page)).toContainText('Release 1 held bond before closing this project.');
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Performance, $1,250.00' }).click();
    await saveForm(page, 'Release bond');
  });

  await test.step('close the project', async () => {
    await openLink('Mill Creek');
    await clickButton(page, 'Close project');
    await clickButton(getDialog(page), 'Close project');
    await openLink('Activity');
    await expect(main.getByRole('listitem').first()).toContainText(
      'Rey Reviewer changed project "Mill Creek" from Submitted to Closed.',
    );
    await expectAccessible(page);
  });
});
