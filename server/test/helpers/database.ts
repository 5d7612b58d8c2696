import { randomBytes } from "node:crypto";
import {
  createDatabase,
  executeSql,
  migrateDatabase,
  replaceDatabaseName,
} from "../../dev/database.js";

export const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/postgres";

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `hou_lek_test_${randomBytes(6).toString("hex")}`;
  await createDatabase(TEST_DATABASE_URL, name);
  return {
    url: replaceDatabaseName(TEST_DATABASE_URL, name),
    drop: () => executeSql(TEST_DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export async function createMigratedDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
