import { saveLessonProgress } from "../../src/db/lessonProgress";
import { saveReviewItems } from "../../src/db/reviewItems";
import { createUngradedItem } from "../../src/domain/scheduler";
import { resetPhraseProgress, toggleBookmark } from "../../src/store/progressThunks";
import { createFakeApi } from "../fakeApi";
import { completeLesson, reviewCards } from "../storeActions";
import { SMALL_PACK } from "../testPack";
import { launchSignedInPhone, loadServerRecords, syncPhones, installManualTimers } from "./helpers";

const PHRASE_ID = SMALL_PACK.phrases[0].id;

installManualTimers();

let api;
let phone;
let secondPhone;
beforeEach(async () => {
  api = createFakeApi(SMALL_PACK);
  phone = await launchSignedInPhone(api);
  secondPhone = await launchSignedInPhone(api);
});

function advanceAllClocks(dayCount) {
  for (const clockOwner of [api, phone, secondPhone]) clockOwner.advanceDays(dayCount);
}

function listOnBothPhones(getValue) {
  return Promise.all([phone, secondPhone].map(getValue));
}

describe("records", () => {
  test("lesson progress is the union, with the highest score and the earliest date", async () => {
    const completedAt = phone.moment.now.toISOString();
    await completeLesson(phone.store, { score: 2 });
    advanceAllClocks(1);
    await completeLesson(secondPhone.store, { score: 4 });
    await completeLesson(secondPhone.store, { categoryId: "numbers" });
    await syncPhones(secondPhone, phone);
    const expected = {
      "greetings:0": { bestScore: 4, completedAt },
      "numbers:0": { bestScore: 5 },
    };
    expect(
      await listOnBothPhones((each) => each.getState().progress.completedLessons),
    ).toMatchObject([expected, expected]);
  });

  test("a badge keeps its earliest date", async () => {
    const expected = [{ achievementId: "ding-ding", unlockedAt: phone.moment.now.toISOString() }];
    await completeLesson(phone.store);
    advanceAllClocks(1);
    await completeLesson(secondPhone.store);
    await syncPhones(secondPhone, phone);
    expect(await listOnBothPhones((each) => each.getState().progress.achievements)).toEqual([
      expected,
      expected,
    ]);
  });

  test("a badge that was earned on another device is not celebrated again", async () => {
    await completeLesson(phone.store);
    await syncPhones(phone, secondPhone);
    await completeLesson(secondPhone.store);
    expect(secondPhone.getState().progress).toMatchObject({
      achievements: [{ achievementId: "ding-ding" }],
      uncelebratedIds: [],
    });
  });

  test("the latest change of a bookmark wins, although it is uploaded first", async () => {
    await phone.store.dispatch(toggleBookmark(PHRASE_ID));
    advanceAllClocks(1);
    await secondPhone.store.dispatch(toggleBookmark(PHRASE_ID));
    await secondPhone.store.dispatch(toggleBookmark(PHRASE_ID));
    await syncPhones(secondPhone, phone);
    expect(await listOnBothPhones((each) => each.getState().progress.bookmarkedIds)).toEqual([
      [],
      [],
    ]);
  });

  test("the server's copy of a lesson event replaces the local one, and both dates change", async () => {
    await completeLesson(phone.store);
    advanceAllClocks(1);
    await completeLesson(secondPhone.store);
    await syncPhones(phone, secondPhone);
    const expected = [
      { localDate: "2027-01-13", xp: 25, streakLength: 1 },
      { localDate: "2027-01-14", xp: 15, streakLength: 0 },
    ];
    expect(secondPhone.getState().progress.xp).toMatchObject({ totalXp: 40, recentDays: expected });
  });

  test("two devices count at most 100 review XP for one date, and all of the reviews", async () => {
    for (const lessonIndex of [0, 1, 2]) {
      for (const categoryId of ["greetings", "numbers"])
        await completeLesson(phone.store, { categoryId, lessonIndex });
    }
    await syncPhones(phone, secondPhone);
    advanceAllClocks(1);
    for (const { store } of [phone, phone, secondPhone, secondPhone]) await reviewCards(store);
    await syncPhones(phone, secondPhone);
    expect(phone.getState().progress.xp).toMatchObject({ totalXp: 250, reviewCount: 120 });
  });

  test("an event made offline last week reaches a device that pulled yesterday", async () => {
    await completeLesson(phone.store);
    advanceAllClocks(6);
    await secondPhone.syncNow();
    advanceAllClocks(1);
    await syncPhones(phone, secondPhone);
    expect(secondPhone.getTotalXp()).toBe(25);
  });

  test("an ungraded item never replaces a reset one, on the device or on the server", async () => {
    await phone.store.dispatch(resetPhraseProgress(PHRASE_ID));
    const resetItem = await phone.loadReviewItem(PHRASE_ID);
    for (const { connection, getState, moment } of [phone, secondPhone]) {
      await saveReviewItems(connection, getState().account.userId, [
        createUngradedItem(PHRASE_ID, moment),
      ]);
    }
    await syncPhones(phone, secondPhone);
    expect(await listOnBothPhones((each) => each.loadReviewItem(PHRASE_ID))).toEqual([
      resetItem,
      resetItem,
    ]);
  });
});

describe("clocks", () => {
  test("the server's clamped copy replaces that of a phone whose clock is a year ahead", async () => {
    phone.advanceDays(365);
    await phone.store.dispatch(resetPhraseProgress(PHRASE_ID));
    await phone.syncNow();
    expect((await phone.loadReviewItem(PHRASE_ID)).updatedAt).toMatch(/^2027-01-13/);
  });

  test("a phone whose clock is a year ahead cannot freeze an item", async () => {
    phone.advanceDays(365);
    await phone.store.dispatch(resetPhraseProgress(PHRASE_ID));
    await phone.syncNow();
    advanceAllClocks(1);
    await secondPhone.store.dispatch(resetPhraseProgress(PHRASE_ID));
    const expected = await secondPhone.loadReviewItem(PHRASE_ID);
    await syncPhones(secondPhone, phone);
    expect(await phone.loadReviewItem(PHRASE_ID)).toEqual(expected);
  });

  test("a change on a slow clock wins over the copy that it was made from", async () => {
    secondPhone.advanceDays(-30);
    for (const { store } of [phone, secondPhone]) {
      await store.dispatch(resetPhraseProgress(PHRASE_ID));
      await store.dispatch(toggleBookmark(PHRASE_ID));
      await syncPhones(phone, secondPhone);
    }
    expect((await phone.loadReviewItem(PHRASE_ID)).dueAt).toMatch(/^2026-12/);
    expect(phone.getState().progress.bookmarkedIds).toEqual([]);
  });
});

describe("the queue", () => {
  test.each([/push/, /pull/])(
    "XP earned while %s is in flight stays queued and visible",
    async (pathPattern) => {
      await completeLesson(phone.store);
      const beforeResponse = () => completeLesson(phone.store, { lessonIndex: 1 });
      Object.assign(phone.faults, { pathPattern, beforeResponse });
      await phone.syncNow();
      expect([phone.getTotalXp(), (await loadServerRecords(api)).profile.totalXp]).toEqual([
        50, 25,
      ]);
      expect(phone.getState().sync.pendingCount).toBe(18);
    },
  );

  test("a record that changes while it is in flight leaves the queue only in its new version", async () => {
    await phone.store.dispatch(toggleBookmark(PHRASE_ID));
    const beforeResponse = () => phone.store.dispatch(toggleBookmark(PHRASE_ID));
    Object.assign(phone.faults, { pathPattern: /push/, beforeResponse });
    await phone.syncNow();
    phone.faults.beforeResponse = null;
    expect(phone.getState()).toMatchObject({
      progress: { bookmarkedIds: [] },
      sync: { pendingCount: 1 },
    });
    await phone.syncNow();
    expect((await loadServerRecords(api)).bookmarks).toMatchObject([{ isBookmarked: false }]);
  });

  test("a push whose response is lost is repeated and counts once", async () => {
    await completeLesson(phone.store);
    phone.faults.isResponseLost = true;
    await phone.syncNow();
    expect(phone.getState().sync).toMatchObject({ status: "offline", pendingCount: 19 });
    phone.faults.isResponseLost = false;
    await phone.syncNow();
    expect((await loadServerRecords(api)).xpEvents).toHaveLength(7);
  });

  test("an invalid record blocks no other, stays on the device, and is counted", async () => {
    const lesson = {
      categoryId: "food",
      lessonIndex: 2,
      bestScore: 3,
      completedAt: "1800-01-01T00:00:00.000Z",
    };
    await saveLessonProgress(phone.connection, phone.getState().account.userId, lesson);
    await completeLesson(phone.store);
    await phone.syncNow();
    await phone.relaunchApp();
    await phone.syncNow();
    expect(phone.getState()).toMatchObject({
      sync: { status: "idle", pendingCount: 0, rejectedCount: 1 },
      progress: { completedLessons: { "food:2": lesson } },
    });
    expect((await loadServerRecords(api)).profile).toMatchObject({ totalXp: 25, lessonCount: 1 });
  });

  test("a rejected record is queued again when it changes", async () => {
    await phone.store.dispatch(resetPhraseProgress(PHRASE_ID));
    await phone.connection.execAsync("UPDATE review_items SET ease = 0");
    await phone.syncNow();
    expect(phone.getState().sync.rejectedCount).toBe(1);
    await phone.store.dispatch(resetPhraseProgress(PHRASE_ID));
    await phone.syncNow();
    expect((await loadServerRecords(api)).reviewItems).toMatchObject([{ ease: 2.5 }]);
  });
});
