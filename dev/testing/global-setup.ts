import { startTestServer } from './server';
import type { TestServer } from './server';

declare global {
  var sharedTestServer: TestServer | undefined;
}

const ERROR_LOG_LINE_PATTERN = /^\{"level":50.*\n/gm;

/** Jest runs this once, also when several projects name it. */
export default async function startSharedServer(): Promise<void> {
  // Lets `signIn` give each test account a client address of its own.
  const server = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });
  // Shows the cause of a 500 beside the test that it fails.
  server.process.stdout?.on('data', (chunk: string) => {
    for (const line of chunk.match(ERROR_LOG_LINE_PATTERN) ?? []) process.stderr.write(line);
  });
  const { url, databaseUrl, storageDirectory } = server;
  process.env.SILTLINE_TEST_SERVER = JSON.stringify({ url, databaseUrl, storageDirectory });
  globalThis.sharedTestServer = server;
}
