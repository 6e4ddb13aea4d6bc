import { TEST_LOGINS } from './test-logins';
import type { TestLogin } from './test-logins';

export type StaffMember = Omit<TestLogin, 'password'>;

export const SECOND_INSPECTOR: StaffMember = {
  id: 'a1de0000-0000-4000-8000-000000000004',
  email: 'hannah.boyd@alderfalls.example',
  displayName: 'Hannah Boyd',
  role: 'inspector',
};

export const STAFF: StaffMember[] = [
  ...Object.values(TEST_LOGINS).map(({ password, ...member }) => member),
  SECOND_INSPECTOR,
];
