import { DomainError } from '@siltline/domain/errors';

const CONNECTION_MESSAGES = {
  network: 'The server cannot be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  server_error: 'The server has a problem right now. Try again in a few minutes.',
  unexpected_response:
    'Something other than Siltline answered. Check the server address, or sign in to this Wi-Fi network.',
};

export type ConnectionFailure = keyof typeof CONNECTION_MESSAGES;

/** The API gave no decision, so the request may or may not have taken effect. */
export class ConnectionError extends Error {
  readonly reason: ConnectionFailure;

  constructor(reason: ConnectionFailure) {
    super(CONNECTION_MESSAGES[reason]);
    this.name = 'ConnectionError';
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof DomainError && error.body.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof DomainError && error.status === status;
}
