import { createRequire } from "node:module";
import path from "node:path";
import { BUNDLED_PACK } from "../../src/platform/bundledPack";
import { startTestServer } from "../../test/testServer";

const requireServerPackage = createRequire(path.join(__dirname, "../../server/package.json"));

/** Starts the real server with the bundled pack, and opens a connection to its throwaway database. */
export async function startApiServer() {
  const server = await startTestServer(BUNDLED_PACK);
  const client = new (requireServerPackage("pg").Client)(server.databaseUrl);
  await client.connect();

  return {
    url: server.url,

    async queryRows(sql: string, parameters?: unknown[]): Promise<Record<string, unknown>[]> {
      return (await client.query(sql, parameters)).rows;
    },

    async stopServer() {
      await client.end();
      await server.stopServer();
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
