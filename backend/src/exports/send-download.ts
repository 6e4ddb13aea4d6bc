import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

export async function sendDownload(
  response: Response,
  fileName: string,
  content: Readable,
): Promise<void> {
  // An error before the first chunk must leave the response open for its error body.
  await once(content, 'readable');
  response.attachment(fileName).set('Cache-Control', 'no-store');
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    const isCanceledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCanceledByClient) throw error;
  });
}
