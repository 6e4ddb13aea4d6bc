import { Client } from 'pg';

/** Runs `callback` on a connection of its own, so no pool outlives a test. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  return callback(client).finally(() => client.end());
}
