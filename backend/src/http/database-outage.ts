/** The fields that name the cause in an error of `pg`, and in Prisma's wrapper of one. */
interface DatabaseError extends Error {
  code?: string;
  meta?: { driverAdapterError?: { cause?: { originalCode?: string } } };
}

const OUTAGE_CODE_PATTERNS = [
  // Socket errors. The database is the only service that the server connects to.
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/,
  // SQLSTATE: connection failure, exhausted resources, shutdown, and connections not accepted.
  /^(08...|53...|57P0.|55000)$/,
  // Prisma: server not reachable, timeout, and connection closed.
  /^P10(01|08|17)$/,
];

/** `pg` gives these errors no code. */
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether `error` means that the database is unavailable, so the same request can succeed later. */
export function isDatabaseOutage({ code = '', meta, message }: DatabaseError): boolean {
  const causeCode = meta?.driverAdapterError?.cause?.originalCode ?? code;
  return (
    OUTAGE_CODE_PATTERNS.some((pattern) => pattern.test(causeCode)) ||
    OUTAGE_MESSAGE_PATTERN.test(message)
  );
}
