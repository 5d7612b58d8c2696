import { randomUUID } from "node:crypto";
import { createApiClient } from "../../src/api/client";
import { buildChecksumInput } from "../../src/domain/content";
import { getDisplayNameProblem, normalizeDisplayName } from "../../src/domain/displayName";
import { createResetItem, createUngradedItem } from "../../src/domain/scheduler";
import { createXpEvent } from "../../src/domain/xp";
import { computeSha256 } from "../sha256";
import { createNewPhrases, SMALL_PACK } from "../testPack";
import { BACKENDS, signInDirectly } from "./helpers";

describe.each(BACKENDS)("the contract of $name", ({ startBackend }) => {
  let api;
  let client;
  beforeAll(async () => {
    api = await startBackend();
    client = createApiClient(api.url, api.fetch);
  });
  afterAll(() => api?.stopServer());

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
  const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });

  async function createAccount(displayName?: string) {
    const session = await signInDirectly(api);
    const { accessToken } = session;
    if (displayName) await client.updateProfile(accessToken, { displayName });
    return {
      ...session,
      push: (body) => client.pushRecords(accessToken, body),
      pull: (since?: string) => client.pullRecords(accessToken, since),
      updateProfile: (body) => client.updateProfile(accessToken, body),
      getLeaderboard: (period) => client.getLeaderboard(accessToken, period),
    };
  }

  async function requestCode(uiLanguage = "en") {
    const email = `${randomUUID()}@example.com`;
    await client.requestCode(email, uiLanguage);
    const code = await api.getSignInCode(email);
    return { email, code, wrongCode: code === "000000" ? "000001" : "000000" };
  }

  describe("sign-in", () => {
    test("the first sign-in creates an empty profile in the requested language", async () => {
      const { email, code } = await requestCode("ja");
      expect((await client.verifyCode(email, code)).user).toEqual({
        id: expect.any(String),
        email,
        displayName: null,
        uiLanguage: "ja",
        dailyGoal: 20,
        speechRate: 0.9,
        totalXp: 0,
        weeklyXp: 0,
        weekStart: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
        lessonCount: 0,
        createdAt: expect.any(String),
      });
    });

    test("an address in another case reaches the same account", async () => {
      const { user } = await createAccount();
      expect((await signInDirectly(api, ` ${user.email.toUpperCase()} `)).user.id).toBe(user.id);
    });

    test("an invalid address is refused", () =>
      expectRefusal(client.requestCode("ada@", "en"), "invalid_request"));

    test("a code works once", async () => {
      const { email, code } = await requestCode();
      await client.verifyCode(email, code);
      await expectRefusal(client.verifyCode(email, code), "code_expired");
    });

    test("five wrong attempts lock a code", async () => {
      const { email, code, wrongCode } = await requestCode();
      for (let attempt = 0; attempt < 5; attempt++) {
        await expectRefusal(client.verifyCode(email, wrongCode), "code_incorrect");
      }
      await expectRefusal(client.verifyCode(email, code), "too_many_attempts");
    });

    test("a refresh token works until its successor is used", async () => {
      const { refreshToken } = await createAccount();
      await client.refreshTokens(refreshToken);
      const successor = await client.refreshTokens(refreshToken);
      await client.refreshTokens(successor.refreshToken);
      await expectRefusal(client.refreshTokens(refreshToken), "refresh_token_invalid");
    });

    test("logout invalidates both tokens", async () => {
      const account = await createAccount();
      await client.logOut(account.refreshToken);
      await expectRefusal(account.pull(), "access_token_invalid");
      await expectRefusal(client.refreshTokens(account.refreshToken), "refresh_token_invalid");
    });

    test("the tokens of a deleted account answer account_deleted", async () => {
      const account = await createAccount();
      await client.deleteAccount(account.accessToken);
      await expectRefusal(account.push({ xpEvents: createEvents(1) }), "account_deleted");
      await expectRefusal(client.refreshTokens(account.refreshToken), "account_deleted");
    });
  });

  describe("profile", () => {
    test.each([
      "陳大文",
      "João",
      "지민아",
      "Cassandra",
      "Scunthorpe",
      "สมชาย ใจดี",
      " Mei　 Ling＿2 ",
      "𨋢".repeat(20),
    ])("the display name %j is valid, and stored as the app normalizes it", async (name) => {
      const profile = await (await createAccount()).updateProfile({ displayName: name });
      expect(profile.displayName).toBe(normalizeDisplayName(name));
      expect(getDisplayNameProblem(name)).toBeNull();
    });

    test.each(["ab", " ab ", "a".repeat(21), "ada!", "ada😀", "a\tda", "\u3164\u3164\u3164"])(
      "the display name %j is invalid, as the app predicts",
      async (displayName) => {
        const account = await createAccount();
        await expectRefusal(account.updateProfile({ displayName }), "display_name_invalid");
        expect(getDisplayNameProblem(displayName)).not.toBeNull();
      },
    );

    test.each(["fuck you", "你仆街"])("the display name %j is blocked", async (displayName) =>
      expectRefusal((await createAccount()).updateProfile({ displayName }), "display_name_blocked"),
    );

    test("display names are unique after NFKC and case folding", async () => {
      await createAccount("Straße");
      const update = (await createAccount()).updateProfile({ displayName: "ＳＴＲＡＳＳＥ" });
      await expectRefusal(update, "display_name_taken");
    });

    test("an update changes only the given settings", async () => {
      const account = await createAccount();
      await account.updateProfile({ dailyGoal: 50 });
      await account.updateProfile({ speechRate: 0.7 });
      expect((await account.pull()).profile).toMatchObject({ dailyGoal: 50, speechRate: 0.7 });
    });

    test("an invalid setting is refused", async () =>
      expectRefusal((await createAccount()).updateProfile({ dailyGoal: 7 }), "invalid_request"));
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
