import type {
  ChangesResponse,
  ListQuery,
  ListResponse,
  MutationResponse,
  SentWork,
  SessionResponse,
} from '@siltline/domain/api';
import type { Mutation } from '@siltline/domain/mutations';
import type { ResourceName, User, ViewOf } from '@siltline/domain/schemas';
import { createAuthorizedTransport } from './session';
import type { SessionOptions } from './session';
import { createTransport, getContentType, getFileName, readJson } from './transport';
import type { ApiRequest, HttpAdapter } from './transport';

export interface ApiClientOptions extends SessionOptions {
  /** Empty for the page's own origin. */
  baseUrl: string;
  /** Defaults to the adapter that axios selects for the platform. */
  adapter?: HttpAdapter;
}

export interface Credentials {
  email: string;
  password: string;
  invitationCode?: string;
  displayName?: string;
}

/** A `File` in browsers and Node. React Native streams the file at `uri`. */
export type FilePart = Blob | { uri: string; name: string; type: string };

export interface MutationRequest<Name extends ResourceName = ResourceName> extends Mutation<Name> {
  /** Repeating a `mutationId` changes nothing, so a retry must reuse it. */
  mutationId: string;
  /** The sender's last cursor of `getChanges`. If it has expired, the mutation is refused with 410. */
  cursor?: string | null;
}

export type UploadOptions = Pick<ApiRequest, 'onUploadProgress' | 'signal' | 'timeoutMs'>;

export interface BinaryResponse {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
  /** The name that the server suggests for saving the file. */
  fileName: string | null;
}

/** Every method throws `DomainError` for a refusal by the API, or else `ConnectionError`. */
export interface ApiClient {
  requestJson<Body>(request: ApiRequest): Promise<Body>;
  /** Decoding drops a byte order mark, so a file to be saved needs `requestBinary`. */
  requestText(request: ApiRequest): Promise<string>;
  requestBinary(request: ApiRequest): Promise<BinaryResponse>;
  /** Posts `parts` in their key order. */
  requestMultipart<Body>(
    path: string,
    parts: Record<string, string | FilePart>,
    options?: UploadOptions,
  ): Promise<Body>;

  checkHealth(): Promise<void>;
  signIn(credentials: Credentials): Promise<User>;
  /** Removes the tokens first, and succeeds even when the server is unreachable. */
  signOut(): Promise<void>;
  changePassword(passwords: { currentPassword: string; newPassword: string }): Promise<void>;
  createInvitation(email: string): Promise<{ invitationCode: string }>;

  listRecords<Name extends ResourceName>(
    resource: Name,
    query?: ListQuery,
  ): Promise<ListResponse<Name>>;
  /** Reads every page. Deleted records are included only when `filters` has `updatedSince`. */
  listAllRecords<Name extends ResourceName>(
    resource: Name,
    filters?: ListQuery,
  ): Promise<ViewOf<Name>[]>;
  getRecord<Name extends ResourceName>(resource: Name, id: string): Promise<ViewOf<Name>>;
  sendMutation<Name extends ResourceName>(
    mutation: MutationRequest<Name>,
  ): Promise<MutationResponse<Name>>;
  getChanges(cursor: string | null): Promise<ChangesResponse>;
  /** The part of `work` that the server does not have. */
  findMissingWork(work: SentWork): Promise<SentWork>;

  uploadPhoto(photoId: string, file: FilePart, options?: UploadOptions): Promise<{ url: string }>;
  /** `url` is the `url` of a photo record. */
  downloadPhoto(url: string): Promise<BinaryResponse>;
}

const DOWNLOAD_TIMEOUT_MS = 2 * 60_000;
const FILE_TRANSFER_TIMEOUT_MS = 10 * 60_000;
const SIGN_OUT_TIMEOUT_MS = 5000;
const MAX_PAGE_SIZE = 1000;

function createMutationRequest(mutation: MutationRequest): ApiRequest {
  const { resource, id, mutationId, changes, baseValues, clientTimestamp, cursor } = mutation;
  const body = { mutationId, changes, clientTimestamp };
  const path = `/${resource}/${id}`;
  switch (mutation.operation) {
    case 'create':
      return { method: 'POST', path: `/${resource}`, query: { cursor }, body: { ...body, id } };
    case 'update':
      return { method: 'PATCH', path, query: { cursor }, body: { ...body, baseValues } };
    case 'delete':
      return { method: 'DELETE', path, query: { cursor, mutationId } };
  }
}

export function createMultipartRequest(
  path: string,
  parts: Record<string, string | FilePart>,
): ApiRequest {
  const body = new FormData();
  for (const [name, part] of Object.entries(parts)) body.append(name, part as Blob);
  return { method: 'POST', path, body, timeoutMs: FILE_TRANSFER_TIMEOUT_MS };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, adapter, tokenStorage } = options;
  const sendAnonymous = createTransport(baseUrl, adapter);
  const sendAuthorized = createAuthorizedTransport(sendAnonymous, options);

  async function requestJson<Body>(
    request: ApiRequest,
    requiredKey?: keyof NoInfer<Body>,
  ): Promise<Body> {
    return readJson<Body>(await sendAuthorized(request), requiredKey);
  }

  const client: ApiClient = {
    requestJson,
    async requestText(request) {
      return (await sendAuthorized({ timeoutMs: DOWNLOAD_TIMEOUT_MS, ...request })).data;
    },
    async requestBinary(request) {
      const response = await sendAuthorized({
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        ...request,
        responseType: 'arraybuffer',
      });
      return {
        bytes: new Uint8Array(response.data),
        contentType: getContentType(response),
        fileName: getFileName(response),
      };
    },
    requestMultipart: (path, parts, uploadOptions) =>
      requestJson({ ...createMultipartRequest(path, parts), ...uploadOptions }),

    async checkHealth() {
      readJson(await sendAnonymous({ path: '/health' }));
    },
    async signIn(body) {
      const response = await sendAnonymous({ method: 'POST', path: '/auth/session', body });
      const { accessToken, refreshToken, user } = readJson<SessionResponse>(
        response,
        'accessToken',
      );
      await tokenStorage.setTokens({ accessToken, refreshToken });
      return user;
    },
    async signOut() {
      const tokens = await tokenStorage.getTokens();
      if (!tokens) return;
      await tokenStorage.setTokens(null);
      // A refresh token that could not be revoked is no longer stored anywhere, and expires.
      await sendAnonymous(
        {
          method: 'DELETE',
          path: '/auth/session',
          body: { refreshToken: tokens.refreshToken },
          timeoutMs: SIGN_OUT_TIMEOUT_MS,
        },
        tokens.accessToken,
      ).catch(() => undefined);
    },
    changePassword: (body) => requestJson({ method: 'POST', path: '/auth/password', body }),
    createInvitation: (email) =>
      requestJson({ method: 'POST', path: '/invitations', body: { email } }, 'invitationCode'),

    listRecords: (resource, query) => requestJson({ path: `/${resource}`, query }, 'items'),
    async listAllRecords<Name extends ResourceName>(resource: Name, filters?: ListQuery) {
      // A record that changes between two pages appears in both.
      const recordsById = new Map<string, ViewOf<Name>>();
      let query: ListQuery = { limit: MAX_PAGE_SIZE, ...filters };
      for (;;) {
        const { items, hasMore } = await client.listRecords(resource, query);
        for (const item of items) recordsById.set(item.id, item);
        if (!hasMore) break;
        query = { ...query, updatedSince: items.at(-1)?.updatedAt, afterId: items.at(-1)?.id };
      }
      return [...recordsById.values()].filter(
        (record) => filters?.updatedSince || !record.deletedAt,
      );
    },
    getRecord: (resource, id) =>
      requestJson({ path: `/${resource}/${encodeURIComponent(id)}` }, 'id'),
    sendMutation: (mutation) => requestJson(createMutationRequest(mutation), 'record'),
    getChanges: (cursor) =>
      requestJson(
        { path: '/changes', query: { cursor }, timeoutMs: DOWNLOAD_TIMEOUT_MS },
        'changes',
      ),
    findMissingWork: (body) =>
      requestJson(
        { method: 'POST', path: '/changes/missing', body, timeoutMs: DOWNLOAD_TIMEOUT_MS },
        'mutationIds',
      ),

    uploadPhoto: (id, file, uploadOptions) =>
      requestJson({ ...createMultipartRequest('/photos', { id, file }), ...uploadOptions }, 'url'),
    downloadPhoto: (url) =>
      client.requestBinary({ path: url, timeoutMs: FILE_TRANSFER_TIMEOUT_MS }),
  };
  return client;
}
