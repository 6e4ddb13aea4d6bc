import { expect, test } from './support/fixtures';

/** Opens a page, withholding its code until it has requested `apiPath`. Returns the requested URLs. */
async function listRequestUrls(page, pagePath, apiPath) {
  const isApiRequest = (request) => new URL(request.url()).pathname === apiPath;
  const urls = new Set();
  page.on('request', (request) => isApiRequest(request) && urls.add(request.url()));
  const firstRequest = page.waitForRequest(isApiRequest);
  await page.route('**/*Page-*.js', (route) => firstRequest.then(() => route.continue()));

  await page.goto(`/app${pagePath}`, { waitUntil: 'networkidle' });
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  return [...urls];
}

for (const [pagePath, apiPath] of [
  ['/', '/dashboard'],
  ['/map', '/map/overview'],
  ['/reports/fees?startDate=2020-01-01&endDate=2020-12-31&page=2', '/reports/fees'],
]) {
  test(`sends the request that ${pagePath} needs before its code arrives`, async ({ page }) => {
    expect(await listRequestUrls(page, pagePath, apiPath)).toHaveLength(1);
  });
}

test("requests a page's record before its code arrives", async ({ page, api }) => {
  const path = `/projects/${(await api.createProject()).id}`;

  expect(await listRequestUrls(page, `${path}/plans`, path)).toHaveLength(1);
});
