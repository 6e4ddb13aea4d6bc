import { signIn } from '@siltline/dev/testing/organization';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { SAMPLE_ORGANIZATION_ID } from '../../dev/sample-data';
import { saveSampleTown } from '../../dev/sample-data/save-sample-town';
import { TEST_LOGINS } from '../../dev/sample-data/test-logins';
import { test as base } from './fixtures';

async function signInAs(role) {
  const { email, password } = TEST_LOGINS[role];
  return { email, password, ...(await signIn(getSharedServer(), { email, password })) };
}

/** Runs in the sample town, which all tests of a run share. A test that writes needs `fixtures`. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  organization: async ({}, use) => {
    await saveSampleTown(getSharedServer());
    const [admin, reviewer, inspector] = await Promise.all(
      ['admin', 'reviewer', 'inspector'].map(signInAs),
    );
    await use({ id: SAMPLE_ORGANIZATION_ID, admin, reviewer, inspector });
  },
});
