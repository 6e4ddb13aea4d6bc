import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { startTestServer } from '@siltline/dev/testing/server';

function buildWebApp(outputDirectory: string) {
  const cwd = path.join(__dirname, '../../frontend/web');
  return promisify(execFile)('npm', ['run', 'build', '--', '--outDir', outputDirectory], { cwd });
}

/** Serves a fresh web build from the real server on a temporary database. */
export default async function startWebServer() {
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'siltline-web-'));
  await buildWebApp(webDirectory);
  const server = await startTestServer({ environment: { WEB_DIRECTORY: webDirectory } });
  const { url, databaseUrl, storageDirectory } = server;
  process.env.SILTLINE_TEST_SERVER = JSON.stringify({ url, databaseUrl, storageDirectory });

  return async () => {
    await server.stop();
    await rm(webDirectory, { recursive: true });
  };
}
