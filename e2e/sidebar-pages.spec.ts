import { expect, expectAccessible } from './support/fixtures';
import { test } from './support/sample-town';
import { saveScreenshot } from './support/screenshots';

test('shows every sidebar page accessibly in both color schemes', async ({ page }) => {
  test.setTimeout(300_000);
  const main = page.getByRole('main');
  const links = page.getByRole('navigation', { name: 'Main' }).getByRole('link');
  await page.goto('/app/account');
  await expect(links.first()).toHaveText('Dashboard');

  for (const link of await links.all()) {
    const label = await link.innerText();
    await test.step(label, async () => {
      await link.click();
      await expect(link).toHaveAttribute('aria-current', 'page');
      await expect(main.getByRole('heading', { level: 1 })).toHaveCount(1);
      await expect(main.getByText('Loading…')).toHaveCount(0);
      await expect(main.getByRole('alert')).toHaveCount(0);

      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(page, `${label.toLowerCase().replaceAll(' ', '-')}-${colorScheme}`);
        await expectAccessible(page);
      }
    });
  }
});
