import { randomUUID } from 'node:crypto';
import { createApiClient, createMemoryTokenStorage } from '@siltline/api-client';
import { createFakeApi } from '@siltline/dev/fake-api';
import { createEmptyOrganization, createTestAccount } from '@siltline/dev/testing/organization';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { getLocalDate } from '@siltline/domain/dates';
import type { FieldValues } from '@siltline/domain/mutations';
import type { Operation } from '@siltline/domain/resources';
import type { ResourceName, Role, User } from '@siltline/domain/schemas';
import type { AxiosAdapter } from 'axios';

export const API_KINDS = ['fake API', 'real server'] as const;
export type ApiKind = (typeof API_KINDS)[number];

export interface Login {
  email: string;
  password: string;
  user: User;
}

export interface Organization {
  serverUrl: string;
  adapter: AxiosAdapter;
  /** Makes the first user, who becomes the administrator. */
  invitationCode: string;
  addUser(role: Role, displayName: string): Promise<Login>;
}

const SETTINGS = { name: 'Test County', timeZone: 'America/New_York' };

function createFakeOrganization(): Organization {
  const api = createFakeApi();
  const { organization, invitationCode } = api.createOrganization(SETTINGS);
  return {
    serverUrl: 'https://siltline.example',
    adapter: api.adapter,
    invitationCode,
    async addUser(role, displayName) {
      const credentials = { email: `${randomUUID()}@example.com`, password: 'test-password' };
      return {
        ...credentials,
        user: api.accounts.addUser(organization, { ...credentials, role, displayName }),
      };
    },
  };
}

async function createRealOrganization(): Promise<Organization> {
  const server = getSharedServer();
  const { id, invitationCode } = await createEmptyOrganization(server, SETTINGS);
  return {
    serverUrl: server.url,
    // The React Native build of axios, which Jest resolves here, has no `http` adapter.
    adapter: jest.requireActual('axios/dist/node/axios.cjs').getAdapter('http'),
    invitationCode,
    addUser: (role, displayName) => createTestAccount(server, id, role, displayName),
  };
}

/** An organization without users. */
export async function createOrganization(apiKind: ApiKind = 'fake API') {
  return apiKind === 'fake API' ? createFakeOrganization() : createRealOrganization();
}

/** An organization with a user of each role. Its methods call the API as the administrator. */
export async function createOffice(apiKind?: ApiKind) {
  const organization = await createOrganization(apiKind);
  const logins = {
    admin: await organization.addUser('admin', 'Ada Admin'),
    reviewer: await organization.addUser('reviewer', 'Rey Reviewer'),
    inspector: await organization.addUser('inspector', 'Ines Inspector'),
  };
  const api = createApiClient({
    baseUrl: organization.serverUrl,
    adapter: organization.adapter,
    tokenStorage: createMemoryTokenStorage(),
  });
  await api.signIn({ email: logins.admin.email, password: logins.admin.password });

  async function writeRecord<Name extends ResourceName>(
    operation: Operation,
    resource: Name,
    id: string,
    changes: FieldValues,
  ) {
    return (await api.sendMutation({ mutationId: randomUUID(), operation, resource, id, changes }))
      .record;
  }

  function createRecord<Name extends ResourceName>(resource: Name, values: FieldValues) {
    return writeRecord('create', resource, randomUUID(), values);
  }

  return {
    ...organization,
    logins,
    api,
    today: getLocalDate(new Date().toISOString(), SETTINGS.timeZone),
    createRecord,
    createProject: (values: FieldValues = {}) =>
      createRecord('projects', {
        name: 'Oak Ridge',
        permitNo: `SW-${randomUUID().slice(0, 8)}`,
        ...values,
      }),
    updateRecord: <Name extends ResourceName>(resource: Name, id: string, changes: FieldValues) =>
      writeRecord('update', resource, id, changes),
    deleteRecord: (resource: ResourceName, id: string) => writeRecord('delete', resource, id, {}),
    getRecord: api.getRecord,
    listRecords: api.listAllRecords,
  };
}

export type Office = Awaited<ReturnType<typeof createOffice>>;
