/** The dev server: prepares a local database, prints sign-in codes and has a test login. */
import type { Pool } from "pg";
import { importPack } from "../src/lib/content/importPack.js";
import { BUNDLED_PACK_DIRECTORY, readPack } from "../src/lib/content/packFiles.js";
import { createLogger } from "../src/lib/logger.js";
import { startServer, stopOnSignal } from "../src/lib/server.js";
import { createDatabaseIfMissing, migrateDatabase } from "./database.js";
import { createLocalServices } from "./services.js";
import { TEST_LOGIN } from "./testLogin.js";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/hou_lek";

/** Unlike a release, takes a pack that was edited without a new version number. */
async function loadBundledPack(pool: Pool): Promise<void> {
  const pack = await readPack(BUNDLED_PACK_DIRECTORY);
  const { rowCount: editCount } = await pool.query("SELECT FROM draft_changes");
  const { rowCount: versionCount } = await pool.query("SELECT FROM content_versions");
  const holdsOnlyAnImport = editCount === 0 && versionCount === 1;
  if (holdsOnlyAnImport) {
    await pool.query(`TRUNCATE draft_phrases, draft_categories, published_phrases,
      published_categories, content_versions`);
  }
  await importPack(pool, pack);
}

const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    `Cannot connect to PostgreSQL (${message || code}). Start PostgreSQL 15 or later and set ` +
      `DATABASE_URL; the default is ${DEFAULT_DATABASE_URL}. Guest mode works without the server.`,
  );
  process.exit(1);
}
await migrateDatabase(databaseUrl);

const services = createLocalServices(databaseUrl, createLogger("warn"));
await loadBundledPack(services.pool).catch((error: Error) =>
  console.warn(`The content pack was not imported: ${error.message}`),
);

const server = await startServer(
  {
    ...services,
    mailer: { sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`) },
  },
  { port: Number(process.env.PORT ?? 4000) },
);
stopOnSignal(server.stop);
console.log(`API listening on http://localhost:${server.port}`);
console.log(`Test login: ${TEST_LOGIN.email}, code ${TEST_LOGIN.code}`);
