import { DomainError } from '@siltline/domain/errors';
import type { ErrorBody } from '@siltline/domain/errors';
import axios from 'axios';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { ConnectionError } from './errors';

export type HttpAdapter = AxiosRequestConfig['adapter'];

export interface ApiRequest {
  /** Defaults to GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Receives the part of the body that has been sent, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
  onDownloadProgress?: AxiosRequestConfig['onDownloadProgress'];
}

export interface TransportRequest extends ApiRequest {
  responseType?: 'text' | 'arraybuffer';
}

/** Resolves to a 2xx response. Throws `DomainError` for a refusal and `ConnectionError` otherwise. */
export type Transport = (request: TransportRequest, accessToken?: string) => Promise<AxiosResponse>;

const DEFAULT_TIMEOUT_MS = 30_000;

export function getContentType(response: AxiosResponse): string {
  return String(response.headers['content-type'] ?? '');
}

export function getFileName(response: AxiosResponse): string | null {
  return /filename="([^"]+)"/.exec(String(response.headers['content-disposition']))?.[1] ?? null;
}

/** Returns `null` when the body is not a JSON object or array. */
function parseJsonBody({ data }: AxiosResponse): object | null {
  try {
    const body: unknown = JSON.parse(
      typeof data === 'string' ? data : new TextDecoder().decode(data),
    );
    return typeof body === 'object' ? body : null;
  } catch {
    return null;
  }
}

function isErrorBody(body: Partial<ErrorBody> | null): body is ErrorBody {
  return typeof body?.code === 'string' && typeof body.message === 'string';
}

/** The API serves no HTML, so a page comes from a captive portal or a proxy. */
function checkResponse(response: AxiosResponse): AxiosResponse {
  if (response.status >= 500) throw new ConnectionError('server_error');
  if (response.status < 300 && !getContentType(response).includes('text/html')) return response;
  const body = parseJsonBody(response);
  if (response.status >= 400 && isErrorBody(body)) throw new DomainError(response.status, body);
  throw new ConnectionError('unexpected_response');
}

/** An `AxiosError` holds the request's token and body, so it is not kept as the `cause`. */
function throwConnectionError(error: unknown): never {
  if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
  throw new ConnectionError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
}

export function createTransport(baseUrl: string, adapter: HttpAdapter): Transport {
  const instance = axios.create({
    baseURL: baseUrl,
    adapter,
    allowAbsoluteUrls: false,
    validateStatus: null,
    // The API sets no cookie, and reading `document.cookie` blocks the page.
    withXSRFToken: false,
    transitional: { clarifyTimeoutError: true },
  });

  return ({ onUploadProgress, ...request }, accessToken) =>
    instance
      .request({
        method: request.method ?? 'GET',
        url: request.path,
        params: request.query,
        data: request.body,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal: request.signal,
        onDownloadProgress: request.onDownloadProgress,
        onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
        responseType: request.responseType ?? 'text',
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      })
      .then(checkResponse, throwConnectionError);
}

/** `requiredKey` distinguishes the API's body from the JSON of any other server. */
export function readJson<Body>(response: AxiosResponse, requiredKey?: keyof Body): Body {
  if (response.status === 204 && !requiredKey) return undefined as Body;
  const body = parseJsonBody(response);
  if (!body || (requiredKey && !(requiredKey in body))) {
    throw new ConnectionError('unexpected_response');
  }
  return body as Body;
}
