/** Response bodies of the HTTP API, shared by the server, the fake API and both apps. */
import type { ConflictNote, RecordOf, ResourceName, User, ViewOf } from '../schemas';

export interface SessionResponse {
  accessToken: string;
  refreshToken: string;
  user: User;
}

export interface MutationResponse<Name extends ResourceName = ResourceName> {
  record: ViewOf<Name>;
  conflictNotes: ConflictNote[];
}

/** The query of `GET /:resource`. */
export interface ListQuery {
  updatedSince?: string;
  afterId?: string;
  limit?: number;
  /** Matches part of the resource's main text fields, in any letter case. */
  search?: string;
  /** A field name, with a leading "-" for descending order. Adds `totalCount` and `names`. */
  sort?: string;
  offset?: number;
  /** Any id, id list, enum or boolean field filters by equality. Commas separate alternatives. */
  [field: string]: string | number | boolean | undefined;
}

export interface ListResponse<Name extends ResourceName = ResourceName> {
  items: ViewOf<Name>[];
  hasMore: boolean;
  totalCount?: number;
  /** The display name of each record that `items` refer to, by id. */
  names?: Record<string, string>;
}

/** One page of `GET /changes`. Records are in stored form, and deleted ones have `deletedAt`. */
export interface ChangesResponse {
  changes: { [Name in ResourceName]?: RecordOf<Name>[] };
  /** Opaque. A cursor from before a database restore is refused with 410 `cursor_expired`. */
  cursor: string;
  hasMore: boolean;
}

export const MAX_SENT_WORK_ID_COUNT = 5000;

/** The body of `POST /changes/missing`, and its response: the ids that the server lacks. */
export interface SentWork {
  mutationIds: string[];
  /** Photo records whose files were uploaded. */
  photoIds: string[];
}
