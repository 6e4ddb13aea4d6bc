import { readFile } from 'node:fs/promises';
import { FAKE_PHOTO_BYTES } from '@siltline/dev/fake-devices/camera';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, fillFields, getDialog } from './support/forms';

const FENCE = { key: 'fence', text: 'Silt fence is intact', critical: true };
const DEPTH = {
  key: 'depth',
  text: 'Sediment depth',
  answerType: 'number',
  unit: 'in',
  maximum: 6,
};

async function submitInspection(api, today) {
  const project = await api.createProject({ name: 'Oak Ridge', permitNo: 'SW-24-001' });
  const template = await api.createRecord('templates', {
    name: 'Site visit',
    items: [FENCE, DEPTH],
    certificationStatement: 'I certify that this report is true.',
  });
  const { id } = await api.createRecord('inspections', {
    projectId: project.id,
    templateId: template.id,
    date: '2026-03-05T15:00:00.000Z',
  });
  const photo = await api.createRecord('photo-records', {
    parentType: 'inspection',
    parentId: id,
    lat: 38.55,
    lng: -77.9,
  });
  await api.uploadPhoto(photo.id, new File([FAKE_PHOTO_BYTES], 'photo.jpg'));
  await api.createRecord('work-items', {
    projectId: project.id,
    inspectionId: id,
    description: 'Repair the fence',
    dueDate: today,
    assigneeContactId: (await api.createRecord('contacts', { name: 'Olga Owner' })).id,
  });
  return api.updateRecord('inspections', id, {
    status: 'submitted',
    certification: { name: 'José Muñoz', certificateNumber: 'ESC-42' },
    responses: [
      { key: 'fence', answer: 'fail', note: 'Torn by the gate', photoIds: [photo.id] },
      { key: 'depth', answer: 'pass', value: 3.5 },
    ],
  });
}

test('shows an inspection as it was asked and answered', async ({ page, api, today }) => {
  const { templateId } = await submitInspection(api, today);
  await api.updateRecord('templates', templateId, {
    items: [DEPTH, { ...FENCE, text: 'Reworded' }],
  });
  await page.goto('/app/inspections');
  await page.getByRole('link', { name: 'Mar 5, 2026' }).click();

  const answers = page.getByRole('region', { name: 'Answers' });
  await expect(answers).toContainText(
    /Silt fence is intact.*Torn by the gate.*Fail.*Sediment depth.*3\.5 in.*Pass/,
  );
  await expect(page.getByRole('heading', { name: 'Site visit, version 1' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Repair the fence' })).toContainText('Olga Owner');
  await expect(page.getByText('Certified by José Muñoz, certificate ESC-42')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Show failed items only');
  await expect(answers).not.toContainText('Sediment depth');
  await answers.getByRole('button', { name: /^View Photo/ }).click();
  await expect(getDialog(page)).toContainText('38.55000, -77.90000');
  await expect(getDialog(page).locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test('reopens an inspection with a reason and keeps the first submission', async ({
  page,
  api,
  today,
}) => {
  const { id } = await submitInspection(api, today);
  await page.goto(`/app/inspections/${id}`);

  await clickButton(page, 'Reopen');
  await clickButton(getDialog(page), 'Reopen inspection');
  await expect(getDialog(page)).toContainText('Give the reason for reopening this inspection.');
  await fillFields(getDialog(page), { Reason: 'Wrong fence' });
  await clickButton(getDialog(page), 'Reopen inspection');
  await expect(page.getByText('This is a draft.')).toBeVisible();

  await api.updateRecord('inspections', id, { responses: [{ key: 'fence', answer: 'pass' }] });
  await page.reload();
  await page.getByRole('link', { name: 'Submission 1' }).click();
  await expect(page.getByText(/This is an earlier submission.*Wrong fence/)).toBeVisible();
  await expect(page.getByText('Torn by the gate')).toBeVisible();
});

test.describe('a reviewer', () => {
  test.use({ role: 'reviewer' });

  test('downloads the PDF from the project, and cannot reopen', async ({ page, api, today }) => {
    const { projectId } = await submitInspection(api, today);
    await page.goto(`/app/projects/${projectId}/inspections`);
    await page.getByRole('link', { name: 'Mar 5, 2026' }).click();

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      clickButton(page, 'Download PDF'),
    ]);

    expect(download.suggestedFilename()).toBe('inspection-SW-24-001-2026-03-05.pdf');
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
    await expect(page.getByRole('button', { name: 'Reopen' })).toBeHidden();
  });
});
