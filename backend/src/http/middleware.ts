import type { Server } from 'node:http';
import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // An administrator sets the agency's tile server at run time, after this policy is sent.
        imgSrc: ["'self'", 'data:', 'blob:', 'http:', 'https:'],
        // A PDF that the web app opens from a blob inherits this policy.
        objectSrc: ['blob:'],
        frameSrc: ['blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // The app must also work over plain HTTP on a local network.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
}

/** A sync page has several megabytes, for which a higher level costs more time than it saves. */
export function createFastCompression(): RequestHandler {
  return compression({
    // A smaller response arrives in one round trip anyway.
    threshold: '8kb',
    level: constants.Z_BEST_SPEED,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });
}

/** Without this, a client that keeps its connection busy would delay a shutdown forever. */
export function createConnectionDrain(server: Server): RequestHandler {
  return (_request, response, next) => {
    if (!server.listening) response.setHeader('Connection', 'close');
    next();
  };
}

/** Keeps records out of browser and proxy caches. A route may set its own `Cache-Control`. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
