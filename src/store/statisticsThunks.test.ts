import {
  FIRST_LESSON_PHRASE_IDS,
  launchGuest,
  launchGuestWithDueItems,
} from "../../test/guestLearner";
import { completeLesson, reviewCards } from "../../test/storeActions";
import { createNextPack, SMALL_PACK } from "../../test/testPack";
import { createReviewItem } from "../../test/domainFactories";
import { saveReviewItems } from "../db/reviewItems";
import { GUEST_USER_ID } from "../domain/account";
import { GRADES } from "../domain/scheduler";
import { readHistory, readLearningStatistics, readReviewItem } from "./statisticsThunks";

const [FIRST_ID, SECOND_ID] = FIRST_LESSON_PHRASE_IDS;

test("a phrase has no review item before its lesson is completed", async () => {
  const { store } = await launchGuest();
  expect(await store.dispatch(readReviewItem(FIRST_ID))).toBeNull();
});

test("the history lists each phrase under the date last studied", async () => {
  const { store } = await launchGuestWithDueItems();
  await reviewCards(store, 3);
  const days = await store.dispatch(readHistory());
  expect(days.map(({ localDate, phrases }) => [localDate, phrases.length])).toEqual([
    ["2027-01-14", 3],
    ["2027-01-13", 7],
  ]);
});

test("the calendar covers 12 weeks from a Monday, with each date's XP and goal", async () => {
  const { device, store } = await launchGuest();
  for (const [lessonIndex, date] of ["2026-10-25", "2026-10-26", "2027-01-13"].entries()) {
    device.moment.now = new Date(date);
    await completeLesson(store, { lessonIndex });
  }
  expect(await store.dispatch(readLearningStatistics())).toMatchObject({
    firstDate: "2026-10-26",
    days: [
      { localDate: "2026-10-26", xp: 25, goal: 20 },
      { localDate: "2027-01-13", xp: 25, goal: 20 },
    ],
  });
});

test("a phrase is new until graded, and known from an interval of 21 days", async () => {
  const { device, store } = await launchGuest();
  await completeLesson(store, { lessonIndex: 1 });
  await saveReviewItems(device.connection, GUEST_USER_ID, [
    createReviewItem({ phraseId: FIRST_ID, intervalDays: 20 }),
    createReviewItem({ phraseId: SECOND_ID, intervalDays: 21 }),
  ]);
  const { stageCounts } = await store.dispatch(readLearningStatistics());
  expect(stageCounts).toEqual({ new: 5, learning: 6, known: 1 });
});

describe("the forecast", () => {
  test("counts the reviews due on each of the next seven dates", async () => {
    const { store } = await launchGuestWithDueItems();
    await reviewCards(store, 4, GRADES.again);
    const { forecast } = await store.dispatch(readLearningStatistics());
    expect(forecast.map(({ dueCount }) => dueCount)).toEqual([6, 4, 0, 0, 0, 0, 0]);
  });

  test("counts overdue reviews for today", async () => {
    const { device } = await launchGuestWithDueItems();
    device.advanceDays(3);
    const { forecast } = await (await device.launchStore()).dispatch(readLearningStatistics());
    expect(forecast[0]).toEqual({ localDate: "2027-01-17", dueCount: 10 });
  });

  test("ends with the seventh date", async () => {
    const { device, store } = await launchGuest();
    await saveReviewItems(device.connection, GUEST_USER_ID, [
      createReviewItem({ phraseId: FIRST_ID, dueAt: "2027-01-18T16:00:00.000Z" }),
      createReviewItem({ phraseId: SECOND_ID, dueAt: "2027-01-19T16:00:00.000Z" }),
    ]);
    const { forecast } = await store.dispatch(readLearningStatistics());
    expect(forecast.map(({ dueCount }) => dueCount)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  });
});

test("a removed phrase is in neither the stages nor the forecast", async () => {
  const { device } = await launchGuestWithDueItems();
  device.bundledPack = createNextPack(SMALL_PACK, { removedPhraseIds: [FIRST_ID] });
  const store = await device.launchStore();
  const { stageCounts, forecast } = await store.dispatch(readLearningStatistics());
  expect([stageCounts.new + stageCounts.learning, forecast[0].dueCount]).toEqual([9, 9]);
});
