export * from './api-client';
export * from './errors';
export type { SignOutReason, TokenStorage, Tokens } from './session';
export { createMemoryTokenStorage } from './session';
export type { ApiRequest, HttpAdapter } from './transport';
