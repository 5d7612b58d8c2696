import request from "supertest";
import { afterAll, beforeEach } from "vitest";
import { createLocalServices } from "../../dev/services.js";
import { createLogger } from "../../src/lib/logger.js";
import { startServer } from "../../src/lib/server.js";
import type { Services } from "../../src/lib/services.js";
import { createEmail, createUserClient } from "./client.js";
import { createMigratedDatabase } from "./database.js";
import { START_TIME } from "./records.js";

const TABLES = `users, sign_in_codes, rate_limits, score_counts, draft_categories,
  published_categories, published_phrases, content_versions`;

/** Starts the app for one test file. Each test gets empty tables and a clock at START_TIME. */
export async function useTestServer(overrides: Partial<Services> = {}) {
  const database = await createMigratedDatabase();
  const codes = new Map<string, string>();
  const logLines: string[] = [];
  let now = new Date(START_TIME);

  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  const services: Services = {
    ...createLocalServices(database.url, logger),
    mailer: { sendCode: async (email, code) => void codes.set(email, code) },
    getCurrentTime: () => now,
    ...overrides,
  };
  const { pool } = services;
  const server = await startServer(services, { host: "127.0.0.1", port: 0 });
  const baseUrl = `http://127.0.0.1:${server.port}`;
  const api = request(baseUrl);

  beforeEach(async () => {
    now = new Date(START_TIME);
    logLines.length = 0;
    await pool.query(`TRUNCATE ${TABLES} CASCADE`);
  });

  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  async function requestCode(email: string, uiLanguage?: string) {
    await api.post("/auth/code/request").send({ email, uiLanguage }).expect(204);
    return codes.get(email)!;
  }

  const verifyCode = (email: string, code: string) =>
    api.post("/auth/code/verify").send({ email, code });

  async function signIn(email = createEmail()) {
    const { body } = await verifyCode(email, await requestCode(email)).expect(200);
    return { ...createUserClient(baseUrl, body), id: body.user.id as string, email };
  }

  /** Returns every row of every table as text. */
  async function dumpRows() {
    const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const selects = tables.rows.map(({ tablename }) => `SELECT r::text FROM ${tablename} AS r`);
    const { rows } = await pool.query(selects.join(" UNION ALL "));
    return rows.map((row) => row.r).join("\n");
  }

  return {
    api,
    baseUrl,
    databaseUrl: database.url,
    pool,
    services,
    logLines,
    requestCode,
    verifyCode,
    signIn,
    dumpRows,
    refresh: (refreshToken: string) => api.post("/auth/refresh").send({ refreshToken }),
    setTime: (time: string) => void (now = new Date(time)),
    advanceTime: (milliseconds: number) => void (now = new Date(now.getTime() + milliseconds)),
  };
}
