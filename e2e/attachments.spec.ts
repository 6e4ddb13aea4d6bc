import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, getDialog } from './support/forms';

/** Drops PNG files of 40 by 30 pixels. */
async function dropPhotos(page, fileNames) {
  const dataTransfer = await page.evaluateHandle(async (fileNames) => {
    const canvas = new OffscreenCanvas(40, 30);
    canvas.getContext('2d')!.fillRect(0, 0, 40, 30);
    const blob = await canvas.convertToBlob();
    const transfer = new DataTransfer();
    for (const name of fileNames) transfer.items.add(new File([blob], name, { type: blob.type }));
    return transfer;
  }, fileNames);
  await page.getByText('Drop files here').dispatchEvent('drop', { dataTransfer });
}

test.describe('on a finished work item', () => {
  test.beforeEach(async ({ page, api, today }) => {
    const project = await api.createProject();
    const workItem = await api.createRecord('work-items', {
      projectId: project.id,
      description: 'Repair the silt fence',
      dueDate: today,
      status: 'done',
    });
    await page.goto(`/app/work-items/${workItem.id}`);
  });

  test('verifies it only with a closing photo', async ({ page }) => {
    await clickButton(page, 'Mark verified');
    await expect(page.getByRole('alert')).toContainText('Attach a closing photo');

    await dropPhotos(page, ['fence.png']);
    await expect(page.getByRole('button', { name: 'View fence.png' })).toBeVisible();
    await clickButton(page, 'Mark verified');

    await expect(page.getByText('Verified', { exact: true })).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('opens a photo in the viewer', async ({ page }) => {
    await dropPhotos(page, ['fence.png']);

    await clickButton(page, 'View fence.png');

    await expect(getDialog(page).getByRole('img')).toHaveJSProperty('naturalWidth', 40);
    await expectAccessible(page);
  });

  test('retries a failed upload without a second photo', async ({ page, api }) => {
    await page.route('**/photos', (route) => route.abort(), { times: 1 });
    await dropPhotos(page, ['fence.png']);

    await clickButton(page, 'Retry');

    await expect(page.getByRole('button', { name: 'View fence.png' })).toBeVisible();
    expect(await api.listAllRecords('photo-records')).toHaveLength(1);
  });

  test('refuses a file that is not a photo', async ({ page }) => {
    await page
      .getByLabel('Attach photos')
      .setInputFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('text') });

    await expect(page.getByRole('alert')).toContainText('notes.txt was not accepted.');
  });
});

test('attaches the files that were dropped in the form of a new plan', async ({ page, api }) => {
  await page.goto(`/app/projects/${(await api.createProject()).id}/plans`);
  await clickButton(page, 'New plan submittal');

  await dropPhotos(page, ['a.png', 'b.png', 'c.png']);
  await clickButton(page, 'Remove b.png');
  await expectAccessible(page);
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^View [ac].png/ })).toHaveCount(2);
  const [submittal] = await api.listAllRecords('submittals');
  expect(submittal.attachmentUrls).toHaveLength(2);
});

test('keeps the photos of a new complaint through a refused save', async ({ page }) => {
  await page.goto('/app/complaints');
  await clickButton(page, 'New complaint');
  await dropPhotos(page, ['mud.png']);
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByLabel('Description').fill('Mud on Mill Road');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'View mud.png' })).toBeVisible();
});

test('keeps attachmentUrls equal to the files of a plan', async ({ page, api, today }) => {
  const project = await api.createProject();
  const submittal = await api.createRecord('submittals', {
    projectId: project.id,
    revision: 1,
    receivedDate: today,
  });
  await page.goto(`/app/submittals/${submittal.id}`);
  await dropPhotos(page, ['a.png', 'b.png', 'c.png']);
  await expect(page.getByRole('button', { name: /^View/ })).toHaveCount(3);

  await clickButton(page, 'Remove b.png');
  await clickButton(page, 'Remove');
  await expect(getDialog(page)).toBeHidden();

  const photoUrls = (await api.listAllRecords('photo-records')).map((photo) => photo.url);
  const { attachmentUrls } = await api.getRecord('submittals', submittal.id);
  expect(photoUrls).toHaveLength(2);
  expect(attachmentUrls.sort()).toEqual(photoUrls.sort());
});
