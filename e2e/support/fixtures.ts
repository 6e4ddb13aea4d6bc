import { test as base, expect } from '@playwright/test';
import { createTestOrganization } from '@siltline/dev/testing/organization';
import type { TestOrganization } from '@siltline/dev/testing/organization';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { getLocalDate } from '@siltline/domain/dates';
import type { Role } from '@siltline/domain/schemas';
import { createTestApi } from './api';
import type { TestApi } from './api';
import { createStorageState } from './session';

export { expectAccessible } from './accessibility';
export { createTestApi, expect };

const TIME_ZONE = 'America/New_York';

interface Fixtures {
  /** Who `page` is signed in as. Change it with `test.use({ role })`. */
  role: Role;
  /** A new organization with one user of each role. */
  organization: TestOrganization;
  /** Acts as the organization's admin. */
  api: TestApi;
  today: string;
}

export const test = base.extend<Fixtures>({
  role: ['admin', { option: true }],
  /* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
  baseURL: ({}, use) => use(getSharedServer().url),
  today: ({}, use) => use(getLocalDate(new Date().toISOString(), TIME_ZONE)),
  organization: async ({}, use) =>
    use(await createTestOrganization(getSharedServer(), { timeZone: TIME_ZONE })),
  /* eslint-enable no-empty-pattern */
  api: ({ organization }, use) => use(createTestApi(organization.admin)),
  storageState: ({ organization, role }, use) => use(createStorageState(organization[role])),
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
