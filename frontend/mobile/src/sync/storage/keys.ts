/** The layout of the key-value storage. docs/sync.md describes each value. */
export const FORMAT_VERSION_KEY = 'siltline/format-version';
export const SESSION_KEY = 'siltline/session';

/** Keys below an account's prefix. Everything under `cache/` can be dropped to free space. */
export const CACHE_PREFIX = 'cache/';
export const CHECKPOINT_KEY = 'cache/checkpoint';
export const SHARD_PREFIX = 'cache/records/';
export const JOURNAL_PREFIX = 'cache/journal/';
export const RESULT_PREFIX = 'cache/results/';
export const MUTATION_PREFIX = 'mutations/';
export const UPLOAD_PREFIX = 'uploads/';
export const DRAFT_PREFIX = 'drafts/';

/** Uses `email`, because a user whom a restore removed is invited again under a new id. */
export function getAccountPrefix(serverUrl: string, email: string): string {
  return `siltline/accounts/${encodeURIComponent(serverUrl)}/${encodeURIComponent(email)}/`;
}

/** Returns `key` without its account prefix, or the empty string when it belongs to no account. */
export function removeAccountPrefix(key: string): string {
  return /^siltline\/accounts\/[^/]+\/[^/]+\/(.+)$/.exec(key)?.[1] ?? '';
}
