import type { DomainError } from '@siltline/domain/errors';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { FakeFileResponse } from './types';

function encodeContent(content: string | Uint8Array, config: InternalAxiosRequestConfig): unknown {
  if (config.responseType === 'arraybuffer') {
    return typeof content === 'string' ? new TextEncoder().encode(content) : content;
  }
  return typeof content === 'string' ? content : new TextDecoder().decode(content);
}

/** Serializes `body` as a server would, so that the client shares no object with the fake. */
export function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  const { content, contentType, fileName } =
    body instanceof FakeFileResponse
      ? body
      : new FakeFileResponse(JSON.stringify(body) ?? '', 'application/json');
  const headers = {
    'content-type': contentType,
    ...(fileName && { 'content-disposition': `attachment; filename="${fileName}"` }),
  };
  return { config, status, statusText: '', headers, data: encodeContent(content, config) };
}

export function createErrorResponse(
  config: InternalAxiosRequestConfig,
  error: DomainError,
): AxiosResponse {
  return createResponse(config, error.status, error.body);
}
