import assert from 'node:assert/strict';
import type { Page } from '@playwright/test';

export interface LoadedScripts {
  /** As transferred, with `scriptEncoding`. */
  scriptKilobytes: number;
  scriptEncoding: string | undefined;
}

function sumScriptKilobytes(): number {
  const scripts = (performance.getEntriesByType('resource') as PerformanceResourceTiming[]).filter(
    ({ name }) => name.endsWith('.js'),
  );
  return scripts.reduce((sum, script) => sum + script.encodedBodySize, 0) / 1000;
}

/** Waits until the page is complete. Fails when it shows an error or does not finish loading. */
export async function openPage(page: Page, url: string): Promise<LoadedScripts> {
  const failures: string[] = [];
  page.on('pageerror', (error) => failures.push(error.message));
  page.on('response', (response) => response.ok() || failures.push(response.url()));

  const [script] = await Promise.all([
    page.waitForResponse('**/*.js'),
    page.goto(url, { waitUntil: 'networkidle' }),
  ]);
  await page.getByRole('heading', { level: 1 }).filter({ hasNotText: 'not found' }).waitFor();
  await page.getByRole('status').filter({ hasText: '…' }).first().waitFor({ state: 'hidden' });
  assert.deepEqual(failures, []);
  return {
    scriptKilobytes: await page.evaluate(sumScriptKilobytes),
    scriptEncoding: script.headers()['content-encoding'],
  };
}
