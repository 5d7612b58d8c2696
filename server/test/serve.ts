/**
 * Runs the real app on a throwaway database, for tests outside this package.
 *
 *   cd server && node --import tsx test/serve.ts [pack directory]
 *
 * The pack directory defaults to CONTENT_DIRECTORY, then to ../content. The database is created on
 * the server at TEST_DATABASE_URL, migrated, and dropped on SIGTERM or SIGINT. The app listens on
 * 127.0.0.1 at PORT (default 0, any free port). Rate limits are too high to reach, and the test
 * login of dev/testLogin.ts works. Logs go to stderr. Stdout has one JSON object per line:
 *
 *   {"event":"listening","port":4321,"databaseUrl":"postgres://…"}
 *   {"event":"code","email":"ada@example.com","code":"042137"}
 */
import { BUNDLED_PACK_DIRECTORY, readPack } from "../src/lib/content/packFiles.js";
import { importPack } from "../src/lib/content/importPack.js";
import { createLogger } from "../src/lib/logger.js";
import { startServer, stopOnSignal } from "../src/lib/server.js";
import { createLocalServices } from "../dev/services.js";
import { createMigratedDatabase } from "./helpers/database.js";

const writeEvent = (event: object): void => console.log(JSON.stringify(event));

const pack = await readPack(
  process.argv[2] ?? process.env.CONTENT_DIRECTORY ?? BUNDLED_PACK_DIRECTORY,
);
const database = await createMigratedDatabase();
try {
  const services = createLocalServices(database.url, createLogger("error", process.stderr));
  await importPack(services.pool, pack);
  const server = await startServer(
    {
      ...services,
      mailer: { sendCode: async (email, code) => writeEvent({ event: "code", email, code }) },
    },
    { host: "127.0.0.1", port: Number(process.env.PORT ?? 0) },
  );
  stopOnSignal(() => server.stop().finally(database.drop));
  writeEvent({ event: "listening", port: server.port, databaseUrl: database.url });
} catch (error) {
  await database.drop();
  throw error;
}
