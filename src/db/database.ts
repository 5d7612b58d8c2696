import { createSerialQueue } from "../domain/serialQueue";
import { MIGRATIONS } from "./migrations";

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database object that the app uses. */
export interface Sql {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Database {
  /** Runs `work` in a transaction. `work` must not call `transact`, which would deadlock. */
  transact<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

async function runTransaction<Result>(
  sql: Sql,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  await sql.execAsync("BEGIN");
  try {
    const result = await work(sql);
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails; keep the first error.
    await sql.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(sql: Sql, migrations: string[]): Promise<void> {
  // With WAL, synchronous = NORMAL spares each tap a disk flush. A commit survives a killed app;
  // a power loss can undo the last ones, whole, and corrupts nothing.
  await sql.execAsync(`PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL;
    PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000`);
  const [{ user_version: storedVersion }] = await sql.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await runTransaction(sql, () =>
      sql.execAsync(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}

/**
 * Serializes all access to one connection, because overlapping expo-sqlite transactions corrupt
 * each other. The first transaction opens and migrates the file; after a failure the next retries.
 */
export function createDatabase(
  openConnection: () => Promise<Sql>,
  migrations: string[] = MIGRATIONS,
): Database {
  let connection: Sql | undefined;
  let isMigrated = false;
  const enqueue = createSerialQueue();

  async function getMigratedConnection(): Promise<Sql> {
    connection ??= await openConnection();
    if (!isMigrated) await migrateSchema(connection, migrations);
    isMigrated = true;
    return connection;
  }

  return {
    transact: (work) => enqueue(async () => runTransaction(await getMigratedConnection(), work)),
  };
}
