import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BACKEND_DIRECTORY } from '@siltline/backend/paths';
import rootPackage from '../../package.json';
import { createEmptyDatabase } from './database';
import type { ServerAddress } from './shared-server';

export const TEST_JWT_SECRET = 'a-secret-that-only-test-servers-use';

const MAX_OUTPUT_CHUNK_COUNT = 1000;
const NPM_START_OPTIONS = rootPackage.scripts.start
  .split(' ')
  .filter((argument) => argument.startsWith('--'));
const ENTRY_ARGUMENTS = {
  source: ['--require', '@swc-node/register', 'src/main.ts'],
  build: ['dist/main.js'],
};

export interface ServerOptions {
  databaseUrl: string;
  /** Defaults to a temporary directory that `stop` removes. */
  storageDirectory?: string;
  /** `build` runs the output of `npm run build`. Defaults to `source`. */
  entry?: keyof typeof ENTRY_ARGUMENTS;
  port?: number;
  environment?: Record<string, string | undefined>;
  nodeArguments?: string[];
}

export interface TestServer extends ServerAddress {
  process: ChildProcess;
  /** The latest lines of stdout and stderr. */
  getOutput(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function captureOutput(child: ChildProcess): () => string {
  const chunks: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (chunk: string) => {
      if (chunks.push(chunk) > MAX_OUTPUT_CHUNK_COUNT) chunks.shift();
    });
  }
  return () => chunks.join('');
}

function waitUntilListening(child: ChildProcess, getOutput: () => string): Promise<void> {
  return new Promise((resolve, reject) => {
    child.once('close', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode}:\n${getOutput()}`)),
    );
    child.stdout?.on('data', function checkOutput() {
      if (!getOutput().includes('Siltline is listening')) return;
      child.stdout?.off('data', checkOutput);
      resolve();
    });
  });
}

/** Starts the real server as a child process on a loopback port. */
export async function startServer(options: ServerOptions): Promise<TestServer> {
  const { databaseUrl, entry = 'source', environment, nodeArguments = [] } = options;
  const port = options.port ?? (await findFreePort());
  const storageDirectory =
    options.storageDirectory ?? (await mkdtemp(path.join(tmpdir(), 'siltline-storage-')));
  const allArguments = [...NPM_START_OPTIONS, ...nodeArguments, ...ENTRY_ARGUMENTS[entry]];
  const child = spawn(process.execPath, allArguments, {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      SWC_NODE_PROJECT: path.join(BACKEND_DIRECTORY, 'tsconfig.json'),
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      JWT_SECRET: TEST_JWT_SECRET,
      STORAGE_DIRECTORY: storageDirectory,
      HOST: '127.0.0.1',
      PORT: String(port),
      ...environment,
    },
  });
  const killChild = (): void => void child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').finally(() => process.off('exit', killChild));
  const getOutput = captureOutput(child);

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exit;
    if (!options.storageDirectory) await rm(storageDirectory, { recursive: true, force: true });
  }

  await waitUntilListening(child, getOutput).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  const url = `http://127.0.0.1:${port}`;
  return { url, databaseUrl, storageDirectory, process: child, getOutput, stop };
}

/** Starts a server on a temporary database of its own, which `stop` drops. */
export async function startTestServer(
  options: Omit<ServerOptions, 'databaseUrl'> = {},
): Promise<TestServer> {
  const database = await createEmptyDatabase();
  try {
    const server = await startServer({ ...options, databaseUrl: database.url });
    return { ...server, stop: (signal) => server.stop(signal).finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
