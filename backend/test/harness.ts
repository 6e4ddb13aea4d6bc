import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createTestOrganization } from '@siltline/dev/testing/organization';
import { withConnection } from '@siltline/dev/testing/postgres';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import supertest from 'supertest';

/** Requests without a token. */
export function createAnonymousClient(server = getSharedServer()) {
  return supertest(server.url);
}

async function getSuccessBody(request) {
  const response = await request;
  if (response.ok) return response.body;
  throw new Error(`${request.method} ${request.url} returned ${response.status}: ${response.text}`);
}

/** Methods that end in `Record` or `Records` return data and throw on failure. Others return the response. */
export function createClient(account, server = getSharedServer()) {
  const createRequest = (method, path) =>
    supertest(server.url)[method](path).auth(account.accessToken, { type: 'bearer' });

  const client = {
    ...account,
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body?) =>
      body ? createRequest('post', path).send(body) : createRequest('post', path),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path, body?) => createRequest('delete', path).send(body),

    /** `overrides` may set `id`, `mutationId`, `baseValues` and `clientTimestamp`. */
    create: (resource, changes, overrides = {}) =>
      client.post(`/${resource}`, {
        mutationId: randomUUID(),
        id: randomUUID(),
        changes,
        ...overrides,
      }),
    update: (resource, id, changes, overrides = {}) =>
      client.patch(`/${resource}/${id}`, { mutationId: randomUUID(), changes, ...overrides }),
    remove: (resource, id) => client.delete(`/${resource}/${id}`),
    uploadFile: (photoId, content, fileName = 'photo.jpg') =>
      client.post('/photos').field('id', photoId).attach('file', content, fileName),

    createRecord: async (resource, changes, overrides?) =>
      (await getSuccessBody(client.create(resource, changes, overrides))).record,
    updateRecord: async (resource, id, changes, overrides?) =>
      (await getSuccessBody(client.update(resource, id, changes, overrides))).record,
    getRecord: (resource, id) => getSuccessBody(client.get(`/${resource}/${id}`)),
    listRecords: async (resource, query?) =>
      (await getSuccessBody(client.get(`/${resource}`, query))).items,
  };
  return client;
}

/** A new organization with a client for each role. */
export async function createOrganization(options = {}, server = getSharedServer()) {
  const { id, admin, reviewer, inspector } = await createTestOrganization(server, options);
  return {
    id,
    admin: createClient(admin, server),
    reviewer: createClient(reviewer, server),
    inspector: createClient(inspector, server),
  };
}

export async function queryDatabase(statement, values = [], server = getSharedServer()) {
  return (await withConnection(server.databaseUrl, (client) => client.query(statement, values)))
    .rows;
}

const WAIT_TIMEOUT_MS = 20_000;

export async function waitUntil(isSatisfied) {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!(await isSatisfied())) await setTimeout(10, null, { signal });
}
