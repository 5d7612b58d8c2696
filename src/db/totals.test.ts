import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { createMoment, HONG_KONG, LOS_ANGELES } from "../../test/domainFactories";
import { openTestConnection } from "../../test/sqliteConnection";
import { listDates, shiftDate } from "../domain/dates";
import { getCurrentStreak } from "../domain/streak";
import { createXpEvent, DAILY_GOALS, XP_AMOUNTS } from "../domain/xp";
import type { DailyGoal, XpEvent, XpReason } from "../domain/xp";
import { createDatabase } from "./database";
import { loadDayTotals, loadXpSummary } from "./totals";
import { addXpEvents } from "./xpEvents";

const USER_ID = "user";

function createEvents(
  eventCount: number,
  reason: XpReason,
  instant: string,
  { dailyGoal = 20 as DailyGoal, timeZone = HONG_KONG } = {},
) {
  const event = createXpEvent("", reason, dailyGoal, createMoment(instant, timeZone));
  return Array.from({ length: eventCount }, () => ({ ...event, id: randomUUID() }));
}

function meetGoal(instant: string, timeZone = HONG_KONG) {
  return createEvents(2, "lesson", instant, { timeZone });
}

/** Stores each batch in its own transaction, and returns the totals as of `today`. */
async function storeBatches(batches: XpEvent[][], today: string) {
  const database = createDatabase(openTestConnection);
  await database.transact((sql) => addXpEvents(sql, "other", meetGoal(today)));
  for (const events of batches) await database.transact((sql) => addXpEvents(sql, USER_ID, events));
  return database.transact(async (sql) => {
    const { recentDays, ...totals } = await loadXpSummary(sql, USER_ID, today);
    const days = await loadDayTotals(sql, USER_ID, "0000-01-01", "9999-12-31");
    return { ...totals, days, streak: getCurrentStreak(recentDays, today) };
  });
}

function computeNaiveTotals(events: XpEvent[], today: string) {
  const dates = [...new Set(events.map(({ localDate }) => localDate))].sort();
  const sums = dates.map((localDate) => {
    const dayEvents = events.filter((event) => event.localDate === localDate);
    const reviewCount = dayEvents.filter(({ reason }) => reason === "review").length;
    const uncappedXp = dayEvents.reduce((sum, { amount }) => sum + amount, 0);
    const xp = Math.min(3000, uncappedXp - Math.max(0, reviewCount - 100));
    const goal = Math.min(...dayEvents.map(({ dailyGoal }) => dailyGoal));
    return { localDate, xp, goal, reviewCount };
  });
  const getRunLength = (date: string): number =>
    sums.some(({ localDate, xp, goal }) => localDate === date && xp >= goal)
      ? 1 + getRunLength(shiftDate(date, -1))
      : 0;
  return {
    totalXp: sums.reduce((sum, { xp }) => sum + xp, 0),
    reviewCount: events.filter(({ reason }) => reason === "review").length,
    longestStreak: Math.max(0, ...dates.map(getRunLength)),
    days: sums.map((day) => ({ ...day, streakLength: getRunLength(day.localDate) })),
    streak: getRunLength(today) || getRunLength(shiftDate(today, -1)),
  };
}

test("totals equal a naive recomputation, whatever the order, batches and repeats", async () => {
  const today = "2027-03-04";
  const eventGroups = fc
    .record({
      eventCount: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.constantFrom(60, 160)),
      reason: fc.constantFrom(...(Object.keys(XP_AMOUNTS) as XpReason[])),
      date: fc.constantFrom(...listDates("2027-02-26", 7)),
      dailyGoal: fc.constantFrom(...DAILY_GOALS),
    })
    .map(({ eventCount, reason, date, dailyGoal }) =>
      createEvents(eventCount, reason, date, { dailyGoal }),
    );
  const batchLists = fc.array(
    fc.array(eventGroups, { maxLength: 4 }).map((groups) => groups.flat()),
  );
  const property = fc.asyncProperty(batchLists, async (batches) => {
    const totals = await storeBatches([...batches, ...batches.slice(0, 2)], today);
    expect(totals).toEqual(computeNaiveTotals(batches.flat(), today));
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test("two devices' reviews of one date count 100 XP, and all count as reviews done", async () => {
  const batches = [
    createEvents(70, "review", "2027-03-10"),
    createEvents(70, "review", "2027-03-10"),
  ];
  expect(await storeBatches(batches, "2027-03-10")).toMatchObject({
    totalXp: 100,
    reviewCount: 140,
  });
});

test("a date counts at most 3,000 XP", async () => {
  const batches = [createEvents(1600, "quiz_correct", "2027-03-10")];
  expect(await storeBatches(batches, "2027-03-10")).toMatchObject({ totalXp: 3000 });
});

describe("the streak", () => {
  test("counts a date whose XP reaches the lowest goal among its events", async () => {
    const batches = [100, 20].map((dailyGoal) =>
      createEvents(1, "lesson", "2027-03-10", { dailyGoal: dailyGoal as DailyGoal }),
    );
    expect(await storeBatches(batches, "2027-03-10")).toMatchObject({ streak: 1 });
  });

  test("is not rewritten by a later change of the goal", async () => {
    const batches = [
      meetGoal("2027-03-09"),
      createEvents(2, "lesson", "2027-03-10", { dailyGoal: 100 }),
    ];
    const { days } = await storeBatches(batches, "2027-03-10");
    expect(days.map(({ streakLength }) => streakLength)).toEqual([1, 0]);
  });

  test("of 4 that ended two dates ago restarts at 1", async () => {
    const batches = [...listDates("2027-03-05", 4), "2027-03-10"].map((date) => meetGoal(date));
    expect(await storeBatches(batches, "2027-03-10")).toMatchObject({
      streak: 1,
      longestStreak: 4,
    });
  });

  test("is joined by an event that arrives late for the missing date", async () => {
    const batches = ["2027-03-08", "2027-03-10", "2027-03-09"].map((date) => meetGoal(date));
    expect(await storeBatches(batches, "2027-03-10")).toMatchObject({ streak: 3 });
  });

  test.each([
    [23, ["2027-03-13T23:50-08:00", "2027-03-14T23:50-07:00", "2027-03-15T00:10-07:00"]],
    [25, ["2027-11-06T00:10-07:00", "2027-11-07T23:50-08:00", "2027-11-08T23:50-08:00"]],
  ])("holds across a %i-hour day", async (_hourCount, instants) => {
    const batches = instants.map((instant) => meetGoal(instant, LOS_ANGELES));
    expect(await storeBatches(batches, instants[2].slice(0, 10))).toMatchObject({ streak: 3 });
  });

  test("is unchanged by meeting the goal on 10 March in Hong Kong, then 9 March in Los Angeles", async () => {
    const inHongKong = listDates("2027-03-08", 3).map((date) => meetGoal(`${date}T00:30+08:00`));
    const inLosAngeles = meetGoal("2027-03-09T22:00-08:00", LOS_ANGELES);
    expect(await storeBatches([...inHongKong, inLosAngeles], "2027-03-09")).toMatchObject({
      streak: 3,
      longestStreak: 3,
    });
  });
});
