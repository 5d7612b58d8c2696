import { readFileSync } from "node:fs";
import path from "node:path";
import { TEST_EMAIL } from "../../test/accountActions";
import { openTestConnection } from "../../test/sqliteConnection";
import { completeLesson, reviewCards } from "../../test/storeActions";
import { createTestDevice, type TestDevice } from "../../test/testDevice";
import { SMALL_PACK } from "../../test/testPack";
import { GUEST_ACCOUNT } from "../domain/account";
import { switchAccount } from "../store/activeAccountThunks";
import { readToneAnswerCounts } from "../store/earTrainingThunks";
import { readLearningStatistics } from "../store/statisticsThunks";
import { createDatabase, type Sql } from "./database";
import { loadPendingSettings } from "./pendingSettings";
import { recomputeStaleDates } from "./staleDates";
import { loadQueueCounts } from "./syncQueue";
import { loadSyncState } from "./syncStates";
import { loadXpSummary } from "./totals";

/** `test/fixtures/createDeviceDatabase.ts` wrote it with schema version 1. */
function readFixture() {
  return new Uint8Array(readFileSync(path.join(__dirname, "../../test/fixtures/device-v1.sqlite")));
}

function loadSchema(sql: Sql) {
  return sql.getAllAsync<{ type: string; name: string }>(
    "SELECT type, name, sql FROM sqlite_schema ORDER BY name",
    [],
  );
}

async function countRowsByTable(sql: Sql) {
  const rowCounts: Record<string, number> = {};
  for (const { name } of (await loadSchema(sql)).filter(({ type }) => type === "table")) {
    rowCounts[name] = (await sql.getAllAsync(`SELECT 1 FROM ${name}`, [])).length;
  }
  return rowCounts;
}

describe("a database of version 1", () => {
  let device: TestDevice;

  beforeEach(async () => {
    const olderPack = { ...SMALL_PACK, version: 0, phrases: [] };
    device = await createTestDevice({ databaseFile: readFixture(), bundledPack: olderPack });
    device.advanceDays(1);
  });
  afterEach(() => device.stopStore());

  test("has rows in every table", async () => {
    expect(Object.values(await countRowsByTable(device.connection))).not.toContain(0);
  });

  test("keeps every row", async () => {
    const expectedCounts = await countRowsByTable(device.connection);
    const { database } = device.createServices();
    expect(await database.transact(countRowsByTable)).toMatchObject(expectedCounts);
  });

  test("migrates to the schema of a new installation", async () => {
    const expectedSchema = await createDatabase(openTestConnection).transact(loadSchema);
    expect(await device.createServices().database.transact(loadSchema)).toEqual(expectedSchema);
  });

  test("launches with its account and its pack", async () => {
    const { account, library } = (await device.launchStore()).getState();
    expect(account.email).toBe(TEST_EMAIL);
    expect([library.version, library.phrases.length]).toEqual([3, 80]);
  });

  test("keeps the account's queue and sync state", async () => {
    const { userId } = (await device.launchStore()).getState().account;
    device.stopStore();
    const { connection } = device;
    expect(await loadQueueCounts(connection, userId)).toEqual({
      pendingCount: 8,
      rejectedCount: 0,
    });
    expect(await loadPendingSettings(connection, userId)).toEqual({ dailyGoal: 50 });
    expect(await loadSyncState(connection, userId)).toMatchObject({
      nextSince: expect.any(String),
      lastPulledAt: "2027-01-13T01:00:00.000Z",
    });
  });

  test("can finish an interrupted pull", async () => {
    const { userId } = (await device.launchStore()).getState().account;
    device.stopStore();
    await recomputeStaleDates(device.connection, userId);
    expect((await loadXpSummary(device.connection, userId, "2027-01-14")).totalXp).toBe(29);
  });

  describe.each([
    { user: "account", categoryId: "greetings", bestScore: 5, totalXp: 28, longestStreak: 1 },
    { user: "guest", categoryId: "numbers", bestScore: 3, totalXp: 19, longestStreak: 0 },
  ])("for the $user", ({ user, categoryId, bestScore, totalXp, longestStreak }) => {
    async function launchAsUser() {
      const store = await device.launchStore();
      if (user === "guest") await store.dispatch(switchAccount(GUEST_ACCOUNT));
      return store;
    }

    test("shows the progress", async () => {
      expect((await launchAsUser()).getState().progress).toMatchObject({
        xp: {
          totalXp,
          longestStreak,
          reviewCount: 3,
          recentDays: [{ xp: totalXp - 3 }, { xp: 3 }],
        },
        due: { dueCount: 8 },
        completedLessons: { [`${categoryId}:0`]: { bestScore } },
        sessions: [{ categoryId, lessonIndex: 1, cardIndex: 9, questions: Array(5).fill({}) }],
        lastCategoryId: categoryId,
        achievements: [{ achievementId: "ding-ding", unlockedAt: "2027-01-13T01:00:00.000Z" }],
        bookmarkedIds: [expect.stringContaining(categoryId)],
      });
    });

    test("has the ten review items", async () => {
      const { stageCounts } = await (await launchAsUser()).dispatch(readLearningStatistics());
      expect(stageCounts.new + stageCounts.learning).toBe(10);
    });

    test("has the ear training answers", async () => {
      const counts = await (await launchAsUser()).dispatch(readToneAnswerCounts());
      expect(counts).toEqual([{ tone: 2, answeredTone: 5, answerCount: 1 }]);
    });

    test("awards no second XP for the undone review", async () => {
      const store = await launchAsUser();
      await reviewCards(store);
      expect(store.getState().review.earnedXp).toBe(7);
    });

    test("awards no second XP for the completed lesson", async () => {
      const result = await completeLesson(await launchAsUser(), { categoryId, score: 0 });
      expect(result.earnedXp).toBe(0);
    });
  });
});
