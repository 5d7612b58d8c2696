import { describe, expect, onTestFinished, test } from "vitest";
import { MINUTE_MS } from "../src/lib/time.js";
import {
  buildAchievement,
  buildBookmark,
  buildEvent,
  buildEvents,
  buildLesson,
  buildOneOfEach,
  buildReviewItem,
  EMPTY_LISTS,
  START_TIME,
} from "./helpers/records.js";
import { useTestServer } from "./helpers/testServer.js";

const server = await useTestServer();
const { signIn } = server;

const EARLIER = "2026-03-10T08:00:00.000Z";
const LATER = "2026-03-11T11:00:00.000Z";
const NEXT_YEAR = "2027-03-11T12:00:00.000Z";

/** Pushes `stored`, pulls, pushes `pushed`, and returns that list of the next pull. */
async function pullAfterConflict(type: keyof typeof EMPTY_LISTS, stored: object, pushed: object) {
  const user = await signIn();
  await user.push({ [type]: [stored] });
  const { nextSince } = await user.pull();
  await user.push({ [type]: [pushed] });
  return (await user.pull(nextSince))[type];
}

describe("push", () => {
  test("a second device pulls each kind of record unchanged", async () => {
    const phone = await signIn();
    const records = buildOneOfEach();
    expect(await phone.push(records)).toEqual({ totalXp: 10, weeklyXp: 10, rejectedRecords: [] });
    const pulled = await (await signIn(phone.email)).pull();
    expect(pulled).toMatchObject({
      ...records,
      profile: { totalXp: 10, lessonCount: 1 },
      hasMore: false,
    });
  });

  test("is idempotent, also when the copies arrive at once", async () => {
    const user = await signIn();
    const records = buildOneOfEach();
    await Promise.all([1, 2, 3, 4].map(() => user.push(records)));
    expect(await user.pull()).toMatchObject({ ...records, profile: { totalXp: 10 } });
  });

  test("stores nothing if its last statement fails", async () => {
    const user = await signIn();
    await server.pool.query("ALTER TABLE users ADD CONSTRAINT injected_fault CHECK (total_xp = 0)");
    onTestFinished(
      async () =>
        void (await server.pool.query("ALTER TABLE users DROP CONSTRAINT injected_fault")),
    );
    await user.api.post("/sync/push").send(buildOneOfEach()).expect(500);
    expect(await user.pull()).toMatchObject(EMPTY_LISTS);
    expect(server.logLines.join("")).toContain("injected_fault");
    expect(server.logLines.join("")).not.toContain(user.email);
  });

  test("merges repeated keys within one request", async () => {
    const user = await signIn();
    const event = buildEvent();
    await user.push({
      xpEvents: [event, buildEvent("review", LATER, { id: event.id.toUpperCase() })],
      reviewItems: [buildReviewItem({ updatedAt: LATER, lapses: 7 }), buildReviewItem()],
      lessonProgress: [buildLesson({ bestScore: 5 }), buildLesson({ completedAt: EARLIER })],
      achievements: [buildAchievement(), buildAchievement({ unlockedAt: EARLIER })],
      bookmarks: [buildBookmark(), buildBookmark({ updatedAt: LATER, isBookmarked: false })],
    });
    expect(await user.pull()).toMatchObject({
      xpEvents: [event],
      reviewItems: [{ lapses: 7 }],
      lessonProgress: [{ bestScore: 5, completedAt: EARLIER }],
      achievements: [{ unlockedAt: EARLIER }],
      bookmarks: [{ isBookmarked: false }],
    });
  });

  test("reports each invalid record by id and field, and stores the others", async () => {
    const user = await signIn();
    const inflatedEvent = buildEvent("review", undefined, { amount: 10 });
    const { totalXp, rejectedRecords } = await user.push({
      xpEvents: [inflatedEvent, buildEvent()],
      reviewItems: [buildReviewItem({ dueAt: "2026-02-30T00:00:00Z" })],
      lessonProgress: [buildLesson({ bestScore: 6 })],
      bookmarks: [null],
    });
    expect(totalXp).toBe(10);
    expect(rejectedRecords).toMatchObject([
      { type: "xpEvents", id: inflatedEvent.id, message: expect.stringMatching(/^amount: /) },
      { type: "reviewItems", id: "food-0001", message: expect.stringMatching(/^dueAt: /) },
      { type: "lessonProgress", id: "food:0", message: expect.stringMatching(/^bestScore: /) },
      { type: "bookmarks", id: "", code: "invalid_record" },
    ]);
  });

  test("accepts a timestamp with an offset and returns it in UTC", async () => {
    const user = await signIn();
    await user.push({ bookmarks: [buildBookmark({ updatedAt: "2026-03-11T19:00:00+08:00" })] });
    expect((await user.pull()).bookmarks[0]!.updatedAt).toBe(LATER);
  });
});

describe("the next pull delivers the outcome of a conflict", () => {
  test("the first copy of an event id stays", async () => {
    const event = buildEvent("lesson", LATER);
    const otherCopy = buildEvent("lesson", EARLIER, { id: event.id });
    expect(await pullAfterConflict("xpEvents", event, otherCopy)).toEqual([event]);
  });

  test("a lesson keeps the highest score and the earliest date", async () => {
    const stored = buildLesson({ bestScore: 5, completedAt: LATER });
    const pushed = buildLesson({ bestScore: 2, completedAt: EARLIER });
    expect(await pullAfterConflict("lessonProgress", stored, pushed)).toEqual([
      buildLesson({ bestScore: 5, completedAt: EARLIER }),
    ]);
  });

  test("an achievement keeps the earliest date", async () => {
    const stored = buildAchievement({ unlockedAt: EARLIER });
    expect(await pullAfterConflict("achievements", stored, buildAchievement())).toEqual([stored]);
  });

  test("an ungraded review item does not replace a graded one", async () => {
    const ungraded = buildReviewItem({
      lastGrade: null,
      intervalDays: 0,
      updatedAt: new Date(0).toISOString(),
    });
    expect(await pullAfterConflict("reviewItems", buildReviewItem(), ungraded)).toEqual([
      buildReviewItem(),
    ]);
  });
});

describe.each([
  { type: "reviewItems", build: buildReviewItem, change: { lapses: 5, lastGrade: null } },
  { type: "bookmarks", build: buildBookmark, change: { isBookmarked: false } },
] as const)("latest updatedAt in $type", ({ type, build, change }) => {
  test("a newer copy wins", async () => {
    const newer = build({ ...change, updatedAt: LATER });
    expect(await pullAfterConflict(type, build(), newer)).toEqual([newer]);
  });

  test("an older copy loses", async () => {
    expect(
      await pullAfterConflict(type, build(), build({ ...change, updatedAt: EARLIER })),
    ).toEqual([build()]);
  });

  test("the stored copy wins a tie", async () => {
    expect(await pullAfterConflict(type, build(), build(change))).toEqual([build()]);
  });

  test("a future updatedAt is clamped to the server's time", async () => {
    expect(
      await pullAfterConflict(type, build(), build({ ...change, updatedAt: NEXT_YEAR })),
    ).toEqual([build({ ...change, updatedAt: START_TIME })]);
  });

  test.each([NEXT_YEAR, "2026-03-11T12:03:00.000Z"])(
    "a copy dated %s neither freezes the record nor wins when replayed",
    async (updatedAt) => {
      const user = await signIn();
      const futureCopy = build({ updatedAt });
      await user.push({ [type]: [futureCopy] });
      server.advanceTime(2 * MINUTE_MS);
      const newer = build({ ...change, updatedAt: "2026-03-11T12:01:00.000Z" });
      await user.push({ [type]: [newer] });
      server.advanceTime(2 * MINUTE_MS);
      await user.push({ [type]: [futureCopy] });
      expect((await user.pull())[type]).toEqual([newer]);
    },
  );

  test("a device whose clock is ahead can still change the record again", async () => {
    const user = await signIn();
    await user.push({ [type]: [build({ updatedAt: NEXT_YEAR })] });
    server.advanceTime(MINUTE_MS);
    await user.push({ [type]: [build({ ...change, updatedAt: "2027-03-11T12:01:00.000Z" })] });
    expect((await user.pull())[type]).toMatchObject([change]);
  });
});

describe("pull", () => {
  test("returns nothing, and the same nextSince, when nothing has changed", async () => {
    const user = await signIn();
    await user.push(buildOneOfEach());
    const { nextSince } = await user.pull();
    expect(await user.pull(nextSince)).toMatchObject({ ...EMPTY_LISTS, nextSince, hasMore: false });
  });

  test("an event from last week, uploaded today, reaches a device that has already pulled", async () => {
    const user = await signIn();
    await user.push({ xpEvents: [buildEvent()] });
    const { nextSince } = await user.pull();
    const oldEvent = buildEvent("lesson", "2026-03-03T10:00:00.000Z");
    await user.push({ xpEvents: [oldEvent] });
    expect((await user.pull(nextSince)).xpEvents).toEqual([oldEvent]);
  });

  test("pages through all lists, 500 records at a time", async () => {
    const user = await signIn();
    const reviewItems = Array.from({ length: 400 }, (_, index) =>
      buildReviewItem({ phraseId: `p-${index}` }),
    );
    await user.push({ xpEvents: buildEvents(400), reviewItems });
    await user.push({ xpEvents: buildEvents(300) });
    const pages = await user.pullAllPages();
    expect(pages.map((page) => [page.xpEvents.length, page.reviewItems.length])).toEqual([
      [400, 100],
      [200, 300],
      [100, 0],
    ]);
  });

  test("misses nothing while pushes run beside it", async () => {
    const user = await signIn();
    const batches = Array.from({ length: 60 }, (_, index) => ({
      xpEvents: buildEvents(1 + ((index * 37) % 90)),
      bookmarks: [buildBookmark({ phraseId: `p-${index}` })],
    }));
    let isPushing = true;
    const pushes = Promise.all(
      [0, 15, 30, 45].map(async (start) => {
        for (const batch of batches.slice(start, start + 15)) await user.push(batch);
      }),
    ).finally(() => (isPushing = false));

    const pages = await user.pullAllPages();
    const pullAgain = async () => pages.push(...(await user.pullAllPages(pages.at(-1)!.nextSince)));
    while (isPushing) await pullAgain();
    await pushes;
    await pullAgain();

    const listKeys = (lists: { xpEvents: { id: string }[]; bookmarks: { phraseId: string }[] }) => [
      ...lists.xpEvents.map((event) => event.id),
      ...lists.bookmarks.map((bookmark) => bookmark.phraseId),
    ];
    expect(pages.flatMap(listKeys).sort()).toEqual(batches.flatMap(listKeys).sort());
  });

  test("refuses a device clock as since", async () => {
    const user = await signIn();
    const { body } = await user.api.get("/sync/pull").query({ since: START_TIME }).expect(422);
    expect(body.message).toMatch(/^since: /);
  });
});
