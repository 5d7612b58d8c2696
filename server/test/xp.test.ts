import fc from "fast-check";
import { expect, test } from "vitest";
import { HOUR_MS } from "../src/lib/time.js";
import { buildEvent, buildEvents } from "./helpers/records.js";
import { useTestServer } from "./helpers/testServer.js";

const server = await useTestServer();
const { signIn } = server;

test("a perfect lesson is worth 25 XP", async () => {
  const xpEvents = [
    buildEvent("lesson"),
    ...buildEvents(5, "quiz_correct"),
    buildEvent("perfect_quiz"),
  ];
  expect(await (await signIn()).push({ xpEvents })).toMatchObject({ totalXp: 25, weeklyXp: 25 });
});

test("two devices' reviews count 100 XP on one date, and every event is kept", async () => {
  const user = await signIn();
  await user.push({ xpEvents: buildEvents(70, "review") });
  const totals = await user.push({ xpEvents: [...buildEvents(70, "review"), buildEvent()] });
  expect(totals).toMatchObject({ totalXp: 110, weeklyXp: 110 });
  expect((await user.pull()).xpEvents).toHaveLength(141);
});

test("a date counts 3,000 XP at most", async () => {
  const totals = await (await signIn()).push({ xpEvents: buildEvents(350) });
  expect(totals).toMatchObject({ totalXp: 3000, weeklyXp: 3000 });
});

test("weekly XP follows createdAt in UTC, not the local date or the upload time", async () => {
  const xpEvents = [
    buildEvent("lesson", "2026-03-08T23:59:59.999Z", { localDate: "2026-03-09" }),
    buildEvent("perfect_quiz", "2026-03-09T00:00:00.000Z", { localDate: "2026-03-08" }),
  ];
  expect(await (await signIn()).push({ xpEvents })).toMatchObject({ totalXp: 15, weeklyXp: 5 });
});

test("weekly XP is 0 from Monday 00:00 UTC, without a write", async () => {
  server.setTime("2026-03-15T23:59:59.999Z");
  const user = await signIn();
  await user.push({ xpEvents: [buildEvent()] });
  server.advanceTime(1);
  expect(await user.getProfile()).toMatchObject({
    totalXp: 10,
    weeklyXp: 0,
    weekStart: "2026-03-16",
  });
});

test("an event dated in a future week is kept, but never counts in a week", async () => {
  const user = await signIn();
  const futureEvent = buildEvent("lesson", "2026-03-18T10:00:00.000Z");
  expect(await user.push({ xpEvents: [futureEvent] })).toMatchObject({ totalXp: 10, weeklyXp: 0 });

  server.setTime("2026-03-18T12:00:00.000Z");
  const nextWeek = await signIn(user.email);
  const xpEvents = [futureEvent, buildEvent("review", "2026-03-18T11:00:00.000Z")];
  expect(await nextWeek.push({ xpEvents })).toMatchObject({ totalXp: 11, weeklyXp: 1 });
  expect((await nextWeek.pull()).xpEvents).toContainEqual(futureEvent);
});

test("an event from a clock that was reset to 1970 counts", async () => {
  const event = buildEvent("lesson", "1970-01-01T00:00:05.000Z", { localDate: "1969-12-31" });
  const user = await signIn();
  expect((await user.push({ xpEvents: [event] })).totalXp).toBe(10);
  expect((await user.pull()).xpEvents).toEqual([event]);
});

test.each([
  ["2026-03-11T10:00:00.000Z", "2026-03-12", "2026-03-12"],
  ["2026-03-11T09:59:59.999Z", "2026-03-12", "2026-03-11"],
  ["2026-03-11T11:59:59.999Z", "2026-03-10", "2026-03-10"],
  ["2026-03-11T12:00:00.000Z", "2026-03-10", "2026-03-11"],
  ["2026-03-11T12:00:00.000Z", "0001-01-01", "2026-03-11"],
])("at %s the localDate %s is stored as %s", async (createdAt, localDate, expected) => {
  const user = await signIn();
  await user.push({ xpEvents: [buildEvent("lesson", createdAt, { localDate })] });
  expect((await user.pull()).xpEvents[0]!.localDate).toBe(expected);
});

test("invented local dates do not lift the review cap", async () => {
  const xpEvents = Array.from({ length: 300 }, (_, index) =>
    buildEvent("review", "2026-03-11T12:00:00.000Z", { localDate: `${1700 + index}-01-01` }),
  );
  expect((await (await signIn()).push({ xpEvents })).totalXp).toBe(100);
});

function sumCappedXp(events: ReturnType<typeof buildEvent>[]) {
  const sumAmounts = (list: typeof events) => list.reduce((sum, event) => sum + event.amount, 0);
  return [...new Set(events.map((event) => event.localDate))].reduce((total, date) => {
    const dayEvents = events.filter((event) => event.localDate === date);
    const reviewXp = sumAmounts(dayEvents.filter((event) => event.reason === "review"));
    return total + Math.min(3000, Math.min(100, reviewXp) + sumAmounts(dayEvents) - reviewXp);
  }, 0);
}

test("totals equal a recount of the events, for any batching and order across a week's start", async () => {
  const weekStart = Date.parse("2026-03-09T00:00:00Z");
  const batch = fc
    .record({
      reason: fc.constantFrom("review" as const, "lesson" as const),
      count: fc.integer({ min: 1, max: 200 }),
      hour: fc.integer({ min: -20, max: 20 }),
      utcOffset: fc.constantFrom(-8, 0, 8),
    })
    .map(({ reason, count, hour, utcOffset }) => {
      const formatHour = (hours: number) => new Date(weekStart + hours * HOUR_MS).toISOString();
      const localDate = formatHour(hour + utcOffset).slice(0, 10);
      return buildEvents(count, reason, formatHour(hour), { localDate });
    });

  const property = fc.asyncProperty(
    fc.array(batch, { minLength: 2, maxLength: 8 }),
    async (batches) => {
      const user = await signIn();
      for (const [index, events] of batches.entries()) {
        await user.push({ xpEvents: [...events, ...(batches[index + 1] ?? [])] });
      }
      const events = batches.flat();
      const earlierEvents = events.filter((event) => Date.parse(event.createdAt) < weekStart);
      expect(await user.getProfile()).toMatchObject({
        totalXp: sumCappedXp(events),
        weeklyXp: sumCappedXp(events) - sumCappedXp(earlierEvents),
      });
    },
  );
  await fc.assert(property, { numRuns: 25 });
});
