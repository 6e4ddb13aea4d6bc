import { randomUUID } from 'node:crypto';
import { createApiClient, createMemoryTokenStorage } from '@siltline/api-client';
import axios from 'axios';
import { createFakeApi } from '../../fake-api';
import { createEmptyOrganization } from '../../testing/organization';
import { withConnection } from '../../testing/postgres';
import { getSharedServer } from '../../testing/shared-server';

const ORGANIZATION = { name: 'Test County', timeZone: 'America/New_York' };

async function connectToFakeApi() {
  const api = createFakeApi();
  const { organization, invitationCode } = api.createOrganization(ORGANIZATION);
  return {
    baseUrl: 'https://siltline.test',
    adapter: api.adapter,
    invitationCode,
    expireCursors: async () => organization.createBackup()(),
  };
}

async function connectToServer() {
  const server = getSharedServer();
  const { id, invitationCode } = await createEmptyOrganization(server, ORGANIZATION);
  const statement =
    'UPDATE organization_clocks SET epoch = gen_random_uuid() WHERE organization_id = $1';
  const expireCursors = () =>
    withConnection(server.databaseUrl, (client) => client.query(statement, [id]));
  return { baseUrl: server.url, adapter: axios.getAdapter('http'), invitationCode, expireCursors };
}

function createClient({ baseUrl, adapter }): any {
  const tokenStorage = createMemoryTokenStorage();
  const client = createApiClient({ baseUrl, adapter, tokenStorage });
  const sendMutation = (mutation) =>
    client.sendMutation({ mutationId: randomUUID(), changes: {}, ...mutation });
  return {
    ...client,
    tokenStorage,
    createRecord: async (resource, changes) =>
      (await sendMutation({ resource, operation: 'create', id: randomUUID(), changes })).record,
    updateRecord: (resource, id, changes, fields?) =>
      sendMutation({ resource, operation: 'update', id, changes, ...fields }),
    deleteRecord: (resource, id) => sendMutation({ resource, operation: 'delete', id }),
  };
}

/** A new organization with an admin, an inspector and one project, made through the API alone. */
async function createOrganization(backend) {
  async function acceptInvitation(displayName, email, invitationCode) {
    const client = createClient(backend);
    const credentials = { email, password: 'test-password' };
    const user = await client.signIn({ ...credentials, displayName, invitationCode });
    return { ...client, credentials, user };
  }

  const admin = await acceptInvitation(
    'Ada Admin',
    `${randomUUID()}@example.com`,
    backend.invitationCode,
  );
  const email = `${randomUUID()}@example.com`;
  const { invitationCode } = await admin.createInvitation(email);
  const inspector = await acceptInvitation('Ines Inspector', email, invitationCode);
  const project = await admin.createRecord('projects', { name: 'Mill Creek', permitNo: 'SW-1' });
  return { ...backend, admin, inspector, project, anonymous: createClient(backend) };
}

export const BACKENDS = [
  { name: 'the fake API', createOrganization: () => connectToFakeApi().then(createOrganization) },
  { name: 'the server', createOrganization: () => connectToServer().then(createOrganization) },
];

export async function createBmp({ admin, project }) {
  const bmpType = await admin.createRecord('bmp-types', {
    name: 'Bioretention',
    removalSedimentPct: 85,
    removalNPct: 40,
    removalPPct: 60,
  });
  await admin.createRecord('loading-rates', {
    landUse: 'Residential',
    sedimentLbAcYr: 800,
    nLbAcYr: 12,
    pLbAcYr: 1.6,
  });
  return admin.createRecord('bmps', {
    projectId: project.id,
    bmpTypeId: bmpType.id,
    name: 'Cell A',
    status: 'installed',
    drainageAcres: 2,
    landUse: 'Residential',
  });
}

/** The values of a new inspection whose only item, `fence`, has passed. */
export async function createInspectionValues({ admin, project }) {
  const items = [{ key: 'fence', text: 'Silt fence is intact', requiresPhotoOnFail: true }];
  const template = await admin.createRecord('templates', { name: 'Site visit', items });
  return {
    projectId: project.id,
    templateId: template.id,
    responses: [{ key: 'fence', answer: 'pass' }],
  };
}

export function expectRefusal(request, status, code) {
  return expect(request).rejects.toMatchObject({ status, body: { code } });
}
