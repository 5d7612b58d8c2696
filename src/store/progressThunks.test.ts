import {
  FIRST_LESSON_PHRASE_IDS,
  launchGuest,
  launchGuestWithDueItems,
} from "../../test/guestLearner";
import { completeLesson, reviewCards } from "../../test/storeActions";
import { GRADES } from "../domain/scheduler";
import { resumeApp } from "./launchThunks";
import {
  refreshProgressIfClockChanged,
  resetPhraseProgress,
  toggleBookmark,
} from "./progressThunks";
import { selectCurrentStreak } from "./selectors";
import { readReviewItem } from "./statisticsThunks";

const [FIRST_ID, SECOND_ID] = FIRST_LESSON_PHRASE_IDS;

describe.each([
  ["the app returns to the foreground", resumeApp],
  ["the date changes while it is open", refreshProgressIfClockChanged],
])("when %s, Home shows", (_name, refresh) => {
  async function refreshAfterDays(dayCount: number) {
    const { device, store } = await launchGuest();
    await completeLesson(store);
    device.advanceDays(dayCount);
    await store.dispatch(refresh());
    return store.getState();
  }

  test("the new date's due reviews", async () => {
    expect(await refreshAfterDays(1)).toMatchObject({
      clock: { today: "2027-01-14" },
      progress: { due: { dueCount: 10 } },
    });
  });

  test("no streak after a missed date", async () => {
    expect(selectCurrentStreak(await refreshAfterDays(2))).toBe(0);
  });
});

test("a change of time zone changes the date on display", async () => {
  const { device, store } = await launchGuest();
  device.moment.timeZone = "America/Los_Angeles";
  await store.dispatch(refreshProgressIfClockChanged());
  expect(store.getState().clock).toMatchObject({ today: "2027-01-12", hour: 17 });
});

test("an unchanged clock leaves the state as it is", async () => {
  const { store } = await launchGuest();
  const { progress } = store.getState();
  await store.dispatch(refreshProgressIfClockChanged());
  expect(store.getState().progress).toBe(progress);
});

test("a restart shows the same progress", async () => {
  const { device, store } = await launchGuestWithDueItems(2);
  await completeLesson(store, { score: 2 });
  await reviewCards(store);
  const { progress } = (await device.launchStore()).getState();
  expect(progress).toEqual({ ...store.getState().progress, uncelebratedIds: [] });
});

describe("resetting a phrase", () => {
  async function resetReviewedPhrase() {
    const { device, store } = await launchGuestWithDueItems();
    await reviewCards(store, 10, GRADES.easy);
    device.moment.now = new Date("2027-01-14T10:00:00+08:00");
    await store.dispatch(resetPhraseProgress(FIRST_ID));
    return store;
  }

  test("writes the default values with a new updatedAt", async () => {
    const store = await resetReviewedPhrase();
    expect(await store.dispatch(readReviewItem(FIRST_ID))).toMatchObject({
      ease: 2.5,
      intervalDays: 0,
      repetitions: 0,
      lastGrade: null,
      updatedAt: "2027-01-14T02:00:00.000Z",
    });
  });

  test("makes it due today and keeps the XP", async () => {
    const store = await resetReviewedPhrase();
    expect(store.getState().progress).toMatchObject({ due: { dueCount: 1 }, xp: { totalXp: 35 } });
  });
});

describe("bookmarks", () => {
  test("survive a restart, newest first", async () => {
    const { device, store } = await launchGuest();
    await store.dispatch(toggleBookmark(FIRST_ID));
    device.advanceDays(1);
    await store.dispatch(toggleBookmark(SECOND_ID));
    expect((await device.launchStore()).getState().progress.bookmarkedIds).toEqual([
      SECOND_ID,
      FIRST_ID,
    ]);
  });

  test("are removed by a second toggle", async () => {
    const { device, store } = await launchGuest();
    await store.dispatch(toggleBookmark(FIRST_ID));
    await store.dispatch(toggleBookmark(FIRST_ID));
    expect((await device.launchStore()).getState().progress.bookmarkedIds).toEqual([]);
  });
});
