import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { Client } from 'pg';

/** Reads a digest of the organization's rows in each table, which any write changes. */
export async function createDigestReader(organizationId) {
  const client = new Client(getSharedServer().databaseUrl);
  await client.connect();
  const { rows } = await client.query(
    "SELECT table_name FROM information_schema.columns WHERE column_name = 'organization_id'",
  );
  const columns = rows.map(
    ({ table_name: table }) =>
      `(SELECT sum(hashtext(item::text)) FROM ${table} item WHERE organization_id = $1) AS ${table}`,
  );
  const query = { name: 'digest', text: `SELECT ${columns.join()}`, values: [organizationId] };
  return { readDigest: async () => (await client.query(query)).rows[0], close: () => client.end() };
}
