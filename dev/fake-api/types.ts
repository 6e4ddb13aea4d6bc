import type { CalendarDate } from '@siltline/domain/dates';
import type { Settings, User } from '@siltline/domain/schemas';
import type { FakeAccounts } from './accounts';
import type { FakeOrganization } from './organization';

export interface FakeRequest {
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  /** Parsed JSON, or `FormData`. */
  body: unknown;
  accounts: FakeAccounts;
}

export interface FakeActor {
  organization: FakeOrganization;
  user: User;
  settings: Settings;
  today: CalendarDate;
}

/** Returned by a route to answer with something other than JSON. */
export class FakeFileResponse {
  constructor(
    readonly content: string | Uint8Array,
    readonly contentType: string,
    readonly fileName?: string,
  ) {}
}

/** A handler returns the JSON body, a `FakeFileResponse` or nothing, or throws a `DomainError`. */
export type FakeRoute = { method: 'GET' | 'POST' | 'PATCH' | 'DELETE'; path: string } & (
  | { isPublic: true; handleRequest(request: FakeRequest): unknown }
  | { isPublic?: false; handleRequest(request: FakeRequest & FakeActor): unknown }
);
