/**
 * Creates organizations with plain SQL and `node:http`, because this also runs under jest-expo,
 * which can load neither the Prisma client nor Node's `fetch`.
 */
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { hashSecret } from '@siltline/backend/auth/secrets';
import type { SessionResponse } from '@siltline/domain/api';
import type { Role } from '@siltline/domain/schemas';
import { withConnection } from './postgres';
import type { ServerAddress } from './shared-server';

const PASSWORD = 'test-password';
// The bcrypt hash of PASSWORD at the lowest cost, so that a sign-in takes a millisecond.
const PASSWORD_HASH = '$2b$04$C28jCap8YoJTczRVvn6y3.te1Umcz3wS3SJkBUyPnDV0wFKqZhGbu';
const DISPLAY_NAMES = { admin: 'Ada Admin', reviewer: 'Rey Reviewer', inspector: 'Ines Inspector' };

type Server = Pick<ServerAddress, 'url' | 'databaseUrl'>;

export interface OrganizationOptions {
  name?: string;
  timeZone?: string;
}

export interface TestAccount extends SessionResponse {
  email: string;
  password: string;
}

export interface TestOrganization extends Record<Role, TestAccount> {
  id: string;
}

export async function signIn(
  server: Pick<Server, 'url'>,
  { email, password }: { email: string; password: string },
): Promise<SessionResponse> {
  // From one client address, a fast test run would exceed the server's sign-in rate limit.
  const clientAddress = `127.0.1.${randomInt(1, 255)}`;
  const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': clientAddress };
  const options = { method: 'POST', headers, agent: false };
  const sessionRequest = request(`${server.url}/auth/session`, options);
  const [response] = await once(
    sessionRequest.end(JSON.stringify({ email, password })),
    'response',
  );
  const body = await text(response);
  if (response.statusCode !== 200) throw new Error(`Sign-in of ${email} failed: ${body}`);
  return JSON.parse(body) as SessionResponse;
}

/** An organization without users. Whoever signs in with `invitationCode` becomes its admin. */
export async function createEmptyOrganization(
  { databaseUrl }: Pick<Server, 'databaseUrl'>,
  { name = 'Test County', timeZone = 'America/New_York' }: OrganizationOptions = {},
): Promise<{ id: string; invitationCode: string }> {
  const id = randomUUID();
  const invitationCode = randomUUID().replaceAll('-', '').toUpperCase();
  await withConnection(databaseUrl, (client) =>
    client.query(
      `WITH organization AS (INSERT INTO organizations (id) VALUES ($1)),
         clock AS (INSERT INTO organization_clocks (organization_id) VALUES ($1)),
         invitation AS (INSERT INTO invitations (organization_id, code_hash, expires_at)
                        VALUES ($1, $4, now() + interval '1 day'))
       INSERT INTO settings (id, organization_id, created_at, updated_at, organization_name,
         time_zone, reporting_year_start_month, default_site_interval_days, due_soon_days)
       VALUES ($1, $1, now(), now(), $2, $3, 1, 14, 7)`,
      [id, name, timeZone, hashSecret(invitationCode)],
    ),
  );
  return { id, invitationCode };
}

/** Adds a signed-in user with a unique email address. */
export async function createTestAccount(
  server: Server,
  organizationId: string,
  role: Role,
  displayName = DISPLAY_NAMES[role],
): Promise<TestAccount> {
  const id = randomUUID();
  const credentials = { email: `${role}-${id.slice(-12)}@example.com`, password: PASSWORD };
  await withConnection(server.databaseUrl, (client) =>
    client.query(
      `WITH clock AS (
           UPDATE organization_clocks
           SET last_write_at = GREATEST(last_write_at + interval '1 millisecond', clock_timestamp())
           WHERE organization_id = $1 RETURNING last_write_at),
         credential AS (INSERT INTO credentials (organization_id, user_id, password_hash)
                        VALUES ($1, $2, $6))
       INSERT INTO users (organization_id, id, created_at, updated_at, email, display_name, role, active)
       SELECT $1, $2, last_write_at, last_write_at, $3, $4, $5, TRUE FROM clock`,
      [organizationId, id, credentials.email, displayName, role, PASSWORD_HASH],
    ),
  );
  return { ...credentials, ...(await signIn(server, credentials)) };
}

/** An organization with one signed-in user of each role, and no other records. */
export async function createTestOrganization(
  server: Server,
  options?: OrganizationOptions,
): Promise<TestOrganization> {
  const { id } = await createEmptyOrganization(server, options);
  const [admin, reviewer, inspector] = await Promise.all([
    createTestAccount(server, id, 'admin'),
    createTestAccount(server, id, 'reviewer'),
    createTestAccount(server, id, 'inspector'),
  ]);
  return { id, admin, reviewer, inspector };
}
