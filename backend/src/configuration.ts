import path from 'node:path';
import { z } from 'zod';
import { BACKEND_DIRECTORY } from './paths';

const MIN_SECRET_LENGTH = 32;

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number> {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce.number(message).int(message).min(minimum, message).max(maximum, message);
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a PostgreSQL URL, such as postgres://user:password@localhost:5432/siltline',
  }),
  JWT_SECRET: z.string(`must have at least ${MIN_SECRET_LENGTH} characters`).min(MIN_SECRET_LENGTH),
  STORAGE_DIRECTORY: z.string('must be the directory for photos and plan files').min(1),
  PORT: createIntegerSchema(1, 65_535),
  HOST: z.string().optional(),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 100).default(10),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  WEB_DIRECTORY: z.string().default(path.join(BACKEND_DIRECTORY, '../frontend/web/dist')),
});

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `${issue.path.join('')} ${issue.message}.`);
  throw new Error(messages.join('\n'));
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** The server's settings. The constructor throws an error that names each invalid variable. */
export class Configuration {
  readonly databaseUrl: string;
  /** The size of each of the two connection pools. */
  readonly databasePoolSize: number;
  readonly jwtSecret: string;
  readonly storageDirectory: string;
  readonly webDirectory: string;
  readonly port: number;
  /** `undefined` listens on every interface. */
  readonly host: string | undefined;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  readonly trustedProxyCount: number;

  constructor(environment: NodeJS.ProcessEnv) {
    const values = parseEnvironment(environmentSchema, environment);
    this.databaseUrl = values.DATABASE_URL;
    this.databasePoolSize = values.DATABASE_POOL_SIZE;
    this.jwtSecret = values.JWT_SECRET;
    this.storageDirectory = path.resolve(values.STORAGE_DIRECTORY);
    this.webDirectory = path.resolve(values.WEB_DIRECTORY);
    this.port = values.PORT;
    this.host = values.HOST;
    this.trustedProxyCount = values.TRUSTED_PROXY_COUNT;
  }
}
