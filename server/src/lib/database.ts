import pg from "pg";
import type { Logger } from "pino";

export type Queryable = pg.Pool | pg.PoolClient;

/** Connection, rollback, resource and operator-intervention classes, and the idle timeout. */
const TRANSIENT_SQL_STATES = /^(08|40|53|57|25P03)/;
/** pg reports these conditions as plain errors without a code. */
const CONNECTION_FAILURE_MESSAGES =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|Query read timeout/;

export function createPool(connectionString: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    statement_timeout: 8000,
    query_timeout: 9000,
    idle_in_transaction_session_timeout: 10_000,
  });
  // An error event without a listener ends the process. The pool emits it for idle clients, and a
  // client emits it while checked out.
  const logError = (err: Error): void => logger.warn({ err }, "Database connection lost");
  pool.on("error", logError);
  pool.on("acquire", (client) => client.on("error", logError));
  pool.on("release", (_error, client) => client.off("error", logError));
  return pool;
}

export async function runInTransaction<Result>(
  pool: pg.Pool,
  operation: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    const result = await operation(client);
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    await client.query("ROLLBACK").then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Returns the row of a statement that always yields one. */
export function getOnlyRow<Row>({ rows }: { rows: Row[] }): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected one row but the statement returned none");
  return row;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATES.test(error.code ?? "");
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  return (
    error instanceof Error &&
    ("syscall" in error || CONNECTION_FAILURE_MESSAGES.test(error.message))
  );
}
