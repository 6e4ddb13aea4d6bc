import { PayloadTooLargeException } from '@nestjs/common';
import { formatCount } from '@siltline/domain/text';
import express from 'express';
import type { RequestHandler } from 'express';
import { countBytes } from './count-bytes';

export const MAX_JSON_MEGABYTES = 2;
/** Above what 2 MB of valid records hold. Validation takes about 400 bytes for each invalid value. */
const MAX_JSON_VALUE_COUNT = 250_000;

export function createJsonBodyParser(): RequestHandler {
  return express.json({
    limit: `${MAX_JSON_MEGABYTES}mb`,
    verify(_request, _response, bytes) {
      if (countBytes(bytes, ',') < MAX_JSON_VALUE_COUNT) return;
      const limit = formatCount(MAX_JSON_VALUE_COUNT, 'value');
      throw new PayloadTooLargeException(`A request can hold at most ${limit}.`);
    },
  });
}
