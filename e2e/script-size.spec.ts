import { expect } from './support/fixtures';
import { openPage } from './support/page-load';
import { PAGE_PATHS } from './support/page-paths';
import { test } from './support/sample-town';

const MAX_SCRIPT_KILOBYTES = 250;
/** Most of a page's time is the wait for an idle network, which tabs spend in parallel. */
const TAB_COUNT = 6;

// Over plain HTTP a browser accepts only gzip, which is larger than Brotli.
test.use({ extraHTTPHeaders: { 'Accept-Encoding': 'gzip' } });

async function resolvePath(api, path) {
  if (!path.includes(':id')) return path;
  const { items } = await api.listRecords(path.split('/')[1], { limit: 1 });
  return path.replace(':id', items[0].id);
}

test(`loads every page with less than ${MAX_SCRIPT_KILOBYTES} kB of JavaScript`, async ({
  context,
  api,
}) => {
  test.setTimeout(300_000);
  const remainingPaths = PAGE_PATHS.values();

  // The tabs share a cache. A cached script still reports its encoded size, so it counts in full.
  async function checkRemainingPages() {
    for (const path of remainingPaths) {
      const page = await context.newPage();
      const scripts = await openPage(page, `/app${await resolvePath(api, path)}`);
      await page.close();

      expect(scripts.scriptEncoding).toBe('gzip');
      expect.soft(scripts.scriptKilobytes, path).toBeLessThan(MAX_SCRIPT_KILOBYTES);
    }
  }

  await Promise.all(Array.from({ length: TAB_COUNT }, checkRemainingPages));
});
