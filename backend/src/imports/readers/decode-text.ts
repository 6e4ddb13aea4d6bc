import { TextDecoder } from '@exodus/bytes/encoding.js';
import { ensureString } from 'ensure-string';

// Node 20's own TextDecoder turns the quotes and dashes of Windows-1252 into control characters.
Object.assign(globalThis, { TextDecoder });

export function decodeText(bytes: Buffer): string {
  return ensureString(bytes);
}
