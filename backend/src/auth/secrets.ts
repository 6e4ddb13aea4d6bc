import { createHash } from 'node:crypto';

/** For random tokens and codes, which have too much entropy to need a slow hash. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
