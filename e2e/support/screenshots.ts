import path from 'node:path';
import type { Page } from '@playwright/test';

/** Saves `<name>.png` when the run has SCREENSHOT_DIRECTORY set. */
export async function saveScreenshot(page: Page, name: string, { fullPage = false } = {}) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  await page.waitForLoadState('networkidle');
  await page.screenshot({ path: path.join(directory, `${name}.png`), fullPage });
}
