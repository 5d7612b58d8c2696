import { openTestConnection } from "../../test/sqliteConnection";
import { createDatabase, type Database, type Sql } from "./database";

const CREATE_NOTES = "CREATE TABLE notes (text TEXT)";

function insertNote(sql: Sql, text: string) {
  return sql.runAsync("INSERT INTO notes (text) VALUES (?)", [text]);
}

async function listNotes(database: Database) {
  const rows = await database.transact((sql) =>
    sql.getAllAsync<{ text: string }>("SELECT text FROM notes", []),
  );
  return rows.map(({ text }) => text);
}

async function openNotesDatabase() {
  const connection = await openTestConnection();
  return { connection, database: createDatabase(async () => connection, [CREATE_NOTES]) };
}

describe("transactions", () => {
  test("overlapping calls run one after the other", async () => {
    const { database } = await openNotesDatabase();
    const writeTwice = (name: string) =>
      database.transact(async (sql) => {
        await insertNote(sql, `${name} 1`);
        await new Promise(setImmediate);
        await insertNote(sql, `${name} 2`);
      });
    await Promise.all([writeTwice("first"), writeTwice("second")]);
    expect(await listNotes(database)).toEqual(["first 1", "first 2", "second 1", "second 2"]);
  });

  test("a failure rolls back its own writes and not those of a queued call", async () => {
    const { database } = await openNotesDatabase();
    const failure = database.transact(async (sql) => {
      await insertNote(sql, "rolled back");
      throw new Error("Write failed");
    });
    void database.transact((sql) => insertNote(sql, "committed"));
    await expect(failure).rejects.toThrow("Write failed");
    expect(await listNotes(database)).toEqual(["committed"]);
  });

  test("a failed commit rejects and stores nothing", async () => {
    const { connection, database } = await openNotesDatabase();
    await listNotes(database);
    connection.failingStatementPattern = /COMMIT/;
    await expect(database.transact((sql) => insertNote(sql, "lost"))).rejects.toThrow("full");
    connection.failingStatementPattern = null;
    expect(await listNotes(database)).toEqual([]);
  });

  test("the first error is reported when SQLite has already rolled back", async () => {
    const { database } = await openNotesDatabase();
    const failure = database.transact((sql) =>
      sql.execAsync(`PRAGMA max_page_count = 2; INSERT INTO notes VALUES (zeroblob(100000))`),
    );
    await expect(failure).rejects.toThrow("database or disk is full");
  });
});

describe("opening", () => {
  test("concurrent first calls share one connection", async () => {
    const openConnection = jest.fn(() => openTestConnection());
    const database = createDatabase(openConnection, [CREATE_NOTES]);
    await Promise.all([listNotes(database), listNotes(database)]);
    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["journal_mode", { journal_mode: "wal" }],
    ["foreign_keys", { foreign_keys: 1 }],
    ["busy_timeout", { timeout: 5000 }],
  ])("sets %s, which expo-sqlite leaves off", async (pragma, expectedRow) => {
    const { database } = await openNotesDatabase();
    const rows = await database.transact((sql) => sql.getAllAsync(`PRAGMA ${pragma}`, []));
    expect(rows).toEqual([expectedRow]);
  });

  test("a failure to open is retried by the next call", async () => {
    const openConnection = jest.fn(() => openTestConnection());
    openConnection.mockRejectedValueOnce(new Error("unable to open database file"));
    const database = createDatabase(openConnection, [CREATE_NOTES]);
    await expect(listNotes(database)).rejects.toThrow("unable to open");
    expect(await listNotes(database)).toEqual([]);
  });
});

describe("migrations", () => {
  const ADD_NOTE = "INSERT INTO notes (text) VALUES ('migrated')";

  test("each runs once, and keeps the stored rows", async () => {
    const { connection, database } = await openNotesDatabase();
    await database.transact((sql) => insertNote(sql, "stored"));
    const reopen = () => createDatabase(async () => connection, [CREATE_NOTES, ADD_NOTE]);
    await listNotes(reopen());
    expect(await listNotes(reopen())).toEqual(["stored", "migrated"]);
  });

  test("one that fails halfway leaves the previous version whole", async () => {
    const { connection, database } = await openNotesDatabase();
    await database.transact((sql) => insertNote(sql, "stored"));
    const migrations = [CREATE_NOTES, "DELETE FROM notes; DROP TABLE missing"];
    const upgradedDatabase = createDatabase(async () => connection, migrations);
    await expect(listNotes(upgradedDatabase)).rejects.toThrow("no such table");
    expect(await listNotes(database)).toEqual(["stored"]);
    expect(await connection.getAllAsync("PRAGMA user_version", [])).toEqual([{ user_version: 1 }]);
  });

  test("one that failed is retried by the next call", async () => {
    const connection = await openTestConnection();
    const database = createDatabase(async () => connection, [CREATE_NOTES, ADD_NOTE]);
    connection.failingStatementPattern = /migrated/;
    await expect(listNotes(database)).rejects.toThrow("full");
    connection.failingStatementPattern = null;
    expect(await listNotes(database)).toEqual(["migrated"]);
  });
});
