import { spawnSync } from "node:child_process";
import pg from "pg";
import request from "supertest";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { createEmail, createUserClient } from "./helpers/client.js";
import { createMigratedDatabase } from "./helpers/database.js";
import { startPushLoad } from "./helpers/pushLoad.js";
import { buildEvents } from "./helpers/records.js";
import {
  createSignedInUser,
  SERVER_DIRECTORY,
  startServerProcess,
} from "./helpers/serverProcess.js";
import { startSmtpServer } from "./helpers/smtpServer.js";

const database = await createMigratedDatabase();
const smtp = await startSmtpServer();
const pool = new pg.Pool({ connectionString: database.url, max: 2 });
const settings = { DATABASE_URL: database.url, SMTP_URL: smtp.url };
const first = await startServerProcess(settings);
const second = await startServerProcess(settings);

afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), smtp.stop(), pool.end()]);
  await database.drop();
});

const runEntry = (entry: string, env: Record<string, string>) =>
  spawnSync(process.execPath, ["--import", "tsx", entry], {
    cwd: SERVER_DIRECTORY,
    env,
    encoding: "utf8",
  });

describe("one process", () => {
  test("the release entry refuses to start and names each missing setting", () => {
    const { status, stderr } = runEntry("src/index.ts", {});
    expect(status).toBe(1);
    for (const name of ["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "JWT_SECRET"]) {
      expect(stderr).toContain(name);
    }
  });

  test("the dev entry says what to set when PostgreSQL refuses it", () => {
    const url = new URL(database.url);
    url.username = "unknown_role";
    const { status, stderr } = runEntry("dev/index.ts", { DATABASE_URL: url.href });
    expect(status).toBe(1);
    expect(stderr).toContain("set DATABASE_URL");
  });

  test("SIGKILL under load loses no acknowledged push", async () => {
    const users = await Promise.all(Array.from({ length: 8 }, () => createSignedInUser(pool)));
    let server = await startServerProcess(settings);
    onTestFinished(async () => void (await server.stop()));
    const load = startPushLoad(users, () => server.baseUrl);
    onTestFinished(load.stop);

    await load.waitForPushes(80);
    await server.stop("SIGKILL");
    await load.waitForFailure();
    server = await startServerProcess(settings);
    await load.waitForPushes(80);
    await load.stop();

    await load.expectNoLoss();
  });

  test("SIGTERM lets a request in progress finish", async () => {
    const server = await startServerProcess(settings);
    const user = await createSignedInUser(pool);
    const lockHolder = await pool.connect();
    await lockHolder.query("BEGIN; LOCK TABLE xp_events");
    const push = createUserClient(server.baseUrl, user).push({ xpEvents: buildEvents(1) });
    await vi.waitUntil(async () => {
      const sql = "SELECT FROM pg_locks WHERE relation = 'xp_events'::regclass AND NOT granted";
      return (await pool.query(sql)).rowCount;
    }, 5000);

    const exit = server.stop("SIGTERM");
    await vi.waitFor(() => expect(request(server.baseUrl).get("/health")).rejects.toThrow(), 5000);
    await lockHolder.query("COMMIT");
    lockHolder.release();

    expect((await push).totalXp).toBe(10);
    expect(await exit).toBe(0);
  });
});

describe("two instances on one database", () => {
  const getInstance = (index: number) => request(index % 2 ? second.baseUrl : first.baseUrl);

  test("share codes and sessions", async () => {
    const email = createEmail();
    await getInstance(0).post("/auth/code/request").send({ email }).expect(204);
    const { body } = await getInstance(1)
      .post("/auth/code/verify")
      .send({ email, code: smtp.readCode(email) });
    expect((await createUserClient(first.baseUrl, body).getProfile()).email).toBe(email);
  });

  test("share the rate limit", async () => {
    const email = createEmail();
    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        getInstance(index).post("/auth/code/request").send({ email }),
      ),
    );
    expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(7);
  });

  test("share the attempts of a code", async () => {
    const email = createEmail();
    await getInstance(0).post("/auth/code/request").send({ email }).expect(204);
    const code = smtp.readCode(email) === "000000" ? "000001" : "000000";
    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        getInstance(index).post("/auth/code/verify").send({ email, code }),
      ),
    );
    expect(responses.filter(({ body }) => body.code === "code_incorrect")).toHaveLength(5);
  });

  test("store overlapping parallel pushes as one instance does", async () => {
    const events = [...buildEvents(150, "review"), ...buildEvents(50)];
    const pushThrough = async (baseUrls: string[]) => {
      const user = await createSignedInUser(pool);
      await Promise.all(
        Array.from({ length: 10 }, (_, index) =>
          createUserClient(baseUrls[index % baseUrls.length]!, user).push({
            xpEvents: events.slice(index * 20, index * 20 + 60),
          }),
        ),
      );
      const { xpEvents, profile } = await createUserClient(first.baseUrl, user).pull();
      return { ids: xpEvents.map((event) => event.id).sort(), totalXp: profile.totalXp };
    };

    const result = await pushThrough([first.baseUrl, second.baseUrl]);
    expect(result).toEqual(await pushThrough([first.baseUrl]));
    expect(result.totalXp).toBe(600);
  });
});
