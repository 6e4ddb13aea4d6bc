import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module';
import type { Configuration } from './configuration';
import { ErrorFilter } from './http/error.filter';
import { createJsonBodyParser } from './http/json-body';
import { createRequestLogger } from './http/logging';
import {
  createConnectionDrain,
  createFastCompression,
  createSecurityHeaders,
  disableCaching,
} from './http/middleware';
import { serveOpenApiPage } from './http/openapi-page';
import { createWebAppRouter } from './http/web-app';

// Node's default of five minutes is too short for the largest upload over a weak mobile link.
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;

/** The database in `configuration` must be migrated. */
export async function createApp(configuration: Configuration): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(configuration), {
    bodyParser: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  app.useGlobalFilters(new ErrorFilter());
  app.set('trust proxy', configuration.trustedProxyCount);
  app.set('etag', false);
  app.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;

  // First, so that a request that later middleware refuses is logged too.
  app.use(createRequestLogger());
  app.use(createConnectionDrain(app.getHttpServer()), createSecurityHeaders());
  app.use(createWebAppRouter(configuration.webDirectory));
  app.use(createFastCompression(), disableCaching);
  app.use(createJsonBodyParser());
  serveOpenApiPage(app);
  return app;
}
