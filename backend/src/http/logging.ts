import { randomUUID } from 'node:crypto';
import type { Params } from 'nestjs-pino';
import type { SerializedRequest, SerializedResponse } from 'pino';
import type { AuthenticatedRequest } from '../auth/decorators';

/** One JSON line for each request. Headers, queries and bodies may hold secrets and are left out. */
export function createLoggerOptions(): Params {
  return {
    forRoutes: ['{*path}'],
    pinoHttp: {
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
    },
  };
}
