import path from "node:path";
import pg from "pg";
import { BUNDLED_PACK_DIRECTORY } from "../lib/content/packFiles.js";
import { readDatabaseUrl } from "../lib/settings.js";

/** Runs `command` on DATABASE_URL and the pack directory in the first argument, if there is one. */
export async function runContentCommand(
  command: (pool: pg.Pool, directory: string) => Promise<string>,
): Promise<void> {
  // npm runs scripts in server/, and INIT_CWD is the directory where the user typed the command.
  const directory = path.resolve(
    process.env.INIT_CWD ?? "",
    process.argv[2] ?? BUNDLED_PACK_DIRECTORY,
  );
  const pool = new pg.Pool({ connectionString: readDatabaseUrl() });
  try {
    console.log(await command(pool, directory));
  } catch (error) {
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exitCode = 1;
  } finally {
    await pool.end();
  }
}
