import { fork } from 'node:child_process';
import { once } from 'node:events';
import { TEST_JWT_SECRET } from '@siltline/dev/testing/server';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { strFromU8, unzipSync } from 'fflate';
import { BACKEND_DIRECTORY } from '../../src/paths';
import { createOrganization } from '../harness';
import { readPdfPages } from '../pdf-text';
import { createAgency } from './agency';
import { createDigestReader } from './digest';
import {
  CREDENTIAL_ROUTES,
  OPENAPI_ROUTE_PATTERN,
  PROTECTED_ROUTES,
  PUBLIC_ROUTES,
  sendRequest,
} from './route-requests';

async function listAppRoutes() {
  const { databaseUrl, storageDirectory, url } = getSharedServer();
  const child = fork(require.resolve('./report-routes'), {
    cwd: BACKEND_DIRECTORY,
    execArgv: ['--require', '@swc-node/register'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: TEST_JWT_SECRET,
      STORAGE_DIRECTORY: storageDirectory,
      PORT: new URL(url).port,
    },
  });
  const [routes] = await once(child, 'message');
  return routes;
}

async function readText({ type, body }) {
  if (type === 'application/pdf') return (await readPdfPages(body)).join();
  if (type !== 'application/zip') return body.toString();
  return Object.entries(unzipSync(body))
    .map(([name, bytes]) => name + strFromU8(bytes))
    .join();
}

let owner, outsider, digestReader;
beforeAll(async () => {
  [owner, outsider] = await Promise.all([createAgency('Confidential'), createAgency('Neighbor')]);
  digestReader = await createDigestReader(owner.id);
});
afterAll(() => digestReader.close());

it('has requests for every route of the running app', async () => {
  const appRoutes = (await listAppRoutes()).filter((route) => !OPENAPI_ROUTE_PATTERN.test(route));

  expect(appRoutes.sort()).toEqual(
    Object.keys({ ...PUBLIC_ROUTES, ...CREDENTIAL_ROUTES, ...PROTECTED_ROUTES }).sort(),
  );
});

it.each(Object.entries({ ...CREDENTIAL_ROUTES, ...PROTECTED_ROUTES }))(
  '%s refuses an anonymous caller',
  async (route, createRequests) => {
    const requestsByPath = new Map(
      createRequests(owner.ids).map((request) => [request.path, request]),
    );
    for (const request of requestsByPath.values()) await sendRequest(route, request).expect(401);
  },
);

it.each(Object.entries(PROTECTED_ROUTES))(
  "%s neither returns nor changes another organization's records",
  async (route, createRequests) => {
    const expectedDigest = await digestReader.readDigest();
    const leaks = [];

    for (const request of createRequests(owner.ids)) {
      const response = await sendRequest(route, request, outsider.admin.accessToken);
      const text = await readText(response);
      const unsentIds = Object.values(owner.ids).filter(
        (id) => !JSON.stringify(request).includes(id),
      );
      if ([owner.name, ...unsentIds].some((secret) => text.includes(secret)))
        leaks.push({ request, text });
      if (route.includes(':id')) expect(response.status).toBe(404);
      expect(response.status).toBeLessThan(500);
    }

    expect(leaks).toEqual([]);
    expect(await digestReader.readDigest()).toEqual(expectedDigest);
  },
);

it('counts nothing of another organization in a report, the dashboard or the map', async () => {
  const { admin } = await createOrganization();
  const routes = [
    'GET /reports/:reportType',
    'GET /dashboard',
    'GET /due-list',
    'GET /map/overview',
    'GET /map/features',
  ];
  const requests = routes
    .flatMap((route) => PROTECTED_ROUTES[route](owner.ids))
    .filter(
      ({ query = {} }) => !Object.keys(query).some((name) => /Id$|format|itemKey/.test(name)),
    );
  const readResults = () =>
    Promise.all(
      requests.map(async ({ path, query }) => ({
        ...(await admin.get(path, query)).body,
        generatedAt: null,
      })),
    );
  const expectedResults = await readResults();

  await createAgency('Third');

  expect(await readResults()).toEqual(expectedResults);
});

// Shows that the requests above reach their handlers. It runs last, because it changes the records.
it.each(Object.entries(PROTECTED_ROUTES))(
  '%s accepts the same requests from the owner',
  async (route, createRequests) => {
    const refusals = [];

    for (const request of createRequests(owner.ids)) {
      const { ok, body } = await sendRequest(route, request, owner.admin.accessToken);
      if (!ok) refusals.push({ request, ...JSON.parse(body) });
    }

    const deletionRuleCodes = ['record_in_use', 'inspection_submitted'];
    expect(refusals.filter(({ code }) => !deletionRuleCodes.includes(code))).toEqual([]);
  },
);
