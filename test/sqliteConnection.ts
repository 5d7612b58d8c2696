import initSqlJs from "sql.js";
import type { Sql, SqlValue } from "../src/db/database";

export interface TestConnection extends Sql {
  /** Statements that match reject as on a full disk. */
  failingStatementPattern: RegExp | null;
  exportFile(): Uint8Array;
  close(): void;
}

const sqlJsPromise = initSqlJs();

/** Opens real SQLite in memory, behind the interface of expo-sqlite. */
export async function openTestConnection(file?: Uint8Array): Promise<TestConnection> {
  const database = new (await sqlJsPromise).Database(file);

  function failIfMatched(statement: string) {
    if (connection.failingStatementPattern?.test(statement)) {
      throw new Error("database or disk is full");
    }
  }

  const connection: TestConnection = {
    failingStatementPattern: null,
    exportFile: () => database.export(),
    close: () => database.close(),
    async execAsync(statements) {
      failIfMatched(statements);
      database.exec(statements);
    },
    async runAsync(statement, parameters) {
      failIfMatched(statement);
      database.run(statement, parameters);
    },
    async getAllAsync<Row>(statement: string, parameters: SqlValue[]) {
      failIfMatched(statement);
      const prepared = database.prepare(statement, parameters);
      try {
        const rows: Row[] = [];
        while (prepared.step()) rows.push(prepared.getAsObject() as Row);
        return rows;
      } finally {
        prepared.free();
      }
    },
  };
  return connection;
}
