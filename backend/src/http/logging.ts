import { randomUUID } from 'node:crypto';
import type { SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';
import type { HttpLogger } from 'pino-http';
import type { AuthenticatedRequest } from '../auth/decorators';

/** One JSON line for each request. Headers, queries and bodies may hold secrets and are left out. */
export function createRequestLogger(): HttpLogger {
  return pinoHttp({
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customProps: (request) => ({
      userId: (request as Partial<AuthenticatedRequest>).actor?.user.id,
    }),
    serializers: {
      req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
    },
  });
}
