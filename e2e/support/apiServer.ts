import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";
import { createInterface } from "node:readline";

const SERVER_DIRECTORY = path.join(__dirname, "../../server");
const requireServerPackage = createRequire(path.join(SERVER_DIRECTORY, "package.json"));

/** Starts the real server with the bundled pack, and opens a connection to its throwaway database. */
export async function startApiServer() {
  const child = spawn(process.execPath, ["--import", "tsx", "test/serve.ts"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitPromise = once(child, "exit");
  const [firstLine] = await Promise.race([
    once(createInterface(child.stdout), "line"),
    exitPromise.then(() => {
      throw new Error("The test server exited. Check TEST_DATABASE_URL and server/node_modules.");
    }),
  ]);
  const { port, databaseUrl } = JSON.parse(firstLine);
  const client = new (requireServerPackage("pg").Client)(databaseUrl);
  await client.connect();

  return {
    url: `http://127.0.0.1:${port}`,

    async queryRows(sql: string, parameters?: unknown[]): Promise<Record<string, unknown>[]> {
      return (await client.query(sql, parameters)).rows;
    },

    async stopServer() {
      await client.end();
      child.kill("SIGTERM");
      await exitPromise;
    },
  };
}

export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;

/** Adds named accounts that earned all their XP this week. */
export async function insertLearners(
  server: ApiServer,
  learners: { displayName: string; xp: number }[],
) {
  await server.queryRows(
    `INSERT INTO users (email, display_name, display_name_key, ui_language, total_xp, weekly_xp,
       week_start, created_at)
     SELECT gen_random_uuid() || '@example.com', "displayName", lower("displayName"), 'en', xp, xp,
       date_trunc('week', now() AT TIME ZONE 'UTC'), now()
     FROM json_to_recordset($1) AS learner ("displayName" text, xp integer)`,
    [JSON.stringify(learners)],
  );
}
