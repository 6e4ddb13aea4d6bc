import { DomainError, createNotFoundError } from '@siltline/domain/errors';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { FakeAccounts } from './accounts';
import { createErrorResponse, createResponse } from './responses';
import { ROUTES } from './routes';
import type { FakeRequest } from './types';

const COMPILED_ROUTES = ROUTES.map((route) => ({
  route,
  pathPattern: new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

function readQuery({ params = {} }: InternalAxiosRequestConfig): FakeRequest['query'] {
  const entries = Object.entries(params).filter(([, value]) => value != null);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

function routeRequest(config: InternalAxiosRequestConfig, accounts: FakeAccounts): unknown {
  for (const { route, pathPattern } of COMPILED_ROUTES) {
    const match =
      route.method === config.method?.toUpperCase() && pathPattern.exec(config.url ?? '');
    if (!match) continue;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { params: { ...match.groups }, query: readQuery(config), body, accounts };
    if (route.isPublic) return route.handleRequest(request);
    const accessToken = String(config.headers.Authorization).replace('Bearer ', '');
    return route.handleRequest({ ...request, ...accounts.getActor(accessToken) });
  }
  throw createNotFoundError('address');
}

export function createRouterAdapter(accounts: FakeAccounts): AxiosAdapter {
  return async (config) => {
    try {
      const body = await routeRequest(config, accounts);
      return createResponse(config, body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof DomainError) return createErrorResponse(config, error);
      throw error;
    }
  };
}
