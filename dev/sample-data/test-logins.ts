import type { Role } from '@siltline/domain/schemas';

export interface TestLogin {
  id: string;
  email: string;
  password: string;
  displayName: string;
  role: Role;
}

export const TEST_PASSWORD = 'alder-falls-demo';

export const TEST_LOGINS: Record<Role, TestLogin> = {
  admin: {
    id: 'a1de0000-0000-4000-8000-000000000001',
    email: 'admin@alderfalls.example',
    password: TEST_PASSWORD,
    displayName: 'Dana Whitlock',
    role: 'admin',
  },
  reviewer: {
    id: 'a1de0000-0000-4000-8000-000000000002',
    email: 'reviewer@alderfalls.example',
    password: TEST_PASSWORD,
    displayName: 'Priya Raman',
    role: 'reviewer',
  },
  inspector: {
    id: 'a1de0000-0000-4000-8000-000000000003',
    email: 'inspector@alderfalls.example',
    password: TEST_PASSWORD,
    displayName: 'Luis Ortega',
    role: 'inspector',
  },
};
