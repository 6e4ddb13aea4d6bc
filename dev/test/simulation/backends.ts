import axios from 'axios';
import { createFakeApi } from '../../fake-api';
import { createTestOrganization } from '../../testing/organization';

const FAKE_SERVER_TIME = new Date('2026-06-15T14:00:00Z');

/** A new organization with one user of each role. Its small pages make pulls take several requests. */
export async function createFakeBackend() {
  const getNow = () => FAKE_SERVER_TIME;
  const api = createFakeApi({ getNow });
  const { organization } = api.createOrganization({
    name: 'Test County',
    timeZone: 'America/New_York',
  });
  organization.changesPageSize = 16;
  const logins = {};
  for (const role of ['admin', 'reviewer', 'inspector']) {
    logins[role] = { email: `${role}@example.com`, password: 'test-password' };
    api.accounts.addUser(organization, { ...logins[role], displayName: role, role });
  }
  const { createBackup } = organization;
  return { adapter: api.adapter, serverUrl: 'https://siltline.test', logins, getNow, createBackup };
}

export function connectToServer(server, logins) {
  const getNow = () => new Date();
  return { adapter: axios.getAdapter('http'), serverUrl: server.url, logins, getNow };
}

/** A new organization with one user of each role. */
export async function createServerBackend(server) {
  return connectToServer(server, await createTestOrganization(server));
}
