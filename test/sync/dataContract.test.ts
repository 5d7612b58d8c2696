import { randomUUID } from "node:crypto";
import { createApiClient } from "../../src/api/client";
import { buildChecksumInput } from "../../src/domain/content";
import { createResetItem, createUngradedItem } from "../../src/domain/scheduler";
import { createXpEvent } from "../../src/domain/xp";
import { computeSha256 } from "../sha256";
import { createNewPhrases, SMALL_PACK } from "../testPack";
import { BACKENDS, createApiAccount, expectRefusal } from "./helpers";

describe.each(BACKENDS)("the data contract of $name", ({ startBackend }) => {
  let api;
  let client;
  beforeAll(async () => {
    api = await startBackend();
    client = createApiClient(api.url, api.fetch);
  });
  afterAll(() => api?.stopServer());

  const createAccount = (displayName?: string) => createApiAccount(api, displayName);

  const getMoment = (dayOffset = 0) => ({
    now: new Date(api.getCurrentTime().getTime() + dayOffset * 86_400_000),
    timeZone: "UTC",
  });
  const createEvents = (eventCount, reason = "review", moment = getMoment()) =>
    Array.from({ length: eventCount }, () => createXpEvent(randomUUID(), reason, 20, moment));
  const createItem = (dayOffset, fields = {}) => ({
    ...createResetItem("greetings-0001", getMoment(dayOffset)),
    ...fields,
  });

  describe("sync", () => {
    test("the first copy of an event id stays, and is delivered again after a repeat", async () => {
      const account = await createAccount();
      const [event] = createEvents(1, "lesson", getMoment(-30));
      await account.push({ xpEvents: [event] });
      const { nextSince } = await account.pull();
      const totals = await account.push({
        xpEvents: [createXpEvent(event.id, "lesson", 50, getMoment())],
      });
      expect(totals).toEqual({ totalXp: 10, weeklyXp: 0, rejectedRecords: [] });
      expect((await account.pull(nextSince)).xpEvents).toEqual([event]);
    });

    test("a date counts at most 100 review XP", async () => {
      const totals = await (await createAccount()).push({ xpEvents: createEvents(130) });
      expect(totals).toMatchObject({ totalXp: 100, weeklyXp: 100 });
    });

    test("the review item with the latest updatedAt wins, and an ungraded one never", async () => {
      const account = await createAccount();
      const latestItem = createItem(-1, { ease: 2.35, lastGrade: 1 });
      const ungradedItem = createUngradedItem(latestItem.phraseId, getMoment());
      for (const item of [createItem(-3), latestItem, createItem(-2), ungradedItem]) {
        await account.push({ reviewItems: [item] });
      }
      expect((await account.pull()).reviewItems).toEqual([latestItem]);
    });

    test("a future updatedAt is clamped to the server's time", async () => {
      const account = await createAccount();
      await account.push({ reviewItems: [createItem(365)] });
      const [{ updatedAt }] = (await account.pull()).reviewItems;
      expect(Date.parse(updatedAt)).toBeLessThanOrEqual(api.getCurrentTime().getTime());
    });

    test("the replay of a clamped record loses to a later change", async () => {
      const account = await createAccount();
      const futureItem = createItem(365);
      for (const item of [futureItem, createItem(1, { lapses: 7 }), futureItem]) {
        await account.push({ reviewItems: [item] });
        await account.pull();
      }
      expect((await account.pull()).reviewItems).toMatchObject([{ lapses: 7 }]);
    });

    test("lessons, badges and bookmarks merge by their own rules", async () => {
      const account = await createAccount();
      const [earlier, later] = [-2, -1].map((offset) => getMoment(offset).now.toISOString());
      const createLists = (bestScore, time, isBookmarked, bookmarkTime = time) => ({
        lessonProgress: [
          { categoryId: "food", lessonIndex: 2, status: "completed", bestScore, completedAt: time },
        ],
        achievements: [{ achievementId: "ding-ding", unlockedAt: time }],
        bookmarks: [{ phraseId: "food-0001", isBookmarked, updatedAt: bookmarkTime }],
      });
      await account.push(createLists(5, later, false));
      await account.push(createLists(3, earlier, true));
      expect(await account.pull()).toMatchObject(createLists(5, earlier, false, later));
    });

    test("an invalid record is reported by id and blocks no other", async () => {
      const [validEvent, event] = createEvents(2);
      const response = await (
        await createAccount()
      ).push({
        xpEvents: [{ ...event, amount: 99 }, validEvent],
        lessonProgress: [{ categoryId: "food", lessonIndex: 2, status: "completed", bestScore: 6 }],
      });
      expect(response).toMatchObject({
        totalXp: 1,
        rejectedRecords: [
          { type: "xpEvents", id: event.id, code: "invalid_record" },
          { type: "lessonProgress", id: "food:2", code: "invalid_record" },
        ],
      });
    });

    test("a list of 501 records is refused", async () =>
      expectRefusal(
        (await createAccount()).push({ xpEvents: createEvents(501) }),
        "invalid_request",
      ));

    test("a pull is paged, and its last cursor yields nothing more", async () => {
      const account = await createAccount();
      await account.push({ xpEvents: createEvents(500), reviewItems: [createItem(-1)] });
      const firstPage = await account.pull();
      const lastPage = await account.pull(firstPage.nextSince);
      const emptyPage = await account.pull(lastPage.nextSince);
      const describePage = (page) => [page.xpEvents.length, page.reviewItems.length, page.hasMore];
      expect([firstPage, lastPage, emptyPage].map(describePage)).toEqual([
        [500, 0, true],
        [0, 1, false],
        [0, 0, false],
      ]);
    });

    test("a device time is not a cursor", async () =>
      expectRefusal(
        (await createAccount()).pull(getMoment().now.toISOString()),
        "invalid_request",
      ));
  });

  describe("leaderboard", () => {
    test("equal XP shares a rank, and weekly XP follows createdAt", async () => {
      const accounts = [await createAccount("Tied A"), await createAccount("Tied B")];
      const third = await createAccount("Third");
      for (const account of accounts) await account.push({ xpEvents: createEvents(9, "lesson") });
      await third.push({ xpEvents: createEvents(8, "lesson", getMoment(-8)) });
      const allTime = await third.getLeaderboard("all");
      expect(allTime.entries.map(({ rank }) => rank)).toEqual([1, 1, 3]);
      expect(allTime.entries[2]).toEqual({
        rank: 3,
        displayName: "Third",
        xp: 80,
        isCurrentUser: true,
      });
      const weekly = await third.getLeaderboard("weekly");
      expect([weekly.entries.length, weekly.currentUser]).toEqual([2, { rank: 3, xp: 0 }]);
      expect(new Date(weekly.weekEndsAt).toUTCString()).toMatch(/^Mon.* 00:00:00 GMT$/);
    });

    test("a user who has no name is not on the leaderboard", async () => {
      const account = await createAccount();
      await account.push({ xpEvents: createEvents(50, "lesson") });
      const { entries, currentUser } = await account.getLeaderboard("all");
      expect([entries.filter(({ xp }) => xp === 500), currentUser]).toEqual([[], null]);
    });
  });

  test("a delta has the new, changed and removed phrases, and since=0 has all", async () => {
    const [removedPhrase, oldPhrase] = SMALL_PACK.phrases;
    const phrases = [{ ...oldPhrase, synonymGroup: "changed" }, ...createNewPhrases(1)];
    await api.publishContent({ phrases, removedPhraseIds: [removedPhrase.id] });
    const fullPack = await client.getContentDelta(0);
    const checksum = computeSha256(buildChecksumInput(fullPack.phrases));
    expect(await client.getContentVersion()).toEqual({ version: 4, checksum });
    expect(await client.getContentDelta(3)).toEqual({
      version: 4,
      checksum,
      categories: SMALL_PACK.categories,
      phrases: phrases.map((phrase) => ({ ...phrase, contentVersion: 4 })),
      removedPhraseIds: [removedPhrase.id],
    });
  });
});
