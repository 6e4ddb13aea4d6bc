import { PrismaPg } from '@prisma/adapter-pg';
import type { Timestamp } from '@siltline/domain/dates';
import { PrismaClient } from '../generated/prisma/client';
import { RecordStore } from './record-store';
import { loadColumnCatalog } from './record-tables';
import type { ColumnCatalog } from './record-tables';
import { formatTimestampSql, queryRows, sql } from './sql';
import type { SqlClient } from './sql';
import { WriteTransaction } from './write-transaction';

// A write may wait for the largest import, which holds the clock row from start to end.
const CONNECTION_TIMEOUT_MS = 120_000;
const TRANSACTION_TIMEOUT_MS = 1_800_000;

function createClient(connectionString: string, poolSize: number): PrismaClient {
  const adapter = new PrismaPg({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'siltline',
    // JIT compilation takes longer than these queries run. Prisma sends a `Date` as zoneless UTC.
    options: '-c jit=off -c timezone=UTC',
  });
  return new PrismaClient({
    adapter,
    transactionOptions: { maxWait: CONNECTION_TIMEOUT_MS, timeout: TRANSACTION_TIMEOUT_MS },
  });
}

/** Locks the clock row until the transaction ends, and returns a time later than its last value. */
async function advanceClock(client: SqlClient, organizationId: string): Promise<Timestamp> {
  const [clock] = await queryRows<{ now: Timestamp }>(
    client,
    sql`UPDATE organization_clocks
        SET last_write_at = GREATEST(last_write_at + interval '1 millisecond', clock_timestamp())
        WHERE organization_id = ${organizationId}::uuid
        RETURNING ${formatTimestampSql(sql`last_write_at`)} AS now`,
  );
  if (!clock) throw new Error(`Organization ${organizationId} has no clock row`);
  return clock.now;
}

/** The only access to PostgreSQL. It has no Nest decorators, so scripts can use it too. */
export class Database {
  constructor(
    /** For tables that hold no records. Records go through a `RecordStore`. */
    readonly prisma: PrismaClient,
    /** A separate pool, so that writes waiting for a clock row never block reads. */
    private readonly writeClient: PrismaClient,
    readonly catalog: ColumnCatalog,
  ) {}

  /** The database at `url` must be migrated. */
  static async connect(url: string, poolSize = 2): Promise<Database> {
    const prisma = createClient(url, poolSize);
    return new Database(prisma, createClient(url, poolSize), await loadColumnCatalog(prisma));
  }

  getRecordStore(organizationId: string): RecordStore {
    return new RecordStore(this.prisma, this.catalog, organizationId);
  }

  /** Every query of `callback` sees the same snapshot. */
  runReadTransaction<Result>(
    organizationId: string,
    callback: (store: RecordStore) => Promise<Result>,
  ): Promise<Result> {
    return this.prisma.$transaction(
      (client) => callback(new RecordStore(client, this.catalog, organizationId)),
      { isolationLevel: 'RepeatableRead' },
    );
  }

  /** An organization's write transactions run one at a time, so `callback` sees all earlier ones. */
  runWriteTransaction<Result>(
    organizationId: string,
    callback: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.writeClient.$transaction(
      async (client) => {
        const now = await advanceClock(client, organizationId);
        const store = new RecordStore(client, this.catalog, organizationId);
        return callback(new WriteTransaction(store, now));
      },
      { isolationLevel: 'ReadCommitted' },
    );
  }

  async close(): Promise<void> {
    await Promise.all([this.prisma.$disconnect(), this.writeClient.$disconnect()]);
  }
}
