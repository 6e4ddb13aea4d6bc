import { access, constants, mkdir } from 'node:fs/promises';
import { Logger } from 'nestjs-pino';
import { CachePreloader } from './cache-preloader';
import { Configuration } from './configuration';
import { createApp } from './create-app';
import { applyMigrations } from './database/migrations';
import { runProgram } from './run-program';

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
  // The workbook reader takes a date and time without a zone to be in the zone of the process.
  process.env.TZ = 'UTC';
  const configuration = new Configuration(process.env);
  await checkStorageDirectory(configuration.storageDirectory);
  await applyMigrations(configuration.databaseUrl);

  const app = await createApp(configuration);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.get(CachePreloader).startPreloading();
  const { port, host } = configuration;
  await (host ? app.listen(port, host) : app.listen(port));
  app.get(Logger).log(`Siltline is listening on port ${port}`);
}

runProgram(startServer);
