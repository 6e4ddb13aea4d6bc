import { createDeactivatedError, createUnauthorizedError } from '@siltline/domain/auth';
import { createForbiddenError } from '@siltline/domain/errors';
import { AxiosError } from 'axios';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { createErrorResponse, createResponse } from './responses';
import { FakeFileResponse } from './types';

type FaultHandler = (
  config: InternalAxiosRequestConfig,
  sendRequest: AxiosAdapter,
) => Promise<AxiosResponse>;

function throwTimeout(): never {
  throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
}

const FAULT_HANDLERS = {
  offline: () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  /** The request does not reach the server. */
  timeout: async () => throwTimeout(),
  /** The request takes effect, and then times out. */
  lost_response: (config, sendRequest) => sendRequest(config).then(throwTimeout),
  duplicate: (config, sendRequest) => sendRequest(config).then(() => sendRequest(config)),
  server_error: async (config) =>
    createResponse(config, 500, { code: 'internal_error', message: 'Server error.' }),
  captive_portal: async (config) =>
    createResponse(config, 200, new FakeFileResponse('<h1>Guest Wi-Fi</h1>', 'text/html')),
  unauthorized: async (config) => createErrorResponse(config, createUnauthorizedError()),
  forbidden: async (config) =>
    createErrorResponse(config, createForbiddenError('Your role cannot do this.')),
  deactivated: async (config) => createErrorResponse(config, createDeactivatedError()),
} satisfies Record<string, FaultHandler>;

export type Fault = keyof typeof FAULT_HANDLERS;

/** `requestLine` is the method and the path, such as `POST /photos`. */
export type FaultSelector = (
  requestLine: string,
  config: InternalAxiosRequestConfig,
) => Fault | null;

/** Adds faults to any adapter, including one that reaches a real server. */
export function createFaultyAdapter(
  sendRequest: AxiosAdapter,
  selectFault: FaultSelector,
): AxiosAdapter {
  return (config) => {
    const fault = selectFault(`${config.method?.toUpperCase()} ${config.url}`, config);
    return fault ? FAULT_HANDLERS[fault](config, sendRequest) : sendRequest(config);
  };
}
