import { expect } from './support/fixtures';
import { openPage } from './support/page-load';
import { PAGE_PATHS } from './support/page-paths';
import { test } from './support/sample-town';

const MAX_SCRIPT_KILOBYTES = 250;

// Over plain HTTP a browser accepts only gzip, which is larger than Brotli.
test.use({ extraHTTPHeaders: { 'Accept-Encoding': 'gzip' } });

async function resolvePath(api, path) {
  if (!path.includes(':id')) return path;
  const { items } = await api.listRecords(path.split('/')[1], { limit: 1 });
  return path.replace(':id', items[0].id);
}

test(`loads every page with less than ${MAX_SCRIPT_KILOBYTES} kB of JavaScript`, async ({
  browser,
  api,
}) => {
  test.setTimeout(600_000);

  for (const path of PAGE_PATHS) {
    // A page of its own context starts with an empty cache.
    const page = await browser.newPage();
    const scripts = await openPage(page, `/app${await resolvePath(api, path)}`);
    await page.close();

    expect(scripts.scriptEncoding).toBe('gzip');
    expect.soft(scripts.scriptKilobytes, path).toBeLessThan(MAX_SCRIPT_KILOBYTES);
  }
});
