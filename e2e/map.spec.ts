import type { Page } from '@playwright/test';
import { createStarPolygon } from '@siltline/dev/testing/star-polygon';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton, fillFields, getDialog } from './support/forms';

const SITE_PIN = { type: 'Point', coordinates: [-77.9, 38.55] };
const SQUARE_POINTS = [
  [200, 150],
  [400, 150],
  [400, 350],
  [200, 350],
];

function getEditor(page: Page) {
  return page.getByRole('application', { name: 'Map editor' });
}

async function openBoundaryEditor(page: Page, api) {
  const project = await api.createProject({ location: SITE_PIN });
  await page.goto(`/app/projects/${project.id}`);
  await clickButton(page, 'Draw boundary');
  return project;
}

async function clickPoints(page: Page, points: number[][]) {
  for (const [x, y] of points) await getEditor(page).click({ position: { x, y } });
}

/** Leaves the mouse button down. */
async function startVertexDrag(page: Page, name: string, [x, y]: number[]) {
  const box = (await getEditor(page).boundingBox())!;
  await page.getByRole('button', { name }).hover();
  await page.mouse.down();
  await page.mouse.move(box.x + x, box.y + y, { steps: 5 });
}

async function readAcres(page: Page) {
  return parseFloat(
    await getDialog(page)
      .getByText(/^[\d.]+ acres$/)
      .innerText(),
  );
}

test('a boundary drawn with clicks and a drag appears on the map with its acreage', async ({
  page,
  api,
}) => {
  const project = await openBoundaryEditor(page, api);
  await clickPoints(page, SQUARE_POINTS);
  const squareAcres = await readAcres(page);

  await startVertexDrag(page, 'Vertex 3', [600, 350]);
  await expect.poll(() => readAcres(page)).toBeCloseTo(squareAcres * 1.5, 1);
  await page.mouse.up();
  const expectedAcres = await readAcres(page);
  await expectAccessible(page);
  await clickButton(getDialog(page), 'Save');
  await expect(page.getByText('Boundary saved')).toBeVisible();

  const savedProject = await api.getRecord('projects', project.id);
  expect(savedProject.boundary!.coordinates[0]).toHaveLength(5);
  expect(savedProject.boundaryAcres).toBeCloseTo(expectedAcres, 2);

  await page.getByRole('link', { name: 'Map', exact: true }).click();
  const polygon = page.getByRole('application', { name: 'Map of projects' }).locator('path');
  const box = (await polygon.boundingBox())!;
  await page.mouse.click(box.x + 20, box.y + 20);
  await expect(page.getByRole('list', { name: 'Records here' })).toContainText(
    `Project · ${expectedAcres.toFixed(2)} acres`,
  );
  await expect(page.locator('.leaflet-popup')).toHaveCSS('opacity', '1');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Mill Creek' }).click();
  await expect(page.getByRole('heading', { name: 'Mill Creek' })).toBeVisible();
});

test('refuses a boundary that crosses itself, and keeps it for correction', async ({
  page,
  api,
}) => {
  await openBoundaryEditor(page, api);
  await clickPoints(page, SQUARE_POINTS);
  const expectedAcres = await readAcres(page);
  await startVertexDrag(page, 'Vertex 1', [500, 250]);
  await page.mouse.up();

  await clickButton(getDialog(page), 'Save');
  await expect(getDialog(page).getByRole('alert')).toContainText('The boundary crosses itself.');

  await clickButton(page, 'Undo');
  expect(await readAcres(page)).toBe(expectedAcres);
});

test('asks before a drawing is discarded', async ({ page, api }) => {
  await openBoundaryEditor(page, api);
  await clickPoints(page, SQUARE_POINTS);

  await page.keyboard.press('Escape');
  await clickButton(page, 'Keep editing');

  await expect(page.getByRole('button', { name: /^Vertex/ })).toHaveCount(4);
});

test('keeps a drawing whose save failed', async ({ page, api }) => {
  await openBoundaryEditor(page, api);
  await clickPoints(page, SQUARE_POINTS);
  await page.route('**/projects/*', (route) => route.abort(), { times: 1 });

  await clickButton(getDialog(page), 'Save');
  await expect(getDialog(page).getByRole('alert')).toBeVisible();
  await clickButton(getDialog(page), 'Save');

  await expect(page.getByText('Boundary saved')).toBeVisible();
});

test('places a complaint from typed coordinates', async ({ page, api, today }) => {
  const complaint = await api.createRecord('complaints', {
    description: 'Mud',
    receivedDate: today,
  });
  await page.goto(`/app/complaints/${complaint.id}`);
  await page.getByRole('button', { name: /^Edit/ }).click();
  await clickButton(page, 'Draw on map');

  await fillFields(getDialog(page), { 'Latitude, longitude': '138.55, -77.9' });
  await page.keyboard.press('Enter');
  await expect(getDialog(page).getByRole('alert')).toContainText('Enter decimal degrees');
  await fillFields(getDialog(page), { 'Latitude, longitude': '38.55, -77.9' });
  await page.keyboard.press('Enter');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');

  await expect(page.getByRole('img', { name: '38.55000, -77.90000' })).toBeVisible();
  expect((await api.getRecord('complaints', complaint.id)).location).toEqual(SITE_PIN);
});

test('lists records at one spot as text, by keyboard', async ({ page, api, today }) => {
  const markup = '<img src=x onerror="throw new Error()">';
  await api.createProject({ name: markup, location: SITE_PIN });
  await api.createRecord('complaints', {
    description: 'Mud',
    receivedDate: today,
    location: SITE_PIN,
  });
  await page.goto('/app/map');

  await page.getByRole('button', { name: '2 records' }).press('Enter');

  await expect(page.getByRole('list', { name: 'Records here' }).getByRole('link')).toHaveText([
    markup,
    'Mud',
  ]);
});

test('zooms into a cluster, switches a layer off, and returns to that view', async ({
  page,
  api,
  today,
}) => {
  await api.createProject({ location: SITE_PIN });
  await api.createProject({
    name: 'Far Field',
    location: { type: 'Point', coordinates: [-77.8, 38.6] },
  });
  await api.createRecord('complaints', {
    description: 'Mud',
    receivedDate: today,
    location: { type: 'Point', coordinates: [-77.901, 38.55] },
  });
  const markers = page.getByRole('button', { name: /^(Project|Complaint):/ });
  await page.goto('/app/map');

  await clickButton(page, '2 records');
  await expect(markers).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Complaints' }).uncheck();
  await clickButton(page, 'Project: Mill Creek, Submitted');
  await page.getByRole('link', { name: 'Mill Creek' }).click();
  await expect(page.getByRole('heading', { name: 'Mill Creek' })).toBeVisible();
  await page.goBack();

  await expect(markers).toHaveAccessibleName('Project: Mill Creek, Submitted');
});

test('draws a jagged boundary of 20,000 vertices', async ({ page, api }) => {
  const project = await api.createProject({ boundary: createStarPolygon(20_000) });

  await page.goto(`/app/projects/${project.id}`);

  const map = page.getByRole('application', { name: 'Map of this record' });
  await expect(map.locator('path')).toBeVisible();
});

test("shows bundled tiles until the agency's tile server is set", async ({
  page,
  api,
  organization,
  baseURL,
}) => {
  const tile = page.locator('img.leaflet-tile-loaded').first();
  await page.goto('/app/map');
  await expect(page.getByText('Nothing is on the map yet.')).toBeVisible();
  await expect(tile).toHaveAttribute('src', /^\/tiles\//);

  await api.updateRecord('settings', organization.id, {
    tileUrlTemplate: `${baseURL}/tiles/{z}/{x}/{y}?style={agency}`,
  });
  await page.reload();

  await expect(tile).toHaveAttribute('src', /agency/);
});
