import fc from "fast-check";
import { expect, test } from "vitest";
import { purgeExpiredRows } from "../src/lib/purge.js";
import { buildEvents } from "./helpers/records.js";
import { useTestServer } from "./helpers/testServer.js";

const server = await useTestServer();
const { pool } = server;

async function createLearner(name: string | null, lessonCount: number, createdAt?: string) {
  const user = await server.signIn();
  await user.push({ xpEvents: buildEvents(lessonCount, "lesson", createdAt) });
  if (name) await user.setName(name).expect(200);
  return user;
}

const insertUsers = (scores: number[]) =>
  pool.query(
    `INSERT INTO users (email, display_name, display_name_key, ui_language, created_at, total_xp,
       weekly_xp, week_start)
     SELECT name, name, name, 'en', now(), xp, xp, '2026-03-09'
     FROM (SELECT xp, gen_random_uuid() AS name FROM unnest($1::integer[]) AS xp) AS scores`,
    [scores],
  );

async function findWrongRanks() {
  const { rows } = await pool.query(
    `SELECT * FROM (
       SELECT get_rank('all', total_xp) AS actual, rank() OVER (ORDER BY total_xp DESC) AS expected
       FROM users WHERE display_name IS NOT NULL
     ) AS ranks WHERE actual <> expected`,
  );
  return rows;
}

test("equal XP shares a rank, and the caller is marked", async () => {
  await createLearner("Ada", 3);
  await createLearner("Bea", 3);
  const { entries, currentUser, weekEndsAt } = await (
    await createLearner("Cai", 1)
  ).getLeaderboard("weekly");
  expect(entries).toEqual([
    { rank: 1, displayName: expect.any(String), xp: 30, isCurrentUser: false },
    { rank: 1, displayName: expect.any(String), xp: 30, isCurrentUser: false },
    { rank: 3, displayName: "Cai", xp: 10, isCurrentUser: true },
  ]);
  expect(currentUser).toEqual({ rank: 3, xp: 10 });
  expect(weekEndsAt).toBe("2026-03-16T00:00:00.000Z");
});

test("a user without a name is neither listed nor counted", async () => {
  const unnamedUser = await createLearner(null, 5);
  const namedUser = await createLearner("Ada", 1);
  expect(await unnamedUser.getLeaderboard("all")).toMatchObject({
    entries: [{ displayName: "Ada" }],
    currentUser: null,
  });
  expect((await namedUser.getLeaderboard("all")).currentUser.rank).toBe(1);
});

test("last week's XP counts only on the all-time board", async () => {
  await createLearner("Ada", 1);
  const user = await createLearner("Bea", 5, "2026-03-04T10:00:00.000Z");
  expect(await user.getLeaderboard("weekly")).toMatchObject({
    entries: [{ displayName: "Ada" }],
    currentUser: { rank: 2, xp: 0 },
  });
  expect((await user.getLeaderboard("all")).currentUser).toEqual({ rank: 1, xp: 50 });
});

test("the week turns without a scheduled job", async () => {
  server.setTime("2026-03-15T23:59:00.000Z");
  await createLearner("Ada", 9);
  const user = await createLearner("Bea", 5);
  server.setTime("2026-03-16T00:00:00.000Z");
  expect(await user.getLeaderboard("weekly")).toMatchObject({
    entries: [],
    currentUser: { rank: 1, xp: 0 },
  });

  await user.push({ xpEvents: buildEvents(1, "lesson", "2026-03-16T00:00:00.000Z") });
  expect(await user.getLeaderboard("weekly")).toMatchObject({
    entries: [{ displayName: "Bea", xp: 10 }],
    currentUser: { rank: 1, xp: 10 },
  });
});

test("a deleted user leaves the list and the ranks", async () => {
  const deletedUser = await createLearner("Ada", 9);
  const user = await createLearner("Bea", 1);
  await deletedUser.api.delete("/account").expect(204);
  await purgeExpiredRows(pool, server.services.getCurrentTime());
  expect(await user.getLeaderboard("all")).toMatchObject({
    entries: [{ displayName: "Bea" }],
    currentUser: { rank: 1 },
  });
});

test.each(["weekly", "all"])("%s lists 100 users and ranks a caller below them", async (period) => {
  await insertUsers(Array.from({ length: 150 }, (_, index) => 11 + index * 37));
  const { entries, currentUser } = await (await createLearner("Ada", 1)).getLeaderboard(period);
  expect(entries).toHaveLength(100);
  expect(entries[0].xp).toBe(11 + 149 * 37);
  expect(currentUser).toEqual({ rank: 151, xp: 10 });
});

test("parallel pushes of many users keep the ranks right", async () => {
  const users = await Promise.all(
    Array.from({ length: 16 }, (_, index) => createLearner(`User ${index}`, 0)),
  );
  await Promise.all(
    users.map(async (user, index) => {
      for (let round = 0; round < 8; round++)
        await user.push({ xpEvents: buildEvents(1 + ((index + round) % 9)) });
    }),
  );
  expect(await findWrongRanks()).toEqual([]);
});

test("get_rank equals rank() after any inserts, updates and deletes", async () => {
  const score = fc.oneof(fc.nat(40), fc.nat(70_000), fc.nat(2 ** 31 - 1));
  const property = fc.asyncProperty(
    fc.array(score, { maxLength: 20 }),
    fc.nat(6),
    async (scores, remainder) => {
      await insertUsers(scores);
      await pool.query("UPDATE users SET total_xp = total_xp / 3 WHERE total_xp % 7 = $1", [
        remainder,
      ]);
      await pool.query("DELETE FROM users WHERE total_xp % 11 = $1", [remainder]);
      expect(await findWrongRanks()).toEqual([]);
    },
  );
  await fc.assert(property, { numRuns: 30 });
});
