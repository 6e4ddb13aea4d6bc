import { PrismaPg } from '@prisma/adapter-pg';
import type { Timestamp } from '@siltline/domain/dates';
import { Semaphore } from 'async-mutex';
import type { Pool } from 'pg';
import { PrismaClient } from '../generated/prisma/client';
import { createPool, runTransaction } from './connection-pool';
import { RecordStore } from './record-store';
import { loadColumnCatalog } from './record-tables';
import type { ColumnCatalog } from './record-tables';
import { formatTimestampSql, sql } from './sql';
import { PREPARED, SqlClient } from './sql-client';
import { WriteTransaction } from './write-transaction';

/**
 * For each organization: one holds the clock row and one waits for it. More would all wake at every
 * commit, and during an import would take the connections that other organizations need.
 */
const MAX_WRITE_TRANSACTION_COUNT = 2;

const RESERVED_READ_CONNECTION_COUNT = 2;

/** Locks the clock row until the transaction ends, and returns a time later than its last value. */
async function advanceClock(client: SqlClient, organizationId: string): Promise<Timestamp> {
  const [clock] = await client.queryRawRows<{ now: Timestamp }>(
    sql`UPDATE organization_clocks
        SET last_write_at = GREATEST(last_write_at + interval '1 millisecond', clock_timestamp())
        WHERE organization_id = ${organizationId}::uuid
        RETURNING ${formatTimestampSql(sql`last_write_at`)} AS now`,
    PREPARED,
  );
  if (!clock) throw new Error(`Organization ${organizationId} has no clock row`);
  return clock.now;
}

/** The only access to PostgreSQL. It has no Nest decorators, so scripts can use it too. */
export class Database {
  /**
   * For tables that hold no records. Records go through a `RecordStore`, which uses the driver
   * directly because Prisma's cost for each query would be spent holding the clock row.
   */
  readonly prisma: PrismaClient;
  private readonly semaphoresByOrganizationId = new Map<string, Semaphore>();

  constructor(
    private readonly readPool: Pool,
    /** Separate, so that writes waiting for a clock row never block reads. */
    private readonly writePool: Pool,
    readonly catalog: ColumnCatalog,
  ) {
    this.prisma = new PrismaClient({ adapter: new PrismaPg(readPool) });
  }

  /** The database at `url` must be migrated. */
  static async connect(url: string, poolSize = 2): Promise<Database> {
    const readPool = createPool(url, poolSize);
    const catalog = await loadColumnCatalog(new SqlClient(readPool));
    return new Database(readPool, createPool(url, poolSize), catalog);
  }

  getRecordStore(organizationId: string): RecordStore {
    return new RecordStore(new SqlClient(this.readPool), this.catalog, organizationId);
  }

  /** By the clock that also sets `updatedAt`, which this process's own may differ from. */
  async readCurrentTime(): Promise<Timestamp> {
    const [{ now }] = (await new SqlClient(this.readPool).queryRawRows(
      sql`SELECT ${formatTimestampSql(sql`clock_timestamp()`)} AS now`,
    )) as [{ now: Timestamp }];
    return now;
  }

  /** Whether a transaction can start at once and still leave connections for other requests. */
  hasSpareReadConnections(): boolean {
    const { totalCount, idleCount, waitingCount, options } = this.readPool;
    return totalCount - idleCount + waitingCount < options.max - RESERVED_READ_CONNECTION_COUNT;
  }

  /** Every query of `callback` sees the same snapshot. */
  runReadTransaction<Result>(
    organizationId: string,
    callback: (store: RecordStore) => Promise<Result>,
  ): Promise<Result> {
    return runTransaction(this.readPool, 'REPEATABLE READ', (client) =>
      callback(new RecordStore(client, this.catalog, organizationId)),
    );
  }

  /** An organization's write transactions run one at a time, so `callback` sees all earlier ones. */
  runWriteTransaction<Result>(
    organizationId: string,
    callback: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result> {
    const semaphore =
      this.semaphoresByOrganizationId.get(organizationId) ??
      new Semaphore(MAX_WRITE_TRANSACTION_COUNT);
    this.semaphoresByOrganizationId.set(organizationId, semaphore);
    return semaphore.runExclusive(() =>
      runTransaction(this.writePool, 'READ COMMITTED', async (client) => {
        const now = await advanceClock(client, organizationId);
        const store = new RecordStore(client, this.catalog, organizationId);
        return callback(new WriteTransaction(store, now));
      }),
    );
  }

  async close(): Promise<void> {
    await this.prisma.$disconnect();
    await Promise.all([this.readPool.end(), this.writePool.end()]);
  }
}
