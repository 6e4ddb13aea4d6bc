import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { TestApi } from './support/api';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, fillFields, getDialog } from './support/forms';

const TEMPLATE = {
  name: 'Site visit',
  sections: [
    { key: 'site', title: 'Site' },
    { key: 'records', title: 'Records' },
  ],
  items: [
    { key: 'fence', text: 'Fence', sectionKey: 'site' },
    { key: 'inlets', text: 'Inlets', sectionKey: 'site' },
    { key: 'log', text: 'Repair log', sectionKey: 'records' },
  ],
};

async function openEditor(page: Page, api: TestApi, values = {}) {
  const template = await api.createRecord('templates', { ...TEMPLATE, ...values });
  await page.goto(`/app/templates/${template.id}/edit`);
  return template;
}

function getHandle(page: Page, title: string) {
  return page.getByRole('button', { name: `Reorder: ${title}`, exact: true });
}

function expectOutline(page: Page, titles: string[]) {
  const listTitles = () =>
    page
      .getByRole('button', { name: /^Reorder: / })
      .evaluateAll((handles) => handles.map((handle) => handle.ariaLabel));
  return expect.poll(listTitles).toEqual(titles.map((title) => `Reorder: ${title}`));
}

function openRow(page: Page, title: string) {
  return page.getByRole('group', { name: 'Outline' }).getByText(title, { exact: true }).click();
}

async function applyForm(page: Page, valuesByLabel = {}) {
  await fillFields(getDialog(page), valuesByLabel);
  await clickButton(page, 'Apply');
  await expect(getDialog(page)).toBeHidden();
}

async function saveEditor(page: Page, valuesByLabel = {}) {
  await clickButton(page, 'Save');
  await fillFields(getDialog(page), valuesByLabel);
  await getDialog(page).getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('table', { name: 'Versions' })).toBeVisible();
}

test('builds a checklist and previews it', async ({ page, api }) => {
  await page.goto('/app/templates');
  await clickButton(page, 'New checklist');
  await clickButton(page, 'Add section');
  await page.getByLabel('Repeat for each BMP').check();
  await applyForm(page, { 'Section title': 'Condition' });
  const section = page.getByRole('group', { name: 'Condition' });
  await clickButton(section, 'Add item');
  await expectAccessible(page);
  await applyForm(page, {
    'Item text': 'Sediment depth',
    'Answer type': 'Number',
    Unit: 'in',
    'Upper limit': '3.5',
  });
  await clickButton(section, 'Paste items');
  await applyForm(page, {
    'Items, one on each line': '1. Cleanout is planned\n2. Outlet is clear',
  });
  await openRow(page, 'Cleanout is planned');
  await applyForm(page, { 'Depends on': 'Sediment depth', 'Ask when the answer is': 'Fail' });

  const preview = page.getByRole('region', { name: 'Preview' });
  await expect(preview).not.toContainText('Cleanout is planned');
  await preview.getByLabel('Measurement').fill('4');
  await expect(preview).toContainText('Cleanout is planned');
  await expect(preview.getByRole('button', { name: 'Create work item' })).toBeVisible();
  await expectAccessible(page);
  await saveEditor(page, { Name: 'Ponds' });

  const [template] = await api.listAllRecords('templates');
  expect(template).toMatchObject({
    name: 'Ponds',
    version: 1,
    sections: [{ title: 'Condition', repeatsPerBmp: true }],
    items: [
      { text: 'Sediment depth', answerType: 'number', unit: 'in', maximum: 3.5 },
      {
        text: 'Cleanout is planned',
        condition: { itemKey: template.items[0].key, equals: 'fail' },
      },
      { text: 'Outlet is clear' },
    ],
  });
});

test('reorders by keyboard and by button', async ({ page, api }) => {
  await openEditor(page, api);

  await getHandle(page, 'Site').focus();
  for (const key of ['Space', 'ArrowDown', 'Space']) await page.keyboard.press(key, { delay: 100 });
  await expectOutline(page, ['Records', 'Repair log', 'Site', 'Fence', 'Inlets']);

  await clickButton(page, 'Move up: Fence');
  await expectOutline(page, ['Records', 'Repair log', 'Fence', 'Site', 'Inlets']);
});

test('drags an item into another section', async ({ page, api }) => {
  await page.setViewportSize({ width: 1280, height: 1100 });
  await openEditor(page, api);

  await getHandle(page, 'Repair log').hover();
  const target = (await getHandle(page, 'Fence').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y + 20, { steps: 20 });
  await page.mouse.up();

  await expectOutline(page, ['Site', 'Repair log', 'Fence', 'Inlets', 'Records']);
});

test('keeps unsaved work and an open form when the tab is closed', async ({
  page,
  context,
  api,
}) => {
  await openEditor(page, api);
  await clickButton(page, 'Remove: Inlets');
  await openRow(page, 'Fence');
  await page.getByLabel('Item text').fill('Silt fence');
  await page.close();

  const newPage = await context.newPage();
  await newPage.goto(page.url());
  await applyForm(newPage);

  await expectOutline(newPage, ['Site', 'Silt fence', 'Records', 'Repair log']);
});

test('refuses a condition on a removed item and keeps the edit', async ({ page, api }) => {
  await openEditor(page, api);
  await openRow(page, 'Repair log');
  await applyForm(page, { 'Depends on': 'Fence', 'Ask when the answer is': 'Fail' });
  await clickButton(page, 'Remove: Fence');

  await clickButton(page, 'Save');

  await expect(getDialog(page)).toContainText('"Repair log" depends on an item that was removed.');
  await clickButton(page, 'Edit item');
  await applyForm(page, { 'Depends on': 'Always ask' });
  await saveEditor(page);
  await expect(page.getByRole('list', { name: 'Changes' })).toHaveText('RemovedFence');
});

test('keeps both of two simultaneous saves, and restores one', async ({ page, api }) => {
  const { id } = await openEditor(page, api);
  await api.createRecord('inspections', {
    projectId: (await api.createProject()).id,
    templateId: id,
  });
  await clickButton(page, 'Duplicate: Fence');
  await api.updateRecord('templates', id, { name: 'Weekly visit' });

  await saveEditor(page, { Note: 'Second fence' });

  await expect(page.getByText(/saved version 2 while .* was editing/)).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Site visit');
  await expect(page.getByRole('row', { name: /^Version 3/ })).toContainText('Second fence');
  await expect(
    page
      .getByRole('row', { name: /^Version 1/ })
      .getByRole('cell')
      .nth(2),
  ).toHaveText('1');
  await page.getByLabel('Compare with').selectOption('1');
  await expect(page.getByRole('list', { name: 'Changes' })).toHaveText('AddedFence (copy)');
  await expectAccessible(page);

  await clickButton(page, 'Restore version 2');
  await clickButton(page, 'Save version');
  await expect(page.getByRole('row', { name: /^Version 4/ })).toContainText('Restored version 2.');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Weekly visit');
});

test('exports a file and imports it, naming an unmatched BMP type', async ({ page, api }) => {
  const bmpType = await api.createRecord('bmp-types', {
    name: 'Wet pond',
    removalSedimentPct: 60,
    removalNPct: 20,
    removalPPct: 45,
  });
  const sections = [
    { ...TEMPLATE.sections[0], repeatsPerBmp: true, bmpTypeIds: [bmpType.id] },
    TEMPLATE.sections[1],
  ];
  const { id } = await api.createRecord('templates', { ...TEMPLATE, sections });
  await page.goto(`/app/templates/${id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Export'),
  ]);
  await api.updateRecord('bmp-types', bmpType.id, { name: 'Retention basin' });

  await page.goto('/app/templates');
  await clickButton(page, 'Import');
  const buffer = await readFile(await download.path());
  await page
    .getByLabel('Checklist file')
    .setInputFiles({ name: download.suggestedFilename(), mimeType: 'application/json', buffer });

  await expect(
    page.getByText('"Site" names BMP types that you do not have: Wet pond.'),
  ).toBeVisible();
  await expectOutline(page, ['Site', 'Fence', 'Inlets', 'Records', 'Repair log']);
});

test('adds a starter, retires it and duplicates it', async ({ page, api }) => {
  await page.goto('/app/templates');
  await clickButton(page, 'Add Final stabilization');
  await page.getByRole('link', { name: 'Final stabilization' }).click();
  await clickButton(page, 'Retire');
  await clickButton(getDialog(page), 'Retire');
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await clickButton(page, 'Duplicate');
  await saveEditor(page);

  expect(await api.listAllRecords('templates')).toMatchObject([
    { name: 'Final stabilization', version: 1, active: false },
    { name: 'Final stabilization (copy)', version: 1, active: true },
  ]);
});

test.describe('a checklist of 500 items', () => {
  const items = Array.from({ length: 500 }, (_, index) => ({
    key: `item-${index}`,
    text: `Item ${index + 1}`,
  }));
  test.beforeEach(({ page, api }) => openEditor(page, api, { sections: [], items }));

  test('edits and previews its end', async ({ page }) => {
    await page.getByLabel('Reorder: Item 500').hover();
    await page.getByLabel('Move up: Item 500').click();

    const questions = page.getByLabel('Preview').getByLabel(/^Item/);
    await expect(questions).toHaveCount(500);
    await expect(questions.last()).toContainText('Item 499');
  });

  test('mounts no buttons for a row far below the viewport', async ({ page }) => {
    await expect(page.getByLabel('Move up: Item 1', { exact: true })).toBeAttached();
    await expect(page.getByLabel('Move up: Item 500')).not.toBeAttached();
  });

  test('reaches the buttons of rows below the viewport with the Tab key', async ({ page }) => {
    const tabStopsPerRow = 6;
    await page.getByLabel('Reorder: Item 1', { exact: true }).focus();

    for (const { text } of items.slice(0, 20)) {
      await page.getByLabel(`Remove: ${text}`, { exact: true }).waitFor();
      for (let index = 0; index < tabStopsPerRow; index++) await page.keyboard.press('Tab');
    }

    await expect(page.getByLabel('Reorder: Item 21', { exact: true })).toBeFocused();
  });

  test('answers the last question of its preview', async ({ page }) => {
    const preview = page.getByLabel('Preview');
    const question = preview.getByLabel('Item 500');

    await question.scrollIntoViewIfNeeded();
    await clickButton(question, 'Pass');

    await expect(preview).toContainText('1 of 500 answered');
  });
});
