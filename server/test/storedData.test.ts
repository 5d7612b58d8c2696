import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import request from "supertest";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { executeSql, migrateDatabase } from "../dev/database.js";
import { createLocalServices } from "../dev/services.js";
import { createLogger } from "../src/lib/logger.js";
import { startServer, type RunningServer } from "../src/lib/server.js";
import { createUserClient, type UserClient } from "./helpers/client.js";
import { createEmptyDatabase, type TestDatabase } from "./helpers/database.js";
import { buildEvents, START_TIME } from "./helpers/records.js";

const FIXTURE_DIRECTORY = fileURLToPath(new URL("fixtures", import.meta.url));
const releases = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".sql"))
  .map((fileName) => path.basename(fileName, ".sql"));

describe.each(releases)("a dump of release %s, restored and migrated", (release) => {
  const readFixture = (extension: string) =>
    readFileSync(path.join(FIXTURE_DIRECTORY, release + extension), "utf8");
  const device = JSON.parse(readFixture(".json"));
  let database: TestDatabase;
  let server: RunningServer;
  let user: UserClient;

  beforeEach(async () => {
    database = await createEmptyDatabase();
    await executeSql(database.url, readFixture(".sql"));
    await migrateDatabase(database.url);
    const services = {
      ...createLocalServices(database.url, createLogger("error")),
      mailer: { sendCode: async () => undefined },
      getCurrentTime: () => new Date(START_TIME),
    };
    server = await startServer(services, { host: "127.0.0.1", port: 0 });
    const baseUrl = `http://127.0.0.1:${server.port}`;
    const { body } = await request(baseUrl)
      .post("/auth/refresh")
      .send({ refreshToken: device.refreshToken })
      .expect(200);
    user = createUserClient(baseUrl, body);
  });

  afterEach(async () => {
    await server.stop();
    await database.drop();
  });

  test("gives a signed-in device the same records and profile", async () => {
    expect(await user.pull()).toMatchObject(device.pull);
  });

  test("continues from the device's nextSince and counts no event twice", async () => {
    const xpEvents = buildEvents(1);
    await user.push({ xpEvents });
    expect((await user.pull(device.pull.nextSince)).xpEvents).toEqual(xpEvents);
    expect(await user.push({ xpEvents: device.pull.xpEvents })).toMatchObject({
      totalXp: 22,
      weeklyXp: 20,
    });
  });

  test("keeps ranks and updates them", async () => {
    expect((await user.getLeaderboard("weekly")).currentUser).toEqual({ rank: 2, xp: 10 });
    await user.push({ xpEvents: buildEvents(4) });
    expect((await user.getLeaderboard("weekly")).currentUser).toEqual({ rank: 1, xp: 50 });
  });

  test("keeps the published content and the unpublished draft", async () => {
    await executeSql(database.url, "SELECT publish_content()");
    expect((await user.api.get("/content/phrases?since=1")).body).toMatchObject({
      version: 3,
      phrases: [{ id: "food-0001", isEssential: true }],
      removedPhraseIds: ["food-0006"],
    });
  });
});
