import { expect, test } from './support/fixtures';

const LONG_NAME = 'The Reserve at Upper Rappahannock Crossing Mixed-Use Redevelopment, Phase IIb';

test.use({ viewport: { width: 390, height: 844 } });

test('keeps the link to a project with a long name within the screen', async ({
  page,
  api,
  today,
}) => {
  const project = await api.createProject({ name: LONG_NAME });
  const workItem = await api.createRecord('work-items', {
    projectId: project.id,
    description: 'Repair the fence',
    dueDate: today,
  });

  await page.goto(`/app/work-items/${workItem.id}`);

  await expect(page.getByRole('link', { name: LONG_NAME }).first()).toBeInViewport({ ratio: 1 });
});

test("shows all of a project's tabs", async ({ page, api }) => {
  await page.goto(`/app/projects/${(await api.createProject()).id}`);

  await expect(page.getByRole('link', { name: 'Activity' })).toBeInViewport();
});

test("keeps a card's title readable beside its buttons", async ({ page, api }) => {
  const contact = await api.createRecord('contacts', {
    name: 'Dana Ruiz',
    projectIds: [(await api.createProject()).id],
  });

  await page.goto(`/app/contacts/${contact.id}`, { waitUntil: 'networkidle' });

  const title = await page.getByRole('heading', { name: 'Linked projects' }).boundingBox();
  expect(title!.width).toBeGreaterThan(title!.height);
});
