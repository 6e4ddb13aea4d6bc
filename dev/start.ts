import { spawn } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { prepareDatabase } from './prepare-database';
import { TEST_LOGINS } from './sample-data/test-logins';
import { startServer } from './testing/server';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/siltline_dev';
const FRONTEND_DIRECTORY = path.join(__dirname, '../frontend');
const DATA_DIRECTORY = path.join(__dirname, '.data');

/** Resolves after the first build. Later builds run whenever a source file changes. */
async function watchWebApp(outputDirectory: string): Promise<void> {
  const { build } = await import('vite');
  await rm(outputDirectory, { recursive: true, force: true });
  await new Promise<void>((resolve, reject) => {
    build({
      root: path.join(FRONTEND_DIRECTORY, 'web'),
      logLevel: 'warn',
      // The server keeps serving the previous build while the next one runs.
      build: { outDir: outputDirectory, emptyOutDir: false, sourcemap: true, watch: {} },
      plugins: [{ name: 'report-first-build', writeBundle: () => resolve() }],
    }).catch(reject);
  });
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

function startExpo(serverUrl: string): void {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--offline'], {
    cwd: path.join(FRONTEND_DIRECTORY, 'mobile'),
    // Vite's build has set NODE_ENV to production in this process.
    env: {
      SILTLINE_SERVER_URL: serverUrl,
      ...process.env,
      NODE_ENV: 'development',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'inherit',
  });
  process.once('exit', () => expo.kill());
  expo.once('exit', (exitCode) => process.exit(exitCode));
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { 'no-mobile': { type: 'boolean' } } });
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const storageDirectory = process.env.STORAGE_DIRECTORY ?? path.join(DATA_DIRECTORY, 'storage');
  const webDirectory = path.join(DATA_DIRECTORY, 'web');
  const port = Number(process.env.PORT ?? 3000);
  // Exiting through `process.exit` runs the handlers that stop the child processes.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(0));

  await prepareDatabase(databaseUrl, storageDirectory);
  await watchWebApp(webDirectory);
  const environment = { HOST: process.env.HOST, WEB_DIRECTORY: webDirectory };
  const server = await startServer({ databaseUrl, storageDirectory, port, environment });
  server.process.stdout?.pipe(process.stdout);
  server.process.stderr?.pipe(process.stderr);
  server.process.once('exit', (exitCode) => process.exit(exitCode));

  const lanUrl = `http://${findLanAddress()}:${port}`;
  console.log(`Web app:         http://localhost:${port}/app/`);
  console.log(`API reference:   http://localhost:${port}/docs`);
  console.log(`Phone's server:  ${lanUrl}`);
  console.table(TEST_LOGINS, ['email', 'password']);
  if (!values['no-mobile']) startExpo(lanUrl);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
