import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFakeApi, createFaultyAdapter } from '../../../dev/fake-api';
import { createApiClient, createMemoryTokenStorage } from '../src';

const CREDENTIALS = { email: 'ada@example.com', password: 'test-password', displayName: 'Ada' };

async function createSignedInClient() {
  const api = createFakeApi();
  const { invitationCode } = api.createOrganization({ name: 'Test County', timeZone: 'UTC' });
  const requests: string[] = [];
  const signOutReasons: string[] = [];
  const tokenStorage = createMemoryTokenStorage();
  const adapter = createFaultyAdapter(api.adapter, (requestLine) => {
    requests.push(requestLine);
    return null;
  });
  const client = createApiClient({
    baseUrl: '',
    adapter,
    tokenStorage,
    onSignOut: (reason) => void signOutReasons.push(reason),
  });
  await client.signIn({ ...CREDENTIALS, invitationCode });
  requests.length = 0;
  return { api, client, tokenStorage, requests, signOutReasons };
}

describe('token refresh', () => {
  it('shares one refresh between concurrent requests', async () => {
    const { api, client, requests } = await createSignedInClient();
    api.accounts.expireAccessTokens();

    const pages = await Promise.all([1, 2, 3].map(() => client.listRecords('users')));

    expect(pages.map((page) => page.items.length)).toEqual([1, 1, 1]);
    expect(requests.filter((line) => line === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('signs out when the refresh is refused', async () => {
    const { api, client, tokenStorage, signOutReasons } = await createSignedInClient();
    api.accounts.revokeTokens();

    await expect(client.listRecords('users')).rejects.toMatchObject({ status: 401 });

    expect(signOutReasons).toEqual(['session_expired']);
    expect(await tokenStorage.getTokens()).toBeNull();
  });

  it('refreshes only once for a request', async () => {
    const { api, client, requests, signOutReasons } = await createSignedInClient();
    api.setFault((requestLine) => (requestLine === 'GET /users' ? 'unauthorized' : null));

    await expect(client.listRecords('users')).rejects.toMatchObject({ status: 401 });

    expect(requests).toEqual(['GET /users', 'POST /auth/refresh', 'GET /users']);
    expect(signOutReasons).toEqual(['session_expired']);
  });

  it('stays signed in when the response to a refresh is lost', async () => {
    const { api, client } = await createSignedInClient();
    api.accounts.expireAccessTokens();
    api.setFault((requestLine) => (requestLine === 'POST /auth/refresh' ? 'lost_response' : null));
    await expect(client.listRecords('users')).rejects.toMatchObject({ reason: 'timeout' });

    api.setFault(null);

    expect((await client.listRecords('users')).items).toHaveLength(1);
  });
});

describe('signing out', () => {
  it.each([
    ['forbidden', []],
    ['deactivated', ['account_deactivated']],
  ] as const)('on a 403 that means %s gives the reasons %j', async (fault, expectedReasons) => {
    const { api, client, signOutReasons } = await createSignedInClient();
    api.setFault(fault);

    await expect(client.listRecords('users')).rejects.toMatchObject({ status: 403 });

    expect(signOutReasons).toEqual(expectedReasons);
  });

  it('removes the tokens while offline', async () => {
    const { api, client, tokenStorage } = await createSignedInClient();
    api.setFault('offline');

    await client.signOut();

    expect(await tokenStorage.getTokens()).toBeNull();
  });
});

describe('a server that is not the API', () => {
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  let server;

  async function createClient(handleRequest) {
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const tokenStorage = createMemoryTokenStorage(tokens);
    return {
      tokenStorage,
      client: createApiClient({
        baseUrl: `http://127.0.0.1:${server.address().port}`,
        tokenStorage,
      }),
    };
  }

  afterEach(() => server.close().closeAllConnections());

  it.each([
    [200, 'text/html', '<h1>Guest Wi-Fi</h1>', 'unexpected_response'],
    [200, 'application/json', '{"login":"required"}', 'unexpected_response'],
    [200, 'application/json', '{"changes":{"proj', 'unexpected_response'],
    [204, 'text/plain', '', 'unexpected_response'],
    [401, 'text/html', '<h1>Proxy sign-in</h1>', 'unexpected_response'],
    [403, 'application/json', '{"error":"blocked"}', 'unexpected_response'],
    [502, 'text/html', '<h1>Bad gateway</h1>', 'server_error'],
  ])('gives a connection error for %i %s %s', async (status, contentType, body, reason) => {
    const { client, tokenStorage } = await createClient((_request, response) =>
      response.writeHead(status, { 'Content-Type': contentType }).end(body),
    );

    await expect(client.getChanges(null)).rejects.toMatchObject({
      name: 'ConnectionError',
      reason,
    });

    expect(await tokenStorage.getTokens()).toEqual(tokens);
  });

  it('times out when it never answers', async () => {
    const { client } = await createClient(() => {});

    await expect(client.requestJson({ path: '/users', timeoutMs: 20 })).rejects.toMatchObject({
      reason: 'timeout',
    });
  });
});
