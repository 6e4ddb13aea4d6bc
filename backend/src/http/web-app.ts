import path from 'node:path';
import compression from 'compression';
import express from 'express';
import type { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Serves the web build under `/app/`, with `index.html` for each of its client-side routes. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = express.Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  router.use('/app', compression());
  router.use(
    '/app/assets',
    expressStaticGzip(path.join(webDirectory, 'assets'), {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      // The names of these files contain a hash of their content.
      serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
    }),
  );
  router.use('/app', express.static(webDirectory));
  router.get('/app/{*route}', (_request, response) =>
    response.sendFile('index.html', { root: webDirectory }),
  );
  return router;
}
