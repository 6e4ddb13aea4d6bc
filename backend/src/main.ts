import { access, constants, mkdir } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module';
import { Configuration } from './configuration';
import { applyMigrations } from './database/migrations';
import { ErrorFilter, MAX_JSON_MEGABYTES } from './http/error.filter';
import {
  createConnectionDrain,
  createFastCompression,
  createSecurityHeaders,
  disableCaching,
} from './http/middleware';
import { serveOpenApiPage } from './http/openapi-page';
import { createWebAppRouter } from './http/web-app';
import { runProgram } from './run-program';

// Node's default of five minutes is too short for the largest upload over a weak mobile link.
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;

async function checkStorageDirectory(storageDirectory: string): Promise<void> {
  try {
    await mkdir(storageDirectory, { recursive: true });
    await access(storageDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`STORAGE_DIRECTORY ${storageDirectory} is not a writable directory.`, {
      cause,
    });
  }
}

async function startServer(): Promise<void> {
  const configuration = new Configuration(process.env);
  await checkStorageDirectory(configuration.storageDirectory);
  await applyMigrations(configuration.databaseUrl);

  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(configuration), {
    bodyParser: false,
    bufferLogs: true,
  });
  const logger = app.get(Logger);
  app.useLogger(logger);
  app.useGlobalFilters(new ErrorFilter());
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  app.set('trust proxy', configuration.trustedProxyCount);
  app.set('etag', false);
  app.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;

  app.use(createConnectionDrain(app.getHttpServer()), createSecurityHeaders());
  app.use(createWebAppRouter(configuration.webDirectory));
  app.use(createFastCompression(), disableCaching);
  app.useBodyParser('json', { limit: `${MAX_JSON_MEGABYTES}mb` });
  serveOpenApiPage(app);

  const { port, host } = configuration;
  await (host ? app.listen(port, host) : app.listen(port));
  logger.log(`Siltline is listening on port ${port}`);
}

runProgram(startServer);
