import { TypeOverrides, types as defaultTypes } from 'pg';
import type { Pool, PoolClient, QueryResult } from 'pg';
import { sql } from './sql';
import type { Sql } from './sql';

export interface StatementOptions {
  /** Plans the statement once for each connection. Its text must not depend on a request. */
  isPrepared?: boolean;
}

export const PREPARED: StatementOptions = { isPrepared: true };

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return name;
}

const types = new TypeOverrides();
types.setTypeParser(defaultTypes.builtins.DATE, String);
types.setTypeParser(defaultTypes.builtins.INT8, Number);
types.setTypeParser(defaultTypes.builtins.NUMERIC, Number);

/** Runs SQL on a pool, or on the connection of a transaction. */
export class SqlClient {
  constructor(private readonly connection: Pool | PoolClient) {}

  /** Returns the number of affected rows. */
  async executeStatement(statement: Sql, options?: StatementOptions): Promise<number> {
    return (await this.sendStatement(statement, options)).rowCount ?? 0;
  }

  /** Reads rows through PostgreSQL's JSON, so a date arrives as `YYYY-MM-DD`, not as a `Date`. */
  async queryRows<Row>(query: Sql, options?: StatementOptions): Promise<Row[]> {
    const [result] = await this.queryRawRows<{ rows: Row[] | null }>(
      sql`WITH result_row AS (${query}) SELECT json_agg(result_row) AS rows FROM result_row`,
      options,
    );
    return result?.rows ?? [];
  }

  /** For large results and cursors. Dates and numbers arrive as in `queryRows`, timestamps as `Date`. */
  async queryRawRows<Row>(query: Sql, options?: StatementOptions): Promise<Row[]> {
    return (await this.sendStatement(query, options)).rows as Row[];
  }

  private sendStatement({ text, values }: Sql, options?: StatementOptions): Promise<QueryResult> {
    const name = options?.isPrepared ? getStatementName(text) : undefined;
    return this.connection.query({ name, text, values, types });
  }
}
